import {View} from 'react-native';
import SystemEmblem from '~/component/Icons/SystemEmblem';
import {useLargeText} from '~/component/large-text';
import Text from '~/component/Text';

type Props = {
  table: {title: string; systemId: string; system?: {name: string}};
  detail?: string;
};

const TableName = ({table, detail}: Props) => {
  const largeText = useLargeText();
  return (
    <View className="flex-row gap-3">
      {!largeText && <SystemEmblem systemId={table.systemId} />}
      <View className="flex-1 justify-center">
        {table.system && (
          <Text variant="caption" tone="muted">
            {table.system.name}
          </Text>
        )}
        <Text variant="strong">{table.title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
};

export default TableName;
