import {useTranslation} from 'react-i18next';
import Sheet from '~/component/Sheets/Sheet';
import FilterForm from '~/screens/Discover/Filters/FilterForm';

type Props = {open: boolean; onClose: () => void};

const FilterSheet = ({open, onClose}: Props) => {
  const {t} = useTranslation('discover');
  return (
    <Sheet open={open} onClose={onClose} title={t('filters.title')}>
      <FilterForm onDone={onClose} />
    </Sheet>
  );
};

export default FilterSheet;
