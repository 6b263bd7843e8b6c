import {setTimeout as pause} from 'node:timers/promises';
import {Logger, parseCronItems, run, type Runner} from 'graphile-worker';
import type {Context} from '../context';
import {SWEEPS} from './sweeps';

const RESTART_MS = 2000;

export const createScheduler = (ctx: Context) => {
  const names = Object.keys(SWEEPS);
  const running = new Map<string, Promise<number>>();
  const wanted = new Set<string>();
  let runner: Runner | undefined;
  let stopping = false;

  const sweepUntilIdle = async (name: string) => {
    let total = 0;
    try {
      while (wanted.delete(name) && !stopping) {
        const count = (await SWEEPS[name]?.(ctx)) ?? 0;
        if (count) {
          total += count;
          wanted.add(name);
        }
      }
      return total;
    } finally {
      running.delete(name);
    }
  };

  /** One run of a sweep at a time in a process; asking meanwhile makes it look once more. */
  const sweep = (name: string) => {
    wanted.add(name);
    const current = running.get(name) ?? sweepUntilIdle(name);
    running.set(name, current);
    return current;
  };

  const wake = (name: string) => {
    if (runner) {
      sweep(name).catch(err =>
        ctx.log.error({err, sweep: name}, 'sweep failed'),
      );
    }
  };

  // The job only starts the sweeps. Claims live on the rows, so a job that dies holds nothing up.
  const start = async () => {
    runner = await run({
      pgPool: ctx.pool,
      noHandleSignals: true,
      pollInterval: 10_000,
      // Unbatched, a failure to mark a job done is an unhandled rejection, which ends the process.
      preset: {worker: {completeJobBatchDelay: 0}},
      logger: new Logger(
        () => (level, message) =>
          level === 'error' ? ctx.log.error(message) : ctx.log.debug(message),
      ),
      taskList: {sweep: () => names.forEach(wake)},
      parsedCronItems: parseCronItems([
        {
          task: 'sweep',
          match: '* * * * *',
          options: {backfillPeriod: 0, maxAttempts: 1},
        },
      ]),
    });
    // The runner stops for good when it cannot mark a job done.
    runner.promise.then(restart, restart);
    names.forEach(wake);
  };

  const restart = async (): Promise<void> => {
    await pause(RESTART_MS, null, {ref: false});
    return stopping ? undefined : start().catch(restart);
  };

  /** Sweeps in order until nothing at all is due. */
  const runDue = async () => {
    for (let count = 1; count > 0;) {
      count = 0;
      for (const name of names) {
        count += await sweep(name);
      }
    }
  };

  const finishSweeps = () => {
    stopping = true;
    return Promise.allSettled(running.values());
  };

  const stop = async () => {
    await Promise.allSettled([finishSweeps(), runner?.stop()]);
  };

  return {start, finishSweeps, stop, wake, sweep, runDue};
};
