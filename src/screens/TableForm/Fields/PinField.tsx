import CheckCircle from '@phosphor-icons/core/assets/regular/check-circle.svg';
import Crosshair from '@phosphor-icons/core/assets/regular/crosshair.svg';
import EyeSlash from '@phosphor-icons/core/assets/regular/eye-slash.svg';
import HandTap from '@phosphor-icons/core/assets/regular/hand-tap.svg';
import type {City} from '@vairolar/core/api/finding/catalog';
import {distanceKm, type Point} from '@vairolar/core/rules/geo';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAction} from '~/api/use-action';
import Button from '~/component/Button/Button';
import Field from '~/component/Inputs/Field';
import Fact from '~/component/Rows/Fact';
import Banner from '~/component/States/Banner';
import {runtime} from '~/store/runtime';
import {formatDistance} from '~/utils/labels';
import {usePalette} from '~/utils/palette';

const TOWN_RADIUS_KM = 5;
const STREET_RADIUS_KM = 0.4;
const FAR_FROM_TOWN_KM = 60;

type Props = {
  city: City;
  value: Point | null;
  onChange: (pin: Point) => void;
  error?: string;
};

const PinField = ({city, value: pin, onChange, error}: Props) => {
  const {t} = useTranslation('tableForm');
  const {accent} = usePalette();
  const {MapView, locate, openSettings} = runtime().device;
  const [camera, setCamera] = useState({
    center: pin ?? city,
    radiusKm: pin ? STREET_RADIUS_KM : TOWN_RADIUS_KM,
  });
  const [mapFailed, setMapFailed] = useState(false);
  const [notLocated, setNotLocated] = useState<'denied' | 'no_fix' | null>(
    null,
  );
  const kmFromTown = pin ? distanceKm(pin, city) : 0;

  const locating = useAction(async () => {
    const answer = await locate({prompt: true});
    setNotLocated(answer.status === 'found' ? null : answer.status);
    if (answer.status === 'found') {
      onChange(answer.point);
      setCamera({center: answer.point, radiusKm: STREET_RADIUS_KM});
    }
  });

  return (
    <View className="gap-3">
      <Field
        label={t('pin.label')}
        error={error && !pin ? t('pin.missing') : error}>
        {mapFailed ? (
          <Banner
            announce
            tone="warn"
            text={t('pin.mapFailed')}
            action={{
              label: t('buttons.retry'),
              onPress: () => setMapFailed(false),
            }}
          />
        ) : (
          <View
            className={`h-60 overflow-hidden rounded-xl border ${error ? 'border-bad' : 'border-edge'}`}>
            <MapView
              camera={camera}
              pins={
                pin
                  ? [{...pin, id: 'place', title: t('pin.here'), color: accent}]
                  : []
              }
              accessibilityLabel={t('pin.map')}
              onPress={onChange}
              onFailure={() => setMapFailed(true)}
            />
          </View>
        )}
        {pin && !error && (
          <Fact icon={CheckCircle} tone="good" text={t('pin.dropped')} />
        )}
        {!pin && !error && !mapFailed && (
          <Fact icon={HandTap} text={t('pin.how')} />
        )}
      </Field>
      {kmFromTown > FAR_FROM_TOWN_KM && (
        <Banner
          announce
          tone="warn"
          text={t('pin.farAway', {
            distance: formatDistance(kmFromTown),
            city: city.name,
          })}
        />
      )}
      <Button
        variant="tonal"
        icon={Crosshair}
        label={t('pin.locate')}
        busy={locating.busy}
        onPress={locating.run}
      />
      {notLocated && (
        <Banner
          announce
          tone="warn"
          text={t(`pin.${notLocated}`)}
          action={
            notLocated === 'denied'
              ? {label: t('pin.settings'), onPress: openSettings}
              : undefined
          }
        />
      )}
      {(mapFailed || notLocated) && !pin && (
        <Button
          variant="tonal"
          label={t('pin.centre', {city: city.name})}
          onPress={() => onChange({lat: city.lat, lng: city.lng})}
        />
      )}
      <Fact icon={EyeSlash} text={t('pin.privacy')} />
    </View>
  );
};

export default PinField;
