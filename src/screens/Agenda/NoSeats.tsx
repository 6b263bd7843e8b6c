import Armchair from '@phosphor-icons/core/assets/regular/armchair.svg';
import {useTranslation} from 'react-i18next';
import EmptyState from '~/component/States/EmptyState';
import FindTableButton from '~/screens/Table/FindTableButton';

const NoSeats = () => {
  const {t} = useTranslation('agenda');
  return (
    <EmptyState icon={Armchair} title={t('empty.title')} text={t('empty.text')}>
      <FindTableButton label={t('empty.discover')} />
    </EmptyState>
  );
};

export default NoSeats;
