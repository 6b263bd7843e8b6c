import {View} from 'react-native';
import Text from '~/component/Text';
import {formatMoney} from '~/utils/labels';

type Props = {label: string; cents: number; large?: boolean};

const Figure = ({label, cents, large}: Props) => (
  <View accessible className="grow gap-0.5">
    <Text variant="label" tone="muted">
      {label}
    </Text>
    <Text
      variant={large ? 'display' : 'heading'}
      maxFontSizeMultiplier={large ? 1.4 : undefined}>
      {formatMoney(cents)}
    </Text>
  </View>
);

export default Figure;
