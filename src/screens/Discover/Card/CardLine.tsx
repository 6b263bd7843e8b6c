import {View} from 'react-native';
import Icon from '~/component/Icons/Icon';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';

type Props = {
  icon: Drawing;
  text: string;
  /** Longer text is cut short. Table detail has all of it. */
  lines?: number;
  aside?: string;
  minor?: boolean;
};

const CardLine = ({icon, text, lines, aside, minor}: Props) => (
  <View className="flex-row gap-2">
    <View className="w-5 items-center">
      <Icon
        as={icon}
        size={minor ? 16 : 20}
        tone={minor ? 'muted' : 'accent'}
      />
    </View>
    <Text
      variant={minor ? 'caption' : 'label'}
      tone={minor ? 'muted' : 'ink'}
      numberOfLines={lines}
      className="flex-1">
      {text}
    </Text>
    {aside ? (
      <Text variant="small" tone="muted" className="max-w-[45%] text-right">
        {aside}
      </Text>
    ) : null}
  </View>
);

export default CardLine;
