import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Text from '~/component/Text';
import {DECIDING_DISTANCE} from '~/screens/Discover/Card/use-card-motion';
import type {Direction} from '~/store/finding/swipes';

type Props = {direction: Direction; x: SharedValue<number>};

/** Comes down on the card as it is dragged, and has landed once letting go would decide. */
const Stamp = ({direction, x}: Props) => {
  const {t} = useTranslation('discover');
  const requests = direction === 'right';
  const sign = requests ? 1 : -1;
  const landing = useAnimatedStyle(() => {
    const progress = clamp((sign * x.get()) / DECIDING_DISTANCE, 0, 1);
    return {
      opacity: clamp(1.5 * progress - 0.3, 0, 1),
      transform: [{rotate: `${-14 * sign}deg`}, {scale: 1.4 - 0.4 * progress}],
    };
  });

  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[styles[direction], landing]}>
      <View
        className={`rounded-xl border-4 bg-card px-4 py-1.5 ${requests ? 'border-accent' : 'border-ink'}`}>
        <Text
          variant="display"
          tone={requests ? 'accent' : 'ink'}
          allowFontScaling={false}
          className="uppercase">
          {t(`stamps.${direction}`)}
        </Text>
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  left: {position: 'absolute', top: 72, right: 24},
  right: {position: 'absolute', top: 72, left: 24},
});

export default Stamp;
