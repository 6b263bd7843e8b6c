import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import WithTable from '~/screens/TableForm/WithTable';
import TableFields from '~/screens/TableForm/TableFields';
import type {ScreenProps} from '~/types/routes';

const TableForm = ({route, navigation}: ScreenProps<'TableForm'>) => {
  const {t} = useTranslation('tableForm');
  const {tableId, copyOfId} = route.params ?? {};
  const sourceId = tableId ?? copyOfId;

  useLayoutEffect(() => {
    if (sourceId) {
      navigation.setOptions({
        title: t(tableId ? 'titles.edit' : 'titles.copy'),
      });
    }
  }, [navigation, sourceId, tableId, t]);

  return sourceId ? (
    <WithTable tableId={sourceId} needs={tableId ? 'edit' : 'manage'}>
      {table =>
        tableId ? (
          <TableFields edited={table} />
        ) : (
          <TableFields copied={table} />
        )
      }
    </WithTable>
  ) : (
    <TableFields />
  );
};

export default TableForm;
