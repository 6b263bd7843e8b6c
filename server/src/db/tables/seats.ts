import type {Updateable} from 'kysely';
import type {Db} from '../connection';
import type {Memberships} from '../schema';

/** A user may have asked, left and asked again; the latest is the one that counts. */
export const latestMembership = (db: Db, tableId: string, userId: string) =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .where('tableId', '=', tableId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();

/** From 1; zero for someone who is not waiting. */
export const waitlistPosition = async (
  db: Db,
  tableId: string,
  userId: string,
) => {
  const {position} = await db
    .selectFrom('waitlist as mine')
    .innerJoin('waitlist as ahead', 'ahead.tableId', 'mine.tableId')
    .select(eb => eb.fn.countAll<number>().as('position'))
    .where('mine.userId', '=', userId)
    .where('mine.tableId', '=', tableId)
    .whereRef('ahead.number', '<=', 'mine.number')
    .executeTakeFirstOrThrow();
  return position;
};

export const stopWaiting = (db: Db, tableId: string, userId: string) =>
  db
    .deleteFrom('waitlist')
    .where('tableId', '=', tableId)
    .where('userId', '=', userId)
    .execute();

export const updateMembership = (
  db: Db,
  id: string,
  change: Updateable<Memberships>,
) =>
  db
    .updateTable('memberships')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
