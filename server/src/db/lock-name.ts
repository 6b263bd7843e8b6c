import {sql} from 'kysely';
import type {Work} from './transaction';

/** Locks something that has no row yet, until the transaction ends. */
export const lockName = ({db}: Work, name: string) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
