import HandCoins from '@phosphor-icons/core/assets/regular/hand-coins.svg';
import Plus from '@phosphor-icons/core/assets/regular/plus.svg';
import {useNavigation} from '@react-navigation/native';
import type {Payout} from '@vairolar/core/api/money/payouts';
import type {Wallet} from '@vairolar/core/api/money/wallet';
import {MIN_PAYOUT_CENTS} from '@vairolar/core/rules/payouts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FloatingAction from '~/component/Button/FloatingAction';
import WithdrawSheet from '~/screens/Payouts/WithdrawSheet';
import type {Navigation} from '~/types/routes';
import {formatMoney} from '~/utils/labels';

type Props = {wallet: Wallet; history?: Payout[]};

/** Withdraws, or says what must come first. */
const WithdrawAction = ({wallet, history}: Props) => {
  const {t} = useTranslation('payouts');
  const navigation = useNavigation<Navigation>();
  const [open, setOpen] = useState(false);
  if (!wallet.payoutMethod) {
    return (
      <FloatingAction
        icon={Plus}
        label={t('destination.add')}
        onPress={() => navigation.navigate('PayoutDestination')}
      />
    );
  }
  const tooLittle = wallet.availableCents < MIN_PAYOUT_CENTS;
  const minimum = formatMoney(MIN_PAYOUT_CENTS);
  return (
    <>
      <FloatingAction
        icon={HandCoins}
        label={
          tooLittle ? t('withdraw.belowMinimum', {minimum}) : t('withdraw.open')
        }
        disabled={tooLittle}
        onPress={() => setOpen(true)}
      />
      <WithdrawSheet
        wallet={wallet}
        history={history}
        open={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
};

export default WithdrawAction;
