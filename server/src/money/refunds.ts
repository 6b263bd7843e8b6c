import type {Row} from '../db/connection';
import type {RefundReason} from '../db/schema';
import type {Work} from '../db/transaction';
import {aboutPayment, tell} from '../notices/tell';
import {transfer} from './ledger';
import type {Payment} from './payment-status';
import {newProviderRef} from './provider';

/** Starts tracking money that is already in `refunds_due`, and tells the payer. */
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
  const kind = reason === 'bought_nothing' ? 'refund_unused' : 'refund_started';
  await tell(work, [payment.userId], kind, {
    ...aboutPayment(payment),
    amountCents,
  });
  work.afterCommit(ctx => ctx.wake('refunds'));
};

/**
 * Closes a refund once. Money that the payer took back by chargeback was booked
 * as a loss, and what we owed them makes that loss good.
 */
export const finishRefund = async (
  work: Work,
  refund: Row<'refunds'>,
  by: 'provider' | 'chargeback',
) => {
  const finished = await work.db
    .updateTable('refunds')
    .set({status: 'done', doneAt: work.now, checkAt: null, failure: null})
    .where('id', '=', refund.id)
    .where('status', '<>', 'done')
    .returning('id')
    .executeTakeFirst();
  if (finished) {
    await transfer(work, {
      key: `refund:${refund.providerRef}`,
      from: 'refunds_due',
      to: by === 'provider' ? 'outside' : 'loss',
      cents: refund.amountCents,
    });
  }
};
