import type {Context} from '../context';
import {claimDue} from '../db/claim-due';
import type {DB} from '../db/schema';
import type {Settings} from '../settings';

/** Does one batch of what is due, and answers how much that was. */
export type Sweep = (ctx: Context) => Promise<number>;

/** The rows that a sweep works on at once, and the connections that all sweeps share. The rest are for requests. */
export const sweepLanes = (settings: Settings) =>
  Math.floor(settings.DATABASE_POOL_SIZE / 3);

/** Runs a flow for each row whose deadline column has come. The flow sets the next deadline. */
export const eachDue =
  <Table extends keyof DB>(
    table: Table,
    deadline: keyof DB[Table] & string,
    flow: (ctx: Context, id: string) => Promise<unknown>,
    key?: keyof DB[Table] & string,
  ): Sweep =>
  async ctx => {
    const ids = await claimDue(ctx.db, ctx.clock.now(), table, deadline, key);
    const queue = ids.values();
    const lane = async () => {
      for (const id of queue) {
        // A row that fails falls due again when its claim runs out.
        await flow(ctx, id).catch(err =>
          ctx.log.error({err, table, id}, 'a due row failed'),
        );
      }
    };
    await Promise.all(Array.from({length: sweepLanes(ctx.settings)}, lane));
    return ids.length;
  };
