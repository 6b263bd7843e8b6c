import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {afterNumber, instant, listOf, uuid} from '../../fields/common';
import {session} from './sessions';
import {tableCard, tableDetail} from './tables';

const namedTable = v.pick(tableCard, ['id', 'title', 'systemId']);

const seatedTable = v.object({
  ...tableCard.entries,
  ...v.pick(tableDetail, ['nextPayment', 'place', 'linkNote']).entries,
  membershipId: v.string(),
  /** The first few sessions that have not ended, and the one to pay next. */
  upcoming: v.array(session),
  upcomingCount: v.number(),
});
export type SeatedTable = v.InferOutput<typeof seatedTable>;

const pastSession = v.object({
  ...session.entries,
  table: namedTable,
  /** False when a block hides the table, and only the held money keeps the session in sight. */
  tableOpens: v.boolean(),
  payment: v.nullable(
    v.object({amountCents: v.number(), refunded: v.boolean()}),
  ),
});
export type PastSession = v.InferOutput<typeof pastSession>;

export const getAgenda = endpoint({
  method: 'GET',
  path: '/agenda',
  summary: "The player's seats, waiting lists and sessions to confirm",
  reply: v.object({
    /** By next session. */
    tables: v.array(seatedTable),
    waitlists: v.array(v.object({table: namedTable, position: v.number()})),
    toConfirm: v.array(pastSession),
  }),
});
export type Agenda = v.InferOutput<typeof getAgenda.reply>;

const ownRequest = v.object({
  id: v.string(),
  table: namedTable,
  createdAt: instant,
});

export const listOwnRequests = endpoint({
  method: 'GET',
  path: '/agenda/requests',
  summary: "The player's requests that wait for an answer, newest first",
  query: v.object({after: afterNumber}),
  reply: listOf(ownRequest),
});

export const listPastSessions = endpoint({
  method: 'GET',
  path: '/agenda/past',
  summary: 'Sessions the player played or paid for, latest first',
  query: v.object({after: v.optional(uuid)}),
  reply: listOf(pastSession),
});

export const listEndedSeats = endpoint({
  method: 'GET',
  path: '/agenda/ended-seats',
  summary: 'The latest seats to end, whose secrets a phone must forget',
  reply: listOf(v.object({id: v.string(), tableId: v.string()})),
});
