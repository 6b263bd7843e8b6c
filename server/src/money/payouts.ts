import type {Row} from '../db/connection';
import type {Work} from '../db/transaction';
import {tell} from '../notices/tell';
import {ID_TAKEN, Refusal} from '../rules/refusal';
import {destinationOf} from './destination';
import {openWallet, transfer} from './ledger';
import {newProviderRef} from './provider';

export type Payout = Row<'payouts'>;

/** Every change to a GM's payouts or destination takes this lock first. */
export const lockWallet = async (work: Work, gmId: string) => {
  await openWallet(work, gmId);
  return work.db
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'wallets.gmId')
    .selectAll('wallets')
    .select(['users.suspendedAt', 'users.deletedAt'])
    .where('gmId', '=', gmId)
    .forNoKeyUpdate('wallets')
    .executeTakeFirstOrThrow();
};

export type LockedWallet = Awaited<ReturnType<typeof lockWallet>>;

/** Takes an amount out of a locked wallet's available balance, to be sent after the commit. */
export const queuePayout = async (
  work: Work,
  wallet: Row<'wallets'>,
  request: Pick<Payout, 'amountCents' | 'origin'> & {id?: string},
) => {
  const {gmId} = wallet;
  const payout = await work.db
    .insertInto('payouts')
    .values({
      ...request,
      ...destinationOf(wallet).shown,
      gmId,
      providerRef: newProviderRef(),
      createdAt: work.now,
      checkAt: work.now,
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal(ID_TAKEN));
  await transfer(work, {
    key: `queue:${payout.providerRef}`,
    from: 'available',
    to: 'sending',
    cents: payout.amountCents,
    gmId,
  });
  work.afterCommit(ctx => ctx.wake('payouts'));
  return payout;
};

export type PayoutEnding =
  {status: 'sent'; externalRef: string} | {status: 'failed'; failure: string};

/** Both endings use the same key, so the ledger itself refuses a second one. */
export const settlePayout = async (
  work: Work,
  {gmId, deletedAt}: LockedWallet,
  {id, providerRef, amountCents}: Payout,
  ending: PayoutEnding,
) => {
  await work.db
    .updateTable('payouts')
    .set({...ending, destination: null, settledAt: work.now, checkAt: null})
    .where('id', '=', id)
    .execute();
  await transfer(work, {
    key: `payout:${providerRef}`,
    from: 'sending',
    to: ending.status === 'sent' ? 'outside' : 'available',
    cents: amountCents,
    gmId,
  });
  const failed = deletedAt ? 'last_payout_failed' : 'payout_failed';
  await tell(work, [gmId], ending.status === 'sent' ? 'payout_sent' : failed, {
    amountCents,
  });
};
