import type {Context} from '../../context';
import {notFound, paymentById} from '../../db/find';
import {transact, type Work} from '../../db/transaction';
import {askProvider, newProviderRef} from '../../money/provider';
import {finishRefund, refundOrderOf, type Refund} from '../../money/refunds';
import {aboutPayment, tell} from '../../notices/tell';
import {reason, Refusal, refuseIf} from '../../rules/refusal';
import {refuseIfParty} from '../../steps/operator/impartiality';
import {logAction, type Warrant} from '../../steps/operator/log-action';
import {ALREADY_DECIDED} from '../../steps/operator/stale-reasons';

const FATE_UNKNOWN = reason(
  409,
  'refund_fate_unknown',
  'O provedor não disse o que houve com a tentativa anterior. Tente mais tarde.',
  'The provider did not say what became of the last attempt. Try again later.',
);

const GOING_BACK_ALREADY = reason(
  409,
  'refund_going_back',
  'O provedor ou o banco já está devolvendo este valor. Não pague por fora: reenvie o reembolso para concluí-lo.',
  'The provider or the bank is already returning this money. Do not pay it by hand: send the refund again to finish it.',
);

/** A stuck refund, and what the provider now says of its last attempt. */
const lookUp = async (ctx: Context, id: string) => {
  const refund = await ctx.db
    .selectFrom('refunds')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  refuseIf(refund.status !== 'stuck' && ALREADY_DECIDED);
  const {outcome} = await askProvider(ctx, ({payments}) =>
    payments.getRefund(refundOrderOf(refund)),
  );
  refuseIf(outcome === 'unknown' && FATE_UNKNOWN);
  return {refund, outcome};
};

/** Locks the refund, unless it has moved on since it was looked up, and logs what is done with it. */
const takeUp = async (
  work: Work,
  warrant: Warrant,
  action: 'retry_refund' | 'refund_by_hand',
  {providerRef, paymentId, amountCents}: Refund,
) => {
  const {chargedBackAt} = await work.db
    .selectFrom('refunds')
    .innerJoin('arrivals', 'arrivals.endToEndId', 'refunds.endToEndId')
    .select('chargedBackAt')
    .where('providerRef', '=', providerRef)
    .where('status', '=', 'stuck')
    .forNoKeyUpdate('refunds')
    .executeTakeFirstOrThrow(() => new Refusal(ALREADY_DECIDED));
  const payment = await paymentById(work.db, paymentId);
  await refuseIfParty(work, warrant, [payment.userId]);
  await logAction(work, warrant, action, {
    ...aboutPayment(payment),
    amountCents,
    userId: payment.userId,
  });
  return {payment, chargedBackAt};
};

/** Puts a stuck refund back on its way. A new id could pay twice, so only a rejected one is replaced. */
export const retryRefund = async (
  ctx: Context,
  warrant: Warrant,
  id: string,
) => {
  const {refund, outcome} = await lookUp(ctx, id);
  await transact(ctx, async work => {
    await takeUp(work, warrant, 'retry_refund', refund);
    await work.db
      .updateTable('refunds')
      .set({
        status: 'pending',
        failure: null,
        checkAt: work.now,
        providerRef:
          outcome === 'rejected' ? newProviderRef() : refund.providerRef,
      })
      .where('id', '=', id)
      .execute();
    work.afterCommit(({wake}) => wake('refunds'));
  });
};

/** Records that the company paid a stuck refund from its own bank account. The payer gets the reference. */
export const refundByHand = async (
  ctx: Context,
  warrant: Warrant,
  id: string,
  externalRef: string,
) => {
  const {refund, outcome} = await lookUp(ctx, id);
  refuseIf(['done', 'pending'].includes(outcome) && GOING_BACK_ALREADY);
  await transact(ctx, async work => {
    const {payment, chargedBackAt} = await takeUp(
      work,
      warrant,
      'refund_by_hand',
      refund,
    );
    refuseIf(chargedBackAt && GOING_BACK_ALREADY);
    await finishRefund(work, refund, 'hand', externalRef);
    await tell(work, [payment.userId], 'refunded_by_hand', {
      ...aboutPayment(payment),
      amountCents: refund.amountCents,
      note: externalRef,
    });
  });
};
