import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {byId, listOf, uuid} from '../../fields/common';
import {person, publicProfile} from '../accounts/accounts';
import {tableCard} from '../tables/tables';

/** Of someone's latest sessions, how many they ran or attended. Null while they are new. */
export const record = v.nullable(
  v.object({kept: v.number(), total: v.number()}),
);
export type PersonRecord = v.InferOutput<typeof record>;

const personProfile = v.object({
  ...publicProfile.entries,
  isGm: v.boolean(),
  gmRecord: record,
  playerRecord: record,
  rating: v.nullable(v.object({average: v.number(), count: v.number()})),
  /** Their newest tables that are looking for players. */
  tables: v.array(tableCard),
  /** By the viewer. A block the other way is never told. */
  blocked: v.boolean(),
});
export type PersonProfile = v.InferOutput<typeof personProfile>;

export const getPerson = endpoint({
  method: 'GET',
  path: '/users/:id',
  summary: "Someone's public profile, record and rating",
  params: byId,
  reply: personProfile,
});

const byUserId = v.object({userId: uuid});

export const blockPerson = endpoint({
  method: 'PUT',
  path: '/me/blocks/:userId',
  summary: "Block someone, ending seats and requests at each other's tables",
  params: byUserId,
});

export const unblockPerson = endpoint({
  method: 'DELETE',
  path: '/me/blocks/:userId',
  summary: 'Lift a block; what it ended stays ended',
  params: byUserId,
});

export const listBlocked = endpoint({
  method: 'GET',
  path: '/me/blocks',
  summary: 'The people whom the viewer has blocked, latest first',
  query: v.object({after: v.optional(uuid)}),
  reply: listOf(person),
});

const sharedTable = v.object({
  id: v.string(),
  title: v.string(),
  /** The viewer leaves, the other is removed, or both stay as players of a third person. */
  outcome: v.picklist(['leave', 'remove', 'stay']),
  refundCents: v.number(),
  keptCents: v.number(),
});
export type SharedTable = v.InferOutput<typeof sharedTable>;

export const previewBlock = endpoint({
  method: 'GET',
  path: '/me/blocks/:userId/preview',
  summary: 'What a block would do at each table that the two share',
  params: byUserId,
  reply: listOf(sharedTable),
});
