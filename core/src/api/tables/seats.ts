import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {byId, instant, uuid} from '../../fields/common';
import {paragraphs} from '../../fields/text';

export const MAX_REQUEST_LENGTH = 300;

export const membership = v.object({
  id: v.string(),
  tableId: v.string(),
  userId: v.string(),
  status: v.picklist(['requested', 'accepted', 'declined', 'left']),
  /** Why it is `left`. */
  reason: v.nullable(
    v.picklist(['withdrawn', 'expired', 'left', 'lapsed', 'removed', 'closed']),
  ),
  message: v.nullable(v.string()),
  createdAt: instant,
});
export type Membership = v.InferOutput<typeof membership>;

/** What a change would do to money, for the screen to say before the user confirms. */
export const refundPreview = v.object({
  refundCents: v.number(),
  refundedPlayers: v.number(),
  /** Paid too close to the start to come back. */
  keptCents: v.number(),
  /** When the seat would lapse unless another session is paid. It may be now. */
  seatLapsesAt: v.optional(instant),
});
export type RefundPreview = v.InferOutput<typeof refundPreview>;

export const requestSeat = endpoint({
  method: 'POST',
  path: '/memberships',
  summary: 'Ask for a seat; asking again returns the same request',
  body: v.object({
    tableId: uuid,
    message: v.nullish(paragraphs(0, MAX_REQUEST_LENGTH)),
  }),
  reply: membership,
});

export const swipe = endpoint({
  method: 'POST',
  path: '/swipes',
  summary: 'Pass on a table, or swipe right to ask for a seat',
  body: v.object({
    id: v.optional(uuid),
    tableId: uuid,
    direction: v.picklist(['left', 'right']),
  }),
  reply: v.object({membership: v.nullable(membership)}),
});

export const undoPass = endpoint({
  method: 'DELETE',
  path: '/tables/:id/pass',
  summary: 'Put a table that was passed back in the deck',
  params: byId,
});

const membershipAction = (action: string, summary: string) =>
  endpoint({
    method: 'POST',
    path: `/memberships/:id/${action}`,
    summary,
    params: byId,
    reply: membership,
  });

export const acceptRequest = membershipAction('accept', 'Give a seat (GM)');
export const declineRequest = membershipAction(
  'decline',
  'Decline a request (GM)',
);
export const removePlayer = membershipAction(
  'remove',
  'Remove a player, with refunds (GM)',
);
export const leaveTable = membershipAction(
  'leave',
  'Leave a table or withdraw a request',
);
export const withdrawRequest = membershipAction(
  'withdraw',
  'Withdraw a request, unless it has been accepted',
);

export const previewUnseating = endpoint({
  method: 'GET',
  path: '/memberships/:id/refund-preview',
  summary: 'What leaving (player) or removing (GM) would refund',
  params: byId,
  reply: refundPreview,
});

export const joinWaitlist = endpoint({
  method: 'PUT',
  path: '/tables/:id/waitlist',
  summary: 'Wait for a seat at a full table',
  params: byId,
  reply: v.object({position: v.number()}),
});

export const leaveWaitlist = endpoint({
  method: 'DELETE',
  path: '/tables/:id/waitlist',
  summary: 'Stop waiting for a seat',
  params: byId,
});
