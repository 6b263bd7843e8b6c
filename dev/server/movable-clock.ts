import {addMinutes} from 'date-fns/addMinutes';
import type pg from 'pg';

/** Real time plus every move made so far, by this process or another on the same database. */
export const createMovableClock = async (store: pg.Pool) => {
  let minutesAhead = 0;
  const catchUp = async () => {
    const {rows} = await store.query(
      'select coalesce(sum(minutes), 0) as total from dev.clock_moves',
    );
    minutesAhead = Math.max(minutesAhead, rows[0].total);
  };
  await catchUp();
  setInterval(() => catchUp().catch(() => {}), 1000).unref();

  return {
    now: () => addMinutes(new Date(), minutesAhead),
    advance: async (minutes: number) => {
      await store.query('insert into dev.clock_moves values ($1)', [minutes]);
      await catchUp();
    },
  };
};

export type MovableClock = Awaited<ReturnType<typeof createMovableClock>>;
