import type {Context} from '../../context';
import {paymentById} from '../../db/find';
import {aboutPayment} from '../../notices/tell';
import {reason, Refusal, refuseIf} from '../../rules/refusal';
import {settleDispute, type Ruling} from '../../steps/disputes/settle-dispute';
import {partiesTo, refuseIfParty} from '../../steps/operator/impartiality';
import {logAction, type Warrant} from '../../steps/operator/log-action';
import {
  ALREADY_DECIDED,
  refuseIfCaseChanged,
} from '../../steps/operator/stale-reasons';
import {changeSession} from '../../steps/sessions/act-on-session';

const CHARGED_BACK = reason(
  409,
  'charged_back',
  'O banco já estornou este pagamento. Só dá para encerrar como reembolso.',
  'The bank has charged this payment back. It can only be closed as a refund.',
);

/** Releases or refunds one disputed payment. The session's others follow the usual rules. */
export const decideDispute = async (
  ctx: Context,
  warrant: Warrant,
  paymentId: string,
  ruling: Ruling,
  seen?: string,
) => {
  const {sessionId} = await paymentById(ctx.db, paymentId);
  await changeSession(ctx, sessionId, async (work, state, session) => {
    await refuseIfParty(work, warrant, partiesTo(state, session));
    const payment = session.payments.find(({id}) => id === paymentId);
    if (payment?.disputeStatus !== 'open') {
      throw new Refusal(ALREADY_DECIDED);
    }
    refuseIfCaseChanged(session, seen);
    refuseIf(ruling === 'release' && payment.status !== 'held' && CHARGED_BACK);
    await settleDispute(work, payment, ruling, warrant.reason);
    await logAction(work, warrant, `${ruling}_payment`, {
      ...aboutPayment(payment),
      userId: payment.userId,
    });
  });
};
