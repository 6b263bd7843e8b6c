import {finishErasure} from '../flows/accounts/finish-erasure';
import {
  announceTable,
  startAnnouncements,
} from '../flows/alerts/announce-table';
import {compareBooks} from '../flows/books/compare-books';
import {fetchMovements, planFirstDay} from '../flows/books/fetch-movements';
import {mailNotice} from '../flows/notices/mail-notice';
import {checkCharge} from '../flows/payments/check-charge';
import {sendRefund} from '../flows/payments/send-refund';
import {sendPayout} from '../flows/payouts/send-payout';
import {withdrawAutomatically} from '../flows/payouts/withdraw-automatically';
import {wakeTable} from '../flows/tables/wake-table';
import {prune} from './prune';
import {eachDue, type Sweep} from './sweep';

const withProvider =
  (sweep: Sweep): Sweep =>
  async ctx =>
    ctx.payments && ctx.payouts ? sweep(ctx) : 0;

const fetchDueMovements: Sweep = async ctx => {
  await planFirstDay(ctx);
  return eachDue('statementDays', 'fetchAt', fetchMovements, 'day')(ctx);
};

const announceTables: Sweep = async ctx =>
  (await startAnnouncements(ctx)) +
  (await eachDue('announcements', 'resumeAt', announceTable, 'tableId')(ctx));

// A batch of alerts goes only when no other mail is due.
const mailNotices: Sweep = async ctx =>
  (await eachDue('notices', 'mailAt', mailNotice)(ctx)) ||
  eachDue('notices', 'bulkMailAt', mailNotice)(ctx);

/** Everything that happens because time passed. Each runs every minute. */
export const SWEEPS: Record<string, Sweep> = {
  movements: withProvider(fetchDueMovements),
  charges: eachDue('payments', 'checkAt', checkCharge),
  tables: eachDue('gameTables', 'wakeAt', wakeTable),
  refunds: eachDue('refunds', 'checkAt', sendRefund),
  withdrawals: withProvider(withdrawAutomatically),
  payouts: withProvider(eachDue('payouts', 'checkAt', sendPayout)),
  books: eachDue('statementDays', 'compareAt', compareBooks, 'day'),
  alerts: announceTables,
  mail: mailNotices,
  erasures: eachDue('users', 'eraseAt', finishErasure),
  prune,
};
