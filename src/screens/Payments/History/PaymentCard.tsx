import type {ListedPayment} from '@vairolar/core/api/money/payments';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '~/component/Chip';
import Card from '~/component/Layout/Card';
import Text from '~/component/Text';
import PaymentActions from '~/screens/Payments/History/PaymentActions';
import RefundProgress from '~/screens/Payments/History/RefundProgress';
import PaidFor from '~/screens/Payments/PaidFor';
import {formatInstant} from '~/utils/dates';
import {formatMoney} from '~/utils/labels';

const TONES = {
  pending: 'warn',
  held: 'accent',
  disputed: 'warn',
  released: 'good',
  refunding: 'warn',
  refunded: 'muted',
  failed: 'bad',
} as const;

const stateOf = ({status, disputeStatus, refunds}: ListedPayment) => {
  if (status === 'held' && disputeStatus === 'open') {
    return 'disputed';
  }
  const isOwed = refunds.some(refund => refund.status === 'under_way');
  return status === 'refunded' && isOwed ? 'refunding' : status;
};

type Props = {payment: ListedPayment};

const PaymentCard = ({payment}: Props) => {
  const {t} = useTranslation('payments');
  const {table, session, amountCents, method, createdAt, refunds} = payment;
  const state = stateOf(payment);
  return (
    <Card>
      <PaidFor table={table} session={session} />
      <View className="gap-0.5 border-t border-line pt-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading">{formatMoney(amountCents)}</Text>
          <Chip tone={TONES[state]} label={t(`states.${state}`)} />
        </View>
        <Text variant="small" tone="muted">
          {t(`methods.${method}`)} ·{' '}
          {formatInstant(createdAt, session.utcOffsetMin, 'date')}
        </Text>
      </View>
      {refunds.map(refund => (
        <RefundProgress
          key={refund.id}
          refund={refund}
          utcOffsetMin={session.utcOffsetMin}
        />
      ))}
      <PaymentActions payment={payment} />
    </Card>
  );
};

export default PaymentCard;
