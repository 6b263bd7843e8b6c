import type {Agenda} from '@vairolar/core/api/tables/agenda';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {useOwnRequests} from '~/api/tables/agenda-api';
import RowGroup from '~/component/Rows/RowGroup';
import TableLink from '~/screens/Agenda/TableLink';
import MoreRow from '~/screens/Table/MoreRow';
import {formatRelative} from '~/utils/dates';

const SHOWN_AT_FIRST = 4;

type Props = {
  waitlists: Agenda['waitlists'];
  requests: ReturnType<typeof useOwnRequests>;
  now: Date;
};

/** Waiting lists and unanswered requests. Each is withdrawn from its table's own screen. */
const WaitsCard = ({waitlists, requests, now}: Props) => {
  const {t} = useTranslation('agenda');
  const [expanded, setExpanded] = useState(false);
  const waits = [
    ...waitlists.map(({table, position}) => ({
      table,
      detail: t('inLine', {position}),
    })),
    ...(requests.data?.items ?? []).map(({table, createdAt}) => ({
      table,
      detail: t('requested', {when: formatRelative(createdAt, now)}),
    })),
  ];
  const hasNextPage = Boolean(requests.data?.next);

  return (
    <RowGroup>
      {(expanded ? waits : waits.slice(0, SHOWN_AT_FIRST)).map(wait => (
        <TableLink key={wait.table.id + wait.detail} {...wait} />
      ))}
      {waits.length > SHOWN_AT_FIRST && (
        <MoreRow
          label={t(requests.loadingMore ? 'loading' : 'moreWaits')}
          expanded={expanded && !hasNextPage}
          onChange={expanded && hasNextPage ? requests.loadMore : setExpanded}
        />
      )}
    </RowGroup>
  );
};

export default WaitsCard;
