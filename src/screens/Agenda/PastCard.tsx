import type {PastSession} from '@vairolar/core/api/tables/agenda';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '~/component/Chip';
import TableLink from '~/screens/Agenda/TableLink';
import PastActions from '~/screens/Table/Sessions/PastActions';
import SessionChips from '~/screens/Table/Sessions/SessionChips';
import {formatInstant} from '~/utils/dates';
import {formatMoney} from '~/utils/labels';

type Props = {session: PastSession};

const PastCard = ({session}: Props) => {
  const {t} = useTranslation('agenda');
  const {table, payment} = session;
  const when = formatInstant(session.startsAt, session.utcOffsetMin);
  return (
    <View
      role="group"
      aria-label={`${table.title}, ${when}`}
      className="rounded-xl bg-card">
      <TableLink table={table} detail={when} disabled={!session.tableOpens} />
      <View className="gap-2 px-4 pb-3">
        <SessionChips session={session}>
          {payment && (
            <Chip
              label={t(payment.refunded ? 'refunded' : 'paid', {
                amount: formatMoney(payment.amountCents),
              })}
            />
          )}
        </SessionChips>
        <PastActions session={session} />
      </View>
    </View>
  );
};

export default PastCard;
