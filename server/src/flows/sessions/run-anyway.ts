import type {Context} from '../../context';
import {aboutSession, tell} from '../../notices/tell';
import {groupOf} from '../../rules/tables/table-state';
import {actOnSession} from '../../steps/sessions/act-on-session';
import {updateSession} from '../../steps/sessions/update-session';

export const runAnyway = (ctx: Context, userId: string, sessionId: string) =>
  actOnSession(
    ctx,
    {action: 'run_anyway', userId, sessionId},
    async (work, state, session) => {
      await updateSession(work, session, {runAnyway: true});
      const players = groupOf(state, session).filter(id => id !== userId);
      await tell(work, players, 'quorum_waived', aboutSession(session));
    },
  );
