import {addHours} from 'date-fns/addHours';
import {max} from 'date-fns/max';
import type {WalletChange} from '@vairolar/core/api/money/wallet';
import type {Work} from '../../db/transaction';
import {DESTINATION_FIELDS, destinationOf} from '../../money/destination';
import type {LockedWallet} from '../../money/payouts';
import {tell} from '../../notices/tell';
import {reason, refuseIf} from '../../rules/refusal';

const DELAY_HOURS = 24;

const KEY_NEEDED = reason(
  400,
  'invalid_input',
  'Digite a chave PIX.',
  'Type the PIX key.',
  'pixKey',
);
const ADDRESS_NEEDED = reason(
  400,
  'invalid_input',
  'Digite o endereço da carteira.',
  'Type the wallet address.',
  'usdtAddress',
);

const settingsAfter = (wallet: LockedWallet, change: WalletChange) => {
  const next = {
    pixKeyKind: change.pixKeyKind ?? wallet.pixKeyKind,
    pixKey: change.pixKey ?? wallet.pixKey,
    usdtAddress: change.usdtAddress ?? wallet.usdtAddress,
    payoutMethod: change.payoutMethod ?? wallet.payoutMethod,
    autoWithdraw: change.autoWithdraw ?? wallet.autoWithdraw,
  };
  if (next.pixKey || next.usdtAddress) {
    next.payoutMethod ??= next.pixKey ? 'pix' : 'usdt';
  }
  refuseIf(next.payoutMethod === 'pix' && !next.pixKey && KEY_NEEDED);
  refuseIf(next.payoutMethod === 'usdt' && !next.usdtAddress && ADDRESS_NEEDED);
  return next;
};

/** A wallet's very first destination is no redirection. */
export const redirects = (wallet: LockedWallet, change: WalletChange) => {
  const next = settingsAfter(wallet, change);
  return (
    wallet.payoutMethod !== null &&
    DESTINATION_FIELDS.some(field => next[field] !== wallet[field])
  );
};

export const delayPayouts = async (work: Work, wallet: LockedWallet) => {
  const {gmId, deletedAt} = wallet;
  const {shown} = destinationOf(wallet);
  const delayedUntil = addHours(work.now, DELAY_HOURS);
  await work.db
    .updateTable('wallets')
    .set({delayedUntil, autoAt: max([wallet.autoAt, delayedUntil])})
    .where('gmId', '=', gmId)
    .execute();
  // Waiting payouts follow the wallet, so an owner who undoes a thief's change gets them.
  await work.db
    .updateTable('payouts')
    .set(shown)
    .where('gmId', '=', gmId)
    .where('settledAt', 'is', null)
    .where('orderedAt', 'is', null)
    .execute();
  const kind = deletedAt ? 'last_payout_redirected' : 'destination_changed';
  await tell(work, [gmId], kind, {
    dueAt: delayedUntil,
    note: `${shown.method.toUpperCase()} ${shown.destinationHint}`,
  });
};

/** Whoever makes it, a redirection is announced and delays payouts. */
export const changeWallet = async (
  work: Work,
  wallet: LockedWallet,
  change: WalletChange,
) => {
  const next = settingsAfter(wallet, change);
  await work.db
    .updateTable('wallets')
    .set(next)
    .where('gmId', '=', wallet.gmId)
    .execute();
  if (redirects(wallet, change)) {
    await delayPayouts(work, {...wallet, ...next});
  }
};
