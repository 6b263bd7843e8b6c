import {useStore} from '@nanostores/react';
import MapAround from '~/screens/Map/MapAround';
import {$me} from '~/store/account';

const TableMap = () => {
  const city = useStore($me)?.city;
  return city ? <MapAround city={city} /> : null;
};

export default TableMap;
