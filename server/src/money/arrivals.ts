import {paymentById} from '../db/find';
import type {Work} from '../db/transaction';
import type {Arrival} from '../ports/payments';
import {refundPayments} from './hold';
import {transfer} from './ledger';
import {setPaymentStatus, type Payment} from './payment-status';
import {oweRefund} from './refunds';

/** Answers false when this arrival has been recorded before. */
export const recordArrival = async (
  work: Work,
  payment: Payment,
  {endToEndId, amountCents}: Arrival,
  held: boolean,
) =>
  Boolean(
    await work.db
      .insertInto('arrivals')
      .values({
        endToEndId,
        amountCents,
        held,
        paymentId: payment.id,
        createdAt: work.now,
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('endToEndId')
      .executeTakeFirst(),
  );

/** Sends back money that came late, twice or in the wrong amount. It never touches the GM. */
export const returnArrival = async (
  work: Work,
  payment: Payment,
  arrival: Arrival,
) => {
  await transfer(work, {
    key: `arrival:${arrival.endToEndId}`,
    from: 'outside',
    to: 'refunds_due',
    cents: arrival.amountCents,
  });
  await oweRefund(work, payment, arrival, 'bought_nothing');
  return payment.heldAt
    ? payment
    : setPaymentStatus(work, payment, {status: 'refunded'});
};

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
