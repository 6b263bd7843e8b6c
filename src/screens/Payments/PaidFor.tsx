import type {ListedPayment} from '@vairolar/core/api/money/payments';
import {View} from 'react-native';
import SystemEmblem from '~/component/Icons/SystemEmblem';
import Text from '~/component/Text';
import {formatInstant} from '~/utils/dates';

type Props = Pick<ListedPayment, 'table' | 'session'>;

const PaidFor = ({table, session}: Props) => (
  <View className="flex-row items-center gap-3">
    <SystemEmblem systemId={table.systemId} size={44} />
    <View className="flex-1">
      <Text variant="strong" numberOfLines={2}>
        {table.title}
      </Text>
      <Text variant="small" tone="muted">
        {formatInstant(session.startsAt, session.utcOffsetMin)}
      </Text>
    </View>
  </View>
);

export default PaidFor;
