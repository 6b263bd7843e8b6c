import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';

/** Leaves a screen on which nothing can be done. */
const GotItButton = () => {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  return <Button variant="tonal" label={t('buttons.gotIt')} onPress={goBack} />;
};

export default GotItButton;
