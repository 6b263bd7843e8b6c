import type {TableDetail} from '@vairolar/core/api/tables/tables';
import RowGroup from '~/component/Rows/RowGroup';
import LeaveRow from '~/screens/Table/Seat/LeaveRow';

type Props = {table: TableDetail};

const LeaveSection = ({table}: Props) =>
  table.actions.includes('leave') &&
  table.membership && (
    <RowGroup>
      <LeaveRow table={table} membershipId={table.membership.id} />
    </RowGroup>
  );

export default LeaveSection;
