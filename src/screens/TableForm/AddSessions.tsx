import WithTable from '~/screens/TableForm/WithTable';
import AddSessionsForm from '~/screens/TableForm/Schedule/AddSessionsForm';
import type {ScreenProps} from '~/types/routes';

const AddSessions = ({route}: ScreenProps<'AddSessions'>) => (
  <WithTable tableId={route.params.tableId} needs="edit">
    {table => <AddSessionsForm table={table} />}
  </WithTable>
);

export default AddSessions;
