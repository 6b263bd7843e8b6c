import {breachesOf} from '../server/invariants';

/**
 * Books can balance and still be unfair. These restate who is owed what, apart from
 * the server's own rules, for a story in which nobody's founder mark changes. $1 is now.
 */
const RULINGS = breachesOf({
  'a founder pays no fee, and anyone else a tenth': `
    select from payments p join users gm on gm.id = p.gm_id
    where held_at is not null and fee_cents <> case when is_founder then 0 else amount_cents / 10 end`,
  'a disputed payment goes the way its operator decided': `
    select from operator_actions a join payments p on p.id = a.payment_id
    where a.kind = 'release_payment' and p.status <> 'released' or a.kind = 'refund_payment' and p.status <> 'refunded'`,
  'a skip a day ahead is refunded': `
    select from payments p join sessions s on s.id = p.session_id join attendance a using (session_id, user_id)
    where p.status in ('held', 'released') and a.skipped_at + interval '24 hours' <= s.starts_at`,
  'a later skip is refunded only if the session was changed': `
    select from refunds r join payments p on p.id = r.payment_id join sessions s on s.id = p.session_id
    where r.reason = 'skipped' and r.created_at + interval '24 hours' > s.starts_at
      and not exists (select from session_changes c where c.session_id = s.id and c.kind <> 'cancelled')`,
  'a chargeback of held money is not also refunded': `
    select from refunds r join dev.orders o on o.id = r.provider_ref where r.reason = 'chargeback'`,
  'a payout or refund ends only as the provider ended it': `
    select from payouts p left join dev.orders o on o.id = p.provider_ref
    where p.status <> 'queued' and o.outcome is distinct from case p.status when 'sent' then 'done' else 'rejected' end
    union all
    select from refunds r join arrivals a using (end_to_end_id) left join dev.orders o on o.id = r.provider_ref
    where r.status = 'done' and a.charged_back_at is null and o.outcome is distinct from 'done'`,
  'USDT is rounded down to a millionth': `
    select from payouts where usdt_millionths <> div(amount_cents * 1e10, rate_millionths)`,
  // A session that began while the table was free is not owed.
  // A sweep that died leaves its table claimed for three minutes.
  'a seat that was never paid lapses on time': `
    select from memberships m join game_tables t on t.id = m.table_id, lateral (
      select min(created_at) + interval '24 hours' as offered_until from sessions where table_id = t.id and status = 'scheduled'
        and not exists (select from attendance where session_id = sessions.id and user_id = m.user_id and expected)
    ) s
    where m.status = 'accepted' and t.price_cents > 0 and offered_until is not null
      and not exists (select from payments where table_id = t.id and user_id = m.user_id and status <> 'failed')
      and coalesce(t.wake_at, 'infinity') > greatest(m.grace_until, offered_until, $1::timestamptz + interval '3 minutes')`,
});

export const brokenRulings = async ({store, clock}) =>
  (
    await store.query({name: 'rulings', text: RULINGS, values: [clock.now()]})
  ).rows.map(row => row.rule);
