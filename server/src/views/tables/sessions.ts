import type {Context} from '../../context';
import {tableIdOf} from '../../db/find';
import {loadTableState} from '../../db/tables/table-state';
import {releaseAtOf} from '../../rules/tables/confirmation';
import {duesOf} from '../../rules/tables/dues';
import {quorumOf} from '../../rules/tables/quorum';
import {sessionActions} from '../../rules/tables/session-actions';
import {
  attendanceOf,
  memberOf,
  sessionIn,
  standingOf,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import type {Viewer} from '../../rules/accounts/viewer';
import {shownOffsets} from '../../rules/zones';

/** Where one player stands for each session of a table; null where they have no part in it. */
export const partOf = (state: TableState, userId: string) => {
  const member = memberOf(state, userId);
  const dues = member ? duesOf(state, member) : [];
  return (session: Session) => {
    const attendance = attendanceOf(session, userId);
    const payment = session.payments.findLast(paid => paid.userId === userId);
    const isSeated = member && session.status === 'scheduled';
    if (!isSeated && !payment && !(attendance && session.started)) {
      return null;
    }
    return {
      standing: standingOf(state, session, userId),
      dueAt: dues.find(due => due.session === session)?.at ?? null,
      paymentId: payment?.id ?? null,
      confirmed: attendance?.playerConfirmed ?? false,
      disputed: Boolean(payment?.disputeStatus),
    };
  };
};

/** How one viewer sees each session of a table. */
export const sessionsAsSeenBy = (state: TableState, viewer: Viewer) => {
  const partIn = partOf(state, viewer.id);
  return (session: Session) => ({
    ...session,
    ...shownOffsets(state.table, viewer, session.startsAt),
    releaseAt: session.settledAt ? null : releaseAtOf(session),
    quorum: quorumOf(state, session),
    mine: partIn(session),
    actions: sessionActions(state, session, viewer.id),
  });
};

type SeenSession = ReturnType<ReturnType<typeof sessionsAsSeenBy>>;

export const nextPaymentOf = (sessions: SeenSession[]) => {
  const toPay = sessions.find(
    ({actions, mine}) => actions.includes('pay') && mine?.standing === 'unpaid',
  );
  return toPay ? {sessionId: toPay.id, dueAt: toPay.mine?.dueAt ?? null} : null;
};

export const loadSession = async ({db, clock}: Context, sessionId: string) => {
  const tableId = await tableIdOf(db, 'sessions', sessionId);
  const state = await loadTableState(db, clock.now(), tableId, [sessionId]);
  return {state, session: sessionIn(state, sessionId)};
};

export const readSession = async (
  ctx: Context,
  viewer: Viewer,
  sessionId: string,
) => {
  const {state, session} = await loadSession(ctx, sessionId);
  return sessionsAsSeenBy(state, viewer)(session);
};
