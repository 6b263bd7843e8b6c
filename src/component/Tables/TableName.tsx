import type {TableCard} from '@vairolar/core/api/tables/tables';
import {View} from 'react-native';
import SystemEmblem from '~/component/Icons/SystemEmblem';
import Text from '~/component/Text';

type Props = {table: TableCard; detail?: string};

const TableName = ({table, detail}: Props) => (
  <View className="flex-row gap-3">
    <SystemEmblem systemId={table.systemId} />
    <View className="flex-1 justify-center">
      <Text variant="caption" tone="muted">
        {table.system.name}
      </Text>
      <Text variant="strong">{table.title}</Text>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  </View>
);

export default TableName;
