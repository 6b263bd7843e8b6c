const list = query =>
  `(select coalesce(json_agg(rows), '[]') from (${query}) rows)`;

const SNAPSHOT = `select
  ${list(`select id, gm_id, status, listed from game_tables order by id`)} as tables,
  ${list(`select m.id, table_id, user_id, gm_id, m.status from memberships m
          join game_tables t on t.id = table_id order by m.id`)} as memberships,
  ${list(`select s.id, table_id, gm_id, s.status, started, overdue_at, settled_at, price_cents from sessions s
          join game_tables t on t.id = table_id order by starts_at, s.id`)} as sessions,
  ${list(`select p.id, session_id, user_id, gm_id, p.status, method, provider_ref, amount_cents, d.status as dispute,
            (select status from dev.charges where id = provider_ref) as at_provider
          from payments p left join disputes d on d.payment_id = p.id order by p.id`)} as payments,
  ${list(`select m.id, charge_id, p.status from dev.movements m join payments p on p.provider_ref = charge_id
          where kind = 'arrival' order by m.number`)} as arrivals,
  ${list(`select gm_id, available_cents from wallets order by gm_id`)} as wallets,
  ${list(`select id, suspended_at is not null as suspended, deleted_at is not null as deleted,
            available_cents + sending_cents > 0 as is_owed, held_cents
          from users left join wallets on gm_id = id order by id`)} as users,
  ${list(`select id, status, taken_by from refunds order by id`)} as refunds`;

/** What there is to act on, in an order that repeats with the seed. */
export const snapshotOf = async store =>
  (await store.query({name: 'snapshot', text: SNAPSHOT})).rows[0];

/** Random ids and background vacuuming would change the order in which due rows are taken. */
export const makeRepeatable = async store => {
  await store.query(
    'drop sequence if exists dev.ids cascade; create sequence dev.ids',
  );
  const {rows} = await store.query(
    `select table_name from information_schema.columns
     where table_schema = 'public' and column_name = 'id' and data_type = 'uuid' and is_nullable = 'NO'`,
  );
  for (const {table_name: table} of rows) {
    await store.query(
      `alter table ${table} alter id set default md5(nextval('dev.ids')::text)::uuid,
       set (autovacuum_enabled = false)`,
    );
  }
  await store.query(`vacuum transfers, ${rows.map(row => row.table_name)}`);
};
