import {addHours} from 'date-fns/addHours';
import {MIN_PAYOUT_CENTS} from '@vairolar/core/rules/payouts';
import type {Context} from '../../context';
import {transact, type Work} from '../../db/transaction';
import {lockWallet, queuePayout} from '../../money/payouts';
import {bankingDayOf, endOfBankingDay} from '../../rules/banking-days';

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

/** Queues the whole balance of one wallet that is due. Answers how many it found. */
export const withdrawAutomatically = (ctx: Context) =>
  transact(ctx, async work => {
    const due = await claimWallet(work);
    if (!due) {
      return 0;
    }
    const wallet = await lockWallet(work, due.gmId);
    if (!wallet.suspendedAt) {
      await queuePayout(work, wallet, {
        amountCents: wallet.availableCents,
        origin: 'automatic',
      });
    }
    const autoAt = wallet.suspendedAt
      ? addHours(work.now, 1)
      : endOfBankingDay(bankingDayOf(work.now));
    await work.db
      .updateTable('wallets')
      .set({autoAt})
      .where('gmId', '=', due.gmId)
      .execute();
    return 1;
  });
