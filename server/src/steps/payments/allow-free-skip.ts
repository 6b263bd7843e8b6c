import type {Work} from '../../db/transaction';
import type {Session} from '../../rules/table-state';

/** Whoever paid, or is paying, for the session as it was may back out until it starts. */
export const allowFreeSkip = ({db}: Work, session: Session) =>
  db
    .updateTable('payments')
    .set({freeSkip: true})
    .where('sessionId', '=', session.id)
    .where('status', 'in', ['pending', 'held'])
    .execute();
