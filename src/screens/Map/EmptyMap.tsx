import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MapSearch, MapTables} from '~/api/finding/map-api';
import Button from '~/component/Button/Button';
import Text from '~/component/Text';
import AlertButton from '~/screens/Alerts/AlertButton';
import {cityName, formatDistance} from '~/utils/labels';

type Props = {found: MapTables; onSteer: (search: Partial<MapSearch>) => void};

/** No table is in view: the circle holds none, or the view has left them behind. */
const EmptyMap = ({found: {items, nearest, search}, onSteer}: Props) => {
  const {t} = useTranslation('map');
  const outOfView = items.length > 0;
  const {lat, lng} = search.center;
  return (
    <View className="gap-2 rounded-xl border border-dashed border-edge p-3">
      <Text variant="small" tone="muted" className="text-center">
        {nearest
          ? t('empty.nearest', {
              city: cityName(nearest.city),
              distance: formatDistance(nearest.distanceKm),
            })
          : t(outOfView ? 'empty.outOfView' : 'empty.none')}
      </Text>
      {!outOfView && (
        <View className="flex-row flex-wrap gap-2">
          {nearest && (
            <Button
              variant="tonal"
              label={t('empty.goThere')}
              className="grow"
              onPress={() =>
                onSteer({center: {lat: nearest.lat, lng: nearest.lng}})
              }
            />
          )}
          <AlertButton
            brief={Boolean(nearest)}
            search={{format: 'in_person', maxKm: search.radiusKm, lat, lng}}
          />
        </View>
      )}
      {outOfView && (
        <Button
          variant="tonal"
          label={t('empty.backToCircle')}
          onPress={() => onSteer(search)}
        />
      )}
    </View>
  );
};

export default EmptyMap;
