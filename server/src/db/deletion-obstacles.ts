import {sql} from 'kysely';
import {obstaclesAmong} from '../rules/accounts/deletion';
import type {Db} from './connection';

/** What stands between a user and deleting their account. */
export const deletionObstacles = async (db: Db, now: Date, userId: string) => {
  const sessions = await db
    .selectFrom('payments as p')
    .innerJoin('sessions as s', 's.id', 'p.sessionId')
    .innerJoin('gameTables as t', 't.id', 'p.tableId')
    .leftJoin('disputes as d', join =>
      join.onRef('d.paymentId', '=', 'p.id').on('d.status', '=', 'open'),
    )
    .selectAll('s')
    .select([
      't.title as tableTitle',
      sql<boolean>`t.gm_id = ${userId}`.as('isGm'),
      sql<boolean>`count(d.id) > 0`.as('isDisputed'),
      sql<number>`sum(p.amount_cents)`.as('amountCents'),
    ])
    .where(eb => eb('p.userId', '=', userId).or('p.gmId', '=', userId))
    .where('p.heldAt', 'is not', null)
    .where(eb => eb('p.status', '=', 'held').or('d.id', 'is not', null))
    .groupBy(['s.id', 't.id'])
    .execute();
  return obstaclesAmong(sessions, now);
};
