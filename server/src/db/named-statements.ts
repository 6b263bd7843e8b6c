import type {PostgresPool, PostgresPoolClient} from 'kysely';
import type pg from 'pg';

const MAX_NAMED = 600;
// Inserts of many rows have a text for each count, and would use the names up.
const MAX_VALUES = 40;
const COLUMNS_HAVE_CHANGED = '0A000';

/** Names statements, so that PostgreSQL parses each once a connection and can keep its plan. */
export const withNamedStatements = (pool: pg.Pool): PostgresPool => {
  const names = new Map<string, string>();
  const nameOf = (text: string) => {
    if (!names.has(text) && names.size < MAX_NAMED) {
      names.set(text, `statement ${names.size}`);
    }
    return names.get(text);
  };

  return {
    end: () => pool.end(),
    connect: async () => {
      const client = await pool.connect();
      // After a newer process has migrated the database, this connection's statements are stale.
      let isStale = false;
      const query = (text: string, values: unknown[]) =>
        client
          .query({
            text,
            values,
            name:
              values.length > 0 && values.length <= MAX_VALUES
                ? nameOf(text)
                : undefined,
          })
          .catch(error => {
            isStale ||= error.code === COLUMNS_HAVE_CHANGED;
            throw error;
          });
      // Kysely's type also has a cursor form of `query`, for streaming, which we do not use.
      return {
        query,
        release: () => client.release(isStale),
      } as unknown as PostgresPoolClient;
    },
  };
};
