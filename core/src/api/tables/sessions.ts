import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {calendarDate, clockTime, durationMin} from '../../fields/calendar';
import {byId, instant, uuid} from '../../fields/common';
import {refundPreview} from './seats';

const sessionAction = v.picklist([
  'pay',
  'skip',
  'unskip',
  'confirm',
  'dispute',
  'move',
  'cancel',
  'mark_attendance',
  'run_anyway',
]);
export type SessionAction = v.InferOutput<typeof sessionAction>;

/** Where a player stands for one session. `free` covers a GM's refund as a favour. */
const standing = v.picklist(['free', 'paid', 'unpaid', 'skipping']);
export type Standing = v.InferOutput<typeof standing>;

export const session = v.object({
  id: v.string(),
  tableId: v.string(),
  startsAt: instant,
  durationMin: v.number(),
  status: v.picklist([
    'scheduled',
    'awaiting_confirmation',
    'confirmed',
    'cancelled',
    'disputed',
  ]),
  /** The offset to show it in: the viewer's for an online table, else the table's. */
  utcOffsetMin: v.number(),
  tableUtcOffsetMin: v.number(),
  started: v.boolean(),
  cancelReason: v.nullable(v.picklist(['gm', 'quorum', 'closed', 'operator'])),
  /** When it will be confirmed unless someone disputes. Set once the GM confirms. */
  releaseAt: v.nullable(instant),
  quorum: v.nullable(
    v.object({
      players: v.number(),
      minPlayers: v.number(),
      runAnyway: v.boolean(),
      /** When it is cancelled if still short. */
      cutOffAt: v.nullable(instant),
    }),
  ),
  /** Null for the GM and outsiders. */
  mine: v.nullable(
    v.object({
      standing,
      dueAt: v.nullable(instant),
      paymentId: v.nullable(v.string()),
      confirmed: v.boolean(),
      disputed: v.boolean(),
    }),
  ),
  actions: v.array(sessionAction),
});
export type Session = v.InferOutput<typeof session>;

const scope = v.optional(v.picklist(['one', 'following']), 'one');
export type Scope = v.InferOutput<typeof scope>;

const onSession = (action: string, summary: string) =>
  endpoint({
    method: 'POST',
    path: `/sessions/:id/${action}`,
    summary,
    params: byId,
    reply: session,
  });

export const confirmSession = onSession('confirm', 'Say that it took place');
export const skipSession = onSession('skip', 'Miss one session (player)');
export const unskipSession = onSession('unskip', 'Take a skip back (player)');
export const runAnyway = onSession(
  'run-anyway',
  'Run it below the minimum (GM)',
);

export const cancelSession = endpoint({
  ...onSession('cancel', 'Cancel it, or it and all that follow (GM)'),
  body: v.object({scope}),
});

export const moveSession = endpoint({
  ...onSession('move', 'Move it, or shift it and all that follow (GM)'),
  body: v.object({
    date: calendarDate,
    time: clockTime,
    durationMin: v.optional(durationMin),
    scope,
    /** The session's date as the GM saw it. The move is refused if it has changed since. */
    fromDate: v.optional(calendarDate),
  }),
});
export type Move = v.InferOutput<typeof moveSession.body>;

export const previewSessionRefund = endpoint({
  method: 'GET',
  path: '/sessions/:id/refund-preview',
  summary: 'What skipping (player) or cancelling (GM) would refund',
  params: byId,
  query: v.object({scope}),
  reply: refundPreview,
});

export const markAttendance = endpoint({
  method: 'PUT',
  path: '/sessions/:id/attendance/:userId',
  summary: 'Mark a player present or absent (GM); moves no money',
  params: v.object({id: uuid, userId: uuid}),
  body: v.object({status: v.picklist(['expected', 'present', 'absent'])}),
});
