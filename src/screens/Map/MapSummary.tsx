import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {useMapTables} from '~/api/finding/map-api';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
import Text from '~/component/Text';

type Props = {query: ReturnType<typeof useMapTables>; count?: number};

const MapSummary = ({query: {data, current, error}, count}: Props) => {
  const {t} = useTranslation('map');
  const found = count === undefined ? t('nearby') : t('found', {count});
  return (
    <View collapsable={false} aria-live="polite" className="flex-1">
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
        {current || error ? found : t('searching')}
      </Text>
      {current && data?.more && (
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
          {t('more')}
        </Text>
      )}
    </View>
  );
};

export default MapSummary;
