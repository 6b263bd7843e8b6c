import {sql} from 'kysely';
import type {Context} from '../../context';
import {loadTableState} from '../../db/tables/table-state';
import {netOf} from '../../rules/money/amounts';
import {sessionsInScope} from '../../rules/money/refunds';
import {
  playerIds,
  sessionIn,
  sessionsToCome,
  standingOf,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import type {Viewer} from '../../rules/accounts/viewer';
import {pageOf} from '../page';
import {loadSession, sessionsAsSeenBy} from '../tables/sessions';
import {readAttendees} from './attendees';
import {ownCard} from './own-card';

const SETTLED_PAGE_SIZE = 10;

const netCents = (session: Session, status: 'held' | 'released') =>
  netOf(session.payments.filter(payment => payment.status === status));

export const toGmSession = (
  state: TableState,
  gm: Viewer,
  session: Session,
) => {
  const standings = sessionsToCome(state).includes(session)
    ? playerIds(state).map(id => standingOf(state, session, id))
    : [];
  const count = (...wanted: typeof standings) =>
    standings.filter(standing => wanted.includes(standing)).length;
  return {
    ...sessionsAsSeenBy(state, gm)(session),
    coming: session.started
      ? session.attendance.filter(row => row.expected).length
      : count('free', 'paid'),
    unpaid: count('unpaid'),
    skipping: count('skipping'),
    heldCents: netCents(session, 'held'),
    releasedCents: netCents(session, 'released'),
  };
};

export const readAttendance = async (
  ctx: Context,
  gm: Viewer,
  sessionId: string,
) => {
  const {state, session} = await loadSession(ctx, sessionId);
  const table = await ownCard(ctx, gm, session.tableId);
  return {
    table,
    session: toGmSession(state, gm, session),
    following: sessionsInScope(state, session, 'following').length - 1,
    attendees: await readAttendees(ctx, state, session),
  };
};

export const readSettledSessions = async (
  ctx: Context,
  gm: Viewer,
  tableId: string,
  after?: string,
) => {
  const {db, clock} = ctx;
  await ownCard(ctx, gm, tableId);
  const rows = await db
    .selectFrom('sessions')
    .select('id')
    .where('tableId', '=', tableId)
    .where('settledAt', 'is not', null)
    .$if(after !== undefined, query =>
      query.where(
        sql<boolean>`(starts_at, id) < (select starts_at, id from sessions where id = ${after})`,
      ),
    )
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .limit(SETTLED_PAGE_SIZE + 1)
    .execute();
  const {items, next} = pageOf(rows, row => row.id, SETTLED_PAGE_SIZE);
  const ids = items.map(row => row.id);
  const state = await loadTableState(db, clock.now(), tableId, ids);
  return {
    items: ids.map(id => toGmSession(state, gm, sessionIn(state, id))),
    next,
  };
};
