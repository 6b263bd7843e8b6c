import {sql} from 'kysely';
import {anyOf} from '../../db/any-of';
import type {Db} from '../../db/connection';
import type {RecordRole} from '../../db/schema';

const SESSIONS_COUNTED = 20;
const NEW_UNDER = 3;

/** Reads all these users at once, and answers each one's record in that role. */
export const readRecords = async (
  db: Db,
  role: RecordRole,
  userIds: string[],
) => {
  // Players can confirm a session before the GM has marked them, so a later mark still counts.
  const wasKept = sql<boolean>`coalesce(a.mark = 'present', a.expected, latest.kept)`;
  const rows = await db
    .selectFrom('users as u')
    .innerJoinLateral(
      eb =>
        eb
          .selectFrom('recordEntries as e')
          .select(['e.sessionId', 'e.kept'])
          .whereRef('e.userId', '=', 'u.id')
          .where('e.role', '=', role)
          .orderBy('e.countedAt', 'desc')
          .limit(SESSIONS_COUNTED)
          .as('latest'),
      join => join.onTrue(),
    )
    .leftJoin('attendance as a', join =>
      join
        .onRef('a.sessionId', '=', 'latest.sessionId')
        .onRef('a.userId', '=', 'u.id'),
    )
    .select(({fn}) => [
      'u.id',
      fn.countAll<number>().as('total'),
      fn.countAll<number>().filterWhere(wasKept).as('kept'),
    ])
    .where('u.id', '=', anyOf(userIds))
    .groupBy('u.id')
    .execute();
  return (userId: string) =>
    rows.find(({id, total}) => id === userId && total >= NEW_UNDER) ?? null;
};
