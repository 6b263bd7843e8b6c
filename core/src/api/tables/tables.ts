import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {schedule} from '../../fields/calendar';
import {byId, instant} from '../../fields/common';
import {format, style} from '../../fields/play';
import {REPEATS} from '../../rules/recurrence';
import {person, publicProfile} from '../accounts/accounts';
import {city, gameSystem} from '../finding/catalog';
import {membership, refundPreview} from './seats';
import {session} from './sessions';
import {
  newTableForm,
  place,
  SAFETY_TOOLS,
  tableForm,
  VENUES,
} from './table-form';

/** What anyone may know of a table, and how it matches the viewer. */
export const tableCard = v.object({
  id: v.string(),
  title: v.string(),
  systemId: v.string(),
  system: gameSystem,
  gmId: v.string(),
  gm: person,
  styles: v.array(style),
  format,
  district: v.nullable(v.string()),
  city: v.nullable(city),
  /** The public pin, about 200 m from the place. */
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  distanceKm: v.nullable(v.number()),
  seats: v.number(),
  openSeats: v.number(),
  minPlayers: v.nullable(v.number()),
  priceCents: v.number(),
  status: v.picklist(['open', 'full', 'closed']),
  unlisted: v.boolean(),
  repeat: v.picklist(REPEATS),
  nextSessionAt: v.nullable(instant),
  /** The offset to show times in: the viewer's for an online table, else the table's. */
  utcOffsetMin: v.number(),
  tableUtcOffsetMin: v.number(),
  slots: v.array(v.number()),
  score: v.number(),
  sharedSlots: v.array(v.number()),
  sharedStyles: v.array(style),
  venue: v.nullable(v.picklist(VENUES)),
  beginnersWelcome: v.boolean(),
  contentNotes: v.string(),
  safetyTools: v.array(v.picklist(SAFETY_TOOLS)),
  bring: v.string(),
  createdAt: instant,
});
export type TableCard = v.InferOutput<typeof tableCard>;

const tableAction = v.picklist([
  'request',
  'withdraw',
  'pay',
  'leave',
  'chat',
  'join_waitlist',
  'leave_waitlist',
  'manage',
  'edit',
]);
export type TableAction = v.InferOutput<typeof tableAction>;

export const tableDetail = v.object({
  ...tableCard.entries,
  description: v.string(),
  gm: publicProfile,
  /** Every session still to settle and the latest settled ones, in order of start. */
  sessions: v.array(session),
  membership: v.nullable(membership),
  waitlistPosition: v.nullable(v.number()),
  /** The earliest session the viewer can pay, and when the seat lapses without it. */
  nextPayment: v.nullable(
    v.object({sessionId: v.string(), dueAt: v.nullable(instant)}),
  ),
  actions: v.array(tableAction),
  /** Only for the GM and accepted members. */
  place: v.optional(place),
  linkNote: v.optional(v.string()),
});
export type TableDetail = v.InferOutput<typeof tableDetail>;

export const createTable = endpoint({
  method: 'POST',
  path: '/tables',
  summary: 'Open a table with its sessions',
  body: newTableForm,
  reply: tableDetail,
});

export const getTable = endpoint({
  method: 'GET',
  path: '/tables/:id',
  summary: 'A table, its sessions and what the viewer can do there',
  params: byId,
  reply: tableDetail,
});

export const editTable = endpoint({
  method: 'PUT',
  path: '/tables/:id',
  summary: 'Change everything about a table but its sessions (GM)',
  params: byId,
  body: tableForm,
  reply: tableDetail,
});

export const addSessions = endpoint({
  method: 'POST',
  path: '/tables/:id/sessions',
  summary: 'Add sessions; one that already exists is left alone (GM)',
  params: byId,
  body: v.object({schedule}),
  reply: tableDetail,
});

export const closeTable = endpoint({
  method: 'POST',
  path: '/tables/:id/close',
  summary: 'Close a table for good, with refunds (GM)',
  params: byId,
  reply: tableDetail,
});

export const previewClosing = endpoint({
  method: 'GET',
  path: '/tables/:id/refund-preview',
  summary: 'What closing the table would refund (GM)',
  params: byId,
  reply: refundPreview,
});
