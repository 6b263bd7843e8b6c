import type {Context} from '../context';
import {claimDue} from '../db/claim-due';
import type {DB} from '../db/schema';

/** Does one batch of what is due, and answers how much that was. */
export type Sweep = (ctx: Context) => Promise<number>;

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
    // A third of the pool, so that requests still find a connection.
    const lanes = Math.floor(ctx.settings.DATABASE_POOL_SIZE / 3);
    await Promise.all(Array.from({length: lanes}, lane));
    return ids.length;
  };
