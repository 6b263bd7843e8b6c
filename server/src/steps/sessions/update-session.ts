import type {Updateable} from 'kysely';
import type {Attendance, SessionChangeKind, Sessions} from '../../db/schema';
import type {Work} from '../../db/transaction';
import type {Session} from '../../rules/tables/table-state';

export const updateSession = (
  {db}: Work,
  session: Session,
  change: Updateable<Sessions>,
) =>
  db.updateTable('sessions').set(change).where('id', '=', session.id).execute();

export const setAttendance = (
  {db}: Work,
  session: Session,
  userId: string,
  change: Updateable<Attendance>,
) =>
  db
    .insertInto('attendance')
    .values({...change, sessionId: session.id, userId})
    .onConflict(conflict =>
      conflict.columns(['sessionId', 'userId']).doUpdateSet(change),
    )
    .execute();

/** Takes the sessions as they were before the change. */
export const logSessionChanges = async (
  {db, now}: Work,
  kind: SessionChangeKind,
  sessions: (Session & {newStartsAt?: Date})[],
) => {
  const changes = sessions.map(({id, startsAt, newStartsAt}) => ({
    kind,
    sessionId: id,
    oldStartsAt: startsAt,
    newStartsAt,
    createdAt: now,
  }));
  if (changes.length > 0) {
    await db.insertInto('sessionChanges').values(changes).execute();
  }
};
