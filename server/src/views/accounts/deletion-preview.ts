import type {Context} from '../../context';
import {deletionObstacles} from '../../db/deletion-obstacles';
import {tablesOf} from '../../db/tables/tables-of';

export const readDeletionPreview = async (
  {db, clock}: Context,
  userId: string,
) => {
  const tables = await db
    .selectFrom('gameTables')
    .select('gmId')
    .where('id', 'in', tablesOf(db, userId))
    .execute();
  const wallet = await db
    .selectFrom('wallets')
    .selectAll()
    .where('gmId', '=', userId)
    .executeTakeFirst();
  const openTables = tables.filter(table => table.gmId === userId).length;
  const availableCents = wallet?.availableCents ?? 0;
  const destination =
    (wallet?.payoutMethod === 'usdt' ? wallet.usdtAddress : wallet?.pixKey) ??
    null;
  return {
    obstacles: await deletionObstacles(db, clock.now(), userId),
    openTables,
    seats: tables.length - openTables,
    availableCents,
    destination,
    needsDestination: availableCents > 0 && !destination,
  };
};
