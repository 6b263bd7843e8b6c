import type {TableCard} from '@vairolar/core/api/tables/tables';
import {View} from 'react-native';
import SystemEmblem from '~/component/Icons/SystemEmblem';
import {useLargeText} from '~/component/large-text';
import Text from '~/component/Text';

type Props = {table: Pick<TableCard, 'title' | 'systemId'>; detail: string};

const TableName = ({table, detail}: Props) => {
  const largeText = useLargeText();
  return (
    <View className="flex-row items-center gap-3">
      {!largeText && <SystemEmblem systemId={table.systemId} size={44} />}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={largeText ? undefined : 2}>
          {table.title}
        </Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
};

export default TableName;
