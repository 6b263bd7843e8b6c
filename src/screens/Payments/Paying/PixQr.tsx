import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Card from '~/component/Layout/Card';
import Text from '~/component/Text';

type Props = {code: string};

/** Black on white in both themes, since not every bank's scanner reads the inverse. */
const PixQr = ({code}: Props) => {
  const {t} = useTranslation('payments');
  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('pix.scan')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('pix.qr')}
        className="self-center rounded-xl bg-white p-4">
        <QRCode value={code} size={196} />
      </View>
      <Text selectable variant="caption" tone="muted">
        {code}
      </Text>
    </Card>
  );
};

export default PixQr;
