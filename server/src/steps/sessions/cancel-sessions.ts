import type {CancelReason} from '../../db/schema';
import type {Work} from '../../db/transaction';
import {refundPayments} from '../../money/hold';
import {cancelPending} from '../../money/payment-status';
import {whenCancelled} from '../../rules/money/refunds';
import type {Session} from '../../rules/tables/table-state';
import {logSessionChange, updateSession} from './update-session';

export const cancelSessions = async (
  work: Work,
  sessions: Session[],
  cancelReason: CancelReason,
) => {
  for (const session of sessions) {
    await updateSession(work, session, {
      status: 'cancelled',
      cancelReason,
      revision: session.revision + 1,
      settledAt: work.now,
    });
    await logSessionChange(work, session, {kind: 'cancelled'});
    await cancelPending(work, session.payments);
  }
  await refundPayments(work, whenCancelled(sessions).refunded, 'cancelled');
};
