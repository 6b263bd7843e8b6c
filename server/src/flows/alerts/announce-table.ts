import {sql} from 'kysely';
import type {Context} from '../../context';
import {transact} from '../../db/transaction';
import {tell} from '../../notices/tell';
import {
  interestedIn,
  pauseForADay,
  watchersAfter,
  WATCHERS_IN_A_BATCH,
} from '../../steps/alerts/audience';

const TABLES_IN_A_BATCH = 50;

/** Moves the duty off the table's row, so that telling players never holds up a change to it. */
export const startAnnouncements = async ({db, clock}: Context) => {
  const now = clock.now();
  const {numAffectedRows} = await sql`
    with due as (
      update game_tables set announce_at = null
      where id = any(array(
        select id from game_tables where announce_at <= ${now}
        order by announce_at limit ${TABLES_IN_A_BATCH} for no key update skip locked))
      returning id)
    insert into announcements (table_id, created_at, resume_at) select id, ${now}, ${now} from due
    on conflict (table_id) do update set reached_id = default`.execute(db);
  return Number(numAffectedRows);
};

/** Tells one batch of players, and notes how far it came in the same transaction. */
export const announceTable = (ctx: Context, tableId: string) =>
  transact(ctx, async work => {
    const {db, now} = work;
    const table = await db
      .selectFrom('announcements as a')
      .innerJoin('gameTables as t', 't.id', 'a.tableId')
      .selectAll('t')
      .select('a.reachedId')
      .where('a.tableId', '=', tableId)
      .forUpdate('a')
      .executeTakeFirst();
    if (!table) {
      return;
    }
    const watchers = table.listed
      ? await watchersAfter(work, table, table.reachedId)
      : [];
    if (watchers.length > 0) {
      const interested = await interestedIn(work, table, watchers);
      await tell(work, await pauseForADay(work, interested), 'table_alert', {
        tableId,
        startsAt: table.nextSessionAt,
      });
    }
    const reachedId = watchers[WATCHERS_IN_A_BATCH - 1];
    const noteProgress = reachedId
      ? db
          .updateTable('announcements')
          .set({reachedId, resumeAt: now})
          .where('tableId', '=', tableId)
      : db.deleteFrom('announcements').where('tableId', '=', tableId);
    await noteProgress.execute();
  });
