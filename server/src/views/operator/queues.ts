import {subHours} from 'date-fns/subHours';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import {PAGE_SIZE, pageOf} from '../page';

const SLOW_AFTER_HOURS = 24;
const MAX_ON_BADGE = 99;

const slowSince = ({clock}: Context) => subHours(clock.now(), SLOW_AFTER_HOURS);

// Subselects and left joins: PostgreSQL skips both when it only counts the rows.
const totalsOf = (payments: RawBuilder<unknown>) => [
  sql`(select count(*) from ${payments})`.as('count'),
  sql`(select sum(amount_cents) from ${payments})`.as('amountCents'),
];

const DISPUTED_IN_SESSION = sql`
  payments paid join disputes other on other.payment_id = paid.id
  where paid.session_id = p.session_id and other.status = 'open'`;

const HELD_IN_SESSION = sql`
  payments paid where paid.session_id = s.id and paid.status = 'held'`;

const REPORTS_OF_SUBJECT = sql`
  reports other where other.status = 'open'
    and other.subject_id = r.subject_id and other.subject = r.subject`;

/**
 * Everything that waits for an operator, oldest first, in the order of a partial index.
 * A case with several disputes or reports is listed under its first.
 */
const QUEUES = {
  disputes: ({db}: Context) =>
    db
      .selectFrom('disputes as d')
      .innerJoin('payments as p', 'p.id', 'd.paymentId')
      .leftJoin('sessions as s', 's.id', 'p.sessionId')
      .leftJoin('gameTables as t', 't.id', 'p.tableId')
      .leftJoin('users as u', 'u.id', 'p.gmId')
      .select(['s.id', 's.startsAt', 't.title', 'u.displayName as gmName'])
      .select(totalsOf(DISPUTED_IN_SESSION))
      .select([
        'd.createdAt as since',
        sql`(select count(other.answered_at) from ${DISPUTED_IN_SESSION})`.as(
          'answered',
        ),
      ])
      .where('d.status', '=', 'open')
      .where(
        sql<boolean>`not exists (
        select from ${DISPUTED_IN_SESSION} and (other.created_at, other.id) < (d.created_at, d.id))`,
      )
      .orderBy('d.createdAt')
      .orderBy('d.id'),

  reports: ({db}: Context) =>
    db
      .selectFrom('reports as r')
      .leftJoin('users as u', 'u.id', 'r.accusedId')
      .leftJoin('gameTables as t', 't.id', 'r.tableId')
      .select(['r.id', 'r.subject', 'u.displayName', 't.title'])
      .select([
        'r.createdAt as since',
        sql`array(select distinct other.kind::text from ${REPORTS_OF_SUBJECT} order by 1)`.as(
          'kinds',
        ),
        sql`(select count(*) from ${REPORTS_OF_SUBJECT})`.as('count'),
      ])
      .where('r.status', '=', 'open')
      .where(
        sql<boolean>`not exists (select from ${REPORTS_OF_SUBJECT} and other.number < r.number)`,
      )
      .orderBy('r.number'),

  unconfirmed: ({db}: Context) =>
    db
      .selectFrom('sessions as s')
      .leftJoin('gameTables as t', 't.id', 's.tableId')
      .leftJoin('users as u', 'u.id', 't.gmId')
      .select(['s.id', 's.startsAt', 't.title', 'u.displayName as gmName'])
      .select(totalsOf(HELD_IN_SESSION))
      .select('s.overdueAt as since')
      .where('s.overdueAt', 'is not', null)
      .where('s.settledAt', 'is', null)
      .where('s.status', '=', 'awaiting_confirmation')
      .where(sql<boolean>`exists (select from ${HELD_IN_SESSION})`)
      .orderBy('s.overdueAt')
      .orderBy('s.id'),

  refunds: (ctx: Context) =>
    ctx.db
      .selectFrom('refunds as r')
      .leftJoin('payments as p', 'p.id', 'r.paymentId')
      .leftJoin('users as u', 'u.id', 'p.userId')
      .leftJoin('gameTables as t', 't.id', 'p.tableId')
      .leftJoin('arrivals as a', 'a.endToEndId', 'r.endToEndId')
      .selectAll('r')
      .select(eb => [
        eb('r.takenBy', '=', anyOf(ctx.settings.OPERATOR_EMAILS)).as(
          'takerIsOnStaff',
        ),
        'a.chargedBackAt',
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

export const countQueues = async (ctx: Context, upTo: number) => {
  const counts = await ctx.db
    .selectNoFrom(
      QUEUE_NAMES.map(queue => {
        const rows = rowsOf(ctx, queue).limit(sql.lit(upTo));
        return sql<number>`(select count(*) from ${rows} as waiting)`.as(queue);
      }),
    )
    .executeTakeFirstOrThrow();
  return QUEUE_NAMES.map(name => ({name, count: counts[name]}));
};

/** Each queue's length as a badge shows it: "99+" for a great many. */
export const readQueueCounts = async (ctx: Context) =>
  (await countQueues(ctx, MAX_ON_BADGE + 1)).map(({name, count}) => ({
    name,
    count: count > MAX_ON_BADGE ? `${MAX_ON_BADGE}+` : count,
  }));
