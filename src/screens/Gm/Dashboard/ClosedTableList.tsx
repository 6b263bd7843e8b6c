import {useNavigation} from '@react-navigation/native';
import {useClosedTables} from '~/api/tables/gm-api';
import SystemEmblem from '~/component/Icons/SystemEmblem';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import RowsSkeleton from '~/component/Skeletons/RowsSkeleton';
import QueryView from '~/component/States/QueryView';
import ShowMore from '~/screens/Gm/Parts/ShowMore';

const ClosedTableList = () => {
  const navigation = useNavigation();
  const tables = useClosedTables();
  return (
    <QueryView query={tables} skeleton={<RowsSkeleton count={1} />}>
      {({items}) => (
        <>
          <RowGroup>
            {items.map(({id: tableId, title, system}) => (
              <LinkRow
                key={tableId}
                label={title}
                detail={system.name}
                leading={<SystemEmblem systemId={system.id} size={36} />}
                onPress={() => navigation.navigate('ManageTable', {tableId})}
              />
            ))}
          </RowGroup>
          <ShowMore query={tables} />
        </>
      )}
    </QueryView>
  );
};

export default ClosedTableList;
