import {anyOf} from '../../db/any-of';
import type {CancelReason} from '../../db/schema';
import type {Work} from '../../db/transaction';
import {refundPayments} from '../../money/hold';
import {cancelPending} from '../../money/payment-status';
import {whenCancelled} from '../../rules/money/refunds';
import type {Session} from '../../rules/tables/table-state';
import {logSessionChanges} from './update-session';

export const cancelSessions = async (
  work: Work,
  sessions: Session[],
  cancelReason: CancelReason,
) => {
  await work.db
    .updateTable('sessions')
    .set(eb => ({
      status: 'cancelled',
      cancelReason,
      revision: eb('revision', '+', 1),
      settledAt: work.now,
    }))
    .where('id', '=', anyOf(sessions.map(({id}) => id)))
    .execute();
  await logSessionChanges(work, 'cancelled', sessions);
  await cancelPending(
    work,
    sessions.flatMap(session => session.payments),
  );
  await refundPayments(work, whenCancelled(sessions).refunded, 'cancelled');
};
