import type {Context} from '../../context';
import {activeSince} from '../../rules/demand';

const BATCH = 5000;

export const dropOldTallies = async ({db, clock}: Context) => {
  const old = db
    .selectFrom('demandTallies')
    .select('id')
    .where('activeOn', '<=', activeSince(clock.now()))
    .orderBy('activeOn')
    .limit(BATCH)
    .forUpdate()
    .skipLocked();
  const {numDeletedRows} = await db
    .deleteFrom('demandTallies')
    .where('id', 'in', old)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
};
