import {
  useManagedTable,
  useRequests,
  useSettledSessions,
} from '~/api/tables/gm-api';
import Page from '~/component/Layout/Page';
import QueryView from '~/component/States/QueryView';
import Requests from '~/screens/Gm/Requests/Requests';
import Invitation from '~/screens/Gm/Table/Invitation';
import Members from '~/screens/Gm/Table/Members';
import SettledSessions from '~/screens/Gm/Table/SettledSessions';
import TableHeading from '~/screens/Gm/Table/TableHeading';
import TableOptions from '~/screens/Gm/Table/TableOptions';
import UnsettledSessions from '~/screens/Gm/Table/UnsettledSessions';
import UnansweredBanner from '~/screens/Trust/Asking/UnansweredBanner';
import type {ScreenProps} from '~/types/routes';

const ManageTable = ({route}: ScreenProps<'ManageTable'>) => {
  const {tableId} = route.params;
  const managed = useManagedTable(tableId);
  const requests = useRequests(tableId);
  const settled = useSettledSessions(tableId);

  return (
    <Page
      onRefresh={() =>
        Promise.all([managed.refresh(), requests.refresh(), settled.refresh()])
      }>
      <QueryView query={managed}>
        {table => (
          <>
            <TableHeading table={table} />
            <UnansweredBanner tableId={tableId} count={table.unanswered} />
            <Requests table={table} query={requests} />
            {table.status !== 'closed' && table.openSeats === table.seats && (
              <Invitation table={table} />
            )}
            <UnsettledSessions table={table} />
            {table.status !== 'closed' && table.openSeats < table.seats && (
              <Members table={table} />
            )}
            <SettledSessions query={settled} />
            <TableOptions table={table} />
          </>
        )}
      </QueryView>
    </Page>
  );
};

export default ManageTable;
