const ENTRIES = `
  select gm_id, to_account as account, cents from transfers
  union all select gm_id, from_account, -cents from transfers`;

const balance = account =>
  `(select coalesce(sum(cents), 0) from entries where account = '${account}')`;
const gmBalance = account =>
  `(select coalesce(sum(cents), 0) from entries e where e.gm_id = w.gm_id and account = '${account}')`;

/** Each query finds what breaks its rule. */
const INVARIANTS = {
  'all accounts sum to zero': `
    select from entries where account not in ('held', 'available', 'sending')
    having sum(cents) + (select coalesce(sum(held_cents + available_cents + sending_cents), 0) from wallets) <> 0`,
  'no GM account is negative': `
    select from entries where account in ('held', 'available', 'sending')
    group by gm_id, account having sum(cents) < 0`,
  'each wallet equals its ledger accounts': `
    select from wallets w
    where (held_cents, available_cents, sending_cents)
       <> (${gmBalance('held')}, ${gmBalance('available')}, ${gmBalance('sending')})`,
  'each wallet equals its payments and payouts': `
    select from wallets w, lateral (
      select coalesce(sum(amount_cents - fee_cents) filter (where status = 'held'), 0) as held,
             coalesce(sum(amount_cents - fee_cents) filter (where status = 'released'), 0) as earned
      from payments where gm_id = w.gm_id
    ) p, lateral (
      select coalesce(sum(amount_cents) filter (where status = 'queued'), 0) as queued,
             coalesce(sum(amount_cents) filter (where status = 'sent'), 0) as sent
      from payouts where gm_id = w.gm_id
    ) o
    where (held_cents, available_cents, sending_cents, paid_out_cents)
       <> (held, earned - queued - sent, queued, sent)`,
  'the platform holds the fees and owes the refunds that it should': `
    select where ${balance('fees_held')} <> (select coalesce(sum(fee_cents), 0) from payments where status = 'held')
      or ${balance('revenue')} <> (select coalesce(sum(fee_cents), 0) from payments where status = 'released')
      or ${balance('refunds_due')} <> (select coalesce(sum(amount_cents), 0) from refunds where status <> 'done')`,
  'a fee is nothing or a tenth rounded down': `
    select from payments where fee_cents not in (0, amount_cents / 10)`,
  'a held payment came in once and whole, and leaves exactly once, by release or refund': `
    select from payments p left join transfers exit on exit.key = 'exit:' || p.id
    where p.held_at is not null and (
      p.status::text <> case exit.to_account when 'available' then 'released' when 'refunds_due' then 'refunded' else 'held' end
      or array[p.amount_cents] <> array(select amount_cents from arrivals where payment_id = p.id and held))`,
  'money that was refunded or bought nothing is owed back in full, and no other is': `
    select from arrivals a join payments p on p.id = a.payment_id left join refunds r using (end_to_end_id)
    where coalesce(r.amount_cents, 0) <> case when not a.held or p.status = 'refunded' then a.amount_cents else 0 end`,
  'nothing is released before its session is confirmed or its dispute is decided so': `
    select from payments p join sessions s on s.id = p.session_id left join disputes d on d.payment_id = p.id
    where p.status = 'released' and not coalesce(d.status = 'resolved_release', s.status = 'confirmed')`,
  'a session is confirmed only after its end, by 48 h, by every payer or by an operator': `
    select from sessions s
    where status = 'confirmed' and (settled_at < starts_at + duration_min * interval '1 minute' or (
      coalesce(gm_confirmed_at + interval '48 hours' > settled_at, true)
      and not exists (select from operator_actions where session_id = s.id and kind = 'confirm_session')
      and exists (
        select from payments p left join attendance a using (session_id, user_id)
        where p.session_id = s.id and p.status = 'released' and a.player_confirmed is not true
          and not exists (select from disputes where payment_id = p.id))))`,
  'an open dispute freezes its payment': `
    select from disputes d join payments p on p.id = d.payment_id join arrivals a on a.payment_id = p.id and a.held
    where d.status = 'open' and p.status <> 'held' and a.charged_back_at is null`,
  'no money stays held for a settled session, or after a chargeback': `
    select from payments p join sessions s on s.id = p.session_id join arrivals a on a.payment_id = p.id and a.held
    where p.status = 'held' and (a.charged_back_at is not null or s.settled_at is not null
      and not exists (select from disputes where payment_id = p.id and status = 'open'))`,
  'accepted members never exceed seats, and full means that they are equal': `
    select from game_tables t,
      lateral (select count(*) as accepted from memberships where table_id = t.id and status = 'accepted') m
    where accepted > seats or accepted <> seats_taken or (status = 'full') <> (accepted = seats)`,
  'a GM has at most one automatic payout a day': `
    select from payouts where origin = 'automatic'
    group by gm_id, (created_at at time zone 'America/Sao_Paulo')::date having count(*) > 1`,
};

/** One query that names each rule whose own query finds something. */
export const breachesOf = rules =>
  Object.entries(rules)
    .map(([rule, found]) => `select '${rule}' as rule where exists (${found})`)
    .join(' union all ');

const CHECK = `with entries as (${ENTRIES}) ${breachesOf(INVARIANTS)}`;

/** The money and seat rules that do not hold. They must hold at every commit. */
export const brokenInvariants = async pool =>
  (await pool.query({name: 'invariants', text: CHECK})).rows.map(
    row => row.rule,
  );

/** Movements on which the ledger and the fake provider's books differ. None may, once it is quiet. */
export const booksDifferences = async pool => {
  const {rows} = await pool.query(`
    select key, provider.cents as provider, ledger.cents as ledger
    from (
      select kind || ':' || id as key, case kind when 'arrival' then amount_cents else -amount_cents end as cents
      from dev.movements
    ) provider full join (
      select regexp_replace(key, '^fee:', '') as key,
             sum(case from_account when 'outside' then cents else -cents end) as cents
      from transfers where 'outside' in (from_account, to_account) group by 1
    ) ledger using (key)
    where provider.cents is distinct from ledger.cents`);
  return rows;
};
