import type {Updateable} from 'kysely';
import type {Context} from '../../context';
import {notFound, paymentById} from '../../db/find';
import type {OperatorActionKind, Refunds} from '../../db/schema';
import {transact, type Work} from '../../db/transaction';
import {askProvider, newProviderRef} from '../../money/provider';
import {finishRefund, refundOrderOf, type Refund} from '../../money/refunds';
import {aboutPayment, tell} from '../../notices/tell';
import {reason, refuseIf} from '../../rules/refusal';
import {refuseIfParty} from '../../steps/operator/impartiality';
import {logAction, type Warrant} from '../../steps/operator/log-action';
import {
  ALREADY_DECIDED,
  CASE_CHANGED,
} from '../../steps/operator/stale-reasons';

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

const TAKEN_OVER = reason(
  409,
  'refund_taken_over',
  'Alguém da equipe assumiu este reembolso para pagá-lo por fora. Sua decisão não foi aplicada.',
  'An operator has taken this refund over, to pay it by hand. Your decision was not applied.',
);

const refundWith = ({db}: Context | Work, id: string) =>
  db.selectFrom('refunds').selectAll().where('id', '=', id);

const updateRefund = ({db}: Work, id: string, changes: Updateable<Refunds>) =>
  db.updateTable('refunds').set(changes).where('id', '=', id).execute();

/** A stuck refund, and what the provider now says of its last attempt. */
const lookUp = async (ctx: Context, id: string) => {
  const refund = await refundWith(ctx, id).executeTakeFirstOrThrow(notFound);
  refuseIf(refund.status !== 'stuck' && ALREADY_DECIDED);
  const {outcome} = await askProvider(ctx, ({payments}) =>
    payments.getRefund(refundOrderOf(refund)),
  );
  refuseIf(outcome === 'unknown' && FATE_UNKNOWN);
  return {refund, outcome};
};

/** Locks a stuck refund, and logs what is done with it. */
const lockStuck = async (
  work: Work,
  warrant: Warrant,
  action: OperatorActionKind,
  id: string,
) => {
  const refund = await refundWith(work, id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  refuseIf(refund.status !== 'stuck' && ALREADY_DECIDED);
  const payment = await paymentById(work.db, refund.paymentId);
  await refuseIfParty(work, warrant, [payment.userId]);
  await logAction(work, warrant, action, {
    ...aboutPayment(payment),
    amountCents: refund.amountCents,
    userId: payment.userId,
  });
  return {refund, payment};
};

const refuseUnlessFree = ({takenBy, providerRef}: Refund, lookedUp: Refund) => {
  refuseIf(takenBy !== null && TAKEN_OVER);
  refuseIf(providerRef !== lookedUp.providerRef && ALREADY_DECIDED);
};

/** Anyone may finish what a former operator took over. */
const refuseUnlessTheirs = (
  {settings}: Context,
  {operator}: Warrant,
  {takenBy}: Refund,
) =>
  refuseIf(
    takenBy === null
      ? CASE_CHANGED
      : takenBy !== operator &&
          settings.OPERATOR_EMAILS.includes(takenBy) &&
          TAKEN_OVER,
  );

/** Puts a stuck refund back on its way. A new id could pay twice, so only a rejected one is replaced. */
export const retryRefund = async (
  ctx: Context,
  warrant: Warrant,
  id: string,
) => {
  const {refund: lookedUp, outcome} = await lookUp(ctx, id);
  await transact(ctx, async work => {
    const {refund} = await lockStuck(work, warrant, 'retry_refund', id);
    refuseUnlessFree(refund, lookedUp);
    await updateRefund(work, id, {
      status: 'pending',
      failure: null,
      checkAt: work.now,
      providerRef:
        outcome === 'rejected' ? newProviderRef() : refund.providerRef,
    });
    work.afterCommit(({wake}) => wake('refunds'));
  });
};

/** Comes before any money leaves the company's bank, so that nobody sends the refund again meanwhile. */
export const takeRefundOver = async (
  ctx: Context,
  warrant: Warrant,
  id: string,
) => {
  const {refund: lookedUp, outcome} = await lookUp(ctx, id);
  refuseIf(['done', 'pending'].includes(outcome) && GOING_BACK_ALREADY);
  await transact(ctx, async work => {
    const {refund} = await lockStuck(work, warrant, 'take_refund_over', id);
    refuseUnlessFree(refund, lookedUp);
    const {chargedBackAt} = await work.db
      .selectFrom('arrivals')
      .select('chargedBackAt')
      .where('endToEndId', '=', refund.endToEndId)
      .executeTakeFirstOrThrow();
    refuseIf(chargedBackAt && GOING_BACK_ALREADY);
    await updateRefund(work, id, {takenBy: warrant.operator});
  });
};

export const handRefundBack = (ctx: Context, warrant: Warrant, id: string) =>
  transact(ctx, async work => {
    const {refund} = await lockStuck(work, warrant, 'hand_refund_back', id);
    refuseUnlessTheirs(ctx, warrant, refund);
    await updateRefund(work, id, {takenBy: null});
  });

/**
 * Records that the company paid from its own bank account. The payer gets the reference.
 * The money has gone, so a chargeback that came meanwhile refuses nothing, and stays a loss.
 */
export const refundByHand = (
  ctx: Context,
  warrant: Warrant,
  id: string,
  externalRef: string,
) =>
  transact(ctx, async work => {
    const {refund, payment} = await lockStuck(
      work,
      warrant,
      'refund_by_hand',
      id,
    );
    refuseUnlessTheirs(ctx, warrant, refund);
    await finishRefund(work, refund, 'hand', externalRef);
    await tell(work, [payment.userId], 'refunded_by_hand', {
      ...aboutPayment(payment),
      amountCents: refund.amountCents,
      note: externalRef,
    });
  });
