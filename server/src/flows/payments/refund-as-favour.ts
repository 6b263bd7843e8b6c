import type {Context} from '../../context';
import {paymentById} from '../../db/find';
import {refundPayments} from '../../money/hold';
import {
  NOT_FOUND,
  NOT_THE_GM,
  reason,
  Refusal,
  refuseIf,
} from '../../rules/refusal';
import {changeSession} from '../../steps/sessions/act-on-session';
import {setAttendance} from '../../steps/sessions/update-session';

const NOT_HELD = reason(
  409,
  'not_held',
  'Só dá para reembolsar um pagamento enquanto ele está retido.',
  'A payment can only be refunded while it is held.',
);

const IN_DISPUTE = reason(
  409,
  'in_dispute',
  'Este pagamento foi contestado. Quem decide é a equipe do Vai Rolar.',
  'This payment is in dispute, so the Vai Rolar team decides on it.',
);

/** The GM gives a payment back, and the player plays that session for free. */
export const refundAsFavour = async (
  ctx: Context,
  gmId: string,
  paymentId: string,
) => {
  const paid = await paymentById(ctx.db, paymentId);
  refuseIf(
    paid.gmId !== gmId && (paid.userId === gmId ? NOT_THE_GM : NOT_FOUND),
  );
  return changeSession(ctx, paid.sessionId, async (work, _, session) => {
    const payment = session.payments.find(({id}) => id === paymentId);
    if (payment?.status === 'refunded') {
      return payment;
    }
    if (payment?.status !== 'held') {
      throw new Refusal(NOT_HELD);
    }
    refuseIf(payment.disputeStatus === 'open' && IN_DISPUTE);
    await refundPayments(work, [payment], 'favour');
    await setAttendance(work, session, payment.userId, {waived: true});
    return paymentById(work.db, paymentId);
  });
};
