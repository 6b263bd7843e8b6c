import type {Work} from '../../db/transaction';
import {lockWallet, queuePayout} from '../../money/payouts';
import {changeWallet} from './change-wallet';

/** Pays out whatever is available, however little. Refuses with `no_destination` if it has nowhere to go. */
export const queueLastPayout = async (work: Work, gmId: string) => {
  const wallet = await lockWallet(work, gmId);
  // Should it come back, it waits for an operator instead of going to the same key every day.
  await changeWallet(work, wallet, {autoWithdraw: false});
  if (wallet.availableCents > 0) {
    await queuePayout(work, wallet, {
      amountCents: wallet.availableCents,
      origin: 'deletion',
    });
  }
};

/** Forgets where a GM's money went. Answers false, erasing nothing, while a payout is under way. */
export const eraseDestination = async (work: Work, gmId: string) => {
  const {sendingCents} = await lockWallet(work, gmId);
  if (sendingCents > 0) {
    return false;
  }
  await work.db
    .updateTable('wallets')
    .set({
      payoutMethod: null,
      pixKeyKind: null,
      pixKey: null,
      usdtAddress: null,
    })
    .where('gmId', '=', gmId)
    .execute();
  // A refusal may quote the key, and a transaction's hash leads to the address.
  await work.db
    .updateTable('payouts')
    .set({destinationHint: null, failure: null, externalRef: null})
    .where('gmId', '=', gmId)
    .execute();
  return true;
};
