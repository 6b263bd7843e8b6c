import type {Db} from '../connection';

/** Everyone this user has blocked or is blocked by. Works as a subquery too. */
export const estrangedFrom = (db: Db, userId: string) =>
  db
    .selectFrom('blocks')
    .select('blockedId as id')
    .where('blockerId', '=', userId)
    .unionAll(
      db
        .selectFrom('blocks')
        .select('blockerId as id')
        .where('blockedId', '=', userId),
    );

export const areEstranged = async (db: Db, userId: string, otherId: string) =>
  Boolean(
    await db
      .selectFrom(estrangedFrom(db, userId).as('estranged'))
      .select('id')
      .where('id', '=', otherId)
      .executeTakeFirst(),
  );

/** Everyone this user has blocked. Works as a subquery too. */
export const blockedBy = (db: Db, userId: string) =>
  db.selectFrom('blocks').select('blockedId').where('blockerId', '=', userId);
