import MapTrifold from '@phosphor-icons/core/assets/regular/map-trifold.svg';
import {searchCities, type City} from '@vairolar/core/api/finding/catalog';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useQuery} from '~/api/use-query';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import EmptyState from '~/component/States/EmptyState';
import QueryView from '~/component/States/QueryView';
import SearchField from '~/screens/Pickers/SearchField';
import {cityName} from '~/utils/labels';
import {useDebounced} from '~/utils/use-debounced';

type Props = {onPick: (city: City) => void};

const CitySearch = ({onPick}: Props) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const cities = useQuery(searchCities, {query: {q}}, {keepPrevious: true});

  return (
    <>
      <SearchField
        label={t('cityPicker.search')}
        value={typed}
        onChange={setTyped}
      />
      <QueryView query={cities} skeleton={<LinesSkeleton />}>
        {({items}) =>
          items.length === 0 ? (
            <EmptyState
              icon={MapTrifold}
              title={t(q ? 'cityPicker.none' : 'cityPicker.start')}
              text={t('cityPicker.hint')}
            />
          ) : (
            <RowGroup>
              {items.map(city => (
                <LinkRow
                  key={city.id}
                  label={cityName(city)}
                  onPress={() => onPick(city)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
};

export default CitySearch;
