import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {byId, instant, uuid} from '../../fields/common';
import {paragraphs} from '../../fields/text';
import {person} from '../accounts/accounts';

export const DISPUTE_KINDS = [
  'did_not_happen',
  'cut_short',
  'not_as_described',
  'misconduct',
  'other',
] as const;

export const MAX_REASON_LENGTH = 2000;

export const reasonText = paragraphs(1, MAX_REASON_LENGTH);

export const dispute = v.object({
  id: v.string(),
  paymentId: v.string(),
  openedBy: v.string(),
  kind: v.picklist(DISPUTE_KINDS),
  reason: v.string(),
  status: v.picklist(['open', 'resolved_release', 'resolved_refund']),
  createdAt: instant,
  answer: v.nullable(v.string()),
  answeredAt: v.nullable(instant),
  /** The operator's reason. */
  decision: v.nullable(v.string()),
  decidedAt: v.nullable(instant),
  amountCents: v.number(),
  payer: person,
  gm: person,
  table: v.object({title: v.string(), systemId: v.string()}),
  session: v.object({
    id: v.string(),
    startsAt: instant,
    utcOffsetMin: v.number(),
  }),
  viewerIs: v.picklist(['payer', 'gm']),
  actions: v.array(v.picklist(['answer'])),
});
export type Dispute = v.InferOutput<typeof dispute>;

export const openDispute = endpoint({
  method: 'POST',
  path: '/disputes',
  summary: "Freeze one of the viewer's held payments until an operator decides",
  body: v.object({
    paymentId: uuid,
    kind: v.optional(v.picklist(DISPUTE_KINDS), 'other'),
    reason: reasonText,
  }),
  reply: dispute,
});
export type NewDispute = v.InferOutput<typeof openDispute.body>;

export const getDispute = endpoint({
  method: 'GET',
  path: '/payments/:id/dispute',
  summary: "A payment's dispute, for its payer and its GM",
  params: byId,
  reply: dispute,
});

export const answerDispute = endpoint({
  method: 'POST',
  path: '/payments/:id/dispute/answer',
  summary: 'Give the other side of an open dispute, once (GM)',
  params: byId,
  body: v.object({answer: reasonText}),
  reply: dispute,
});
