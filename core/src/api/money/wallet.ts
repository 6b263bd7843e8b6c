import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {instant} from '../../fields/common';
import {emailedCode} from '../../fields/email';
import {PIX_KEY_KINDS, PIX_KEYS} from '../../fields/pix-key';
import {usdtAddress} from '../../fields/usdt-address';
import {problem} from '../../language';

export const PAYOUT_METHODS = ['pix', 'usdt'] as const;

/** The held money of one session. */
const release = v.object({
  tableId: v.string(),
  sessionId: v.string(),
  amountCents: v.number(),
  /** `window` is the 48 h in which players may report a problem. */
  waitsOn: v.picklist(['session', 'confirmation', 'window', 'dispute']),
  /** Supposes that the GM confirms as soon as they can. Null in a dispute. */
  expectedAt: v.nullable(instant),
});

const wallet = v.object({
  heldCents: v.number(),
  availableCents: v.number(),
  sendingCents: v.number(),
  paidOutCents: v.number(),
  nextRelease: v.nullable(release),
  /** The parts of `heldCents` that wait on the GM, and on an operator. */
  unconfirmedCents: v.number(),
  disputedCents: v.number(),
  payoutMethod: v.nullable(v.picklist(PAYOUT_METHODS)),
  pixKeyKind: v.nullable(v.picklist(PIX_KEY_KINDS)),
  pixKey: v.nullable(v.string()),
  usdtAddress: v.nullable(v.string()),
  autoWithdraw: v.boolean(),
  /** Set while a change of destination holds payouts back. */
  delayedUntil: v.nullable(instant),
});
export type Wallet = v.InferOutput<typeof wallet>;

export const getWallet = endpoint({
  method: 'GET',
  path: '/wallet',
  summary: "A GM's balances and payout settings",
  reply: wallet,
});

/** What is left out, or null, stays as it is. */
export const walletChange = v.pipe(
  v.object({
    payoutMethod: v.nullish(v.picklist(PAYOUT_METHODS)),
    pixKeyKind: v.nullish(v.picklist(PIX_KEY_KINDS)),
    pixKey: v.nullish(v.string()),
    usdtAddress: v.nullish(usdtAddress),
    autoWithdraw: v.nullish(v.boolean()),
    code: v.nullish(emailedCode),
  }),
  // The kind is never guessed: about one mobile number in a hundred is also a valid CPF.
  v.forward(
    v.check(
      ({pixKey, pixKeyKind}) => !pixKey || Boolean(pixKeyKind),
      problem('Escolha o tipo da chave PIX.', 'Choose the kind of PIX key.'),
    ),
    ['pixKeyKind'],
  ),
  v.rawTransform(
    ({dataset: {value: input}, config: {lang}, addIssue, NEVER}) => {
      if (!input.pixKeyKind) {
        return {...input, pixKey: undefined};
      }
      const value = input.pixKey ?? '';
      const key = v.safeParse(PIX_KEYS[input.pixKeyKind], value, {
        lang,
        abortPipeEarly: true,
      });
      if (key.success) {
        return {...input, pixKey: key.output};
      }
      addIssue({
        message: key.issues[0].message,
        path: [{type: 'object', origin: 'value', input, key: 'pixKey', value}],
      });
      return NEVER;
    },
  ),
);
export type WalletChange = Partial<v.InferOutput<typeof walletChange>>;

export const saveWallet = endpoint({
  method: 'PUT',
  path: '/wallet',
  summary:
    'Set the destination or automatic withdrawal; changing a destination takes an e-mailed code',
  body: walletChange,
  reply: wallet,
});

export const requestDestinationCode = endpoint({
  method: 'POST',
  path: '/wallet/code',
  summary: 'E-mail the code that a change of destination takes',
});
