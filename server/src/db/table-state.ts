import type {TableState} from '../rules/table-state';
import {anyOf} from './any-of';
import type {Db} from './connection';
import {notFound} from './find';

const loadTables = (db: Db, tableIds: string[]) =>
  db
    .selectFrom('gameTables as t')
    .innerJoin('users as gm', 'gm.id', 't.gmId')
    .selectAll('t')
    .select(eb => {
      const requests = eb
        .selectFrom('memberships as m')
        .whereRef('m.tableId', '=', 't.id')
        .where('m.status', '=', 'requested');
      return [
        'gm.isFounder as gmIsFounder',
        'gm.suspendedAt as gmSuspendedAt',
        requests
          .select('m.createdAt')
          .orderBy('m.createdAt')
          .limit(1)
          .as('oldestRequestAt'),
        requests
          .where('m.fromWaitlist', '=', true)
          .select(eb.fn.countAll<number>().as('count'))
          .as('offersOut'),
        eb
          .selectFrom('waitlist as w')
          .select('w.userId')
          .whereRef('w.tableId', '=', 't.id')
          .orderBy('w.number')
          .limit(1)
          .as('firstWaitingId'),
      ];
    })
    .where('t.id', '=', anyOf(tableIds))
    .execute();

const loadMembers = (db: Db, tableIds: string[]) =>
  db
    .selectFrom('memberships as m')
    .selectAll('m')
    .select(eb =>
      eb
        .selectFrom('payments as p')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('p.membershipId', '=', 'm.id')
        .where('p.status', 'in', ['held', 'released'])
        .$asScalar()
        .$notNull()
        .as('keptPayments'),
    )
    .where('m.tableId', '=', anyOf(tableIds))
    .where('m.status', '=', 'accepted')
    .orderBy('m.number')
    .execute();

const loadSessions = async (db: Db, tableIds: string[], alsoIds: string[]) => {
  const sessions = await db
    .selectFrom('sessions')
    .selectAll()
    .where('tableId', '=', anyOf(tableIds))
    .where(eb => eb('settledAt', 'is', null).or('id', '=', anyOf(alsoIds)))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  const sessionIds = anyOf(sessions.map(session => session.id));
  const attendance = await db
    .selectFrom('attendance')
    .selectAll()
    .where('sessionId', '=', sessionIds)
    .execute();
  const payments = await db
    .selectFrom('payments as p')
    .leftJoin('disputes as d', 'd.paymentId', 'p.id')
    .selectAll('p')
    .select('d.status as disputeStatus')
    .where('p.sessionId', '=', sessionIds)
    .where(eb => eb('p.status', '=', 'pending').or('p.heldAt', 'is not', null))
    .orderBy('p.number')
    .execute();
  return sessions.map(session => ({
    ...session,
    attendance: attendance.filter(row => row.sessionId === session.id),
    payments: payments.filter(row => row.sessionId === session.id),
  }));
};

/** Five queries, however many tables. Settled sessions come only when named. */
export const loadTableStates = async (
  db: Db,
  now: Date,
  tableIds: string[],
  alsoSessionIds: string[] = [],
): Promise<TableState[]> => {
  const tables = await loadTables(db, tableIds);
  const members = await loadMembers(db, tableIds);
  const sessions = await loadSessions(db, tableIds, alsoSessionIds);
  return tables.map(table => ({
    now,
    table,
    members: members.filter(member => member.tableId === table.id),
    sessions: sessions.filter(session => session.tableId === table.id),
  }));
};

export const loadTableState = async (
  db: Db,
  now: Date,
  tableId: string,
  alsoSessionIds: string[] = [],
) => {
  const [state] = await loadTableStates(db, now, [tableId], alsoSessionIds);
  if (!state) {
    throw notFound();
  }
  return state;
};
