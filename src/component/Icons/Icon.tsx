import {View} from 'react-native';
import type {Drawing} from '~/types/icon';
import {usePalette, type ColorName} from '~/utils/palette';

type Props = {
  as: Drawing;
  size?: number;
  tone?: ColorName;
  /** For art outside the palette, such as white on a system's colour. */
  color?: string;
};

const Icon = ({as: Art, size = 20, tone = 'ink', color}: Props) => {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Art width={size} height={size} color={color ?? palette[tone]} />
    </View>
  );
};

export default Icon;
