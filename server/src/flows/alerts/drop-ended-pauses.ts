import {sql} from 'kysely';
import type {Context} from '../../context';

const BATCH = 5000;

export const dropEndedPauses = async ({db, clock}: Context) => {
  const {numAffectedRows} = await sql`
    delete from alert_pauses where user_id = any(array(
      select user_id from alert_pauses where ends_at <= ${clock.now()}
      order by ends_at limit ${BATCH} for update skip locked))`.execute(db);
  return Number(numAffectedRows);
};
