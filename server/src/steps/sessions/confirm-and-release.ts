import type {Work} from '../../db/transaction';
import {netOf, releasePayment} from '../../money/hold';
import {aboutSession, tell} from '../../notices/tell';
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
  let amountCents = 0;
  for (const payment of heldPayments(session)) {
    amountCents += netOf(await releasePayment(work, payment));
  }
  if (amountCents > 0) {
    await tell(work, [state.table.gmId], 'payment_released', {
      ...aboutSession(session),
      amountCents,
    });
  }
};
