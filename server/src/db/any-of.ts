import {sql} from 'kysely';

/** For `.where(column, '=', anyOf(list))`: unlike `in`, one parameter, and it may be empty. */
export const anyOf = <Value>(values: readonly Value[]) =>
  sql<Value>`any(${values})`;
