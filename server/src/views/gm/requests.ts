import {sql} from 'kysely';
import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import type {Db} from '../../db/connection';
import type {Viewer} from '../../rules/accounts/viewer';
import {profileMaker} from '../accounts/people';
import {pageOf} from '../page';
import {matchOf} from '../tables/cards';
import {readRecords} from '../trust/records';
import {ownCard} from './own-card';

const REQUESTS_PAGE_SIZE = 5;

/** Counts for all these tables at once, and answers how many requests wait at each. */
export const countRequests = async (db: Db, tableIds: string[]) => {
  const rows = await db
    .selectFrom('memberships')
    .select(eb => ['tableId', eb.fn.countAll<number>().as('count')])
    .where('tableId', '=', anyOf(tableIds))
    .where('status', '=', 'requested')
    .groupBy('tableId')
    .execute();
  return (tableId: string) =>
    rows.find(row => row.tableId === tableId)?.count ?? 0;
};

export const readRequests = async (
  ctx: Context,
  gm: Viewer,
  tableId: string,
  after?: string,
) => {
  const {db, clock} = ctx;
  const table = await ownCard(ctx, gm, tableId);
  const rows = await db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .selectAll('u')
    .select([
      'm.id as requestId',
      'm.createdAt as requestedAt',
      'm.message',
      'm.fromWaitlist',
    ])
    .where('m.tableId', '=', tableId)
    .where('m.status', '=', 'requested')
    .$if(after !== undefined, query =>
      query.where(
        sql<boolean>`(m.created_at, m.number) > (select created_at, number from memberships where id = ${after})`,
      ),
    )
    .orderBy('m.createdAt')
    .orderBy('m.number')
    .limit(REQUESTS_PAGE_SIZE + 1)
    .execute();
  const {items, next} = pageOf(rows, row => row.requestId, REQUESTS_PAGE_SIZE);
  const toProfile = await profileMaker(ctx, items);
  const requestsAt = await countRequests(db, [tableId]);
  const playerIds = items.map(row => row.id);
  const recordOf = await readRecords(db, 'player', playerIds);
  return {
    items: items.map(row => ({
      ...matchOf(table, row, clock.now()),
      id: row.requestId,
      player: toProfile(row),
      record: recordOf(row.id),
      message: row.message,
      fromWaitlist: row.fromWaitlist,
      createdAt: row.requestedAt,
    })),
    next,
    total: requestsAt(tableId),
  };
};
