import {addMilliseconds} from 'date-fns/addMilliseconds';
import {sql} from 'kysely';
import type {Move} from '@vairolar/core/api/tables/sessions';
import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import type {Work} from '../../db/transaction';
import {aboutSession, tell} from '../../notices/tell';
import {sessionsInScope} from '../../rules/money/refunds';
import {reason, refuseIf} from '../../rules/refusal';
import {TIME_TAKEN} from '../../rules/tables/session-reasons';
import {
  endOf,
  playerIds,
  sessionsToCome,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import {dateIn, instantAt} from '../../rules/zones';
import {allowFreeSkip} from '../../steps/payments/allow-free-skip';
import {actOnSession} from '../../steps/sessions/act-on-session';
import {requireSchedulable} from '../../steps/sessions/schedule-sessions';
import {logSessionChanges} from '../../steps/sessions/update-session';

const ALREADY_MOVED = reason(
  409,
  'already_moved',
  'Esta sessão já foi remarcada. Volte e confira as datas.',
  'This session has already been moved. Go back and check the dates.',
);

type Shift = {session: Session; startsAt: Date; durationMin: number};

const hasNewStart = ({session, startsAt}: Shift) =>
  startsAt.getTime() !== session.startsAt.getTime();

/** Each session goes as many days on as the first, to the new wall-clock time. */
const planShifts = (
  sessions: Session[],
  first: Session,
  move: Move,
  zone: string,
): Shift[] => {
  const noonOf = (session: Session) =>
    instantAt(dateIn(session.startsAt, zone), '12:00', zone);
  const distance =
    instantAt(move.date, '12:00', zone).getTime() - noonOf(first).getTime();
  return sessions
    .map(session => ({
      session,
      startsAt: instantAt(
        dateIn(addMilliseconds(noonOf(session), distance), zone),
        move.time,
        zone,
      ),
      durationMin: move.durationMin ?? session.durationMin,
    }))
    .filter(
      shift =>
        hasNewStart(shift) || shift.durationMin !== shift.session.durationMin,
    );
};

const applyShifts = async ({db, now}: Work, shifts: Shift[]) => {
  await sql`
    update sessions s
    set starts_at = shift.starts_at, duration_min = shift.duration_min, revision = revision + 1
    from unnest(
      ${shifts.map(shift => shift.session.id)}::uuid[],
      ${shifts.map(shift => shift.startsAt)}::timestamptz[],
      ${shifts.map(shift => shift.durationMin)}::int[]
    ) as shift (id, starts_at, duration_min)
    where s.id = shift.id`.execute(db);

  const movedIds = shifts.filter(hasNewStart).map(({session}) => session.id);
  await db
    .updateTable('sessions')
    .set({scheduledAt: now, doneDuties: [], runAnyway: false})
    .where('id', '=', anyOf(movedIds))
    .execute();
  await db
    .updateTable('attendance')
    .set({skippedAt: null})
    .where('sessionId', '=', anyOf(movedIds))
    .execute();
};

const tellPlayers = async (work: Work, state: TableState, shifts: Shift[]) => {
  const moved = shifts.filter(hasNewStart);
  const first = moved[0] ?? shifts[0];
  if (first) {
    const kind = moved[0] ? 'session_moved' : 'duration_changed';
    await tell(work, playerIds(state), kind, {
      ...aboutSession(first.session),
      startsAt: first.startsAt,
      dueAt: endOf(first),
      count: moved.length || shifts.length,
    });
  }
};

export const moveSession = (
  ctx: Context,
  userId: string,
  sessionId: string,
  move: Move,
) =>
  actOnSession(
    ctx,
    {action: 'move', userId, sessionId},
    async (work, state, session) => {
      const {timeZone} = state.table;
      const date = dateIn(session.startsAt, timeZone);
      refuseIf((move.fromDate ?? date) !== date && ALREADY_MOVED);
      requireSchedulable(
        instantAt(move.date, move.time, timeZone),
        work.now,
        'date',
      );
      const shifts = planShifts(
        sessionsInScope(state, session, move.scope),
        session,
        move,
        timeZone,
      );
      const starts = sessionsToCome(state).map(other =>
        (
          shifts.find(shift => shift.session === other) ?? other
        ).startsAt.getTime(),
      );
      refuseIf(new Set(starts).size < starts.length && TIME_TAKEN);

      const changed = shifts.map(shift => ({
        ...shift.session,
        newStartsAt: shift.startsAt,
      }));
      await applyShifts(work, shifts);
      await logSessionChanges(work, 'moved', changed);
      await allowFreeSkip(work, state, changed);
      await tellPlayers(work, state, shifts);
    },
  );
