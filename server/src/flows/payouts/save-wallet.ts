import {addHours} from 'date-fns/addHours';
import {max} from 'date-fns/max';
import type {WalletChange} from '@vairolar/core/api/wallet';
import type {Language} from '@vairolar/core/language';
import type {Context} from '../../context';
import type {Row} from '../../db/connection';
import {transact, type Work} from '../../db/transaction';
import {DESTINATION_FIELDS, destinationOf} from '../../money/destination';
import {lockWallet} from '../../money/payouts';
import {tell} from '../../notices/tell';
import {CODE_EXPIRED} from '../../rules/code-reasons';
import {reason, Refusal, refuseIf} from '../../rules/refusal';
import {sendCode, spendCode} from '../../steps/accounts/emailed-codes';

type Gm = Pick<Row<'users'>, 'id' | 'email'>;

const DELAY_HOURS = 24;

const CODE_NEEDED = reason(
  403,
  'code_needed',
  'Para mudar o destino dos saques, peça um código por e-mail e digite-o aqui.',
  'To change where payouts go, ask for an e-mailed code and type it here.',
  'code',
);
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

export const requestDestinationCode = (
  ctx: Context,
  {email}: Gm,
  language: Language,
) =>
  sendCode(ctx, {email: email ?? '', purpose: 'payout_destination'}, language);

/** A fresh sign-in code proves the same thing: that whoever asks reads the account's mail. */
const proveMailbox = async (ctx: Context, email: string, code: string) => {
  try {
    await spendCode(ctx, {email, purpose: 'payout_destination'}, code);
  } catch (first) {
    await spendCode(ctx, {email, purpose: 'sign_in'}, code).catch(second => {
      throw second instanceof Refusal && second.why === CODE_EXPIRED
        ? first
        : second;
    });
  }
};

const delayPayouts = async (work: Work, wallet: Row<'wallets'>) => {
  const {gmId} = wallet;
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
  await tell(work, [gmId], 'destination_changed', {
    dueAt: delayedUntil,
    note: `${shown.method.toUpperCase()} ${shown.destinationHint}`,
  });
};

/** Answers false, having changed nothing, when the change takes a code that was not checked. */
const applyChange = (
  ctx: Context,
  gmId: string,
  change: WalletChange,
  {codeChecked}: {codeChecked: boolean},
) =>
  transact(ctx, async work => {
    const wallet = await lockWallet(work, gmId);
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
    refuseIf(
      next.payoutMethod === 'usdt' && !next.usdtAddress && ADDRESS_NEEDED,
    );
    const redirects =
      wallet.payoutMethod &&
      DESTINATION_FIELDS.some(field => next[field] !== wallet[field]);
    if (redirects && !codeChecked) {
      return false;
    }
    await work.db
      .updateTable('wallets')
      .set(next)
      .where('gmId', '=', gmId)
      .execute();
    if (redirects) {
      await delayPayouts(work, {...wallet, ...next});
    }
    return true;
  });

/** A code is spent only on a change that takes one, so a repeated request does no harm. */
export const saveWallet = async (
  ctx: Context,
  gm: Gm,
  change: WalletChange,
) => {
  if (await applyChange(ctx, gm.id, change, {codeChecked: false})) {
    return;
  }
  if (!change.code || !gm.email) {
    throw new Refusal(CODE_NEEDED);
  }
  await proveMailbox(ctx, gm.email, change.code);
  await applyChange(ctx, gm.id, change, {codeChecked: true});
};
