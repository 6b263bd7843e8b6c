import CheckCircle from '@phosphor-icons/core/assets/regular/check-circle.svg';
import Hourglass from '@phosphor-icons/core/assets/regular/hourglass.svg';
import type {Refund} from '@vairolar/core/api/money/payments';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Fact from '~/component/Rows/Fact';
import Text from '~/component/Text';
import {formatInstant} from '~/utils/dates';
import {formatMoney} from '~/utils/labels';

const LOOKS = {
  under_way: {icon: Hourglass, tone: 'warn'},
  done: {icon: CheckCircle, tone: 'good'},
} as const;

type Props = {refund: Refund; utcOffsetMin: number};

const RefundProgress = ({refund, utcOffsetMin}: Props) => {
  const {t} = useTranslation('payments');
  const {status, reason, amountCents, createdAt, doneAt} = refund;
  return (
    <View accessible className="gap-1 rounded-lg bg-page p-3">
      <Fact
        {...LOOKS[status]}
        text={t(`refunds.${status}`, {
          amount: formatMoney(amountCents),
          when: formatInstant(doneAt ?? createdAt, utcOffsetMin, 'date'),
        })}
      />
      <Text variant="small" tone="muted" className="pl-[22px]">
        {t(`refundReasons.${reason}`)}
      </Text>
    </View>
  );
};

export default RefundProgress;
