import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import pg from 'pg';
import {migrate} from '../../server/src/db/migrate';

/** DATABASE_URL, or a database on a local PostgreSQL under the user's own name. */
export const devDatabaseUrl = () =>
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@localhost/vairolar_dev`;

/** Another database on the same server. */
export const siblingDatabaseUrl = (name: string) => {
  const url = new URL(devDatabaseUrl());
  url.pathname = name;
  return url.href;
};

export const databaseNameIn = (url: string) =>
  decodeURIComponent(new URL(url).pathname.slice(1));

export const runOn = async (url: string, statement: string) => {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 15_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
};

const administer = (statement: string) =>
  runOn(siblingDatabaseUrl('postgres'), statement);

const NO_SUCH_DATABASE = '3D000';

/** Creates the database if need be, and migrates it. */
export const prepareDatabase = async (url: string) => {
  await runOn(url, 'select 1').catch(error => {
    if (error.code !== NO_SUCH_DATABASE) {
      throw error;
    }
    const name = pg.escapeIdentifier(databaseNameIn(url));
    return administer(
      `create database ${name} encoding 'UTF8' template template0`,
    );
  });
  await migrate(url);
};

export const dropDatabase = (url: string) => {
  const drop = `drop database if exists ${pg.escapeIdentifier(databaseNameIn(url))}`;
  // Only a superuser may force autovacuum out, but it gives way to a plain drop.
  return administer(`${drop} with (force)`).catch(() => administer(drop));
};

/** A migrated database of its own for a test. Copying `templateUrl` is quicker than migrating. */
export const createScratchDatabase = async (templateUrl?: string) => {
  const name = `vairolar_scratch_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabaseUrl(name);
  await (templateUrl
    ? administer(
        `create database ${name} encoding 'UTF8' template ${databaseNameIn(templateUrl)}`,
      )
    : prepareDatabase(url));
  await administer(`alter database ${name} set synchronous_commit = off`);
  return {url, drop: () => dropDatabase(url)};
};
