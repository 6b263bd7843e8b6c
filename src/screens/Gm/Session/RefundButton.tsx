import HandCoins from '@phosphor-icons/core/assets/regular/hand-coins.svg';
import {useTranslation} from 'react-i18next';
import {refundAsFavour} from '~/api/gm-api';
import IconButton from '~/component/Button/IconButton';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import {useConfirmation} from '~/screens/Gm/Parts/use-confirmation';
import {formatMoney} from '~/utils/labels';

type Props = {name: string; payment: {id: string; amountCents: number}};

const RefundButton = ({name, payment}: Props) => {
  const {t} = useTranslation('gm');
  const amount = formatMoney(payment.amountCents);
  const {ask, sheet} = useConfirmation(
    () => refundAsFavour(payment.id),
    t('refund.done'),
  );
  return (
    <>
      <IconButton
        icon={HandCoins}
        label={t('refund.actionName', {name})}
        onPress={ask}
      />
      <ConfirmSheet
        {...sheet}
        danger
        title={t('refund.title', {name})}
        message={t('refund.text', {name, amount})}
        confirmLabel={t('refund.confirm', {amount})}
      />
    </>
  );
};

export default RefundButton;
