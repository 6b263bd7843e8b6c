import {addMinutes} from 'date-fns/addMinutes';
import type pg from 'pg';

/** Real time plus every move made so far, also before a restart. */
export const createMovableClock = async (store: pg.Pool) => {
  const {rows} = await store.query('select max(minutes_ahead) from dev.clock');
  let minutesAhead: number = rows[0].max ?? 0;

  return {
    now: () => addMinutes(new Date(), minutesAhead),
    advance: async (minutes: number) => {
      minutesAhead += minutes;
      await store.query(
        'with earlier as (delete from dev.clock) insert into dev.clock values ($1)',
        [minutesAhead],
      );
    },
  };
};

export type MovableClock = Awaited<ReturnType<typeof createMovableClock>>;
