import {subHours} from 'date-fns/subHours';
import {sql} from 'kysely';
import type {DB} from '../db/schema';
import {activeSince} from '../rules/demand';
import {TOKEN_IDLE_DAYS} from '../steps/accounts/tokens';
import type {Sweep} from './sweep';

const BATCH = 1000;

// Rows are picked by position, since these tables have no kind of key in common.
const deleteBefore = <Table extends keyof DB>(
  table: Table,
  column: keyof DB[Table] & string,
  cutOff: Date | number,
) => {
  const [from, at] = [sql.table(table), sql.ref(column)];
  return sql`
    delete from ${from} where ctid = any(array(
      select ctid from ${from} where ${at} < ${cutOff}
      order by ${at} limit ${BATCH} for update skip locked
    ))`;
};

/** Deletes one batch of each kind of row that has outlived its use. */
export const prune: Sweep = async ({db, clock}) => {
  const now = clock.now();
  const daysAgo = (days: number) => subHours(now, 24 * days);
  let deleted = 0;
  for (const statement of [
    deleteBefore('emailedCodes', 'createdAt', daysAgo(1)),
    deleteBefore('swipes', 'createdAt', daysAgo(30)),
    deleteBefore('notices', 'createdAt', daysAgo(180)),
    deleteBefore('tokens', 'lastUsedAt', daysAgo(TOKEN_IDLE_DAYS)),
    deleteBefore('demandTallies', 'activeOn', activeSince(now)),
    deleteBefore('alertPauses', 'endsAt', now),
    deleteBefore('operatorTokens', 'expiresAt', now),
    deleteBefore('rateLimits', 'expire', now.getTime()),
  ]) {
    deleted += Number((await statement.execute(db)).numAffectedRows);
  }
  return deleted;
};
