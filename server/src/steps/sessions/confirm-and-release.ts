import type {Work} from '../../db/transaction';
import {releasePayment} from '../../money/hold';
import {aboutSession, tell} from '../../notices/tell';
import {netOf} from '../../rules/money/amounts';
import {
  heldPayments,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import {updateSession} from './update-session';

/** For a session with no open dispute. */
export const confirmAndRelease = async (
  work: Work,
  state: TableState,
  session: Session,
) => {
  await updateSession(work, session, {
    status: 'confirmed',
    settledAt: work.now,
  });
  const held = heldPayments(session);
  for (const payment of held) {
    await releasePayment(work, payment);
  }
  if (held.length > 0) {
    await tell(work, [state.table.gmId], 'payment_released', {
      ...aboutSession(session),
      amountCents: netOf(held),
    });
  }
};
