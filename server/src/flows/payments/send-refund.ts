import type {Context} from '../../context';
import {transact} from '../../db/transaction';
import {askProvider} from '../../money/provider';
import {finishRefund, refundOrderOf} from '../../money/refunds';
import type {RefundOrder} from '../../ports/payments';

// Looks first, and again after a rejection: the provider also rejects an id that it has carried out.
const pursue = async (ctx: Context, order: RefundOrder, mayStart: boolean) => {
  const lookUp = () =>
    askProvider(ctx, ({payments}) => payments.getRefund(order));
  const known = await lookUp();
  if (known.outcome !== 'missing' || !mayStart) {
    return known;
  }
  const answer = await askProvider(ctx, ({payments}) => payments.refund(order));
  if (answer.outcome !== 'rejected') {
    return answer;
  }
  const afterwards = await lookUp();
  return afterwards.outcome === 'missing' ? answer : afterwards;
};

/** Carries a refund on. While it is pending or unknown it simply falls due again. */
export const sendRefund = async (ctx: Context, id: string) => {
  const refund = await ctx.db
    .selectFrom('refunds')
    .innerJoin('arrivals', 'arrivals.endToEndId', 'refunds.endToEndId')
    .selectAll('refunds')
    .select('arrivals.chargedBackAt')
    .where('refunds.id', '=', id)
    .executeTakeFirstOrThrow();
  const {status, chargedBackAt, takenBy} = refund;
  // A stuck one is only looked up, since an operator may be paying it by hand.
  const mayStart = status === 'pending' && !chargedBackAt;
  const answer = await pursue(ctx, refundOrderOf(refund), mayStart);

  if (answer.outcome === 'done') {
    await transact(ctx, work => finishRefund(work, refund, 'provider'));
  } else if (
    chargedBackAt &&
    ['missing', 'rejected'].includes(answer.outcome)
  ) {
    // Whoever took it over may have paid already, so it waits for their word.
    if (!takenBy) {
      await transact(ctx, work => finishRefund(work, refund, 'chargeback'));
    }
  } else if (answer.outcome === 'rejected') {
    await ctx.db
      .updateTable('refunds')
      .set({status: 'stuck', failure: answer.reason, checkAt: null})
      .where('providerRef', '=', refund.providerRef)
      .where('status', '<>', 'done')
      .execute();
  }
};
