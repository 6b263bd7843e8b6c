import {addMinutes} from 'date-fns/addMinutes';
import type {PaymentOrder} from '@vairolar/core/api/money/payments';
import {formatCents} from '@vairolar/core/rules/money';
import type {Context} from '../../context';
import {paymentById} from '../../db/find';
import {
  failPayment,
  nextCheckAt,
  type Payment,
} from '../../money/payment-status';
import {
  askProvider,
  newProviderRef,
  PROVIDER_SILENT,
  providerOf,
} from '../../money/provider';
import {ID_TAKEN, reason, Refusal, refuseIf} from '../../rules/refusal';
import {whyNot} from '../../rules/tables/session-actions';
import {NOT_ACCEPTED} from '../../rules/tables/session-reasons';
import {memberOf} from '../../rules/tables/table-state';
import {newToken} from '../../steps/accounts/tokens';
import {changeSession} from '../../steps/sessions/act-on-session';

const CHARGE_LIFE_MIN = 30;

const priceChanged = (priceCents: number) =>
  new Refusal(
    reason(
      409,
      'price_changed',
      `O preço mudou para ${formatCents(priceCents, 'pt')}.`,
      `The price has changed to ${formatCents(priceCents, 'en')}.`,
      'amountCents',
    ),
    {priceCents},
  );

const commitIntent = (ctx: Context, userId: string, order: PaymentOrder) =>
  changeSession(ctx, order.sessionId, async (work, state, session) => {
    const {db, now} = work;
    const {id, sessionId, method} = order;
    const repeated =
      id &&
      (await db
        .selectFrom('payments')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst());
    if (repeated) {
      refuseIf(
        (repeated.userId !== userId || repeated.sessionId !== sessionId) &&
          ID_TAKEN,
      );
      return repeated;
    }
    const member = memberOf(state, userId);
    if (!member) {
      throw new Refusal(NOT_ACCEPTED);
    }
    refuseIf(whyNot('pay', state, session, userId));

    const pending = session.payments.find(
      other => other.userId === userId && other.status === 'pending',
    );
    const {priceCents, gmId} = state.table;
    // Only a charge that the payer has been shown keeps an old price.
    if (
      pending?.method === method &&
      pending.expiresAt > now &&
      (pending.issued || pending.amountCents === priceCents)
    ) {
      return pending;
    }
    if ((order.amountCents ?? priceCents) !== priceCents) {
      throw priceChanged(priceCents);
    }
    if (pending) {
      await failPayment(
        work,
        pending,
        pending.expiresAt > now ? 'cancelled' : 'expired',
      );
    }
    return db
      .insertInto('payments')
      .values({
        id,
        tableId: session.tableId,
        sessionId,
        membershipId: member.id,
        userId,
        gmId,
        amountCents: priceCents,
        method,
        providerRef: newProviderRef(),
        cardLink: method === 'card' ? newToken() : null,
        createdAt: now,
        expiresAt: addMinutes(now, CHARGE_LIFE_MIN),
        checkAt: nextCheckAt(now),
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal(ID_TAKEN));
  });

const issueCharge = async (ctx: Context, payment: Payment) => {
  const {providerRef: chargeId, method, amountCents, expiresAt} = payment;
  const answer = await askProvider(ctx, ({payments}) =>
    payments.createCharge({chargeId, method, amountCents, expiresAt}),
  );
  if (answer.outcome === 'done') {
    await ctx.db
      .updateTable('payments')
      .set({issued: true, pixCode: answer.pixCode})
      .where('id', '=', payment.id)
      .where('status', '=', 'pending')
      .execute();
    return;
  }
  refuseIf(answer.outcome !== 'rejected' && PROVIDER_SILENT);
  await changeSession(ctx, payment.sessionId, async work => {
    const current = await paymentById(work.db, payment.id);
    if (current.status === 'pending') {
      await failPayment(work, current, 'declined');
    }
  });
};

/** Commits the intent, calls the provider, commits the result. A retry resumes where this stopped. */
export const startPayment = async (
  ctx: Context,
  userId: string,
  order: PaymentOrder,
) => {
  providerOf(ctx);
  const payment = await commitIntent(ctx, userId, order);
  if (payment.status === 'pending' && !payment.issued) {
    await issueCharge(ctx, payment);
  }
  return payment.id;
};
