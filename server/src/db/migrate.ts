import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {Kysely, Migrator, PostgresDialect, sql, type Migration} from 'kysely';
import pg from 'pg';

const FOLDER = path.join(import.meta.dirname, '../../migrations');

const migrationIn = (file: string): Migration => ({
  up: async db => {
    await sql.raw(await readFile(path.join(FOLDER, file), 'utf8')).execute(db);
  },
});

const getMigrations = async () =>
  Object.fromEntries(
    (await readdir(FOLDER))
      .filter(file => file.endsWith('.sql'))
      .map(file => [file, migrationIn(file)]),
  );

/** Safe to run from several processes at once: the migrator takes a lock. */
export const migrate = async (databaseUrl: string) => {
  // Its own connection, since the pool's lock time-out would cut a long wait short.
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 1,
    connectionTimeoutMillis: 30_000,
  });
  const db = new Kysely({dialect: new PostgresDialect({pool})});
  const {error} = await new Migrator({
    db,
    provider: {getMigrations},
  }).migrateToLatest();
  await db.destroy();
  if (error) {
    throw error;
  }
};
