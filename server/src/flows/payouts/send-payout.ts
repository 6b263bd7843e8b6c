import type {Context} from '../../context';
import type {Db} from '../../db/connection';
import {transact, type Work} from '../../db/transaction';
import {destinationOf} from '../../money/destination';
import {orderOf, usdtFor} from '../../money/payout-order';
import {
  lockWallet,
  settlePayout,
  type LockedWallet,
  type Payout,
  type PayoutEnding,
} from '../../money/payouts';
import {askProvider} from '../../money/provider';

const findQueued = (db: Db, id: string) =>
  db
    .selectFrom('payouts')
    .selectAll()
    .where('id', '=', id)
    .where('status', '=', 'queued')
    .executeTakeFirst();

/** Changes the payout as it now is, unless another process has settled it meanwhile. */
const whileQueued = <Result>(
  ctx: Context,
  {id, gmId}: Payout,
  change: (work: Work, payout: Payout, wallet: LockedWallet) => Promise<Result>,
) =>
  transact(ctx, async work => {
    const wallet = await lockWallet(work, gmId);
    const payout = await findQueued(work.db, id);
    return payout && change(work, payout, wallet);
  });

const settle = (ctx: Context, seen: Payout, ending: PayoutEnding) =>
  whileQueued(ctx, seen, (work, payout, wallet) =>
    settlePayout(work, wallet, payout, ending),
  );

const isDelayed = ({now}: Work, {delayedUntil}: LockedWallet) =>
  delayedUntil !== null && delayedUntil > now;

const mustWait = (work: Work, wallet: LockedWallet) =>
  wallet.suspendedAt !== null || isDelayed(work, wallet);

const quoteFor = async (ctx: Context, {network, orderedAt}: Payout) =>
  network && !orderedAt
    ? askProvider(ctx, ({payouts}) => payouts.quote(network))
    : ({outcome: 'done', rateMillionths: null} as const);

/** Commits the destination and the quote, once. Answers the payout if it may be sent now. */
const commitOrder = async (ctx: Context, seen: Payout) => {
  const quote = await quoteFor(ctx, seen);
  return whileQueued(ctx, seen, async (work, payout, wallet) => {
    if (mustWait(work, wallet) || payout.network !== seen.network) {
      return null;
    }
    if (payout.orderedAt) {
      return payout;
    }
    if (quote.outcome === 'rejected') {
      await settlePayout(work, wallet, payout, {
        status: 'failed',
        failure: quote.reason,
      });
    }
    if (quote.outcome !== 'done') {
      return null;
    }
    const {rateMillionths} = quote;
    return work.db
      .updateTable('payouts')
      .set({
        destination: destinationOf(wallet).destination,
        rateMillionths,
        usdtMillionths:
          rateMillionths && usdtFor(payout.amountCents, rateMillionths),
        orderedAt: work.now,
      })
      .where('id', '=', payout.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
};

const lookUp = (ctx: Context, {providerRef}: Payout) =>
  askProvider(ctx, ({payouts}) => payouts.get(providerRef));

// Asked before the quote too, so that a payout that must wait is not quoted over and over.
const postpone = (ctx: Context, seen: Payout) =>
  whileQueued(ctx, seen, async (work, {id}, wallet) => {
    if (isDelayed(work, wallet)) {
      await work.db
        .updateTable('payouts')
        .set({checkAt: wallet.delayedUntil})
        .where('id', '=', id)
        .execute();
    }
    return mustWait(work, wallet);
  });

const send = async (ctx: Context, seen: Payout) => {
  const payout = !(await postpone(ctx, seen)) && (await commitOrder(ctx, seen));
  if (!payout) {
    return null;
  }
  const order = orderOf(payout);
  const answer = await askProvider(ctx, ({payouts}) => payouts.send(order));
  if (answer.outcome !== 'rejected') {
    return answer;
  }
  // What was rejected may be only the repeat of an order that went through.
  const afterwards = await lookUp(ctx, payout);
  return afterwards.outcome === 'missing' ? answer : afterwards;
};

/** Carries a payout on. While it is held back, pending or unknown it simply falls due again. */
export const sendPayout = async (ctx: Context, id: string) => {
  const payout = await findQueued(ctx.db, id);
  if (!payout) {
    return;
  }
  const known = payout.orderedAt && (await lookUp(ctx, payout));
  const answer =
    known && known.outcome !== 'missing' ? known : await send(ctx, payout);
  if (answer?.outcome === 'done') {
    await settle(ctx, payout, {
      status: 'sent',
      externalRef: answer.externalRef,
    });
  } else if (answer?.outcome === 'rejected') {
    await settle(ctx, payout, {status: 'failed', failure: answer.reason});
  }
};
