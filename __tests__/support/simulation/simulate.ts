import {openWorld} from '../server/world';
import {playEpisode, STEPS_PER_EPISODE} from './episode';
import {Crash, injectFaults} from './faults';

const ENDINGS = `
  select 'payments' as kind, status::text as outcome from payments
  union all select 'refunds', reason::text from refunds
  union all select 'payouts', status::text from payouts
  union all select 'disputes', status::text from disputes
  union all select 'sessions', coalesce(cancel_reason::text, status::text) from sessions
  union all select 'seats', reason::text from memberships where reason is not null
  union all select 'seats', 'from the waiting list' from memberships where from_waitlist`;

/** Plays episodes on consecutive seeds, and answers how often each thing happened. */
export const simulate = async ({seed, steps, onProgress = _steps => {}}) => {
  // The smallest pool gives sweeps one lane, and so one order.
  const world = await openWorld({
    env: {DATABASE_POOL_SIZE: '4', LOG_LEVEL: 'silent'},
  });
  const errors = [];
  world.ctx.log.error = ({err}) => err instanceof Crash || errors.push(err);
  const counts = {};
  const tally = (kind, outcome) => {
    counts[kind] = {
      ...counts[kind],
      [outcome]: (counts[kind]?.[outcome] ?? 0) + 1,
    };
  };
  const run = {world, errors, tally, setFault: injectFaults(world)};
  try {
    for (let episode = 0; episode * STEPS_PER_EPISODE < steps; episode++) {
      await playEpisode(run, seed + episode);
      (await world.store.query(ENDINGS)).rows.forEach(row =>
        tally(row.kind, row.outcome),
      );
      onProgress((episode + 1) * STEPS_PER_EPISODE);
    }
  } finally {
    await world.close();
  }
  return counts;
};
