import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import type {Navigation} from '~/types/routes';

type Props = {label?: string};

const FindTableButton = ({label}: Props) => {
  const {t} = useTranslation('table');
  const {popTo} = useNavigation<Navigation>();
  return (
    <Button
      label={label ?? t('findAnother')}
      onPress={() => popTo('Home', {segment: 'Discover'})}
    />
  );
};

export default FindTableButton;
