import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useClosedTables} from '~/api/tables/gm-api';
import SystemEmblem from '~/component/Icons/SystemEmblem';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import RowsSkeleton from '~/component/Skeletons/RowsSkeleton';
import ShowMore from '~/screens/Gm/Parts/ShowMore';
import SidePart from '~/screens/Gm/Parts/SidePart';

const ClosedTableList = () => {
  const {t} = useTranslation('gm');
  const navigation = useNavigation();
  const tables = useClosedTables();
  return (
    <SidePart
      query={tables}
      failure={t('dashboard.closedFailed')}
      skeleton={<RowsSkeleton count={1} />}>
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
    </SidePart>
  );
};

export default ClosedTableList;
