import {estrangedFrom} from './blocks';
import type {Db} from '../connection';
import {notFound} from '../find';

/** A table with its GM, unless a block hides it from this user. */
export const tableToAskAt = (db: Db, userId: string, tableId: string) =>
  db
    .selectFrom('gameTables as t')
    .innerJoin('users as gm', 'gm.id', 't.gmId')
    .select(['t.title', 't.gmId', 't.closedAt', 'gm.suspendedAt'])
    .select(['gm.displayName', 'gm.avatarId', 'gm.isFounder'])
    .where('t.id', '=', tableId)
    .where('t.gmId', 'not in', estrangedFrom(db, userId))
    .executeTakeFirstOrThrow(notFound);
