import {subHours} from 'date-fns/subHours';
import {sql, type SelectQueryBuilder} from 'kysely';
import type {Context} from '../../context';
import {PAGE_SIZE, pageOf} from '../page';

const SLOW_AFTER_HOURS = 24;
const MAX_COUNT = 999;

const slowSince = ({clock}: Context) => subHours(clock.now(), SLOW_AFTER_HOURS);

// Subselects and left joins: PostgreSQL skips both when it only counts the rows.
const nameOf = (userId: string) =>
  sql`(select display_name from users where id = ${sql.ref(userId)})`;

const titleOf = (tableId: string) =>
  sql`(select title from game_tables where id = ${sql.ref(tableId)})`;

const startOf = (sessionId: string) =>
  sql`(select starts_at from sessions where id = ${sql.ref(sessionId)})`;

const paymentsBySession = ({db}: Context) =>
  db
    .selectFrom('payments as p')
    .select([
      'p.sessionId as id',
      startOf('p.sessionId').as('startsAt'),
      titleOf('p.tableId').as('title'),
      nameOf('p.gmId').as('gmName'),
    ])
    .select(({fn}) => [
      fn.countAll<number>().as('count'),
      fn.sum<number>('p.amountCents').as('amountCents'),
    ])
    .groupBy(['p.sessionId', 'p.tableId', 'p.gmId']);

/** Everything that waits for an operator, oldest first. Each starts from a partial index. */
const QUEUES = {
  disputes: (ctx: Context) =>
    paymentsBySession(ctx)
      .innerJoin('disputes as d', 'd.paymentId', 'p.id')
      .select(({fn}) => [
        fn.min('d.createdAt').as('since'),
        fn.count<number>('d.answeredAt').as('answered'),
      ])
      .where('d.status', '=', 'open')
      .orderBy('since')
      .orderBy('p.sessionId'),

  reports: ({db}: Context) =>
    db
      .selectFrom('reports as r')
      .select([
        'r.subject',
        nameOf('r.accusedId').as('displayName'),
        titleOf('r.tableId').as('title'),
      ])
      .select(({fn}) => [
        sql<string>`(array_agg(r.id order by r.number))[1]`.as('id'),
        sql<string[]>`array_agg(distinct r.kind::text)`.as('kinds'),
        fn.countAll<number>().as('count'),
        fn.min('r.createdAt').as('since'),
      ])
      .where('r.status', '=', 'open')
      .groupBy(['r.subject', 'r.subjectId', 'r.accusedId', 'r.tableId'])
      .orderBy(({fn}) => fn.min('r.number')),

  unconfirmed: (ctx: Context) =>
    paymentsBySession(ctx)
      .innerJoin('sessions as s', 's.id', 'p.sessionId')
      .select('s.overdueAt as since')
      .groupBy('s.id')
      .where('s.overdueAt', 'is not', null)
      .where('s.settledAt', 'is', null)
      .where('s.status', '=', 'awaiting_confirmation')
      .where('p.status', '=', 'held')
      .orderBy('since')
      .orderBy('s.id'),

  refunds: (ctx: Context) =>
    ctx.db
      .selectFrom('refunds as r')
      .leftJoin('payments as p', 'p.id', 'r.paymentId')
      .leftJoin('users as u', 'u.id', 'p.userId')
      .leftJoin('gameTables as t', 't.id', 'p.tableId')
      .selectAll('r')
      .select([
        'p.userId',
        'p.sessionId',
        'p.method',
        'u.displayName',
        't.title',
      ])
      .where('r.status', '<>', 'done')
      .where(eb =>
        eb('r.status', '=', 'stuck').or('r.createdAt', '<=', slowSince(ctx)),
      )
      .orderBy('r.createdAt')
      .orderBy('r.id'),

  payouts: (ctx: Context) =>
    ctx.db
      .selectFrom('payouts as p')
      .leftJoin('users as u', 'u.id', 'p.gmId')
      .select(['p.gmId', 'p.amountCents', 'p.method', 'p.destinationHint'])
      .select(['p.providerRef', 'p.createdAt', 'p.orderedAt'])
      .select(['u.displayName', 'u.suspendedAt'])
      .where('p.status', '=', 'queued')
      .where('p.createdAt', '<=', slowSince(ctx))
      .orderBy('p.createdAt')
      .orderBy('p.id'),

  returned: ({db}: Context) =>
    db
      .selectFrom('users as u')
      .innerJoin('wallets as w', 'w.gmId', 'u.id')
      .innerJoinLateral(
        eb =>
          eb
            .selectFrom('payouts')
            .select(['method', 'destinationHint', 'failure', 'settledAt'])
            .whereRef('payouts.gmId', '=', 'u.id')
            .where('status', '=', 'failed')
            .orderBy('settledAt', 'desc')
            .limit(1)
            .as('p'),
        join => join.onTrue(),
      )
      .selectAll('p')
      .select(['u.id', 'u.email', 'u.suspendedAt', 'w.availableCents'])
      .where('u.eraseAt', 'is not', null)
      .where('w.availableCents', '>', 0)
      .orderBy('p.settledAt')
      .orderBy('u.id'),

  differences: ({db}: Context) =>
    db
      .selectFrom('statementDifferences')
      .selectAll()
      .orderBy('createdAt')
      .orderBy('key'),
};

type Queue = keyof typeof QUEUES;

export const QUEUE_NAMES = Object.keys(QUEUES) as Queue[];

const rowsOf = (ctx: Context, queue: Queue) =>
  QUEUES[queue](ctx) as unknown as SelectQueryBuilder<object, never, object>;

export const readQueue = async (ctx: Context, queue: Queue, skipped = 0) =>
  pageOf(
    await rowsOf(ctx, queue)
      .offset(skipped)
      .limit(PAGE_SIZE + 1)
      .execute(),
    () => skipped + PAGE_SIZE,
  );

/** Each queue's length as a badge shows it: nothing for none, and "999+" for a great many. */
export const readQueueCounts = async (ctx: Context) => {
  const counts = await ctx.db
    .selectNoFrom(
      QUEUE_NAMES.map(queue => {
        const rows = rowsOf(ctx, queue)
          .clearOrderBy()
          .limit(MAX_COUNT + 1);
        return sql<number>`(select count(*) from ${rows} as waiting)`.as(queue);
      }),
    )
    .executeTakeFirstOrThrow();
  return QUEUE_NAMES.map(name => ({
    name,
    count: counts[name] > MAX_COUNT ? `${MAX_COUNT}+` : counts[name],
  }));
};
