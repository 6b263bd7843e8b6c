import type {Context} from '../../context';
import {notFound, paymentById} from '../../db/find';
import {transact} from '../../db/transaction';
import {askProvider, newProviderRef} from '../../money/provider';
import {aboutPayment} from '../../notices/tell';
import {reason, Refusal, refuseIf} from '../../rules/refusal';
import {logAction, type Warrant} from '../../steps/operator/log-action';
import {ALREADY_DECIDED} from '../../steps/operator/stale-reasons';

const FATE_UNKNOWN = reason(
  409,
  'refund_fate_unknown',
  'O provedor não disse o que houve com a tentativa anterior. Tente mais tarde.',
  'The provider did not say what became of the last attempt. Try again later.',
);

/** Puts a stuck refund back on its way. A new id could pay twice, so only a rejected one is replaced. */
export const retryRefund = async (
  ctx: Context,
  warrant: Warrant,
  id: string,
) => {
  const {providerRef, endToEndId, amountCents, paymentId, status} = await ctx.db
    .selectFrom('refunds')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  refuseIf(status !== 'stuck' && ALREADY_DECIDED);
  const {outcome} = await askProvider(ctx, ({payments}) =>
    payments.getRefund({refundId: providerRef, endToEndId, amountCents}),
  );
  refuseIf(outcome === 'unknown' && FATE_UNKNOWN);

  await transact(ctx, async work => {
    await work.db
      .updateTable('refunds')
      .set({
        status: 'pending',
        failure: null,
        checkAt: work.now,
        providerRef: outcome === 'rejected' ? newProviderRef() : providerRef,
      })
      .where('providerRef', '=', providerRef)
      .where('status', '=', 'stuck')
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal(ALREADY_DECIDED));
    const payment = await paymentById(work.db, paymentId);
    await logAction(work, warrant, 'retry_refund', {
      ...aboutPayment(payment),
      amountCents,
      userId: payment.userId,
    });
    work.afterCommit(({wake}) => wake('refunds'));
  });
};
