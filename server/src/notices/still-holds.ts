import type {Row} from '../db/connection';
import {duesOf} from '../rules/tables/dues';
import {reminderTimes} from '../rules/tables/reminders';
import {
  groupOf,
  memberOf,
  openSessions,
  type TableState,
} from '../rules/tables/table-state';

export type StillHolds = (state: TableState, notice: Row<'notices'>) => boolean;

export const isStillOn: StillHolds = (state, {sessionId, startsAt, userId}) =>
  openSessions(state).some(
    session =>
      session.id === sessionId &&
      session.startsAt.getTime() === startsAt?.getTime() &&
      groupOf(state, session).includes(userId),
  );

export const isTimely: StillHolds = (state, notice) =>
  notice.startsAt !== null &&
  isStillOn(state, notice) &&
  reminderTimes(notice.startsAt).some(
    ({kind, staleAt}) => kind === notice.kind && state.now < staleAt,
  );

export const isStillOwed: StillHolds = (state, {sessionId, userId}) => {
  const member = memberOf(state, userId);
  const dues = member ? duesOf(state, member) : [];
  return dues.some(due => due.session?.id === sessionId);
};
