import {View} from 'react-native';
import TextIcon from '~/component/Icons/TextIcon';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';
import type {Tone} from '~/utils/palette';

type Props = {icon: Drawing; text: string; tone?: Tone};

/** One small line with an icon, for the inside of a card. */
const Fact = ({icon, text, tone = 'muted'}: Props) => (
  <View className="flex-row gap-1.5">
    <TextIcon as={icon} size={16} tone={tone} />
    <Text variant="small" tone={tone} className="shrink">
      {text}
    </Text>
  </View>
);

export default Fact;
