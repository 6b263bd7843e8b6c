import {addHours} from 'date-fns/addHours';
import {MIN_PAYOUT_CENTS} from '@vairolar/core/rules/payouts';
import type {Context} from '../../context';
import type {Db} from '../../db/connection';
import {transact, type Work} from '../../db/transaction';
import {lockWallet, queuePayout} from '../../money/payouts';
import {bankingDayOf, endOfBankingDay} from '../../rules/money/banking-days';

// The conditions are those of the index on auto_at, so wallets with nothing to send cost nothing.
const claimWallet = ({db, now}: Work) =>
  db
    .selectFrom('wallets')
    .select('gmId')
    .where('autoWithdraw', '=', true)
    .where('payoutMethod', 'is not', null)
    .where('availableCents', '>=', MIN_PAYOUT_CENTS)
    .where('autoAt', '<=', now)
    .orderBy('autoAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();

const postpone = (db: Db, gmId: string, autoAt: Date) =>
  db
    .updateTable('wallets')
    .set({autoAt})
    .where('gmId', '=', gmId)
    .where('autoAt', '<', autoAt)
    .execute();

const withdrawAll = async (work: Work, gmId: string) => {
  const wallet = await lockWallet(work, gmId);
  if (wallet.suspendedAt) {
    return postpone(work.db, gmId, addHours(work.now, 1));
  }
  await queuePayout(work, wallet, {
    amountCents: wallet.availableCents,
    origin: 'automatic',
  });
  return postpone(work.db, gmId, endOfBankingDay(bankingDayOf(work.now)));
};

/** Queues the whole balance of one wallet that is due. Answers how many it found. */
export const withdrawAutomatically = async (ctx: Context) => {
  let gmId: string | undefined;
  await transact(ctx, async work => {
    gmId = (await claimWallet(work))?.gmId;
    return gmId && withdrawAll(work, gmId);
  }).catch(async error => {
    // A wallet that keeps failing would stay first in line and hold up every other.
    if (gmId) {
      await postpone(ctx.db, gmId, addHours(ctx.clock.now(), 1));
    }
    throw error;
  });
  return gmId ? 1 : 0;
};
