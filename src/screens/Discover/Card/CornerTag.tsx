import {View} from 'react-native';
import Text from '~/component/Text';

// It lies over the art, and any larger would cover the title.
const LARGEST_SCALE = 1.5;

type Props = {text: string; note?: string};

const CornerTag = ({text, note}: Props) => (
  <View className="shrink items-center rounded-control bg-black/50 px-2.5 py-1">
    <Text variant="strong" tone="white" maxFontSizeMultiplier={LARGEST_SCALE}>
      {text}
    </Text>
    {note ? (
      <Text
        variant="caption"
        tone="white"
        maxFontSizeMultiplier={LARGEST_SCALE}
        className="-mt-1 pb-0.5">
        {note}
      </Text>
    ) : null}
  </View>
);

export default CornerTag;
