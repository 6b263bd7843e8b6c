import pg from 'pg';

// Kept in the database, so that the stand-ins outlive a restart and agree between processes.
const SCHEMA = `
  select pg_advisory_xact_lock(hashtext('dev schema'));
  create schema if not exists dev;
  create table if not exists dev.clock (minutes_ahead float8 not null);
  create table if not exists dev.unfinished_demo ();
  create table if not exists dev.charges (
    id text primary key,
    amount_cents integer not null,
    status text not null default 'open',
    fate text,
    fate_at timestamptz
  );
  create table if not exists dev.orders (
    id text primary key,
    kind text not null,
    amount_cents integer not null,
    outcome text not null
  );
  create table if not exists dev.movements (
    number bigint generated always as identity,
    kind text not null,
    id text not null,
    charge_id text,
    amount_cents integer not null,
    at timestamptz not null,
    primary key (id, kind)
  );
  create index if not exists movements_by_charge on dev.movements (charge_id);
  create index if not exists movements_by_time on dev.movements (at);
`;

export const openDevStore = async (databaseUrl: string) => {
  const store = new pg.Pool({connectionString: databaseUrl, max: 3});
  store.on('error', () => {});
  store.on('connect', client => client.on('error', () => {}));
  await store.query(SCHEMA);
  return store;
};
