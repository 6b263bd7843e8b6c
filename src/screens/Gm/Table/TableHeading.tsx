import PencilSimple from '@phosphor-icons/core/assets/regular/pencil-simple.svg';
import {useNavigation} from '@react-navigation/native';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '~/component/Button/Button';
import Card from '~/component/Layout/Card';
import Banner from '~/component/States/Banner';
import ChatButton from '~/screens/Gm/Parts/ChatButton';
import TableChips from '~/screens/Gm/Parts/TableChips';
import TableName from '~/component/Tables/TableName';
import {tableWhere} from '~/utils/labels';

type Props = {table: TableCard};

const TableHeading = ({table}: Props) => {
  const {t} = useTranslation('gm');
  const navigation = useNavigation();
  const tableId = table.id;
  const isClosed = table.status === 'closed';
  return (
    <>
      <Card>
        <TableName
          table={table}
          detail={`${t(`repeats.${table.repeat}`)} · ${tableWhere(table)}`}
        />
        <TableChips table={table} />
        <View className="flex-row flex-wrap gap-2">
          <ChatButton tableId={tableId} />
          {!isClosed && (
            <Button
              variant="tonal"
              icon={PencilSimple}
              label={t('buttons.edit')}
              className="grow"
              onPress={() => navigation.navigate('TableForm', {tableId})}
            />
          )}
        </View>
      </Card>
      {isClosed && (
        <Banner
          tone="muted"
          text={t('table.closedText')}
          action={{
            label: t('table.duplicate'),
            onPress: () =>
              navigation.navigate('TableForm', {copyOfId: tableId}),
          }}
        />
      )}
    </>
  );
};

export default TableHeading;
