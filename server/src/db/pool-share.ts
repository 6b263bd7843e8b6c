import type {PostgresPool} from 'kysely';

/** Lends at most `size` of a pool's connections at once. Other callers wait their turn, holding none. */
export const shareOf = (pool: PostgresPool, size: number): PostgresPool => {
  const waiting: (() => void)[] = [];
  let callers = 0;
  const leave = () => {
    callers--;
    waiting.shift()?.();
  };

  return {
    end: pool.end,
    connect: async () => {
      if (++callers > size) {
        await new Promise<void>(resolve => waiting.push(resolve));
      }
      const client = await pool.connect().catch(error => {
        leave();
        throw error;
      });
      return {
        ...client,
        release: () => {
          client.release();
          leave();
        },
      };
    },
  };
};
