import {addMinutes} from 'date-fns/addMinutes';
import {subSeconds} from 'date-fns/subSeconds';
import type {Context} from '../../context';
import {paymentById} from '../../db/find';
import type {Work} from '../../db/transaction';
import {recordChargeback} from '../../money/chargebacks';
import {
  failPayment,
  nextCheckAt,
  type Payment,
} from '../../money/payment-status';
import {askProvider} from '../../money/provider';
import type {Charge} from '../../ports/payments';
import {takeArrival} from '../../steps/payments/take-arrival';
import {changeSession} from '../../steps/sessions/act-on-session';

const POLL_PAUSE_SECONDS = 4;

// A charge that the provider has not heard of may be on its way there, so it counts as unpaid.
const NOT_ISSUED: Charge = {status: 'open', arrivals: []};

const failureOf = (payment: Payment, {status}: Charge, askedAt: Date) => {
  if (status === 'declined' || status === 'cancelled') {
    return status;
  }
  return payment.expiresAt <= askedAt ? 'expired' : null;
};

/** An open charge is watched until a little after it expires; later money shows in the statement. */
const planNextCheck = (
  {db, now}: Work,
  payment: Payment,
  charge: Charge,
  askedAt: Date,
) => {
  const isWatched =
    payment.status === 'pending' ||
    (charge.status === 'open' && askedAt < addMinutes(payment.expiresAt, 5));
  return db
    .updateTable('payments')
    .set({checkedAt: askedAt, checkAt: isWatched ? nextCheckAt(now) : null})
    .where('id', '=', payment.id)
    .returningAll()
    .executeTakeFirstOrThrow();
};

/** Asks the provider about a charge and books its answer, which is the only truth about what was paid. */
export const checkCharge = async (ctx: Context, paymentId: string) => {
  const {providerRef, sessionId} = await paymentById(ctx.db, paymentId);
  const askedAt = ctx.clock.now();
  const found = await askProvider(ctx, ({payments}) =>
    payments.getCharge(providerRef),
  );
  if (found.outcome !== 'done' && found.outcome !== 'missing') {
    return;
  }
  const charge = found.outcome === 'done' ? found.charge : NOT_ISSUED;

  const {status} = await changeSession(
    ctx,
    sessionId,
    async (work, state, session) => {
      let payment = await paymentById(work.db, paymentId);
      for (const arrival of charge.arrivals) {
        payment = await takeArrival(work, state, session, payment, arrival);
      }
      const failure =
        payment.status === 'pending' && failureOf(payment, charge, askedAt);
      if (failure) {
        payment = await failPayment(work, payment, failure);
      }
      for (const arrival of charge.arrivals.filter(
        ({chargedBack}) => chargedBack,
      )) {
        await recordChargeback(work, arrival);
      }
      return planNextCheck(work, payment, charge, askedAt);
    },
  );

  if (
    status !== 'pending' &&
    found.outcome === 'done' &&
    charge.status === 'open'
  ) {
    await askProvider(ctx, ({payments}) => payments.cancelCharge(providerRef));
  }
};

/** A payer who is waiting earns a look-up every few seconds, however often they poll. */
export const pollCharge = async (
  ctx: Context,
  userId: string,
  paymentId: string,
) => {
  const now = ctx.clock.now();
  const claimed =
    ctx.payments &&
    (await ctx.db
      .updateTable('payments')
      .set({checkAt: nextCheckAt(now)})
      .where('id', '=', paymentId)
      .where('userId', '=', userId)
      .where('status', '=', 'pending')
      .where('checkAt', '<=', nextCheckAt(subSeconds(now, POLL_PAUSE_SECONDS)))
      .returning('id')
      .executeTakeFirst());
  if (claimed) {
    await checkCharge(ctx, paymentId);
  }
};
