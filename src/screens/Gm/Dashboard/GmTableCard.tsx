import HandWaving from '@phosphor-icons/core/assets/regular/hand-waving.svg';
import ListChecks from '@phosphor-icons/core/assets/regular/list-checks.svg';
import {useNavigation} from '@react-navigation/native';
import type {GmTable} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import Chip from '~/component/Chip';
import Fact from '~/component/Rows/Fact';
import TableRow from '~/component/Tables/TableRow';
import ChatButton from '~/screens/Gm/Parts/ChatButton';
import {headCount, sessionChip} from '~/screens/Gm/Parts/session-labels';
import TableChips from '~/screens/Gm/Parts/TableChips';
import {formatInstant} from '~/utils/dates';

type Props = {table: GmTable};

const GmTableCard = ({table}: Props) => {
  const {t} = useTranslation('gm');
  const navigation = useNavigation();
  const {id: tableId, requests, nextSession: next} = table;
  const chip = next && sessionChip(next);
  const summary = next && !next.started && headCount(next);

  return (
    <TableRow
      brief
      table={{...table, distanceKm: null}}
      when={next ? formatInstant(next.startsAt, next.utcOffsetMin) : undefined}
      onPress={() => navigation.navigate('ManageTable', {tableId})}>
      <TableChips table={table}>
        {chip && <Chip {...chip} />}
        {requests > 0 && (
          <Chip
            tone="accent"
            icon={HandWaving}
            label={t('dashboard.requests', {count: requests})}
          />
        )}
      </TableChips>
      {summary ? (
        <Fact icon={ListChecks} text={t('sessions.next', {summary})} />
      ) : null}
      <ChatButton tableId={tableId} onlyIfUnread />
    </TableRow>
  );
};

export default GmTableCard;
