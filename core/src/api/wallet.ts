import * as v from 'valibot';
import {endpoint} from '../endpoint';

export const wallet = v.object({
  heldCents: v.number(),
  availableCents: v.number(),
  sendingCents: v.number(),
  paidOutCents: v.number(),
});
export type Wallet = v.InferOutput<typeof wallet>;

export const getWallet = endpoint({
  method: 'GET',
  path: '/wallet',
  summary: "A GM's balances",
  reply: wallet,
});
