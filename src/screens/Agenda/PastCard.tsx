import type {PastSession} from '@vairolar/core/api/tables/agenda';
import {View} from 'react-native';
import TableLink from '~/screens/Agenda/TableLink';
import PastActions from '~/screens/Table/Sessions/PastActions';
import SessionChips from '~/screens/Table/Sessions/SessionChips';
import {formatInstant} from '~/utils/dates';

type Props = {session: PastSession};

const PastCard = ({session}: Props) => {
  const {table} = session;
  const when = formatInstant(session.startsAt, session.utcOffsetMin);
  return (
    <View
      role="group"
      aria-label={`${table.title}, ${when}`}
      className="rounded-xl bg-card">
      <TableLink table={table} detail={when} disabled={!session.tableOpens} />
      <View className="px-4 pb-3">
        <SessionChips session={session}>
          <PastActions session={session} />
        </SessionChips>
      </View>
    </View>
  );
};

export default PastCard;
