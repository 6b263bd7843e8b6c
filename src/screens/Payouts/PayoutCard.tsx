import ArrowsLeftRight from '@phosphor-icons/core/assets/regular/arrows-left-right.svg';
import CheckCircle from '@phosphor-icons/core/assets/regular/check-circle.svg';
import Clock from '@phosphor-icons/core/assets/regular/clock.svg';
import WarningCircle from '@phosphor-icons/core/assets/regular/warning-circle.svg';
import type {Payout} from '@vairolar/core/api/money/payouts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '~/component/Chip';
import Card from '~/component/Layout/Card';
import Fact from '~/component/Rows/Fact';
import Banner from '~/component/States/Banner';
import Text from '~/component/Text';
import {
  formatMillionths,
  METHOD_ICONS,
  methodName,
} from '~/screens/Payouts/payout-labels';
import {useLocalTime} from '~/screens/Payouts/use-local-time';
import {formatMoney} from '~/utils/labels';

const STATUS_LOOKS = {
  queued: {tone: 'warn', icon: Clock},
  sent: {tone: 'good', icon: CheckCircle},
  failed: {tone: 'bad', icon: WarningCircle},
} as const;

type Props = {payout: Payout};

const PayoutCard = ({payout}: Props) => {
  const {t} = useTranslation('payouts');
  const when = useLocalTime()(payout.settledAt ?? payout.createdAt, 'date');
  const {status, usdtMillionths, rateMillionths, externalRef} = payout;
  return (
    <Card>
      <View className="flex-row flex-wrap justify-between gap-2">
        <View className="shrink">
          <Text variant="heading">{formatMoney(payout.amountCents)}</Text>
          <Text variant="small" tone="muted">
            {payout.origin === 'automatic'
              ? t('history.automaticAt', {when})
              : when}
          </Text>
        </View>
        <Chip
          label={t(`history.statuses.${status}`)}
          {...STATUS_LOOKS[status]}
        />
      </View>
      <View className="gap-1.5">
        <Fact
          icon={METHOD_ICONS[payout.method]}
          text={[methodName(payout.network), payout.destinationHint].join(' ')}
        />
        {status !== 'failed' && usdtMillionths && rateMillionths ? (
          <Fact
            icon={ArrowsLeftRight}
            text={t('history.conversion', {
              usdt: formatMillionths(usdtMillionths),
              rate: formatMillionths(rateMillionths, {
                style: 'currency',
                currency: 'BRL',
              }),
            })}
          />
        ) : null}
        {externalRef ? (
          <Text selectable variant="caption" tone="muted">
            {t('history.reference', {reference: externalRef})}
          </Text>
        ) : null}
      </View>
      {status === 'failed' && (
        <Banner
          tone="bad"
          title={payout.failure ?? undefined}
          text={t('history.returned')}
        />
      )}
    </Card>
  );
};

export default PayoutCard;
