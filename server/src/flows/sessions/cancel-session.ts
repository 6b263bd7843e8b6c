import type {Scope} from '@vairolar/core/api/tables/sessions';
import type {Context} from '../../context';
import {aboutSession, tell} from '../../notices/tell';
import {sessionsInScope} from '../../rules/money/refunds';
import {playerIds} from '../../rules/tables/table-state';
import {actOnSession} from '../../steps/sessions/act-on-session';
import {cancelSessions} from '../../steps/sessions/cancel-sessions';

export const cancelSession = (
  ctx: Context,
  userId: string,
  sessionId: string,
  scope: Scope,
) =>
  actOnSession(
    ctx,
    {action: 'cancel', userId, sessionId},
    async (work, state, session) => {
      const sessions = sessionsInScope(state, session, scope);
      await tell(work, playerIds(state), 'session_cancelled', {
        ...aboutSession(session),
        count: sessions.length,
      });
      await cancelSessions(work, sessions, 'gm');
    },
  );
