import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import EmptyState from '~/component/States/EmptyState';
import Widenings from '~/screens/Discover/Filters/Widenings';

type Props = {onFilter: () => void};

const EmptyDeck = ({onFilter}: Props) => {
  const {t} = useTranslation('discover');
  return (
    <EmptyState title={t('empty.title')} text={t('empty.text')}>
      <Widenings />
      <Button variant="quiet" label={t('empty.filter')} onPress={onFilter} />
    </EmptyState>
  );
};

export default EmptyDeck;
