import ArrowsLeftRight from '@phosphor-icons/core/assets/regular/arrows-left-right.svg';
import {payoutCents, type Payout} from '@vairolar/core/api/money/payouts';
import type {Wallet} from '@vairolar/core/api/money/wallet';
import {typedAmount} from '@vairolar/core/fields/money';
import {MIN_PAYOUT_CENTS} from '@vairolar/core/rules/payouts';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {useWithdraw} from '~/api/money/payouts-api';
import {useForm} from '~/api/use-form';
import Button from '~/component/Button/Button';
import Chip from '~/component/Chip';
import TextField from '~/component/Inputs/TextField';
import Fact from '~/component/Rows/Fact';
import Row from '~/component/Rows/Row';
import RowGroup from '~/component/Rows/RowGroup';
import Sheet from '~/component/Sheets/Sheet';
import DelayBanner from '~/screens/Payouts/DelayBanner';
import {destinationRow} from '~/screens/Payouts/payout-labels';
import {haptic} from '~/utils/haptics';
import {formatMoney, moneyAsTyped} from '~/utils/labels';
import {toast} from '~/utils/toast';

const withdrawal = v.object({amountCents: v.pipe(typedAmount, payoutCents)});

type Props = {
  wallet: Wallet;
  history?: Payout[];
  open: boolean;
  onClose: () => void;
};

const WithdrawSheet = ({wallet, history, open, onClose}: Props) => {
  const {t} = useTranslation('payouts');
  const withdraw = useWithdraw(history, ({amountCents}): void => {
    haptic('success');
    toast(t('withdraw.done', {amount: formatMoney(amountCents)}));
    form.reset();
    onClose();
  });
  const form = useForm(
    withdrawal,
    {amountCents: ''},
    {
      open,
      failure: t('withdraw.failed'),
      onSubmit: ({amountCents}) => withdraw(amountCents),
    },
  );
  return (
    <Sheet open={open} onClose={onClose} title={t('withdraw.title')}>
      <TextField
        {...form.field('amountCents')}
        label={t('withdraw.amount')}
        hint={t('withdraw.minimum', {minimum: formatMoney(MIN_PAYOUT_CENTS)})}
        prefix="R$"
        placeholder={moneyAsTyped(0)}
        inputMode="decimal"
      />
      <Chip
        label={t('withdraw.all', {amount: formatMoney(wallet.availableCents)})}
        onPress={() =>
          form.change({amountCents: moneyAsTyped(wallet.availableCents)})
        }
      />
      <RowGroup>
        <Row {...destinationRow(wallet)} />
      </RowGroup>
      {wallet.payoutMethod === 'usdt' && (
        <Fact icon={ArrowsLeftRight} text={t('withdraw.quoted')} />
      )}
      <DelayBanner until={wallet.delayedUntil} />
      <Button
        size="large"
        label={t('withdraw.confirm')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
};

export default WithdrawSheet;
