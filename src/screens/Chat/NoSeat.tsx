import DoorOpen from '@phosphor-icons/core/assets/regular/door-open.svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import Page from '~/component/Layout/Page';
import EmptyState from '~/component/States/EmptyState';
import type {Navigation} from '~/types/routes';

const NoSeat = () => {
  const {t} = useTranslation('chat');
  const navigation = useNavigation<Navigation>();
  return (
    <Page>
      <EmptyState icon={DoorOpen} title={t('noSeat')} text={t('noSeatHint')}>
        <Button
          label={t('findTable')}
          onPress={() => navigation.popTo('Home', {segment: 'Discover'})}
        />
      </EmptyState>
    </Page>
  );
};

export default NoSeat;
