import {addHours} from 'date-fns/addHours';
import {max} from 'date-fns/max';
import type {Scope} from '@vairolar/core/api/tables/sessions';
import {firstPaymentDueAt, graceFrom} from '../tables/dues';
import {
  heldPaymentOf,
  heldPayments,
  sessionsToCome,
  type Member,
  type Session,
  type SessionPayment,
  type TableState,
} from '../tables/table-state';
import {totalOf} from './amounts';

export const SKIP_NOTICE_HOURS = 24;

/** Which held payments a change gives back, and which stay held. */
type RefundPlan = {refunded: SessionPayment[]; kept: SessionPayment[]};

/** A plan as the screen states it before the user confirms. */
export const previewOf = ({refunded, kept}: RefundPlan) => ({
  refundCents: totalOf(refunded),
  refundedPlayers: new Set(refunded.map(payment => payment.userId)).size,
  keptCents: totalOf(kept),
});

const split = (
  sessions: Session[],
  paymentsOf: (session: Session) => SessionPayment[],
  comesBack: (payment: SessionPayment, session: Session) => boolean,
) => {
  const plan: RefundPlan = {refunded: [], kept: []};
  for (const session of sessions) {
    for (const payment of paymentsOf(session)) {
      plan[comesBack(payment, session) ? 'refunded' : 'kept'].push(payment);
    }
  }
  return plan;
};

const paidBy = (userId: string) => (session: Session) => {
  const payment = heldPaymentOf(session, userId);
  return payment ? [payment] : [];
};

/** A player who skips or leaves gets back what is a day or more away, or was changed on them. */
export const whenPlayerBacksOut = (
  state: TableState,
  sessions: Session[],
  userId: string,
) =>
  split(
    sessions,
    paidBy(userId),
    (payment, session) =>
      payment.freeSkip ||
      session.startsAt >= addHours(state.now, SKIP_NOTICE_HOURS),
  );

/** A player who is removed or lapses gets back every session that has not started. */
export const whenSeatEnds = (
  state: TableState,
  userId: string,
  byOwnChoice: boolean,
) =>
  byOwnChoice
    ? whenPlayerBacksOut(state, sessionsToCome(state), userId)
    : split(sessionsToCome(state), paidBy(userId), () => true);

/** Only an operator moves a payment in open dispute. */
export const whenCancelled = (sessions: Session[]) =>
  split(sessions, heldPayments, payment => payment.disputeStatus !== 'open');

export const sessionsInScope = (
  state: TableState,
  session: Session,
  scope: Scope,
) => [
  session,
  ...sessionsToCome(state).filter(
    later => scope === 'following' && later.startsAt > session.startsAt,
  ),
];

/** Paying and then skipping holds no seat for free: it buys 24 h more, once. */
export const graceAfterSkip = (
  state: TableState,
  member: Member,
  plan: RefundPlan,
) => {
  if (
    plan.refunded.length === 0 ||
    member.keptPayments > 1 ||
    state.table.priceCents === 0
  ) {
    return undefined;
  }
  const graceUntil = member.graceRenewed
    ? member.graceUntil
    : graceFrom(state.now);
  const dueAt = firstPaymentDueAt(state, {...member, graceUntil});
  return max([state.now, dueAt ?? 0]);
};
