import DoorOpen from '@phosphor-icons/core/assets/regular/door-open.svg';
import {useTranslation} from 'react-i18next';
import Page from '~/component/Layout/Page';
import EmptyState from '~/component/States/EmptyState';
import FindTableButton from '~/screens/Table/FindTableButton';

const NoSeat = () => {
  const {t} = useTranslation('chat');
  return (
    <Page>
      <EmptyState icon={DoorOpen} title={t('noSeat')} text={t('noSeatHint')}>
        <FindTableButton />
      </EmptyState>
    </Page>
  );
};

export default NoSeat;
