import type {Context} from '../../context';
import {aboutSession, tell} from '../../notices/tell';
import {releaseAtOf} from '../../rules/tables/confirmation';
import {whyNot} from '../../rules/tables/session-actions';
import {heldPayments} from '../../rules/tables/table-state';
import {actOnSession} from '../../steps/sessions/act-on-session';
import {
  setAttendance,
  updateSession,
} from '../../steps/sessions/update-session';

/** Records one person's word. The session's duties decide when that is enough. */
export const confirmSession = (
  ctx: Context,
  userId: string,
  sessionId: string,
) =>
  actOnSession(
    ctx,
    {action: 'confirm', userId, sessionId},
    async (work, state, session) => {
      if (userId !== state.table.gmId) {
        await setAttendance(work, session, userId, {playerConfirmed: true});
        return;
      }
      const confirmed = {
        gmConfirmedAt: work.now,
        overdueAt: null,
        settledAt: null,
      };
      await updateSession(work, session, confirmed);
      const undecided = heldPayments(session)
        .map(payment => payment.userId)
        .filter(payerId => !whyNot('confirm', state, session, payerId));
      await tell(work, undecided, 'confirm_as_player', {
        ...aboutSession(session),
        dueAt: releaseAtOf(confirmed),
      });
    },
  );
