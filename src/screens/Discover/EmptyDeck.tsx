import {useStore} from '@nanostores/react';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import EmptyState from '~/component/States/EmptyState';
import AlertButton from '~/screens/Alerts/AlertButton';
import Widenings from '~/screens/Discover/Filters/Widenings';
import MySystemsButton from '~/screens/Discover/Systems/MySystemsButton';
import {$filters, countFilters} from '~/store/finding/filters';
import {$position} from '~/store/finding/position';

type Props = {onFilter: () => void};

const EmptyDeck = ({onFilter}: Props) => {
  const {t} = useTranslation('discover');
  const filters = useStore($filters);
  const position = useStore($position);
  const isFiltered = countFilters(filters) > 0;
  return (
    <EmptyState
      title={t('empty.title')}
      text={t(isFiltered ? 'empty.text' : 'empty.unfiltered')}>
      <Widenings />
      {!isFiltered && <MySystemsButton />}
      <AlertButton search={{...filters, ...position}} />
      {isFiltered && (
        <Button variant="quiet" label={t('empty.filter')} onPress={onFilter} />
      )}
    </EmptyState>
  );
};

export default EmptyDeck;
