import {breachesOf} from '../server/invariants';

/**
 * Books can balance and still be unfair. These restate who is owed what, apart from
 * the server's own rules, for a story in which only deletion changes a founder mark. $1 is now.
 */
const RULINGS = breachesOf({
  'a founder pays no fee, and anyone else a tenth': `
    select from payments p join users gm on gm.id = p.gm_id
    where held_at is not null and deleted_at is null
      and fee_cents <> case when is_founder then 0 else amount_cents / 10 end`,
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
    where r.status = 'done' and a.charged_back_at is null and r.external_ref is null
      and o.outcome is distinct from 'done'`,
  'a refund that was taken over ends only by hand, and no other does': `
    select from refunds r left join dev.orders o on o.id = r.provider_ref
    where case when r.taken_by is null then r.external_ref is not null
      else o.outcome <> 'rejected' or r.status <> 'stuck' and r.external_ref is null end`,
  'no payout is ordered in the day after a change of destination': `
    select from payouts p join notices n on n.user_id = p.gm_id
    where n.kind in ('destination_changed', 'last_payout_redirected')
      and p.ordered_at > n.created_at and p.ordered_at < n.created_at + interval '24 hours'`,
  'a payout that waits follows its wallet': `
    select from payouts p join wallets w using (gm_id)
    where p.status = 'queued' and p.ordered_at is null and p.method is distinct from w.payout_method`,
  'a suspended GM is neither paid nor paid out': `
    select from users u
    where exists (select from payouts where gm_id = u.id and ordered_at > u.suspended_at)
      or exists (select from payments where gm_id = u.id and held_at > u.suspended_at)`,
  'a deleted account has no table, seat, held money, dispute or automatic payout': `
    select from users u where deleted_at is not null and (
      exists (select from game_tables where gm_id = u.id and closed_at is null)
      or exists (select from memberships where user_id = u.id and status in ('requested', 'accepted'))
      or exists (select from payments p left join disputes d on d.payment_id = p.id
                 where u.id in (user_id, gm_id) and (p.status = 'held' or d.status = 'open'))
      or exists (select from payouts where gm_id = u.id and origin = 'automatic' and created_at > u.deleted_at))`,
  'a deleted account keeps a balance only if a payout came back': `
    select from users u join wallets w on w.gm_id = u.id
    where deleted_at is not null and available_cents > 0
      and not exists (select from payouts where gm_id = u.id and status = 'failed' and settled_at >= u.deleted_at)`,
  'an erased account is owed no payout, and has no destination': `
    select from users u join wallets w on w.gm_id = u.id
    where email is null and (available_cents + sending_cents > 0 or coalesce(pix_key, usdt_address) is not null)`,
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
      and (select suspended_at from users where id = t.gm_id) is null
      and not exists (select from payments where table_id = t.id and user_id = m.user_id and status <> 'failed')
      and coalesce(t.wake_at, 'infinity') > greatest(m.grace_until, offered_until, $1::timestamptz + interval '3 minutes')`,
});

export const brokenRulings = async ({store, clock}) =>
  (
    await store.query({name: 'rulings', text: RULINGS, values: [clock.now()]})
  ).rows.map(row => row.rule);
