import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {instant} from '../../fields/common';
import {me} from './accounts';

/** One session whose money is held or in dispute, with the user as its payer or its GM. */
const obstacle = v.object({
  kind: v.picklist(['held_payment', 'open_dispute']),
  role: v.picklist(['player', 'gm']),
  tableId: v.string(),
  tableTitle: v.string(),
  sessionId: v.string(),
  startsAt: instant,
  amountCents: v.number(),
  /** If the GM confirms promptly. Null while it waits for an operator. */
  clearsAt: v.nullable(instant),
});
export type Obstacle = v.InferOutput<typeof obstacle>;

const deletionPreview = v.object({
  /** The slowest to clear come first. */
  obstacles: v.array(obstacle),
  openTables: v.number(),
  seats: v.number(),
  availableCents: v.number(),
  /** The PIX key or USDT address that the last payout would go to. */
  destination: v.nullable(v.string()),
  needsDestination: v.boolean(),
});
export type DeletionPreview = v.InferOutput<typeof deletionPreview>;

export const previewDeletion = endpoint({
  method: 'GET',
  path: '/me/deletion',
  summary: 'What deleting the account would do, and what blocks it',
  access: 'account',
  reply: deletionPreview,
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account, or answer 409 with what blocks it',
  access: 'account',
});

export const exportOwnData = endpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'Everything stored about the user, with a list for each subject',
  access: 'account',
  reply: v.looseObject({
    exportedAt: instant,
    account: v.object({
      ...me.entries,
      timeZone: v.string(),
      lastActiveAt: instant,
    }),
  }),
});
