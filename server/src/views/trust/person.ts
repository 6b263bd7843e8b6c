import type {Context} from '../../context';
import {blockedBy, estrangedFrom} from '../../db/trust/blocks';
import {notFound} from '../../db/find';
import type {Viewer} from '../../rules/accounts/viewer';
import {readProfile} from '../accounts/people';
import {readCards} from '../tables/cards';
import {readRecords} from './records';
import {readRating} from './reviews';

const TABLES_SHOWN = 3;

const readListedTables = async (ctx: Context, viewer: Viewer, gmId: string) => {
  const tables = await ctx.db
    .selectFrom('gameTables')
    .select('id')
    .where('gmId', '=', gmId)
    .where('gmId', 'not in', estrangedFrom(ctx.db, viewer.id))
    .where('listed', '=', true)
    .orderBy('createdAt', 'desc')
    .limit(TABLES_SHOWN)
    .execute();
  const tableIds = tables.map(table => table.id);
  return readCards(ctx, viewer, tableIds);
};

export const readPerson = async (ctx: Context, viewer: Viewer, id: string) => {
  const {db} = ctx;
  const user = await db
    .selectFrom('users')
    .selectAll()
    .select(({exists}) => [
      exists(blockedBy(db, viewer.id).where('blockedId', '=', id)).as(
        'blocked',
      ),
      exists(
        db.selectFrom('gameTables').select('gmId').where('gmId', '=', id),
      ).as('isGm'),
    ])
    .where('id', '=', id)
    .where('displayName', 'is not', null)
    .executeTakeFirstOrThrow(notFound);
  const [profile, asGm, asPlayer, rating, tables] = await Promise.all([
    readProfile(ctx, user),
    readRecords(db, 'gm', [id]),
    readRecords(db, 'player', [id]),
    readRating(db, id),
    readListedTables(ctx, viewer, id),
  ]);
  return {
    ...profile,
    isGm: Boolean(user.isGm),
    gmRecord: asGm(id),
    playerRecord: asPlayer(id),
    rating,
    tables,
    blocked: Boolean(user.blocked),
  };
};
