import {useNavigation} from '@react-navigation/native';
import type {PastSession} from '@vairolar/core/api/tables/agenda';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import TableName from '~/component/Tables/TableName';

type Props = {
  table: PastSession['table'];
  detail: string;
  disabled?: boolean;
  /** A control beside the part that opens the table. */
  children?: ReactNode;
};

const TableLink = ({table, detail, disabled, children}: Props) => {
  const {navigate} = useNavigation();
  return (
    <View className="flex-row items-start gap-3 px-4 py-3">
      <Touchable
        disabled={disabled}
        onPress={() => navigate('TableDetail', {tableId: table.id})}
        className="flex-1">
        <TableName table={table} detail={detail} />
      </Touchable>
      {children}
    </View>
  );
};

export default TableLink;
