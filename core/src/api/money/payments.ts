import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {afterNumber, byId, instant, listOf, uuid} from '../../fields/common';
import {priceCents} from '../../fields/money';
import {dispute} from './disputes';

export const PAYMENT_METHODS = ['pix', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const payment = v.object({
  id: v.string(),
  tableId: v.string(),
  sessionId: v.string(),
  userId: v.string(),
  amountCents: v.number(),
  feeCents: v.number(),
  method: v.picklist(PAYMENT_METHODS),
  providerRef: v.string(),
  status: v.picklist(['pending', 'held', 'released', 'refunded', 'failed']),
  failure: v.nullable(v.picklist(['declined', 'expired', 'cancelled'])),
  /** Only while pending. */
  pixCode: v.optional(v.string()),
  cardUrl: v.optional(v.string()),
  expiresAt: instant,
  createdAt: instant,
});
export type Payment = v.InferOutput<typeof payment>;

export const startPayment = endpoint({
  method: 'POST',
  path: '/payments',
  summary: 'Get a charge for a session; asking again returns the pending one',
  body: v.object({
    id: v.optional(uuid),
    sessionId: uuid,
    method: v.picklist(PAYMENT_METHODS),
    amountCents: v.optional(priceCents),
  }),
  reply: payment,
});
export type PaymentOrder = v.InferOutput<typeof startPayment.body>;

export const getPayment = endpoint({
  method: 'GET',
  path: '/payments/:id',
  summary: "One of the viewer's payments; poll it while it is pending",
  params: byId,
  reply: payment,
});

export const refundAsFavour = endpoint({
  method: 'POST',
  path: '/payments/:id/refund',
  summary: 'Refund a held, undisputed payment; the player owes nothing (GM)',
  params: byId,
  reply: payment,
});

const {table: paidTable, session: paidSession} = dispute.entries;

const bill = v.object({
  session: paidSession,
  priceCents: v.number(),
  /** When the seat lapses without this payment. */
  dueAt: v.nullable(instant),
  /** Until when backing out refunds it. Null once that has passed. */
  refundableUntil: v.nullable(instant),
});
export type Bill = v.InferOutput<typeof bill>;

const checkout = v.object({
  table: paidTable,
  /** Either there is a bill, or an obstacle says why nothing can be paid. */
  bill: v.optional(bill),
  obstacle: v.optional(v.object({code: v.string(), message: v.string()})),
  /** The latest charge, unless it bought the session. A pending one can be resumed. */
  payment: v.optional(payment),
});
export type Checkout = v.InferOutput<typeof checkout>;

export const getCheckout = endpoint({
  method: 'GET',
  path: '/tables/:id/checkout',
  summary:
    'What the viewer would pay for a session, by default the next unpaid',
  params: byId,
  query: v.object({sessionId: v.optional(uuid)}),
  reply: checkout,
});

const refund = v.object({
  id: v.string(),
  amountCents: v.number(),
  reason: v.picklist([
    'skipped',
    'unseated',
    'cancelled',
    'favour',
    'dispute',
    'chargeback',
    'bought_nothing',
  ]),
  status: v.picklist(['under_way', 'done']),
  createdAt: instant,
  doneAt: v.nullable(instant),
});
export type Refund = v.InferOutput<typeof refund>;

const listedPayment = v.object({
  ...payment.entries,
  table: paidTable,
  session: paidSession,
  refunds: v.array(refund),
  disputeStatus: v.nullable(dispute.entries.status),
  actions: v.array(v.picklist(['pay', 'dispute'])),
});
export type ListedPayment = v.InferOutput<typeof listedPayment>;

export const listPayments = endpoint({
  method: 'GET',
  path: '/payments',
  summary: "The viewer's payments, newest first, without charges never paid",
  query: v.object({after: afterNumber}),
  reply: listOf(listedPayment),
});
