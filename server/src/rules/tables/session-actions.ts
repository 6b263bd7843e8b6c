import type {SessionAction} from '@vairolar/core/api/tables/sessions';
import {isWithinPayingReach} from './dues';
import {quorumOf} from './quorum';
import {NOT_A_MEMBER, NOT_THE_GM, type Verdict} from '../refusal';
import {whenPlayerBacksOut} from '../money/refunds';
import * as no from './session-reasons';
import {
  attendanceOf,
  costsNothing,
  endOf,
  hasPaid,
  heldPaymentOf,
  memberOf,
  type Session,
  type TableState,
} from './table-state';

type Rule = (state: TableState, session: Session, userId: string) => Verdict;

const isGm: Rule = ({table}, _, userId) => table.gmId !== userId && NOT_THE_GM;
const isMember: Rule = (state, _, userId) =>
  !memberOf(state, userId) && NOT_A_MEMBER;
const notCancelled: Rule = (_, {status}) =>
  status === 'cancelled' && no.SESSION_CANCELLED;
const notConfirmed: Rule = (_, {status}) =>
  status === 'confirmed' && no.SESSION_CONFIRMED;
const notStarted: Rule = ({now}, {startsAt}) =>
  startsAt <= now && no.SESSION_STARTED;
const hasStarted: Rule = ({now}, {startsAt}) =>
  startsAt > now && no.SESSION_NOT_STARTED;
const notEnded: Rule = ({now}, session) =>
  endOf(session) <= now && no.SESSION_ENDED;
const hasEnded: Rule = ({now}, session) =>
  endOf(session) > now && no.SESSION_NOT_ENDED;

const tookPart: Rule = ({table}, session, userId) =>
  table.gmId !== userId &&
  !hasPaid(session, userId) &&
  !attendanceOf(session, userId)?.expected &&
  NOT_A_MEMBER;

const owesIt: Rule = (state, session, userId) =>
  (hasPaid(session, userId) && no.ALREADY_PAID) ||
  (costsNothing(state, session, userId) && no.NOTHING_TO_PAY) ||
  (!isWithinPayingReach(state, session, userId) && no.TOO_FAR_TO_PAY);

const unless =
  (isDone: (...args: Parameters<Rule>) => unknown): Rule =>
  (...args) =>
    Boolean(isDone(...args)) && no.ALREADY_DONE;

/** The screen offers an action, and a flow allows it, by these same rules. */
const RULES: Record<SessionAction, Rule[]> = {
  pay: [
    (state, _, userId) => !memberOf(state, userId) && no.NOT_ACCEPTED,
    notCancelled,
    notEnded,
    owesIt,
    ({table}) => table.gmSuspendedAt && no.PAYMENTS_PAUSED,
  ],
  skip: [
    isMember,
    notCancelled,
    notStarted,
    unless(
      (state, session, userId) =>
        attendanceOf(session, userId)?.skippedAt &&
        whenPlayerBacksOut(state, [session], userId).refunded.length === 0,
    ),
  ],
  unskip: [
    isMember,
    notCancelled,
    notStarted,
    unless((_, session, userId) => !attendanceOf(session, userId)?.skippedAt),
    (state, session, userId) =>
      !hasPaid(session, userId) &&
      !costsNothing(state, session, userId) &&
      no.PAY_TO_RETURN,
  ],
  confirm: [
    (state, session, userId) =>
      !memberOf(state, userId) && tookPart(state, session, userId),
    notCancelled,
    hasEnded,
    tookPart,
    unless(
      ({table}, session, userId) =>
        session.status === 'confirmed' ||
        (table.gmId === userId
          ? session.gmConfirmedAt
          : attendanceOf(session, userId)?.playerConfirmed ||
            heldPaymentOf(session, userId)?.disputeStatus),
    ),
  ],
  dispute: [
    (_, session, userId) =>
      !heldPaymentOf(session, userId) && no.NO_HELD_PAYMENT,
    hasEnded,
    unless(
      (_, session, userId) => heldPaymentOf(session, userId)?.disputeStatus,
    ),
  ],
  move: [isGm, notCancelled, notStarted],
  cancel: [isGm, unless((_, {status}) => status === 'cancelled'), notConfirmed],
  mark_attendance: [isGm, notCancelled, hasStarted],
  run_anyway: [
    isGm,
    notCancelled,
    unless((_, session) => session.runAnyway),
    (state, session) =>
      !quorumOf(state, session)?.cutOffAt && no.QUORUM_NOT_AT_RISK,
  ],
};

/** The first reason against an action, if there is one. */
export const whyNot = (action: SessionAction, ...args: Parameters<Rule>) =>
  RULES[action].reduce<Verdict>(
    (verdict, rule) => verdict || rule(...args),
    false,
  );

export const sessionActions = (...args: Parameters<Rule>) =>
  (Object.keys(RULES) as SessionAction[]).filter(
    action => !whyNot(action, ...args),
  );
