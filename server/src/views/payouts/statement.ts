import {tz} from '@date-fns/tz';
import {addMonths} from 'date-fns/addMonths';
import {sql, type NotNull} from 'kysely';
import type {StatementAmounts} from '@vairolar/core/api/money/payouts';
import type {Context} from '../../context';
import type {Db, Row} from '../../db/connection';
import {
  BANKING_ZONE,
  bankingDayOf,
  startOfBankingDay,
} from '../../rules/money/banking-days';
import {utcOffsetAt} from '../../rules/zones';

const NOTHING: StatementAmounts = {
  grossCents: 0,
  feeCents: 0,
  refundCents: 0,
  netCents: 0,
  payoutCents: 0,
};

const monthOf = (instant: Date) => bankingDayOf(instant).slice(0, 7);
const startOf = (month: string) => startOfBankingDay(`${month}-01`);
const endOf = (month: string) =>
  new Date(addMonths(startOf(month), 1, {in: tz(BANKING_ZONE)}));

const sessionLines = async (db: Db, gmId: string, month: string) => {
  const rows = await db
    .selectFrom('payments as p')
    .innerJoin('sessions as s', 's.id', 'p.sessionId')
    .innerJoin('gameTables as t', 't.id', 'p.tableId')
    .select([
      's.id',
      's.startsAt',
      't.title',
      sql<Date>`max(p.settled_at)`.as('at'),
      sql<number>`sum(p.amount_cents)`.as('grossCents'),
      // A refund includes the fee, so only released payments are charged one.
      sql<number>`coalesce(sum(p.fee_cents) filter (where p.status = 'released'), 0)`.as(
        'feeCents',
      ),
      sql<number>`coalesce(sum(p.amount_cents) filter (where p.status = 'refunded'), 0)`.as(
        'refundCents',
      ),
    ])
    .where('p.gmId', '=', gmId)
    .where('p.heldAt', 'is not', null)
    .where('p.settledAt', '>=', startOf(month))
    .where('p.settledAt', '<', endOf(month))
    .groupBy(['s.id', 't.id'])
    .orderBy('s.startsAt')
    .execute();
  return rows.map(({title, startsAt, ...row}) => ({
    ...NOTHING,
    ...row,
    netCents: row.grossCents - row.feeCents - row.refundCents,
    session: {title, startsAt},
    payoutMethod: null,
  }));
};

const payoutLines = async (db: Db, gmId: string, month: string) => {
  const rows = await db
    .selectFrom('payouts')
    .select([
      'id',
      'settledAt as at',
      'method as payoutMethod',
      'amountCents as payoutCents',
    ])
    .where('gmId', '=', gmId)
    .where('status', '=', 'sent')
    .where('settledAt', '>=', startOf(month))
    .where('settledAt', '<', endOf(month))
    .orderBy('number')
    .$narrowType<{at: NotNull}>()
    .execute();
  return rows.map(row => ({...NOTHING, ...row, session: null}));
};

const add = (sum: StatementAmounts, line: StatementAmounts) => ({
  grossCents: sum.grossCents + line.grossCents,
  feeCents: sum.feeCents + line.feeCents,
  refundCents: sum.refundCents + line.refundCents,
  netCents: sum.netCents + line.netCents,
  payoutCents: sum.payoutCents + line.payoutCents,
});

/** Money counts in the month when it left the hold or was sent, so a past month never changes. */
export const readStatement = async (
  {db, clock}: Context,
  gm: Pick<Row<'users'>, 'id' | 'createdAt'>,
  month = monthOf(clock.now()),
) => {
  const lines = [
    ...(await sessionLines(db, gm.id, month)),
    ...(await payoutLines(db, gm.id, month)),
  ].sort((a, b) => a.at.getTime() - b.at.getTime());
  return {
    month,
    firstMonth: monthOf(gm.createdAt),
    lastMonth: monthOf(clock.now()),
    utcOffsetMin: utcOffsetAt(BANKING_ZONE, startOf(month)),
    lines,
    totals: lines.reduce(add, NOTHING),
  };
};
