import {addSeconds} from 'date-fns/addSeconds';
import type {Context} from '../../context';
import type {Payment} from '../../money/payment-status';
import {askProvider} from '../../money/provider';
import type {Card} from '../../ports/payments';

// Longer than a provider call can take.
const ANSWER_SECONDS = 20;

/**
 * Hands a card to the provider, unless one is already awaited. We keep no card,
 * so when the outcome is unknown it is the payer who repeats it, under the same charge.
 */
export const sendCard = async (ctx: Context, payment: Payment, card: Card) => {
  const now = ctx.clock.now();
  const awaitedUntil = addSeconds(now, ANSWER_SECONDS);
  const claimed = await ctx.db
    .insertInto('cardAttempts')
    .values({paymentId: payment.id, awaitedUntil})
    .onConflict(conflict =>
      conflict
        .column('paymentId')
        .doUpdateSet({awaitedUntil})
        .where('cardAttempts.awaitedUntil', '<=', now),
    )
    .returning('paymentId')
    .executeTakeFirst();
  if (!claimed) {
    return;
  }

  const {outcome} = await askProvider(ctx, ({payments}) =>
    payments.payByCard(payment.providerRef, card),
  );
  if (outcome === 'done' || outcome === 'pending') {
    await ctx.db
      .updateTable('cardAttempts')
      .set({awaitedUntil: payment.expiresAt})
      .where('paymentId', '=', payment.id)
      .execute();
  }
};
