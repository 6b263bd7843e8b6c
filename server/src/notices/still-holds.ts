import type {Db, Row} from '../db/connection';
import {loadTableState} from '../db/tables/table-state';
import {duesOf} from '../rules/tables/dues';
import {reminderTimes} from '../rules/tables/reminders';
import {
  groupOf,
  memberOf,
  openSessions,
  type Session,
  type TableState,
} from '../rules/tables/table-state';
import type {Kind} from './kinds/kinds';

type Notice = Row<'notices'>;
type Check = (state: TableState, session: Session, notice: Notice) => boolean;

const isStillOn: Check = (state, session, {startsAt, userId}) =>
  session.startsAt.getTime() === startsAt?.getTime() &&
  groupOf(state, session).includes(userId);

const isTimely: Check = (state, session, notice) =>
  isStillOn(state, session, notice) &&
  reminderTimes(session.startsAt).some(
    ({kind, staleAt}) => kind === notice.kind && state.now < staleAt,
  );

const isStillOwed: Check = (state, session, {userId}) => {
  const member = memberOf(state, userId);
  const dues = member ? duesOf(state, member) : [];
  return dues.some(due => due.session === session);
};

const CHECKS: Partial<Record<Kind, Check>> = {
  reminder_24h: isTimely,
  reminder_1h: isTimely,
  quorum_reached: isStillOn,
  quorum_waived: isStillOn,
  quorum_warning: isStillOn,
  payment_due: isStillOwed,
};

/** A notice about an open seat or a session to come can turn false while it waits for the mail server. */
export const stillHolds = async (db: Db, now: Date, notice: Notice) => {
  const check = CHECKS[notice.kind as Kind];
  if (!notice.tableId || (!check && notice.kind !== 'table_alert')) {
    return true;
  }
  const state = await loadTableState(db, now, notice.tableId);
  if (!check) {
    return state.table.listed;
  }
  const session = openSessions(state).find(({id}) => id === notice.sessionId);
  return session !== undefined && check(state, session, notice);
};
