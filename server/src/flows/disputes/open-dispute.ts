import type {NewDispute} from '@vairolar/core/api/money/disputes';
import type {Context} from '../../context';
import {paymentById} from '../../db/find';
import {aboutPayment, aboutSession, tell} from '../../notices/tell';
import {NOT_FOUND, reason, refuseIf} from '../../rules/refusal';
import {whyNot} from '../../rules/tables/session-actions';
import {NO_HELD_PAYMENT} from '../../rules/tables/session-reasons';
import {changeSession} from '../../steps/sessions/act-on-session';

const ALREADY_DISPUTED = reason(
  409,
  'already_disputed',
  'Você já contestou este pagamento, e vale o primeiro texto que enviou.',
  'You have already disputed this payment, and the first text that you sent stands.',
);

/** Writes the dispute. The session's duties then mark it disputed and stop its release. */
export const openDispute = async (
  ctx: Context,
  userId: string,
  dispute: NewDispute,
) => {
  const paid = await paymentById(ctx.db, dispute.paymentId);
  refuseIf(paid.userId !== userId && NOT_FOUND);
  await changeSession(ctx, paid.sessionId, async (work, state, session) => {
    const payment = session.payments.find(({id}) => id === paid.id);
    if (payment?.disputeStatus) {
      const earlier = await work.db
        .selectFrom('disputes')
        .select(['kind', 'reason'])
        .where('paymentId', '=', paid.id)
        .executeTakeFirstOrThrow();
      const isRepeat =
        earlier.kind === dispute.kind && earlier.reason === dispute.reason;
      return refuseIf(!isRepeat && ALREADY_DISPUTED);
    }
    refuseIf(payment?.status !== 'held' && NO_HELD_PAYMENT);
    refuseIf(whyNot('dispute', state, session, userId));
    await work.db
      .insertInto('disputes')
      .values({...dispute, openedBy: userId, createdAt: work.now})
      .execute();
    await tell(work, [paid.gmId], 'dispute_opened', {
      ...aboutSession(session),
      ...aboutPayment(paid),
      actorId: userId,
    });
  });
};
