import type {Context} from '../../context';
import type {Db} from '../../db/connection';
import {notFound} from '../../db/find';
import {latestMembership} from '../../db/tables/seats';
import {fileRequest} from '../../steps/seats/file-request';
import {changeTable} from '../../steps/tables/change-table';

type Swipe = {
  id?: string;
  userId: string;
  tableId: string;
  direction: 'left' | 'right';
};

/** Answers false for a replay of the swipe that is stored. */
const record = async (
  db: Db,
  createdAt: Date,
  {id, userId, tableId, direction}: Swipe,
) =>
  Boolean(
    await db
      .insertInto('swipes')
      .values({id, userId, tableId, direction, createdAt})
      .onConflict(conflict =>
        conflict
          .columns(['userId', 'tableId'])
          .doUpdateSet({id: id ?? null, direction, createdAt})
          .where(eb =>
            id ? eb('swipes.id', 'is distinct from', id) : eb.lit(true),
          ),
      )
      .returning('tableId')
      .executeTakeFirst(),
  );

/** Answers the membership that a right swipe filed. */
export const swipe = async (ctx: Context, made: Swipe) => {
  const {userId, tableId} = made;
  if (made.direction === 'right') {
    return changeTable(ctx, tableId, async (work, state) =>
      (await record(work.db, work.now, made))
        ? fileRequest(work, state, {userId})
        : latestMembership(work.db, tableId, userId),
    );
  }
  await ctx.db
    .selectFrom('gameTables')
    .select('id')
    .where('id', '=', tableId)
    .executeTakeFirstOrThrow(notFound);
  await record(ctx.db, ctx.clock.now(), made);
  return undefined;
};

export const undoPass = ({db}: Context, userId: string, tableId: string) =>
  db
    .deleteFrom('swipes')
    .where('userId', '=', userId)
    .where('tableId', '=', tableId)
    .where('direction', '=', 'left')
    .execute();
