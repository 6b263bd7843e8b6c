import GpsSlash from '@phosphor-icons/core/assets/regular/gps-slash.svg';
import MapTrifold from '@phosphor-icons/core/assets/regular/map-trifold.svg';
import type {City} from '@vairolar/core/api/finding/catalog';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Banner from '~/component/States/Banner';
import StaleTablesBanner from '~/screens/Discover/StaleTablesBanner';
import {runtime} from '~/store/runtime';
import type {LocationAnswer} from '~/types/device';
import type {Query} from '~/types/query';

type Props = {
  query: Query<unknown>;
  city: City;
  denied: boolean;
  viewFailed: boolean;
  onAllow: () => Promise<LocationAnswer['status']>;
  onRetryView: () => void;
};

const MapBanners = ({
  query,
  city,
  denied,
  viewFailed,
  onAllow,
  onRetryView,
}: Props) => {
  const {t} = useTranslation('map');
  // A phone that has stopped asking answers at once, and only its settings can help.
  const [deniedAgain, setDeniedAgain] = useState(false);
  const allow = async () => setDeniedAgain((await onAllow()) === 'denied');

  return (
    <View className="w-full max-w-2xl self-center px-3">
      <StaleTablesBanner query={query} />
      {denied && (
        <View className="pb-2">
          <Banner
            announce
            fixed
            icon={GpsSlash}
            title={t('denied')}
            text={t('showingCity', {city: city.name})}
            action={
              deniedAgain
                ? {
                    label: t('openSettings'),
                    onPress: runtime().device.openSettings,
                  }
                : {label: t('allow'), onPress: allow}
            }
          />
        </View>
      )}
      {viewFailed && (
        <View className="pb-2">
          <Banner
            announce
            fixed
            tone="warn"
            icon={MapTrifold}
            title={t('viewFailed')}
            text={t('viewFailedHint')}
            action={{label: t('buttons.retry'), onPress: onRetryView}}
          />
        </View>
      )}
    </View>
  );
};

export default MapBanners;
