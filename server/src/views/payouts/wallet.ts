import type {Context} from '../../context';
import {readReleases} from './releases';

const UNOPENED = {
  heldCents: 0,
  availableCents: 0,
  sendingCents: 0,
  paidOutCents: 0,
  payoutMethod: null,
  pixKeyKind: null,
  pixKey: null,
  usdtAddress: null,
  autoWithdraw: false,
  delayedUntil: null,
};

export const readWallet = async (ctx: Context, gmId: string) => {
  const {delayedUntil, ...wallet} =
    (await ctx.db
      .selectFrom('wallets')
      .selectAll()
      .where('gmId', '=', gmId)
      .executeTakeFirst()) ?? UNOPENED;
  return {
    ...wallet,
    ...(await readReleases(ctx, gmId)),
    delayedUntil:
      delayedUntil && delayedUntil > ctx.clock.now() ? delayedUntil : null,
  };
};
