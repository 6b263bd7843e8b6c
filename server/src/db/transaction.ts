import pg from 'pg';
import type {Context} from '../context';
import type {Db} from './connection';

type Effect = (ctx: Context) => unknown;

/** What a step gets: the transaction and one instant, but no way to call out. */
export type Work = {
  db: Db;
  now: Date;
  /** For what may be lost in a crash, such as a live event. */
  afterCommit: (effect: Effect) => void;
};

const DEADLOCK = '40P01';

export const transact = async <Result>(
  ctx: Context,
  change: (work: Work) => Promise<Result>,
  retries = 2,
): Promise<Result> => {
  const effects: Effect[] = [];
  let result: Result;
  try {
    result = await ctx.db.transaction().execute(db =>
      change({
        db,
        now: ctx.clock.now(),
        afterCommit: effect => effects.push(effect),
      }),
    );
  } catch (error) {
    if (
      retries &&
      error instanceof pg.DatabaseError &&
      error.code === DEADLOCK
    ) {
      return transact(ctx, change, retries - 1);
    }
    throw error;
  }
  for (const effect of effects) {
    try {
      await effect(ctx);
    } catch (err) {
      ctx.log.warn({err}, 'an effect failed after its commit');
    }
  }
  return result;
};
