import ChatsCircle from '@phosphor-icons/core/assets/regular/chats-circle.svg';
import {useNavigation} from '@react-navigation/native';
import type {SeatedTable} from '@vairolar/core/api/tables/agenda';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnreadMessages} from '~/api/messages/chat-api';
import IconButton from '~/component/Button/IconButton';
import LinkRow from '~/component/Rows/LinkRow';
import Row from '~/component/Rows/Row';
import RowGroup from '~/component/Rows/RowGroup';
import TableLink from '~/screens/Agenda/TableLink';
import MoreRow from '~/screens/Table/MoreRow';
import LeaveRow from '~/screens/Table/Seat/LeaveRow';
import {pressingPayment} from '~/screens/Table/Seat/main-action';
import WhereaboutsRow from '~/screens/Table/Seat/WhereaboutsRow';
import SessionRow from '~/screens/Table/Sessions/SessionRow';
import {personName} from '~/utils/labels';

type Props = {table: SeatedTable; now: Date};

/** One card for a whole campaign: the session the player is at next, with the rest folded. */
const SeatCard = ({table, now}: Props) => {
  const {t} = useTranslation(['agenda', 'table']);
  const {navigate} = useNavigation();
  const [expanded, setExpanded] = useState(false);
  const {id: tableId, upcoming, upcomingCount} = table;
  const unread = useUnreadMessages(tableId);

  const playedNext = upcoming.findIndex(
    ({mine}) => mine?.standing !== 'skipping',
  );
  const dueId = pressingPayment(table, now)?.sessionId;
  const first = upcoming.filter(
    ({id}, index) => index <= Math.max(playedNext, 0) || id === dueId,
  );

  return (
    <RowGroup role="group" aria-label={table.title}>
      <TableLink table={table} detail={t('with', {gm: personName(table.gm)})}>
        <IconButton
          variant="tonal"
          icon={ChatsCircle}
          label={t('table:actions.chat', {count: unread})}
          badge={unread}
          onPress={() => navigate('Chat', {tableId})}
        />
      </TableLink>
      {(expanded ? upcoming : first).map(session => (
        <SessionRow key={session.id} session={session} />
      ))}
      {upcomingCount === 0 && (
        <Row label={t('noNextSession')} detail={t('noDates')} />
      )}
      {expanded && upcomingCount > upcoming.length && (
        <LinkRow
          label={t('table:sessions.all', {all: upcomingCount})}
          onPress={() => navigate('TableDetail', {tableId})}
        />
      )}
      <WhereaboutsRow table={table} folded={!expanded} />
      {expanded && <LeaveRow table={table} membershipId={table.membershipId} />}
      <MoreRow
        label={t('more', {count: upcomingCount - first.length})}
        expanded={expanded}
        onChange={setExpanded}
      />
    </RowGroup>
  );
};

export default SeatCard;
