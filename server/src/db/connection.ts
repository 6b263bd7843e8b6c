import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type Selectable,
} from 'kysely';
import pg from 'pg';
import type {Logger} from 'pino';
import {dropSilentConnections} from './drop-silent';
import {withNamedStatements} from './named-statements';
import {shareOf} from './pool-share';
import type {DB} from './schema';

export type Db = Kysely<DB>;
export type Row<Table extends keyof DB> = Selectable<DB[Table]>;

export const openPool = (url: string, size: number, log: Logger) => {
  const types = new pg.TypeOverrides();
  // Cents and counts stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    connectionTimeoutMillis: 10_000,
    // A new connection has to plan every statement again.
    idleTimeoutMillis: 600_000,
    lock_timeout: 10_000,
    idle_in_transaction_session_timeout: 60_000,
    // Compiling a query takes far longer than any of ours runs.
    options: '-c jit=off',
  });
  // A dropped connection with no listener would end the process.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => log.warn({err}, 'database connection lost')),
  );
  return dropSilentConnections(pool);
};

const builderOn = (pool: PostgresPool): Db =>
  new Kysely<DB>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin()],
  });

export const queryBuilderOn = (pool: pg.Pool) =>
  builderOn(withNamedStatements(pool));

/** One that may use the whole pool, and one that holds at most `share` of its connections. */
export const queryBuildersOn = (pool: pg.Pool, share: number) => {
  const named = withNamedStatements(pool);
  return [builderOn(named), builderOn(shareOf(named, share))] as const;
};
