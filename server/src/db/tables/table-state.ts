import type {Expression} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {TableState} from '../../rules/tables/table-state';
import type {Db} from '../connection';
import {notFound} from '../find';
import {prepared} from '../prepared';

type Id = Expression<string>;

const requestsAt = (db: Db, tableId: Id) =>
  db
    .selectFrom('memberships')
    .where('tableId', '=', tableId)
    .where('status', '=', 'requested');

const membersAt = (db: Db, tableId: Id) =>
  db
    .selectFrom('memberships as m')
    .selectAll('m')
    .select(eb =>
      eb
        .selectFrom('payments as p')
        .select(eb.fn.countAll().as('count'))
        .whereRef('p.membershipId', '=', 'm.id')
        .where('p.status', 'in', ['held', 'released'])
        .as('keptPayments'),
    )
    .where('m.tableId', '=', tableId)
    .where('m.status', '=', 'accepted')
    .orderBy('m.number');

const paymentsFor = (db: Db, sessionId: Id) =>
  db
    .selectFrom('payments as p')
    .leftJoin('disputes as d', 'd.paymentId', 'p.id')
    .selectAll('p')
    .select(['d.status as disputeStatus', 'd.answeredAt as disputeAnsweredAt'])
    .where('p.sessionId', '=', sessionId)
    .where(eb => eb('p.status', '=', 'pending').or('p.heldAt', 'is not', null))
    .orderBy('p.number');

const sessionsAt = (db: Db, tableId: Id, alsoIds: Expression<string[]>) =>
  db
    .selectFrom('sessions as s')
    .selectAll('s')
    .select(eb => [
      jsonArrayFrom(
        eb
          .selectFrom('attendance')
          .selectAll()
          .whereRef('sessionId', '=', 's.id'),
      ).as('attendance'),
      jsonArrayFrom(paymentsFor(db, eb.ref('s.id'))).as('payments'),
    ])
    .where('s.tableId', '=', tableId)
    .where(eb =>
      eb('s.settledAt', 'is', null).or('s.id', '=', eb.fn.any(alsoIds)),
    )
    .orderBy('s.startsAt')
    .orderBy('s.id');

const stateRows = prepared(
  {tableIds: 'uuid[]', sessionIds: 'uuid[]'},
  (input, db) =>
    db
      .selectFrom('gameTables as t')
      .innerJoin('users as gm', 'gm.id', 't.gmId')
      .selectAll('t')
      .select(({fn, ref, selectFrom}) => [
        'gm.isFounder as gmIsFounder',
        'gm.suspendedAt as gmSuspendedAt',
        requestsAt(db, ref('t.id'))
          .select('createdAt')
          .orderBy('createdAt')
          .limit(1)
          .as('oldestRequestAt'),
        requestsAt(db, ref('t.id'))
          .where('fromWaitlist', '=', true)
          .select(fn.countAll<number>().as('count'))
          .as('offersOut'),
        selectFrom('waitlist as w')
          .select('w.userId')
          .whereRef('w.tableId', '=', 't.id')
          .orderBy('w.number')
          .limit(1)
          .as('firstWaitingId'),
        jsonArrayFrom(membersAt(db, ref('t.id'))).as('members'),
        jsonArrayFrom(sessionsAt(db, ref('t.id'), input.sessionIds)).as(
          'sessions',
        ),
      ])
      .where(eb => eb('t.id', '=', eb.fn.any(input.tableIds))),
);

/** Nested rows come as JSON, where an instant is text. Their columns all end in "at" or "until". */
const withDates = <Row>(rows: Record<string, unknown>[]) => {
  for (const row of rows) {
    for (const [column, value] of Object.entries(row)) {
      if (typeof value === 'string' && /(At|Until)$/.test(column)) {
        row[column] = new Date(value);
      }
    }
  }
  return rows as Row[];
};

/** One query, and so one consistent moment, however many tables. Settled sessions come only when named. */
export const loadTableStates = async (
  db: Db,
  now: Date,
  tableIds: string[],
  sessionIds: string[] = [],
): Promise<TableState[]> =>
  (await stateRows({db}, {tableIds, sessionIds})).map(
    ({members, sessions, ...table}) => ({
      now,
      table,
      members: withDates(members),
      sessions: withDates(
        sessions.map(session => ({
          ...session,
          attendance: withDates(session.attendance),
          payments: withDates(session.payments),
        })),
      ),
    }),
  );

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
