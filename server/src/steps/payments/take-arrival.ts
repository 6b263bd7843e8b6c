import {updateMembership} from '../../db/tables/seats';
import type {Work} from '../../db/transaction';
import {holdPayment} from '../../money/hold';
import {transfer} from '../../money/ledger';
import {
  cancelPending,
  setPaymentStatus,
  type Payment,
} from '../../money/payment-status';
import {oweRefund} from '../../money/refunds';
import {aboutPayment, aboutSession, tell} from '../../notices/tell';
import type {Arrival} from '../../ports/payments';
import {whyNot} from '../../rules/tables/session-actions';
import {
  attendanceOf,
  memberOf,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import {setAttendance} from '../sessions/update-session';

// A charge that we had given up on still buys the session while the seat is there and unpaid.
const buysTheSession = (
  state: TableState,
  session: Session,
  payment: Payment,
  arrival: Arrival,
) =>
  arrival.amountCents === payment.amountCents &&
  memberOf(state, payment.userId)?.id === payment.membershipId &&
  !whyNot('pay', state, session, payment.userId) &&
  (payment.status === 'pending' ||
    (payment.status === 'failed' &&
      !attendanceOf(session, payment.userId)?.skippedAt));

/** Answers false when this arrival has been recorded before. */
const recordArrival = async (
  work: Work,
  payment: Payment,
  {endToEndId, amountCents}: Arrival,
  held: boolean,
) =>
  Boolean(
    await work.db
      .insertInto('arrivals')
      .values({
        endToEndId,
        amountCents,
        held,
        paymentId: payment.id,
        createdAt: work.now,
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('endToEndId')
      .executeTakeFirst(),
  );

/** Sends back money that came late, twice or in the wrong amount. It never touches the GM. */
const returnArrival = async (
  work: Work,
  payment: Payment,
  arrival: Arrival,
) => {
  await transfer(work, {
    key: `arrival:${arrival.endToEndId}`,
    from: 'outside',
    to: 'refunds_due',
    cents: arrival.amountCents,
  });
  await oweRefund(work, payment, arrival, 'bought_nothing');
  return payment.heldAt
    ? payment
    : setPaymentStatus(work, payment, {status: 'refunded'});
};

const secureSeat = async (
  work: Work,
  state: TableState,
  session: Session,
  payment: Payment,
) => {
  const {userId} = payment;
  await updateMembership(work.db, payment.membershipId, {
    securedAt: memberOf(state, userId)?.securedAt ?? work.now,
  });
  await setAttendance(work, session, userId, {
    skippedAt: null,
    expected: session.started,
  });
  await cancelPending(
    work,
    session.payments.filter(
      other => other.userId === userId && other.id !== payment.id,
    ),
  );
  await tell(work, [userId], 'payment_held', {
    ...aboutPayment(payment),
    ...aboutSession(session),
  });
  await tell(work, [payment.gmId], 'player_paid', {
    ...aboutSession(session),
    actorId: userId,
  });
};

/** Books an arrival once: held if it buys the session, else sent back. Answers the payment as it now is. */
export const takeArrival = async (
  work: Work,
  state: TableState,
  session: Session,
  payment: Payment,
  arrival: Arrival,
) => {
  const buys = buysTheSession(state, session, payment, arrival);
  if (!(await recordArrival(work, payment, arrival, buys))) {
    return payment;
  }
  if (!buys) {
    return returnArrival(work, payment, arrival);
  }
  const held = await holdPayment(work, payment, arrival.endToEndId, {
    isFounder: state.table.gmIsFounder,
  });
  await secureSeat(work, state, session, held);
  return held;
};
