import type {ListedPayment} from '@vairolar/core/api/money/payments';
import TableName from '~/component/Tables/TableName';
import {formatInstant} from '~/utils/dates';

type Props = Pick<ListedPayment, 'table' | 'session'>;

const PaidFor = ({table, session}: Props) => (
  <TableName
    table={table}
    detail={formatInstant(session.startsAt, session.utcOffsetMin)}
  />
);

export default PaidFor;
