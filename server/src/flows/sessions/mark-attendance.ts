import type {Context} from '../../context';
import {NOT_FOUND, refuseIf} from '../../rules/refusal';
import {attendanceOf, memberOf} from '../../rules/tables/table-state';
import {actOnSession} from '../../steps/sessions/act-on-session';
import {setAttendance} from '../../steps/sessions/update-session';

type Mark = {playerId: string; status: 'expected' | 'present' | 'absent'};

export const markAttendance = (
  ctx: Context,
  userId: string,
  sessionId: string,
  {playerId, status}: Mark,
) =>
  actOnSession(
    ctx,
    {action: 'mark_attendance', userId, sessionId},
    (work, state, session) => {
      refuseIf(
        !attendanceOf(session, playerId) &&
          !memberOf(state, playerId) &&
          NOT_FOUND,
      );
      return setAttendance(work, session, playerId, {
        mark: status === 'expected' ? null : status,
      });
    },
  );
