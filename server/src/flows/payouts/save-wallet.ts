import type {WalletChange} from '@vairolar/core/api/money/wallet';
import type {Language} from '@vairolar/core/language';
import type {Context} from '../../context';
import type {Row} from '../../db/connection';
import {transact} from '../../db/transaction';
import {lockWallet} from '../../money/payouts';
import {CODE_EXPIRED} from '../../rules/accounts/code-reasons';
import {reason, Refusal} from '../../rules/refusal';
import {sendCode, spendCode} from '../../steps/accounts/emailed-codes';
import {changeWallet, redirects} from '../../steps/payouts/change-wallet';

type Gm = Pick<Row<'users'>, 'id' | 'email'>;

const CODE_NEEDED = reason(
  403,
  'code_needed',
  'Para mudar o destino dos saques, peça um código por e-mail e digite-o aqui.',
  'To change where payouts go, ask for an e-mailed code and type it here.',
  'code',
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

/** Answers false, having changed nothing, when the change takes a code that was not checked. */
const applyChange = (
  ctx: Context,
  gmId: string,
  change: WalletChange,
  {codeChecked}: {codeChecked: boolean},
) =>
  transact(ctx, async work => {
    const wallet = await lockWallet(work, gmId);
    if (!codeChecked && redirects(wallet, change)) {
      return false;
    }
    await changeWallet(work, wallet, change);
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
