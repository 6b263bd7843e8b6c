import type {City} from '@vairolar/core/api/finding/catalog';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useMapTables} from '~/api/finding/map-api';
import {systemLook} from '~/data/system-looks';
import {isInside, searchFor} from '~/screens/Map/map-area';
import MapBanners from '~/screens/Map/MapBanners';
import MapButtons from '~/screens/Map/MapButtons';
import MapList from '~/screens/Map/MapList';
import MapSheet from '~/screens/Map/MapSheet';
import MapSummary from '~/screens/Map/MapSummary';
import RadiusSlider from '~/screens/Map/RadiusSlider';
import {useCamera} from '~/screens/Map/use-camera';
import {useMapSearch} from '~/screens/Map/use-map-search';
import {STOPS, useSheetLayout} from '~/screens/Map/use-sheet-layout';
import {runtime} from '~/store/runtime';
import {toast} from '~/utils/toast';
import {useDebounced} from '~/utils/use-debounced';

type Props = {city: City};

const MapAround = ({city}: Props) => {
  const {t} = useTranslation('map');
  const navigation = useNavigation();
  const {MapView} = runtime().device;
  const {home, search, area, setArea, denied, setRadius, steer, goHome} =
    useMapSearch(city);
  // The circle follows the slider. The camera and the server wait for it to rest.
  const settled = useDebounced(search);
  const query = useMapTables(settled);
  const layout = useSheetLayout();
  const [viewFailed, setViewFailed] = useState(false);

  const tables = query.data?.items;
  const pins = useMemo(
    () =>
      (tables ?? []).map(({id, title, lat, lng, systemId}) => ({
        id,
        title,
        lat,
        lng,
        color: systemLook(systemId).color,
      })),
    [tables],
  );
  // Tables saved from a search elsewhere would all be out of view.
  const listsAll = viewFailed || (query.error && !query.current);
  const listed = tables?.filter(
    table => listsAll || !area || isInside(area, table),
  );
  const proposed = area && searchFor(area, search);
  const camera = useCamera(settled, layout.mapHeight, Boolean(proposed));

  const open = (tableId: string) =>
    navigation.navigate('TableDetail', {tableId});
  const findMe = async () => {
    const status = await goHome();
    if (status === 'no_fix') {
      toast(t('noFix'), {
        tone: 'warn',
        detail: t('showingCity', {city: city.name}),
      });
    }
    return status;
  };

  return (
    <View className="flex-1">
      <MapBanners
        query={query}
        city={city}
        denied={denied}
        viewFailed={viewFailed}
        onAllow={findMe}
        onRetryView={() => {
          layout.setStop(STOPS.middle);
          setViewFailed(false);
        }}
      />
      <View className="flex-1 overflow-hidden" onLayout={layout.measureRoom}>
        {!viewFailed && (
          <>
            <MapView
              accessibilityLabel={t('name')}
              camera={camera}
              circle={search}
              pins={pins}
              bottomInset={layout.covered}
              onPinPress={open}
              onAreaChange={setArea}
              onFailure={() => setViewFailed(true)}
            />
            <MapButtons
              bottom={layout.covered}
              onSearchHere={proposed ? () => steer(proposed) : undefined}
              onFindMe={findMe}
            />
          </>
        )}
        <MapSheet
          key={String(viewFailed)}
          layout={layout}
          fixed={viewFailed}
          summary={<MapSummary query={query} count={listed?.length} />}
          slider={
            <RadiusSlider value={search.radiusKm} onChange={setRadius} />
          }>
          <MapList
            query={query}
            tables={listed}
            home={home}
            maxHeight={layout.listHeight}
            onOpen={open}
            onSteer={steer}
          />
        </MapSheet>
      </View>
    </View>
  );
};

export default MapAround;
