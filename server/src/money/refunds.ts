import type {Row} from '../db/connection';
import type {RefundReason} from '../db/schema';
import type {Work} from '../db/transaction';
import {aboutPayment, tell} from '../notices/tell';
import {transfer} from './ledger';
import type {Payment} from './payment-status';
import {newProviderRef} from './provider';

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
