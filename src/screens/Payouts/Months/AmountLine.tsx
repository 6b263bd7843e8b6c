import {View} from 'react-native';
import Text from '~/component/Text';
import {formatMoney} from '~/utils/labels';

type Props = {
  label: string;
  cents: number;
  outgoing?: boolean;
  total?: boolean;
};

const AmountLine = ({label, cents, outgoing, total}: Props) => (
  <View accessible className="flex-row flex-wrap gap-x-3">
    <Text variant={total ? 'strong' : 'small'} tone={total ? 'ink' : 'muted'}>
      {label}
    </Text>
    <Text variant={total ? 'strong' : 'label'} className="ml-auto">
      {outgoing && cents > 0 ? '−' : ''}
      {formatMoney(cents)}
    </Text>
  </View>
);

export default AmountLine;
