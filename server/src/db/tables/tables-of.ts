import type {Db} from '../connection';

const MAX_TABLES = 500;

/** Closed ones too. Works as a subquery. */
export const tablesRunBy = (db: Db, ...gmIds: string[]) =>
  db.selectFrom('gameTables').select('id').where('gmId', 'in', gmIds);

/** The tables where a user has a seat or is the GM, closed ones aside. Works as a subquery too. */
export const tablesOf = (db: Db, userId: string) =>
  db
    .selectFrom('memberships')
    .select('tableId')
    .where('userId', '=', userId)
    .where('status', '=', 'accepted')
    .unionAll(
      db
        .selectFrom('gameTables')
        .select('id as tableId')
        .where('gmId', '=', userId)
        .where('closedAt', 'is', null),
    )
    .limit(MAX_TABLES);
