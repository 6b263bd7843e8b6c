import {sql} from 'kysely';
import type {SharedTable} from '@vairolar/core/api/trust/people';
import type {Context} from '../../context';
import {blockedBy} from '../../db/trust/blocks';
import {loadTableStates} from '../../db/tables/table-state';
import {tablesOf} from '../../db/tables/tables-of';
import {previewOf, whenSeatEnds} from '../../rules/money/refunds';
import type {TableState} from '../../rules/tables/table-state';
import {toPerson} from '../accounts/people';
import {PAGE_SIZE, pageOf} from '../page';

export const readBlocked = async (
  ctx: Context,
  userId: string,
  after?: string,
) => {
  const rows = await ctx.db
    .selectFrom('blocks as b')
    .innerJoin('users as u', 'u.id', 'b.blockedId')
    .select(['u.id', 'u.displayName', 'u.avatarId', 'u.isFounder'])
    .where('b.blockerId', '=', userId)
    .where('u.deletedAt', 'is', null)
    .$if(after !== undefined, query =>
      query.where(
        sql<boolean>`(b.created_at, b.blocked_id) < (select created_at, blocked_id from blocks where blocker_id = ${userId} and blocked_id = ${after})`,
      ),
    )
    .orderBy('b.createdAt', 'desc')
    .orderBy('b.blockedId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageOf(
    rows.map(row => toPerson(ctx, row)),
    person => person.id,
  );
};

/** A block the other way changes nothing here, or this would tell of it. */
export const readBlockable = async (
  ctx: Context,
  userId: string,
  otherId: string,
) => {
  const other = await ctx.db
    .selectFrom('users')
    .select(['id', 'displayName', 'avatarId', 'isFounder'])
    .where('id', '=', otherId)
    .where('id', 'not in', blockedBy(ctx.db, userId))
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return other ? toPerson(ctx, other) : null;
};

const toSharedTable = (
  state: TableState,
  userId: string,
  otherId: string,
): SharedTable => {
  const {id, title, gmId} = state.table;
  if (gmId !== userId && gmId !== otherId) {
    return {id, title, outcome: 'stay', refundCents: 0, keptCents: 0};
  }
  const leaves = gmId === otherId;
  const plan = whenSeatEnds(state, leaves ? userId : otherId, leaves);
  return {
    id,
    title,
    outcome: leaves ? 'leave' : 'remove',
    ...previewOf(plan),
  };
};

export const previewBlock = async (
  {db, clock}: Context,
  userId: string,
  otherId: string,
) => {
  const shared = await db
    .selectFrom(tablesOf(db, userId).as('mine'))
    .select('tableId')
    .where('tableId', 'in', tablesOf(db, otherId))
    .execute();
  const tableIds = shared.map(row => row.tableId);
  const states = await loadTableStates(db, clock.now(), tableIds);
  return {
    items: states.map(state => toSharedTable(state, userId, otherId)),
    next: null,
  };
};
