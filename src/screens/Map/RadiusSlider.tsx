import Slider from '@react-native-community/slider';
import {MAX_MAP_RADIUS_KM} from '@vairolar/core/api/finding/deck';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
import Text from '~/component/Text';
import {formatDistance} from '~/utils/labels';
import {usePalette} from '~/utils/palette';

type Props = {value: number; onChange: (km: number) => void};

const RadiusSlider = ({value, onChange}: Props) => {
  const {t} = useTranslation('map');
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-3">
      <Text
        variant="label"
        tone="muted"
        maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
        {t('radius')}
      </Text>
      <Slider
        accessibilityLabel={t('radius')}
        aria-valuemin={1}
        aria-valuemax={MAX_MAP_RADIUS_KM}
        aria-valuenow={value}
        aria-valuetext={formatDistance(value)}
        minimumValue={1}
        maximumValue={MAX_MAP_RADIUS_KM}
        step={1}
        tapToSeek
        value={value}
        onValueChange={km => km !== value && onChange(km)}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.edge}
        thumbTintColor={palette.accent}
        style={styles.slider}
      />
      <Text
        variant="label"
        maxFontSizeMultiplier={FIXED_TEXT_SCALE}
        className="min-w-12 text-right">
        {formatDistance(value)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({slider: {flex: 1, height: 44}});

export default RadiusSlider;
