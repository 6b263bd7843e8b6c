import {addSeconds} from 'date-fns/addSeconds';
import type {Updateable} from 'kysely';
import type {Row} from '../db/connection';
import type {Payments} from '../db/schema';
import type {Work} from '../db/transaction';
import {userRoom} from '../notices/rooms';

export type Payment = Row<'payments'>;

/** When the scheduler asks again about a charge that is being watched. */
export const nextCheckAt = (lastCheckAt: Date) => addSeconds(lastCheckAt, 30);

/** Moves a payment on from the status it was read in, and tells the payer's open screens. */
export const setPaymentStatus = async (
  work: Work,
  payment: Payment,
  change: Updateable<Payments> & Pick<Payment, 'status'>,
) => {
  const changed = await work.db
    .updateTable('payments')
    .set({failure: null, pixCode: null, ...change})
    .where('id', '=', payment.id)
    .where('status', '=', payment.status)
    .returningAll()
    .executeTakeFirstOrThrow();
  const {id, tableId, sessionId, status} = changed;
  work.afterCommit(({io}) =>
    io
      .to(userRoom(payment.userId))
      .emit('payment.status', {id, tableId, sessionId, status}),
  );
  return changed;
};

/** Ends a pending payment. Its next check cancels the charge at the provider. */
export const failPayment = (
  work: Work,
  payment: Payment,
  failure: Payment['failure'],
) => {
  work.afterCommit(ctx => ctx.wake('charges'));
  return setPaymentStatus(work, payment, {
    status: 'failed',
    failure,
    checkAt: work.now,
  });
};

export const cancelPending = async (work: Work, payments: Payment[]) => {
  for (const payment of payments.filter(({status}) => status === 'pending')) {
    await failPayment(work, payment, 'cancelled');
  }
};
