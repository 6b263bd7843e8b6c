import type {WalletChange} from '@vairolar/core/api/money/wallet';
import type {Context} from '../../context';
import {unorderedCents} from '../../db/unordered-payouts';
import {transact} from '../../db/transaction';
import {lockWallet} from '../../money/payouts';
import {reason, refuseIf} from '../../rules/refusal';
import {refuseIfParty} from '../../steps/operator/impartiality';
import {logAction, type Warrant} from '../../steps/operator/log-action';
import {ALREADY_DECIDED} from '../../steps/operator/stale-reasons';
import {changeWallet, redirects} from '../../steps/payouts/change-wallet';

const SAME_DESTINATION = reason(
  409,
  'same_destination',
  'O saque já vai para esse destino.',
  'The payout already goes to that destination.',
);

/** Corrects where a deleted account's last payout goes, since its owner can no longer sign in to do so. */
export const redirectPayout = (
  ctx: Context,
  warrant: Warrant,
  gmId: string,
  correction: WalletChange,
) =>
  transact(ctx, async work => {
    await refuseIfParty(work, warrant, [gmId]);
    const wallet = await lockWallet(work, gmId);
    const amountCents = await unorderedCents(work.db, gmId);
    refuseIf((!wallet.deletedAt || amountCents === 0) && ALREADY_DECIDED);
    refuseIf(!redirects(wallet, correction) && SAME_DESTINATION);
    await changeWallet(work, wallet, correction);
    await logAction(work, warrant, 'redirect_payout', {
      userId: gmId,
      amountCents,
    });
  });
