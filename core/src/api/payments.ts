import * as v from 'valibot';
import {endpoint} from '../endpoint';
import {byId, instant, uuid} from '../fields/common';
import {priceCents} from '../fields/money';

export const PAYMENT_METHODS = ['pix', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const payment = v.object({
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
  summary: "One of the viewer's payments",
  params: byId,
  reply: payment,
});
