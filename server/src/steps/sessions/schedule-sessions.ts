import {addYears} from 'date-fns/addYears';
import {
  MAX_SESSIONS_AHEAD,
  type Schedule,
} from '@vairolar/core/fields/calendar';
import {datesOf} from '@vairolar/core/rules/recurrence';
import type {Work} from '../../db/transaction';
import {refuseIf} from '../../rules/refusal';
import {
  startsInThePast,
  startsTooLate,
  TOO_MANY_SESSIONS,
} from '../../rules/tables/session-reasons';
import {sessionsToCome, type TableState} from '../../rules/tables/table-state';
import {instantAt} from '../../rules/zones';

export const requireSchedulable = (startsAt: Date, now: Date, field: string) =>
  refuseIf(
    (startsAt <= now && startsInThePast(field)) ||
      (startsAt > addYears(now, 2) && startsTooLate(field)),
  );

/** Creates a schedule's sessions, leaving out those that exist, and answers their starts. */
export const scheduleSessions = async (
  work: Work,
  state: TableState,
  schedule: Schedule,
) => {
  const {db, now} = work;
  const {id: tableId, timeZone} = state.table;
  const {firstDate, time, durationMin} = schedule;
  requireSchedulable(
    instantAt(firstDate, time, timeZone),
    now,
    'schedule.firstDate',
  );

  const taken = sessionsToCome(state).map(session =>
    session.startsAt.getTime(),
  );
  const starts = datesOf(schedule)
    .map(date => instantAt(date, time, timeZone))
    .filter(startsAt => !taken.includes(startsAt.getTime()));
  refuseIf(
    taken.length + starts.length > MAX_SESSIONS_AHEAD && TOO_MANY_SESSIONS,
  );
  if (starts.length > 0) {
    await db
      .insertInto('sessions')
      .values(
        starts.map(startsAt => ({
          tableId,
          startsAt,
          durationMin,
          createdAt: now,
          scheduledAt: now,
        })),
      )
      .execute();
  }
  return starts;
};
