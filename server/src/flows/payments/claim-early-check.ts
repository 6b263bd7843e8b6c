import {subSeconds} from 'date-fns/subSeconds';
import type {Context} from '../../context';
import {nextCheckAt} from '../../steps/payments/next-check';

const PAUSE_SECONDS = 4;

/** A payer who is waiting earns a look-up every few seconds, however often they poll. */
export const claimEarlyCheck = async (
  {db, clock, payments}: Context,
  userId: string,
  paymentId: string,
) => {
  const now = clock.now();
  const claimed =
    payments &&
    (await db
      .updateTable('payments')
      .set({checkAt: nextCheckAt(now)})
      .where('id', '=', paymentId)
      .where('userId', '=', userId)
      .where('status', '=', 'pending')
      .where('checkAt', '<=', nextCheckAt(subSeconds(now, PAUSE_SECONDS)))
      .returning('id')
      .executeTakeFirst());
  return Boolean(claimed);
};
