import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import {blockedBy} from '../../db/trust/blocks';
import type {Db} from '../../db/connection';
import {tableToAskAt} from '../../db/trust/questions';
import {whyNotAsk} from '../../rules/questions';
import {toPerson} from '../accounts/people';
import {PAGE_SIZE, pageOf} from '../page';

type Filter = {only?: 'unanswered'; after?: number};

/** Counts for all these tables at once, and answers how many questions wait for the GM at each. */
export const countUnanswered = async (
  db: Db,
  gmId: string,
  tableIds: string[],
) => {
  const rows = await db
    .selectFrom('questions')
    .select(({fn}) => ['tableId', fn.countAll<number>().as('count')])
    .where('tableId', '=', anyOf(tableIds))
    .where('answeredAt', 'is', null)
    .where('removedAt', 'is', null)
    .where('userId', 'not in', blockedBy(db, gmId))
    .groupBy('tableId')
    .execute();
  const counts = new Map(rows.map(row => [row.tableId, row.count]));
  return (tableId: string) => counts.get(tableId) ?? 0;
};

export const readQuestions = async (
  ctx: Context,
  readerId: string,
  tableId: string,
  {only, after = Number.MAX_SAFE_INTEGER}: Filter,
) => {
  const {db} = ctx;
  const table = await tableToAskAt(db, readerId, tableId);
  const isGm = table.gmId === readerId;
  const rows = await db
    .selectFrom('questions as q')
    .innerJoin('users as u', 'u.id', 'q.userId')
    .selectAll('q')
    .select(['u.displayName', 'u.avatarId', 'u.isFounder'])
    .where('q.tableId', '=', tableId)
    .where('q.removedAt', 'is', null)
    // No block hides a published question: its vanishing would give away who asked.
    .where(eb =>
      eb('q.published', '=', true).or(
        isGm
          ? eb('q.userId', 'not in', blockedBy(db, readerId))
          : eb('q.userId', '=', readerId),
      ),
    )
    .$if(only === 'unanswered', query =>
      query.where('q.answeredAt', 'is', null),
    )
    .where('q.number', '<', after)
    .orderBy('q.number', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const questions = rows.map(row => ({
    ...row,
    mine: row.userId === readerId,
    asker: isGm ? toPerson(ctx, {...row, id: row.userId}) : undefined,
  }));
  const offered = {ask: !whyNotAsk(table, readerId), answer: isGm};
  return {
    ...pageOf(questions, row => row.number),
    title: table.title,
    gm: toPerson(ctx, {...table, id: table.gmId}),
    actions: (['ask', 'answer'] as const).filter(action => offered[action]),
    unanswered: isGm
      ? (await countUnanswered(db, readerId, [tableId]))(tableId)
      : 0,
  };
};
