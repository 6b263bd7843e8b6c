import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import Text from '~/component/Text';
import {usePalette} from '~/utils/palette';

const SIZE = 60;
const MIDDLE = SIZE / 2;
const RING = {
  cx: MIDDLE,
  cy: MIDDLE,
  r: MIDDLE - 2,
  strokeWidth: 4,
  fill: 'none',
};
const LENGTH = 2 * Math.PI * RING.r;

type Props = {score: number};

const ScoreRing = ({score}: Props) => {
  const {t} = useTranslation('discover');
  const palette = usePalette();
  const side = SIZE * useWindowDimensions().fontScale;
  return (
    <View>
      <Svg width={side} height={side} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Circle {...RING} stroke={palette.well} />
        <Circle
          {...RING}
          stroke={palette.accent}
          strokeLinecap={score > 0 ? 'round' : 'butt'}
          strokeDasharray={[(LENGTH * score) / 100, LENGTH]}
          transform={`rotate(-90 ${MIDDLE} ${MIDDLE})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="heading">{score}</Text>
        <Text
          variant="caption"
          tone="muted"

          className="-mt-1.5 pb-0.5">
          {t('match.name')}
        </Text>
      </View>
    </View>
  );
};

export default ScoreRing;
