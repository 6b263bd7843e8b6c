import {sql} from 'kysely';
import type {Work} from '../../db/transaction';
import {lockWallet} from '../../money/payouts';
import {eraseDestination} from '../payouts/close-wallet';
import {eraseNotices} from './erase-traces';

const awaitsRefundOrMail = ({db}: Work, userId: string) =>
  db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .select('refunds.id')
    .where('payments.userId', '=', userId)
    .where('refunds.status', '<>', 'done')
    .unionAll(
      db
        .selectFrom('notices')
        .select('id')
        .where('userId', '=', userId)
        .where('mailAt', 'is not', null),
    )
    .limit(1)
    .executeTakeFirst();

/** Erases a deleted user's e-mail and destination, or answers false while money is still on its way to them. */
export const eraseContact = async (work: Work, userId: string) => {
  // A balance here is a last payout that was rejected, and only the e-mail says whose it is.
  const {availableCents} = await lockWallet(work, userId);
  if (
    availableCents > 0 ||
    (await awaitsRefundOrMail(work, userId)) ||
    !(await eraseDestination(work, userId))
  ) {
    return false;
  }
  await eraseNotices(work, userId);
  await work.db
    .updateTable('users')
    .set({email: null, timeZone: sql`default`})
    .where('id', '=', userId)
    .execute();
  return true;
};
