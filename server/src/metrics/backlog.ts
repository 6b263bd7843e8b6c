import {sql} from 'kysely';
import type {Context} from '../context';
import type {Db} from '../db/connection';
import type {DB} from '../db/schema';

type Wait = {
  [Table in keyof DB]: [
    Table,
    since: keyof DB[Table],
    whileSet?: keyof DB[Table],
  ];
}[keyof DB];

// A failed try pushes a deadline on, so what is due from its birth is timed from that.
const WAITS: Record<string, Wait> = {
  movements: ['statementDays', 'closesAt', 'fetchAt'],
  charges: ['payments', 'checkAt'],
  tables: ['gameTables', 'wakeAt'],
  refunds: ['refunds', 'checkAt'],
  payouts: ['payouts', 'checkAt'],
  books: ['statementDays', 'compareAt'],
  alerts: ['gameTables', 'announceAt'],
  announcements: ['announcements', 'createdAt'],
  mail: ['notices', 'createdAt', 'mailAt'],
  bulk_mail: ['notices', 'createdAt', 'bulkMailAt'],
  erasures: ['users', 'eraseAt'],
};

/** Each starts from a partial index that holds only what is unfinished. */
const unfinishedMoney = (db: Db) => ({
  refunds: db
    .selectFrom('refunds')
    .select(['amountCents as cents', 'createdAt as since'])
    .where('status', '<>', 'done'),
  payouts: db
    .selectFrom('payouts')
    .select(['amountCents as cents', 'createdAt as since'])
    .where('status', '=', 'queued'),
  disputes: db
    .selectFrom('disputes as d')
    .innerJoin('payments as p', 'p.id', 'd.paymentId')
    .select(['p.amountCents as cents', 'd.createdAt as since'])
    .where('d.status', '=', 'open'),
  unconfirmed: db
    .selectFrom('sessions as s')
    .innerJoin('payments as p', 'p.sessionId', 's.id')
    .select(['p.amountCents as cents', 's.overdueAt as since'])
    .where('s.overdueAt', 'is not', null)
    .where('s.settledAt', 'is', null)
    .where('p.status', '=', 'held'),
});

const secondsSinceOldest = ({clock}: Context, column: string) =>
  sql`greatest(0, extract(epoch from ${clock.now()}::timestamptz - min(${sql.ref(column)})))::float8`;

const readAll = async <Row>({db}: Context, selects: unknown[]) =>
  (await sql<Row>`${sql.join(selects, sql` union all `)}`.execute(db)).rows;

/** Read from the rows, so that it also grows when no scheduler is running. */
export const readSweepLags = (ctx: Context) =>
  readAll<{name: string; seconds: number}>(
    ctx,
    Object.entries(WAITS).map(
      ([name, [table, since, whileSet = since]]) => sql`
        select ${sql.lit(name)} as name, ${secondsSinceOldest(ctx, since)} as seconds
        from ${sql.table(table)} where ${sql.ref(whileSet)} is not null`,
    ),
  );

export const readUnfinishedMoney = (ctx: Context) =>
  readAll<{name: string; seconds: number; cents: number}>(
    ctx,
    Object.entries(unfinishedMoney(ctx.db)).map(
      ([name, rows]) => sql`
        select ${sql.lit(name)} as name, ${secondsSinceOldest(ctx, 'since')} as seconds,
          coalesce(sum(cents), 0)::bigint as cents
        from ${rows} as unfinished`,
    ),
  );
