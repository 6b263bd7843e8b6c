import type {Attendee} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {refundAsFavour} from '~/api/tables/gm-api';
import Touchable from '~/component/Button/Touchable';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import Text from '~/component/Text';
import {useConfirmation} from '~/api/use-confirmation';
import {formatMoney} from '~/utils/labels';

type Props = {
  name: string;
  payment: NonNullable<Attendee['payment']>;
  canRefund: boolean;
};

const PaymentLine = ({name, payment, canRefund}: Props) => {
  const {t} = useTranslation('gm');
  const amount = formatMoney(payment.amountCents);
  const {ask, sheet} = useConfirmation(
    () => refundAsFavour(payment.id),
    t('refund.done'),
  );
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="small" tone="muted">
        {t(`money.${payment.status}`, {amount})}
      </Text>
      {canRefund && (
        <Touchable
          aria-label={t('refund.actionName', {name})}
          onPress={ask}
          className="-my-2 min-h-11 justify-center">
          <Text variant="label" tone="accent" className="underline">
            {t('refund.action')}
          </Text>
        </Touchable>
      )}
      <ConfirmSheet
        {...sheet}
        danger
        title={t('refund.title', {name})}
        message={t('refund.text', {name, amount})}
        confirmLabel={t('refund.confirm', {amount})}
      />
    </View>
  );
};

export default PaymentLine;
