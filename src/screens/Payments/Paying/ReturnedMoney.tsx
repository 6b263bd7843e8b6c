import ArrowUUpLeft from '@phosphor-icons/core/assets/regular/arrow-u-up-left.svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '~/component/States/Banner';

const ReturnedMoney = () => {
  const {t} = useTranslation('payments');
  const navigation = useNavigation();
  return (
    <Banner
      announce
      icon={ArrowUUpLeft}
      title={t('returned.title')}
      text={t('returned.text')}
      action={{
        label: t('returned.follow'),
        onPress: () => navigation.navigate('PaymentHistory'),
      }}
    />
  );
};

export default ReturnedMoney;
