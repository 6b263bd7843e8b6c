import type {Context} from '../../context';
import type {Work} from '../../db/transaction';
import {aboutSession, tell} from '../../notices/tell';
import {totalOf} from '../../rules/money/amounts';
import {refuseIf} from '../../rules/refusal';
import {disputedPayments} from '../../rules/tables/confirmation';
import {
  heldPayments,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import {settleDispute, type Ruling} from '../../steps/disputes/settle-dispute';
import {partiesTo, refuseIfParty} from '../../steps/operator/impartiality';
import {logAction, type Warrant} from '../../steps/operator/log-action';
import {
  ALREADY_DECIDED,
  refuseIfCaseChanged,
} from '../../steps/operator/stale-reasons';
import {changeSession} from '../../steps/sessions/act-on-session';
import {cancelSessions} from '../../steps/sessions/cancel-sessions';
import {confirmAndRelease} from '../../steps/sessions/confirm-and-release';

const RULINGS = {
  release: {
    action: 'confirm_session',
    notice: 'ruled_took_place',
    settle: confirmAndRelease,
  },
  refund: {
    action: 'cancel_session',
    notice: 'ruled_did_not_happen',
    settle: (work: Work, _: TableState, session: Session) =>
      cancelSessions(work, [session], 'operator'),
  },
} as const;

/** Rules that a disputed or overdue session took place (release) or did not (refund). */
export const ruleOnSession = (
  ctx: Context,
  warrant: Warrant,
  sessionId: string,
  ruling: Ruling,
  seen?: string,
) =>
  changeSession(ctx, sessionId, async (work, state, session) => {
    await refuseIfParty(work, warrant, partiesTo(state, session));
    const disputed = disputedPayments(session);
    const isOverdue = session.overdueAt && !session.settledAt;
    refuseIf(disputed.length === 0 && !isOverdue && ALREADY_DECIDED);
    refuseIfCaseChanged(session, seen);

    const {action, notice, settle} = RULINGS[ruling];
    const {id: tableId, gmId} = state.table;
    const held = heldPayments(session);
    for (const payment of disputed) {
      await settleDispute(work, payment, ruling, warrant.reason);
    }
    // A session that its GM cancelled stays cancelled: everyone else has had their refund.
    if (session.status !== 'cancelled') {
      const rest = {
        ...session,
        payments: session.payments.filter(one => !disputed.includes(one)),
      };
      const payerIds = heldPayments(rest).map(({userId}) => userId);
      await tell(work, [gmId, ...payerIds], notice, {
        ...aboutSession(session),
        note: warrant.reason,
      });
      await settle(work, state, rest);
    }
    await logAction(work, warrant, action, {
      tableId,
      sessionId,
      userId: gmId,
      amountCents: totalOf(held),
    });
  });
