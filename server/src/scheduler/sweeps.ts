import {mailNotice} from '../flows/notices/mail-notice';
import {checkCharge} from '../flows/payments/check-charge';
import {sendRefund} from '../flows/payments/send-refund';
import {wakeTable} from '../flows/tables/wake-table';
import {eachDue, type Sweep} from './sweep';

/** Everything that happens because time passed. Each runs every minute. */
export const SWEEPS: Record<string, Sweep> = {
  charges: eachDue('payments', 'checkAt', checkCharge),
  tables: eachDue('gameTables', 'wakeAt', wakeTable),
  refunds: eachDue('refunds', 'checkAt', sendRefund),
  mail: eachDue('notices', 'mailAt', mailNotice),
};
