import type {ComponentProps} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Icon from '~/component/Icons/Icon';

const LARGEST_SCALE = 1.5;

type Props = ComponentProps<typeof Icon> & {
  /** The text's line height, to stay level with its first line. */
  line?: number;
};

/** An icon that grows with the text beside it. */
const TextIcon = ({size = 20, line = 20, ...icon}: Props) => {
  const {fontScale} = useWindowDimensions();
  return (
    <View className="justify-center" style={{height: line * fontScale}}>
      <Icon size={size * Math.min(fontScale, LARGEST_SCALE)} {...icon} />
    </View>
  );
};

export default TextIcon;
