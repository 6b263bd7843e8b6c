import type {Insertable, Updateable} from 'kysely';
import type {Attendance, SessionChanges, Sessions} from '../../db/schema';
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

export const logSessionChange = (
  {db, now}: Work,
  session: Session,
  change: Pick<Insertable<SessionChanges>, 'kind' | 'newStartsAt'>,
) =>
  db
    .insertInto('sessionChanges')
    .values({
      ...change,
      sessionId: session.id,
      oldStartsAt: session.startsAt,
      createdAt: now,
    })
    .execute();
