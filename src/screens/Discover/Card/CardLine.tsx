import {View} from 'react-native';
import TextIcon from '~/component/Icons/TextIcon';
import {useLargeText} from '~/component/large-text';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';

type Props = {
  icon: Drawing;
  text: string;
  /** Longer text is cut short, unless it is so large that the card scrolls anyway. */
  lines?: number;
  aside?: string;
  minor?: boolean;
};

const CardLine = ({icon, text, lines, aside, minor}: Props) => {
  const largeText = useLargeText();
  return (
    <View className="flex-row gap-2">
      <View className="min-w-5 items-center">
        {minor ? (
          <TextIcon as={icon} size={16} line={16} tone="muted" />
        ) : (
          <TextIcon as={icon} tone="accent" />
        )}
      </View>
      <View
        className={`flex-1 justify-between gap-x-2 ${largeText ? 'flex-col' : 'flex-row'}`}>
        <Text
          variant={minor ? 'caption' : 'label'}
          tone={minor ? 'muted' : 'ink'}
          numberOfLines={largeText ? undefined : lines}
          className="shrink">
          {text}
        </Text>
        {aside ? (
          <Text variant="small" tone="muted" className="shrink-0">
            {aside}
          </Text>
        ) : null}
      </View>
    </View>
  );
};

export default CardLine;
