import {addHours} from 'date-fns/addHours';
import {max} from 'date-fns/max';
import type {Row} from '../../db/connection';
import {attendanceOf, endOf, heldPayments, type Session} from './table-state';

const DISPUTE_WINDOW_HOURS = 48;

export const releaseAtOf = (session: Pick<Session, 'gmConfirmedAt'>) =>
  session.gmConfirmedAt &&
  addHours(session.gmConfirmedAt, DISPUTE_WINDOW_HOURS);

/** Supposes that a GM who has not confirmed does so as soon as they can. */
export const expectedReleaseAt = (session: Row<'sessions'>, now: Date) =>
  addHours(
    session.gmConfirmedAt ?? max([endOf(session), now]),
    DISPUTE_WINDOW_HOURS,
  );

export const disputedPayments = (session: Session) =>
  session.payments.filter(payment => payment.disputeStatus === 'open');

export const hasOpenDispute = (session: Session) =>
  disputedPayments(session).length > 0;

/** A session that nobody came to or paid for is not worth asking about. */
export const hadPlayers = (session: Session) =>
  heldPayments(session).length > 0 ||
  session.attendance.some(row => row.expected);

/** "Every player": those with money held, or everyone expected if nobody ever paid. */
const witnessIds = (session: Session) =>
  (session.payments.some(payment => payment.heldAt)
    ? heldPayments(session)
    : session.attendance.filter(row => row.expected)
  ).map(witness => witness.userId);

export const everyPlayerConfirmed = (session: Session) => {
  const witnesses = witnessIds(session);
  return (
    witnesses.length > 0 &&
    witnesses.every(userId => attendanceOf(session, userId)?.playerConfirmed)
  );
};
