import {addHours} from 'date-fns/addHours';
import {sql} from 'kysely';
import type {Db, Row} from '../db/connection';
import {endOfBankingDay, startOfBankingDay} from '../rules/money/banking-days';

export type Difference = Omit<Row<'statementDifferences'>, 'day' | 'createdAt'>;

/** A day is read with the hour after it, in case the provider's clock runs ahead of ours. */
export const closingOf = (day: string) => addHours(endOfBankingDay(day), 1);

/**
 * Takes each movement that either book has on a day, and looks for it in the
 * other on any day, so that timing across midnight is not a difference.
 */
export const findDifferences = async (db: Db, day: string) => {
  const [from, to] = [startOfBankingDay(day), endOfBankingDay(day)];
  const {rows} = await sql<Difference>`
    select moved.key, provider.charge_id, provider.cents as provider_cents,
      ledger.cents as ledger_cents, coalesce(provider.at, ledger.at) as moved_at
    from (
      select key from statement_movements where moved_at >= ${from} and moved_at < ${to}
      union
      select regexp_replace(key, '^fee:', '') from transfers
      where 'outside' in (from_account, to_account) and created_at >= ${from} and created_at < ${to}
    ) moved,
    lateral (
      select coalesce(sum(cents), 0)::bigint as cents, min(moved_at) as at, min(charge_id) as charge_id
      from statement_movements where key = moved.key
    ) provider,
    lateral (
      select coalesce(sum(cents) filter (where 'outside' in (from_account, to_account)), 0)::bigint as cents,
        min(created_at) as at
      from transfers where key in (moved.key, 'fee:' || moved.key)
    ) ledger
    where provider.cents <> ledger.cents`.execute(db);
  return rows;
};

export const chargeIdsOf = (differences: Difference[]) =>
  differences.flatMap(({chargeId}) => chargeId ?? []);
