import assert from 'node:assert/strict';
import {ruleOnSession} from '../../../server/src/flows/disputes/rule-on-session';
import {markSuspended} from '../../../server/src/flows/operator/manage-user';
import {resendPayout} from '../../../server/src/flows/operator/resend-payout';
import {
  handRefundBack,
  retryRefund,
} from '../../../server/src/flows/operator/stuck-refund';
import {booksDifferences} from '../server/invariants';
import {DAY, HOUR} from '../server/world';
import {DESTINATIONS} from './account-moves';
import {attempt} from './faults';
import {MONEY_SWEEPS, WARRANT} from './money-moves';
import {snapshotOf} from './snapshot';
import {is} from './table-moves';

const clearQueues = async ({ctx, store}) => {
  const {payments, refunds, users} = await snapshotOf(store);
  for (const {session_id} of payments.filter(is('held'))) {
    await attempt(() => ruleOnSession(ctx, WARRANT, session_id, 'release'));
  }
  for (const {id, taken_by} of refunds.filter(is('stuck'))) {
    if (taken_by) {
      await handRefundBack(ctx, WARRANT, id);
    }
    await retryRefund(ctx, WARRANT, id);
  }
  for (const {id} of users.filter(user => user.suspended)) {
    await markSuspended(ctx, WARRANT, id, false);
  }
  for (const {id} of users.filter(user => user.deleted && user.is_owed)) {
    await attempt(() => resendPayout(ctx, WARRANT, id, DESTINATIONS[0]));
  }
};

/** The provider recovers and operators clear their queues. Then no money or erasure may be left in flight. */
export const quieten = async world => {
  Object.assign(world.provider.behaviour, {refunds: 'done', payouts: 'done'});
  await world.provider.bank.settleOrders('done');
  for (const wait of [HOUR, 20 * DAY, 2 * DAY, DAY]) {
    world.clock.set(world.clock.now().getTime() + wait);
    for (const name of [...MONEY_SWEEPS, 'mail']) {
      await world.scheduler.sweep(name);
    }
    await clearQueues(world);
  }
  const {rows: inFlight} = await world.store.query(`
    select 'payment' as unsettled from payments where status in ('pending', 'held')
    union all select 'refund' from refunds where status <> 'done'
    union all select 'payout' from payouts where status = 'queued'
    union all select 'erasure' from users where deleted_at is not null and (email, erase_at) is distinct from (null, null)
    union all select key from statement_differences`);
  assert.deepEqual([...inFlight, ...(await booksDifferences(world.store))], []);
};
