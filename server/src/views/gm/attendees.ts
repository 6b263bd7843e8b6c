import type {Attendee} from '@vairolar/core/api/gm';
import {whyNot} from '../../rules/session-actions';
import {
  attendanceOf,
  heldPaymentOf,
  memberOf,
  playerIds,
  standingOf,
  type Session,
  type TableState,
} from '../../rules/table-state';
import {partOf} from '../tables/sessions';

/** Who has a seat for a session: today's members until it starts, then those it started with. */
export const seatedIds = (state: TableState, session: Session) => {
  if (!session.started) {
    return session.status === 'cancelled' ? [] : playerIds(state);
  }
  // A skip or a favour leaves a row behind even if the player left before the start.
  return session.attendance
    .filter(
      row =>
        row.expected ||
        !(row.skippedAt || row.waived) ||
        memberOf(state, row.userId),
    )
    .map(row => row.userId);
};

/** Also former members whose money is in it, and everyone that a cancelled session refunded. */
export const attendeeIds = (state: TableState, session: Session) => [
  ...seatedIds(state, session),
  ...session.payments
    .filter(
      ({heldAt, status}) =>
        heldAt && (status !== 'refunded' || session.status === 'cancelled'),
    )
    .map(payment => payment.userId),
];

/** Where a player stood before any mark. Once it starts, a new price changes nothing. */
export const footingOf = (
  state: TableState,
  session: Session,
  userId: string,
) => {
  const standing = standingOf(state, session, userId);
  if (standing === 'skipping' || standing === 'paid') {
    return standing;
  }
  const attendance = attendanceOf(session, userId);
  if (session.started) {
    return attendance?.expected ? 'accepted' : 'unpaid';
  }
  if (session.status === 'cancelled') {
    return 'refunded';
  }
  return standing === 'free' ? 'accepted' : 'unpaid';
};

const paymentOf = (session: Session, userId: string) => {
  const payment = session.payments.findLast(
    paid => paid.userId === userId && paid.heldAt,
  );
  return payment && payment.status !== 'pending' && payment.status !== 'failed'
    ? {
        ...payment,
        status: payment.status,
        disputed: payment.disputeStatus !== null,
      }
    : null;
};

export const attendeeOf = (
  state: TableState,
  session: Session,
  userId: string,
) => {
  const attendance = attendanceOf(session, userId);
  const footing = footingOf(state, session, userId);
  const held = heldPaymentOf(session, userId);
  const actions: Attendee['actions'] = [];
  if (
    attendance &&
    !whyNot('mark_attendance', state, session, state.table.gmId)
  ) {
    actions.push('mark_attendance');
  }
  if (held && held.disputeStatus !== 'open') {
    actions.push('refund');
  }
  return {
    status: attendance?.mark ?? footing,
    seated: memberOf(state, userId) !== undefined,
    unpaidAtStart: session.started && footing === 'unpaid',
    dueAt: partOf(state, userId)(session)?.dueAt ?? null,
    confirmed: attendance?.playerConfirmed ?? false,
    payment: paymentOf(session, userId),
    actions,
  } as const;
};
