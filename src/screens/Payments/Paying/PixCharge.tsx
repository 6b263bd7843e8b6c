import Copy from '@phosphor-icons/core/assets/regular/copy.svg';
import WifiSlash from '@phosphor-icons/core/assets/regular/wifi-slash.svg';
import type {Bill, Checkout, Payment} from '@vairolar/core/api/money/payments';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '~/component/Button/Button';
import Card from '~/component/Layout/Card';
import Page from '~/component/Layout/Page';
import Banner from '~/component/States/Banner';
import Text from '~/component/Text';
import PaidFor from '~/screens/Payments/PaidFor';
import Countdown from '~/screens/Payments/Paying/Countdown';
import PixQr from '~/screens/Payments/Paying/PixQr';
import PixSteps from '~/screens/Payments/Paying/PixSteps';
import SeatDeadline from '~/screens/Payments/Paying/SeatDeadline';
import {copyText} from '~/utils/copy-text';
import {formatMoney} from '~/utils/labels';

type Props = {
  table: Checkout['table'];
  bill: Bill;
  charge: Payment;
  code: string;
  offline: boolean;
  onSwitch: () => void;
};

const PixCharge = ({table, bill, charge, code, offline, onSwitch}: Props) => {
  const {t} = useTranslation('payments');
  return (
    <Page>
      {offline && (
        <Banner
          announce
          tone="warn"
          icon={WifiSlash}
          title={t('problems.offline')}
          text={t('pix.offline')}
        />
      )}
      <Card>
        <PaidFor table={table} session={bill.session} />
        <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-line pt-3">
          <Text variant="title">{formatMoney(charge.amountCents)}</Text>
          <Countdown bill={bill} charge={charge} />
        </View>
        <Button
          size="large"
          icon={Copy}
          label={t('pix.copy')}
          onPress={() => copyText(code, t('pix.copied'))}
        />
        <SeatDeadline bill={bill} />
      </Card>
      <PixSteps />
      <PixQr code={code} />
      <Button variant="quiet" label={t('switchMethod')} onPress={onSwitch} />
    </Page>
  );
};

export default PixCharge;
