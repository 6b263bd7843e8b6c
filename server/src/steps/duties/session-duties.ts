import type {Work} from '../../db/transaction';
import {cancelPending} from '../../money/payment-status';
import {aboutSession, tell} from '../../notices/tell';
import {owedReminders, reminderDutyName} from '../../rules/tables/reminders';
import {
  comingPlayerIds,
  endOf,
  openSessions,
  playerIds,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import {setAttendance, updateSession} from '../sessions/update-session';
import {markDone, type Duties} from './duty';

const reminderDuties = (state: TableState, session: Session): Duties =>
  owedReminders(state, session).map(({kind, at, userIds}) => ({
    at,
    run: async work => {
      const names = userIds.map(id => reminderDutyName(kind, id));
      await markDone(work, session, names);
      await tell(work, userIds, kind, aboutSession(session));
    },
  }));

const start = async (work: Work, state: TableState, session: Session) => {
  await updateSession(work, session, {started: true});
  const coming = comingPlayerIds(state, session);
  for (const userId of playerIds(state)) {
    await setAttendance(work, session, userId, {
      expected: coming.includes(userId),
    });
  }
};

const end = async (work: Work, state: TableState, session: Session) => {
  await updateSession(work, session, {
    status: 'awaiting_confirmation',
    doneDuties: [],
  });
  await cancelPending(work, session.payments);
  // The next session's due time counts from this end, however late the sweep came.
  const next = openSessions(state).find(other => other !== session);
  await work.db
    .updateTable('gameTables')
    .set({headSessionId: next?.id ?? null, headSince: endOf(session)})
    .where('id', '=', session.tableId)
    .execute();
};

export const sessionDuties = (state: TableState): Duties =>
  openSessions(state).flatMap(session => [
    ...reminderDuties(state, session),
    session.started
      ? {at: endOf(session), run: work => end(work, state, session)}
      : {at: session.startsAt, run: work => start(work, state, session)},
  ]);
