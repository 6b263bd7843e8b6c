import {anyOf} from '../../db/any-of';
import type {Work} from '../../db/transaction';
import {refundPayments} from '../../money/hold';
import {
  heldPayments,
  memberOf,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';

/** Whoever paid, or is paying, for a session as it was may back out until it starts. */
export const allowFreeSkip = async (
  work: Work,
  state: TableState,
  sessions: Session[],
) => {
  await work.db
    .updateTable('payments')
    .set({freeSkip: true})
    .where('sessionId', '=', anyOf(sessions.map(({id}) => id)))
    .where('status', 'in', ['pending', 'held'])
    .execute();
  // Someone who left too late for a refund has backed out already, and has no skip to press.
  const ofLeavers = sessions
    .flatMap(heldPayments)
    .filter(({userId}) => !memberOf(state, userId));
  await refundPayments(work, ofLeavers, 'unseated');
};
