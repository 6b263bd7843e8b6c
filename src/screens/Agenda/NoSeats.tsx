import Armchair from '@phosphor-icons/core/assets/regular/armchair.svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import EmptyState from '~/component/States/EmptyState';
import type {Navigation} from '~/types/routes';

const NoSeats = () => {
  const {t} = useTranslation('agenda');
  const {popTo} = useNavigation<Navigation>();
  return (
    <EmptyState icon={Armchair} title={t('empty.title')} text={t('empty.text')}>
      <Button
        label={t('empty.discover')}
        onPress={() => popTo('Home', {segment: 'Discover'})}
      />
    </EmptyState>
  );
};

export default NoSeats;
