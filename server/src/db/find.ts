import {NOT_FOUND, Refusal} from '../rules/refusal';
import type {Db} from './connection';

/** For `executeTakeFirstOrThrow`. */
export const notFound = () => new Refusal(NOT_FOUND);

/** The table that a row belongs to, which never changes, so it can be read before the lock. */
export const tableIdOf = async (
  db: Db,
  kind: 'sessions' | 'memberships' | 'payments',
  id: string,
) => {
  const {tableId} = await db
    .selectFrom(kind)
    .select('tableId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return tableId;
};

export const membershipById = (db: Db, id: string) =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

export const paymentById = (db: Db, id: string) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
