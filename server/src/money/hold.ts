import {feeFor} from '@vairolar/core/rules/money';
import type {RefundReason} from '../db/schema';
import type {Work} from '../db/transaction';
import {netOf} from '../rules/money/amounts';
import {transfer} from './ledger';
import {setPaymentStatus, type Payment} from './payment-status';
import {oweRefund} from './refunds';

/** Takes an arrival into the hold, and fixes the fee. */
export const holdPayment = async (
  work: Work,
  payment: Payment,
  endToEndId: string,
  gm: {isFounder: boolean},
) => {
  const feeCents = feeFor(payment.amountCents, gm);
  const held = await setPaymentStatus(work, payment, {
    status: 'held',
    feeCents,
    heldAt: work.now,
  });
  const key = `arrival:${endToEndId}`;
  await transfer(work, {
    key,
    from: 'outside',
    to: 'held',
    cents: netOf([held]),
    gmId: held.gmId,
  });
  await transfer(work, {
    key: `fee:${key}`,
    from: 'outside',
    to: 'fees_held',
    cents: feeCents,
  });
  return held;
};

const EXITS = {
  released: {net: 'available', fee: 'revenue'},
  refunded: {net: 'refunds_due', fee: 'refunds_due'},
} as const;

// Both exits use the same keys, so the ledger itself refuses a second one.
const leaveHold = async (
  work: Work,
  payment: Payment,
  status: keyof typeof EXITS,
) => {
  const {gmId, feeCents} = payment;
  const key = `exit:${payment.id}`;
  await transfer(work, {
    key,
    from: 'held',
    to: EXITS[status].net,
    cents: netOf([payment]),
    gmId,
  });
  await transfer(work, {
    key: `fee:${key}`,
    from: 'fees_held',
    to: EXITS[status].fee,
    cents: feeCents,
  });
  return setPaymentStatus(work, payment, {status, settledAt: work.now});
};

export const releasePayment = (work: Work, payment: Payment) =>
  leaveHold(work, payment, 'released');

/** Gives held payments back in full, fee included. */
export const refundPayments = async (
  work: Work,
  payments: Payment[],
  why: RefundReason,
) => {
  for (const payment of payments) {
    await leaveHold(work, payment, 'refunded');
    const arrival = await work.db
      .selectFrom('arrivals')
      .select(['endToEndId', 'amountCents'])
      .where('paymentId', '=', payment.id)
      .where('held', '=', true)
      .executeTakeFirstOrThrow();
    await oweRefund(work, payment, arrival, why);
  }
};
