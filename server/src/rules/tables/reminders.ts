import {addHours} from 'date-fns/addHours';
import {groupOf, type Session, type TableState} from './table-state';

const REMINDERS = [
  {kind: 'reminder_24h', hoursBefore: 24, staleAfterHours: 6},
  {kind: 'reminder_1h', hoursBefore: 1, staleAfterHours: 1},
] as const;

export const reminderTimes = (startsAt: Date) =>
  REMINDERS.map(({kind, hoursBefore, staleAfterHours}) => ({
    kind,
    at: addHours(startsAt, -hoursBefore),
    staleAt: addHours(startsAt, staleAfterHours - hoursBefore),
  }));

export const reminderDutyName = (kind: string, userId: string) =>
  `${kind}:${userId}`;

/** A session's reminders that are still worth sending, and to whom. */
export const owedReminders = (state: TableState, session: Session) =>
  reminderTimes(session.startsAt)
    .filter(({staleAt}) => state.now < staleAt)
    .map(({kind, at}) => ({
      kind,
      at,
      userIds: groupOf(state, session).filter(
        id => !session.doneDuties.includes(reminderDutyName(kind, id)),
      ),
    }))
    .filter(({userIds}) => userIds.length > 0);
