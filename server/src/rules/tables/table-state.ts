import {addMinutes} from 'date-fns/addMinutes';
import type {Standing} from '@vairolar/core/api/tables/sessions';
import type {Row} from '../../db/connection';
import {NOT_FOUND, Refusal} from '../refusal';

export type SessionPayment = Row<'payments'> & {
  disputeStatus: Row<'disputes'>['status'] | null;
  disputeAnsweredAt: Date | null;
};

export type Session = Row<'sessions'> & {
  attendance: Row<'attendance'>[];
  /** Pending ones, and those that were ever held, oldest first. */
  payments: SessionPayment[];
};

export type Member = Row<'memberships'> & {
  /** Payments of this membership that are held or released. */
  keptPayments: number;
};

/** Everything that the rules need to know of one table at one instant. */
export type TableState = {
  now: Date;
  table: Row<'gameTables'> & {
    gmIsFounder: boolean;
    gmSuspendedAt: Date | null;
    oldestRequestAt: Date | null;
    /** Requests that came from the waiting list and are still unanswered. */
    offersOut: number | null;
    firstWaitingId: string | null;
  };
  /** Unsettled sessions, plus any that were asked for, in order of start. */
  sessions: Session[];
  /** Accepted members. */
  members: Member[];
};

export const endOf = (session: Pick<Session, 'startsAt' | 'durationMin'>) =>
  addMinutes(session.startsAt, session.durationMin);

export const sessionIn = (state: TableState, sessionId: string) => {
  const session = state.sessions.find(({id}) => id === sessionId);
  if (!session) {
    throw new Refusal(NOT_FOUND);
  }
  return session;
};

/** Sessions that have not ended. */
export const openSessions = (state: TableState) =>
  state.sessions.filter(session => session.status === 'scheduled');

export const sessionsToCome = (state: TableState) =>
  openSessions(state).filter(session => !session.started);

export const memberOf = (state: TableState, userId: string) =>
  state.members.find(member => member.userId === userId);

export const playerIds = (state: TableState) =>
  state.members.map(member => member.userId);

export const openSeats = (state: TableState) =>
  state.table.seats - state.members.length;

export const attendanceOf = (session: Session, userId: string) =>
  session.attendance.find(row => row.userId === userId);

export const heldPayments = (session: Session) =>
  session.payments.filter(payment => payment.status === 'held');

export const heldPaymentOf = (session: Session, userId: string) =>
  heldPayments(session).find(payment => payment.userId === userId);

export const hasPaid = (session: Session, userId: string) =>
  session.payments.some(
    ({userId: payerId, status}) =>
      payerId === userId && (status === 'held' || status === 'released'),
  );

/** The money may have come without a webhook. Checking that charge settles the table again. */
export const mayHaveArrivedBy = (
  {status, checkedAt}: SessionPayment,
  deadline: Date,
) => status === 'pending' && !(checkedAt && checkedAt >= deadline);

export const hasPaidAhead = (state: TableState, userId: string) =>
  openSessions(state).some(session => hasPaid(session, userId));

export const costsNothing = (
  state: TableState,
  session: Session,
  userId: string,
) => {
  const attendance = attendanceOf(session, userId);
  const playedForFree =
    attendance?.expected &&
    !session.payments.some(payment => payment.userId === userId);
  return (
    state.table.priceCents === 0 || Boolean(attendance?.waived || playedForFree)
  );
};

export const standingOf = (
  state: TableState,
  session: Session,
  userId: string,
): Standing => {
  if (attendanceOf(session, userId)?.skippedAt) {
    return 'skipping';
  }
  if (hasPaid(session, userId)) {
    return 'paid';
  }
  return costsNothing(state, session, userId) ? 'free' : 'unpaid';
};

/** Members who are coming: not skipping, and paid where there is a price. */
export const comingPlayerIds = (state: TableState, session: Session) =>
  playerIds(state).filter(userId =>
    ['free', 'paid'].includes(standingOf(state, session, userId)),
  );

/** The GM and every member who has not skipped. */
export const groupOf = (state: TableState, session: Session) => [
  state.table.gmId,
  ...playerIds(state).filter(
    id => standingOf(state, session, id) !== 'skipping',
  ),
];
