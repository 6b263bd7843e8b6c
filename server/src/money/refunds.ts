import type {Row} from '../db/connection';
import type {RefundReason} from '../db/schema';
import type {Work} from '../db/transaction';
import {aboutPayment, tell} from '../notices/tell';
import type {RefundOrder} from '../ports/payments';
import {transfer} from './ledger';
import type {Payment} from './payment-status';
import {newProviderRef} from './provider';

export type Refund = Row<'refunds'>;

export const refundOrderOf = (refund: Refund): RefundOrder => ({
  refundId: refund.providerRef,
  endToEndId: refund.endToEndId,
  amountCents: refund.amountCents,
});

/** Starts tracking money that is already in `refunds_due`. The payer is told, or of a chargeback the GM. */
export const oweRefund = async (
  work: Work,
  payment: Payment,
  {endToEndId, amountCents}: {endToEndId: string; amountCents: number},
  reason: RefundReason,
) => {
  await work.db
    .insertInto('refunds')
    .values({
      paymentId: payment.id,
      endToEndId,
      amountCents,
      reason,
      providerRef: newProviderRef(),
      createdAt: work.now,
      checkAt: work.now,
    })
    .execute();
  const about = {...aboutPayment(payment), amountCents};
  if (reason === 'chargeback') {
    await tell(work, [payment.gmId], 'charged_back', {
      ...about,
      actorId: payment.userId,
    });
  } else {
    const kind =
      reason === 'bought_nothing' ? 'refund_unused' : 'refund_started';
    await tell(work, [payment.userId], kind, about);
  }
  work.afterCommit(ctx => ctx.wake('refunds'));
};

const PAID_INTO = {
  provider: 'outside',
  // What the payer took back was booked as a loss, and what we owed them makes that good.
  chargeback: 'loss',
  // The company paid from its own bank, so the money left at the provider is now its own.
  hand: 'own_funds',
} as const;

/** Closes a refund once. */
export const finishRefund = async (
  work: Work,
  refund: Refund,
  by: keyof typeof PAID_INTO,
  externalRef?: string,
) => {
  const finished = await work.db
    .updateTable('refunds')
    .set({
      status: 'done',
      doneAt: work.now,
      checkAt: null,
      failure: null,
      externalRef,
    })
    .where('id', '=', refund.id)
    .where('status', '<>', 'done')
    .returning('id')
    .executeTakeFirst();
  if (finished) {
    await transfer(work, {
      key: `refund:${refund.providerRef}`,
      from: 'refunds_due',
      to: PAID_INTO[by],
      cents: refund.amountCents,
    });
  }
};
