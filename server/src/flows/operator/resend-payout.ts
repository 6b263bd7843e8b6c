import type {WalletChange} from '@vairolar/core/api/money/wallet';
import type {Context} from '../../context';
import {transact} from '../../db/transaction';
import {lockWallet} from '../../money/payouts';
import {refuseIf} from '../../rules/refusal';
import {refuseIfParty} from '../../steps/operator/impartiality';
import {logAction, type Warrant} from '../../steps/operator/log-action';
import {ALREADY_DECIDED} from '../../steps/operator/stale-reasons';
import {changeWallet} from '../../steps/payouts/change-wallet';
import {queueLastPayout} from '../../steps/payouts/close-wallet';

/** Sends again what came back to a deleted account. A living GM's wallet is theirs alone. */
export const resendPayout = (
  ctx: Context,
  warrant: Warrant,
  gmId: string,
  correction: WalletChange,
) =>
  transact(ctx, async work => {
    await refuseIfParty(work, warrant, [gmId]);
    const wallet = await lockWallet(work, gmId);
    const {deletedAt, availableCents: amountCents} = wallet;
    refuseIf((!deletedAt || amountCents === 0) && ALREADY_DECIDED);
    await changeWallet(work, wallet, correction);
    await queueLastPayout(work, gmId);
    await logAction(work, warrant, 'resend_payout', {
      userId: gmId,
      amountCents,
    });
  });
