import CreditCard from '@phosphor-icons/core/assets/regular/credit-card.svg';
import PixLogo from '@phosphor-icons/core/assets/regular/pix-logo.svg';
import {
  PAYMENT_METHODS,
  type Bill,
  type Checkout,
} from '@vairolar/core/api/money/payments';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import FloatingAction from '~/component/Button/FloatingAction';
import ChoiceList from '~/component/Inputs/ChoiceList';
import Card from '~/component/Layout/Card';
import Page from '~/component/Layout/Page';
import Banner from '~/component/States/Banner';
import StaleBanner from '~/component/States/StaleBanner';
import Text from '~/component/Text';
import PaidFor from '~/screens/Payments/PaidFor';
import Protection from '~/screens/Payments/Paying/Protection';
import SeatDeadline from '~/screens/Payments/Paying/SeatDeadline';
import Setback from '~/screens/Payments/Paying/Setback';
import type {Paying} from '~/screens/Payments/Paying/use-paying';
import {formatMoney} from '~/utils/labels';

const ICONS = {pix: PixLogo, card: CreditCard};

type Props = {table: Checkout['table']; bill: Bill; paying: Paying};

const MethodChoice = ({table, bill, paying}: Props) => {
  const {t} = useTranslation('payments');
  const {checkout, payment, openCharge, start} = paying;
  const [method, setMethod] = useState(payment?.method ?? 'pix');
  const [firstSeenCents] = useState(payment?.amountCents ?? bill.priceCents);
  // A charge that is already issued keeps its price.
  const amountCents =
    openCharge?.method === method ? openCharge.amountCents : bill.priceCents;
  const amount = formatMoney(amountCents);

  return (
    <Page
      action={
        <FloatingAction
          label={t(`payWith.${method}`, {amount})}
          busy={start.busy}
          onPress={() =>
            start.run({sessionId: bill.session.id, method, amountCents})
          }
        />
      }>
      {checkout.offline && <StaleBanner query={checkout} />}
      {payment && !openCharge && <Setback payment={payment} />}
      {amountCents !== firstSeenCents && (
        <Banner
          announce
          tone="warn"
          title={t('priceChanged')}
          text={t('priceChangedText', {
            was: formatMoney(firstSeenCents),
            amount,
          })}
        />
      )}
      <Card>
        <PaidFor table={table} session={bill.session} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-line pt-3">
          <Text tone="muted">{t('total')}</Text>
          <Text variant="title">{amount}</Text>
        </View>
        <SeatDeadline bill={bill} />
      </Card>
      <ChoiceList
        label={t('howToPay')}
        value={method}
        onChange={setMethod}
        choices={PAYMENT_METHODS.map(value => ({
          value,
          icon: ICONS[value],
          label: t(`methods.${value}`),
          detail: t(`methodHints.${value}`),
        }))}
        hint={openCharge && t('switchHint')}
      />
      <Protection bill={bill} />
    </Page>
  );
};

export default MethodChoice;
