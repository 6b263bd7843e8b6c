import type pg from 'pg';
import {WIPE} from '../wipe';

/**
 * Clears away a demo that was interrupted, then runs `load` if the database has no users.
 * The server starts only after this, so what is cleared is never anyone's own work.
 */
export const loadOnce = async (store: pg.Pool, load?: () => Promise<void>) => {
  const turn = await store.connect();
  const hasRows = async (table: string) =>
    Boolean((await turn.query(`select from ${table} limit 1`)).rowCount);
  try {
    await turn.query(`select pg_advisory_lock(hashtext('demo data'))`);
    if (await hasRows('dev.unfinished_demo')) {
      await turn.query(WIPE);
    }
    if (load && !(await hasRows('users'))) {
      await turn.query('insert into dev.unfinished_demo default values');
      await load();
      await turn.query('delete from dev.unfinished_demo');
    }
  } finally {
    // Closing the connection frees the lock.
    turn.release(true);
  }
};
