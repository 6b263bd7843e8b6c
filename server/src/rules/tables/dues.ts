import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {max} from 'date-fns/max';
import {min} from 'date-fns/min';
import {
  costsNothing,
  endOf,
  openSessions,
  standingOf,
  type Member,
  type Session,
  type TableState,
} from './table-state';

const GRACE_HOURS = 24;
const PAY_AHEAD_DAYS = 60;

export const graceFrom = (start: Date) => addHours(start, GRACE_HOURS);

/** When a session became, or will become, the next one of its table. */
const nextSince = (state: TableState, session: Session) => {
  const sessions = openSessions(state);
  const before = sessions[sessions.indexOf(session) - 1];
  const {headSessionId, headSince} = state.table;
  const firstSince = (headSessionId === session.id && headSince) || state.now;
  return max([session.scheduledAt, before ? endOf(before) : firstSince]);
};

/** A day before the start, but never with less than a day's notice, nor after the start. */
const sessionDueAt = (state: TableState, session: Session, member: Member) =>
  min([
    session.startsAt,
    max([
      addHours(session.startsAt, -GRACE_HOURS),
      graceFrom(nextSince(state, session)),
      member.graceUntil ?? 0,
    ]),
  ]);

/** The first 24 h wait for a session that could be paid, unless the member let the last one go by. */
export const firstPaymentDueAt = (
  state: TableState,
  {userId, graceUntil}: Member,
) => {
  const offeredAt = openSessions(state)
    .filter(session => graceUntil || !session.started)
    .filter(session => !costsNothing(state, session, userId))
    .map(session => session.createdAt);
  if (offeredAt.length > 0) {
    return max([graceUntil ?? 0, graceFrom(min(offeredAt))]);
  }
  const lastEndedAt = state.table.headSessionId ? null : state.table.headSince;
  return lastEndedAt && graceUntil && graceFrom(lastEndedAt) > graceUntil
    ? graceUntil
    : null;
};

export const unpaidSessions = (state: TableState, userId: string) =>
  openSessions(state).filter(
    session => standingOf(state, session, userId) === 'unpaid',
  );

export type Due = {at: Date; session: Session | undefined};

/** What a member must pay and by when, earliest first. Missing any of them loses the seat. */
export const duesOf = (state: TableState, member: Member): Due[] => {
  const {priceCents, gmSuspendedAt} = state.table;
  if (priceCents === 0 || gmSuspendedAt) {
    return [];
  }
  const unpaid = unpaidSessions(state, member.userId);
  const {securedAt} = member;
  if (!securedAt) {
    const at = firstPaymentDueAt(state, member);
    return at ? [{at, session: unpaid[0]}] : [];
  }
  return unpaid
    .filter(session => session.startsAt > securedAt)
    .map(session => ({at: sessionDueAt(state, session, member), session}));
};

/** Up to 60 days ahead; a player's own next session, however far, so that a seat can be secured. */
export const isWithinPayingReach = (
  state: TableState,
  session: Session,
  userId: string,
) =>
  session.startsAt <= addDays(state.now, PAY_AHEAD_DAYS) ||
  session ===
    openSessions(state).find(
      next =>
        next === session || standingOf(state, next, userId) !== 'skipping',
    );
