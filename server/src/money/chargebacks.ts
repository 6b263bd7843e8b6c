import {paymentById} from '../db/find';
import type {Work} from '../db/transaction';
import type {Arrival} from '../ports/payments';
import {refundPayments} from './hold';
import {transfer} from './ledger';

/** Before release a chargeback stands in for the refund; after it, the platform bears it. */
export const recordChargeback = async (work: Work, {endToEndId}: Arrival) => {
  const arrival = await work.db
    .updateTable('arrivals')
    .set({chargedBackAt: work.now})
    .where('endToEndId', '=', endToEndId)
    .where('chargedBackAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!arrival) {
    return;
  }
  await transfer(work, {
    key: `chargeback:${endToEndId}`,
    from: 'loss',
    to: 'outside',
    cents: arrival.amountCents,
  });
  const payment = await paymentById(work.db, arrival.paymentId);
  if (arrival.held && payment.status === 'held') {
    await refundPayments(work, [payment], 'chargeback');
  }
  await work.db
    .updateTable('refunds')
    .set({checkAt: work.now})
    .where('endToEndId', '=', endToEndId)
    .where('status', '=', 'stuck')
    .execute();
};
