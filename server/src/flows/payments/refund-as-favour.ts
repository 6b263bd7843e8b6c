import type {Context} from '../../context';
import {paymentById} from '../../db/find';
import {refundPayments} from '../../money/hold';
import {
  NOT_HELD,
  whyNotFavour,
  whyNotItsGm,
} from '../../rules/money/gm-payments';
import {Refusal, refuseIf} from '../../rules/refusal';
import {changeSession} from '../../steps/sessions/act-on-session';
import {setAttendance} from '../../steps/sessions/update-session';

/** The GM gives a payment back, and the player plays that session for free. */
export const refundAsFavour = async (
  ctx: Context,
  gmId: string,
  paymentId: string,
) => {
  const paid = await paymentById(ctx.db, paymentId);
  refuseIf(whyNotItsGm(paid, gmId));
  return changeSession(ctx, paid.sessionId, async (work, _, session) => {
    const payment = session.payments.find(({id}) => id === paymentId);
    if (!payment) {
      throw new Refusal(NOT_HELD);
    }
    if (payment.status === 'refunded') {
      return payment;
    }
    refuseIf(whyNotFavour(payment));
    await refundPayments(work, [payment], 'favour');
    await setAttendance(work, session, payment.userId, {waived: true});
    return paymentById(work.db, paymentId);
  });
};
