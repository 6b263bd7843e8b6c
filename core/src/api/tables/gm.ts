import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {
  calendarDate,
  clockTime,
  durationMin,
  MAX_SESSIONS_AHEAD,
} from '../../fields/calendar';
import {byId, inQuery, instant, listOf, uuid} from '../../fields/common';
import {cityId, style} from '../../fields/play';
import {person, publicProfile} from '../accounts/accounts';
import {record} from '../trust/people';
import {previewSessionRefund, session} from './sessions';
import {tableCard} from './tables';

const afterId = v.object({after: v.optional(uuid)});

/** A session with its head count, and what the GM keeps of its payments. */
const gmSession = v.object({
  ...session.entries,
  coming: v.number(),
  /** These two count only until it starts. */
  unpaid: v.number(),
  skipping: v.number(),
  heldCents: v.number(),
  releasedCents: v.number(),
});
export type GmSession = v.InferOutput<typeof gmSession>;

const gmTable = v.object({
  ...tableCard.entries,
  requests: v.number(),
  /** The first session that has not ended. */
  nextSession: v.nullable(gmSession),
});
export type GmTable = v.InferOutput<typeof gmTable>;

const atTable = {tableId: v.string(), title: v.string()};

const gmTask = v.variant('kind', [
  v.object({
    ...atTable,
    kind: v.literal('answer_dispute'),
    paymentId: v.string(),
    amountCents: v.number(),
  }),
  v.object({
    ...atTable,
    kind: v.picklist(['confirm_session', 'short_of_quorum']),
    session: gmSession,
  }),
  v.object({
    ...atTable,
    kind: v.picklist(['answer_requests', 'answer_questions', 'add_sessions']),
    /** Requests or questions waiting, or sessions left. */
    count: v.number(),
  }),
]);
export type GmTask = v.InferOutput<typeof gmTask>;

const member = v.object({
  membershipId: v.string(),
  player: person,
  /** Sessions that have not ended and are paid. */
  paidAhead: v.number(),
  /** When the seat lapses without another payment. */
  dueAt: v.nullable(instant),
  skipsNext: v.boolean(),
  /** Of this table's sessions that they had a seat for, or have skipped ahead. */
  record: v.object({
    sessions: v.number(),
    skipped: v.number(),
    absent: v.number(),
  }),
});
export type Member = v.InferOutput<typeof member>;

const managedTable = v.object({
  ...tableCard.entries,
  members: v.array(member),
  waiting: v.number(),
  /** Questions that wait for an answer. */
  unanswered: v.number(),
  /** Every session still to settle, in order of start. */
  sessions: v.array(gmSession),
});
export type ManagedTable = v.InferOutput<typeof managedTable>;

const seatRequest = v.object({
  id: v.string(),
  player: publicProfile,
  record,
  message: v.nullable(v.string()),
  fromWaitlist: v.boolean(),
  createdAt: instant,
  score: v.number(),
  slots: v.array(v.number()),
  sharedSlots: v.array(v.number()),
  sharedStyles: v.array(style),
});
export type SeatRequest = v.InferOutput<typeof seatRequest>;

const attendee = v.object({
  player: person,
  /** `unpaid` still owes this session; once it has started, they are not expected. */
  status: v.picklist([
    'accepted',
    'unpaid',
    'paid',
    'refunded',
    'skipping',
    'present',
    'absent',
  ]),
  /** False for a former member. */
  seated: v.boolean(),
  /** Unpaid when the session started, whatever they were marked since. */
  unpaidAtStart: v.boolean(),
  dueAt: v.nullable(instant),
  confirmed: v.boolean(),
  payment: v.nullable(
    v.object({
      id: v.string(),
      amountCents: v.number(),
      status: v.picklist(['held', 'released', 'refunded']),
      disputed: v.boolean(),
    }),
  ),
  actions: v.array(v.picklist(['mark_attendance', 'refund'])),
});
export type Attendee = v.InferOutput<typeof attendee>;

export const listGmTasks = endpoint({
  method: 'GET',
  path: '/gm/tasks',
  summary: 'What needs the GM now, most pressing first',
  reply: listOf(gmTask),
});

export const listGmTables = endpoint({
  method: 'GET',
  path: '/gm/tables',
  summary: "The GM's running tables, by next session",
  query: afterId,
  reply: v.object({...listOf(gmTable).entries, closedCount: v.number()}),
});

export const listClosedTables = endpoint({
  method: 'GET',
  path: '/gm/closed-tables',
  summary: "The GM's closed tables, last closed first",
  query: afterId,
  reply: listOf(tableCard),
});

export const getManagedTable = endpoint({
  method: 'GET',
  path: '/gm/tables/:id',
  summary: 'A table with its members and sessions (GM)',
  params: byId,
  reply: managedTable,
});

export const listRequests = endpoint({
  method: 'GET',
  path: '/tables/:id/requests',
  summary: 'Requests that wait for an answer, oldest first (GM)',
  params: byId,
  query: afterId,
  reply: v.object({...listOf(seatRequest).entries, total: v.number()}),
});

export const listSettledSessions = endpoint({
  method: 'GET',
  path: '/tables/:id/settled-sessions',
  summary: 'Past and cancelled sessions, latest first (GM)',
  params: byId,
  query: afterId,
  reply: listOf(gmSession),
});

export const getAttendance = endpoint({
  method: 'GET',
  path: '/sessions/:id/attendance',
  summary: "Each player's status and payment for a session (GM)",
  params: byId,
  reply: v.object({
    table: tableCard,
    session: gmSession,
    /** How many sessions are scheduled after it. */
    following: v.number(),
    attendees: v.array(attendee),
  }),
});

export const findOverlaps = endpoint({
  method: 'GET',
  path: '/gm/overlaps',
  summary: "Which of these dates overlap another of the GM's sessions",
  query: v.object({
    /** Separated by commas. */
    dates: v.pipe(
      v.string(),
      v.transform(text => text.split(',').filter(Boolean)),
      v.maxLength(MAX_SESSIONS_AHEAD),
      v.array(calendarDate),
    ),
    time: clockTime,
    durationMin: inQuery(durationMin),
    /** The zone is this table's, else this town's, else the GM's. */
    tableId: v.optional(uuid),
    cityId: v.optional(cityId),
    /** A session being moved is not in its own way, nor are those that move with it. */
    movingId: v.optional(uuid),
    scope: previewSessionRefund.query.entries.scope,
  }),
  reply: v.object({
    utcOffsetMin: v.number(),
    overlaps: v.array(
      v.object({...atTable, date: v.string(), startsAt: instant}),
    ),
  }),
});
export type OverlapQuery = v.InferOutput<typeof findOverlaps.query>;
