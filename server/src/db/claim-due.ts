import {addMinutes} from 'date-fns/addMinutes';
import {sql} from 'kysely';
import type {Db} from './connection';
import type {DB} from './schema';

const BATCH = 16;
const LEASE_MIN = 3;

/**
 * Takes rows whose deadline has come by pushing it a few minutes on. No other
 * process takes them meanwhile, and if this one dies they fall due again.
 */
export const claimDue = async <Table extends keyof DB>(
  db: Db,
  now: Date,
  table: Table,
  deadline: keyof DB[Table] & string,
  key: (keyof DB[Table] & string) | 'id' = 'id',
) => {
  const [from, at, id] = [sql.table(table), sql.ref(deadline), sql.ref(key)];
  const {rows} = await sql<{id: string}>`
    update ${from} set ${at} = ${addMinutes(now, LEASE_MIN)}
    where ${id} = any(array(
      select ${id} from ${from} where ${at} <= ${now}
      order by ${at} limit ${BATCH} for no key update skip locked
    ))
    returning ${id} as id`.execute(db);
  return rows.map(row => row.id);
};
