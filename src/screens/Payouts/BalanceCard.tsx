import CalendarCheck from '@phosphor-icons/core/assets/regular/calendar-check.svg';
import Hourglass from '@phosphor-icons/core/assets/regular/hourglass.svg';
import PaperPlaneTilt from '@phosphor-icons/core/assets/regular/paper-plane-tilt.svg';
import Scales from '@phosphor-icons/core/assets/regular/scales.svg';
import type {Wallet} from '@vairolar/core/api/money/wallet';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '~/component/Layout/Card';
import Columns from '~/component/Layout/Columns';
import Fact from '~/component/Rows/Fact';
import Figure from '~/screens/Payouts/Figure';
import {useLocalTime} from '~/screens/Payouts/use-local-time';
import {formatMoney} from '~/utils/labels';

type Props = {wallet: Wallet};

const BalanceCard = ({wallet}: Props) => {
  const {t} = useTranslation('payouts');
  const localTime = useLocalTime();
  const {
    nextRelease: next,
    unconfirmedCents,
    disputedCents,
    sendingCents,
  } = wallet;
  return (
    <Card>
      <Figure
        large
        label={t('balance.available')}
        cents={wallet.availableCents}
      />
      <View className="border-t border-line pt-3">
        <Columns>
          <Figure label={t('balance.held')} cents={wallet.heldCents} />
          <Figure label={t('balance.paidOut')} cents={wallet.paidOutCents} />
        </Columns>
      </View>
      {unconfirmedCents > 0 && (
        <Fact
          icon={Hourglass}
          tone="warn"
          text={t('balance.confirmation', {
            amount: formatMoney(unconfirmedCents),
          })}
        />
      )}
      {next?.expectedAt &&
      (next.waitsOn === 'window' || next.waitsOn === 'session') ? (
        <Fact
          icon={CalendarCheck}
          text={t(`balance.${next.waitsOn}`, {
            amount: formatMoney(next.amountCents),
            when: localTime(
              next.expectedAt,
              next.waitsOn === 'window' ? 'dayTime' : 'day',
            ),
          })}
        />
      ) : null}
      {disputedCents > 0 && (
        <Fact
          icon={Scales}
          text={t('balance.dispute', {amount: formatMoney(disputedCents)})}
        />
      )}
      {sendingCents > 0 && (
        <Fact
          icon={PaperPlaneTilt}
          text={t('balance.sending', {amount: formatMoney(sendingCents)})}
        />
      )}
    </Card>
  );
};

export default BalanceCard;
