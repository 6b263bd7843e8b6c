import {View} from 'react-native';
import Text from '~/component/Text';
import {formatMoney} from '~/utils/labels';

type Props = {label: string; cents: number; large?: boolean};

const Figure = ({label, cents, large}: Props) => (
  <View accessible className="gap-0.5">
    <Text variant="label" tone="muted">
      {label}
    </Text>
    <Text variant={large ? 'display' : 'heading'}>{formatMoney(cents)}</Text>
  </View>
);

export default Figure;
