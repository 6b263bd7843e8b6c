import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {afterNumber, instant, listOf, uuid} from '../../fields/common';
import {problem} from '../../language';
import {formatCents} from '../../rules/money';
import {MIN_PAYOUT_CENTS, USDT_NETWORKS} from '../../rules/payouts';
import {PAYOUT_METHODS} from './wallet';

const payout = v.object({
  id: v.string(),
  gmId: v.string(),
  amountCents: v.number(),
  method: v.picklist(PAYOUT_METHODS),
  status: v.picklist(['queued', 'sent', 'failed']),
  origin: v.picklist(['manual', 'automatic', 'deletion']),
  /** Enough of the key or address to recognise it. */
  destinationHint: v.nullable(v.string()),
  network: v.nullable(v.picklist(USDT_NETWORKS)),
  /** Millionths of a real for one USDT, and millionths of a USDT. Set at send time. */
  rateMillionths: v.nullable(v.number()),
  usdtMillionths: v.nullable(v.number()),
  externalRef: v.nullable(v.string()),
  /** The provider's words when it refused. */
  failure: v.nullable(v.string()),
  createdAt: instant,
  settledAt: v.nullable(instant),
});
export type Payout = v.InferOutput<typeof payout>;

export const listPayouts = endpoint({
  method: 'GET',
  path: '/payouts',
  summary: "A GM's payouts, newest first",
  query: v.object({after: afterNumber}),
  reply: listOf(payout),
});

export const payoutCents = v.pipe(
  v.number(),
  v.minValue(
    MIN_PAYOUT_CENTS,
    problem(
      `O saque mínimo é de ${formatCents(MIN_PAYOUT_CENTS, 'pt')}.`,
      `The minimum withdrawal is ${formatCents(MIN_PAYOUT_CENTS, 'en')}.`,
    ),
  ),
  v.safeInteger(),
);

export const withdraw = endpoint({
  method: 'POST',
  path: '/payouts',
  summary: 'Queue a payout from the available balance',
  body: v.object({id: v.optional(uuid), amountCents: payoutCents}),
  reply: payout,
});
export type Withdrawal = v.InferOutput<typeof withdraw.body>;

/** None is negative. Net is gross less fee and refund. */
const statementAmounts = v.object({
  grossCents: v.number(),
  feeCents: v.number(),
  refundCents: v.number(),
  netCents: v.number(),
  payoutCents: v.number(),
});
export type StatementAmounts = v.InferOutput<typeof statementAmounts>;

/** A session's money leaving the hold, or a payout that was sent. */
const statementLine = v.object({
  id: v.string(),
  at: instant,
  session: v.nullable(v.object({title: v.string(), startsAt: instant})),
  payoutMethod: v.nullable(v.picklist(PAYOUT_METHODS)),
  ...statementAmounts.entries,
});
export type StatementLine = v.InferOutput<typeof statementLine>;

const statement = v.object({
  month: v.string(),
  /** The account's first month, and the present one. */
  firstMonth: v.string(),
  lastMonth: v.string(),
  utcOffsetMin: v.number(),
  lines: v.array(statementLine),
  totals: statementAmounts,
});

const byMonth = v.object({
  month: v.optional(
    v.pipe(
      v.string(),
      v.regex(
        /^20\d\d-(0[1-9]|1[0-2])$/,
        problem('Use um mês como 2027-01.', 'Use a month like 2027-01.'),
      ),
    ),
  ),
});

export const getStatement = endpoint({
  method: 'GET',
  path: '/statement',
  summary: "A GM's statement for a São Paulo month, by default the present one",
  query: byMonth,
  reply: statement,
});

export const getStatementCsv = endpoint({
  method: 'GET',
  path: '/statement.csv',
  summary: 'The statement as CSV for a Brazilian spreadsheet',
  query: byMonth,
  reply: v.string(),
});
