import {sql} from 'kysely';
import type {Context} from '../../context';
import type {Db} from '../../db/connection';
import {loadTableStates} from '../../db/tables/table-state';
import {openSessions} from '../../rules/tables/table-state';
import type {Viewer} from '../../rules/accounts/viewer';
import {PAGE_SIZE, pageOf} from '../page';
import {readCards} from '../tables/cards';
import {countRequests} from './requests';
import {toGmSession} from './sessions';

// A session under way still counts, so its table stays on top while it is played.
const BY_NEXT_SESSION = sql`coalesce((select starts_at from sessions where id = head_session_id), 'infinity'), id`;
const BY_LAST_CLOSED = sql`-extract(epoch from closed_at), id`;

const gmTables = (db: Db, gmId: string, closed: boolean) =>
  db
    .selectFrom('gameTables')
    .where('gmId', '=', gmId)
    .where('closedAt', closed ? 'is not' : 'is', null);

const readPage = async (
  ctx: Context,
  gm: Viewer,
  closed: boolean,
  after?: string,
) => {
  const order = closed ? BY_LAST_CLOSED : BY_NEXT_SESSION;
  const rows = await gmTables(ctx.db, gm.id, closed)
    .select('id')
    .$if(after !== undefined, query =>
      query.where(
        sql<boolean>`(${order}) > (select ${order} from game_tables where id = ${after})`,
      ),
    )
    .orderBy(order)
    .limit(PAGE_SIZE + 1)
    .execute();
  const {items, next} = pageOf(
    rows.map(row => row.id),
    id => id,
  );
  return {items: await readCards(ctx, gm, items), next};
};

export const readClosedTables = (ctx: Context, gm: Viewer, after?: string) =>
  readPage(ctx, gm, true, after);

export const readGmTables = async (
  ctx: Context,
  gm: Viewer,
  after?: string,
) => {
  const {db, clock} = ctx;
  const {items, next} = await readPage(ctx, gm, false, after);
  const tableIds = items.map(card => card.id);
  const [states, requestsAt, {closedCount}] = await Promise.all([
    loadTableStates(db, clock.now(), tableIds),
    countRequests(db, tableIds),
    gmTables(db, gm.id, true)
      .select(eb => eb.fn.countAll<number>().as('closedCount'))
      .executeTakeFirstOrThrow(),
  ]);
  const nextSessions = states.flatMap(state =>
    openSessions(state)
      .slice(0, 1)
      .map(session => toGmSession(state, gm, session)),
  );
  return {
    items: items.map(card => ({
      ...card,
      requests: requestsAt(card.id),
      nextSession:
        nextSessions.find(({tableId}) => tableId === card.id) ?? null,
    })),
    next,
    closedCount,
  };
};
