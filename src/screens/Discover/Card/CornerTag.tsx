import {View} from 'react-native';
import Text from '~/component/Text';

type Props = {text: string; note?: string};

const CornerTag = ({text, note}: Props) => (
  <View className="shrink items-center rounded-control bg-black/50 px-2.5 py-1">
    <Text variant="strong" tone="white">
      {text}
    </Text>
    {note ? (
      <Text variant="caption" tone="white" className="-mt-1 pb-0.5">
        {note}
      </Text>
    ) : null}
  </View>
);

export default CornerTag;
