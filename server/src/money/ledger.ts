import type {Account} from '../db/schema';
import type {Work} from '../db/transaction';

type Transfer = {
  /** Unique. Rival outcomes share a key, so only one of them can ever be written. */
  key: string;
  from: Account;
  to: Account;
  cents: number;
  /** Whose held, available or sending account is meant. */
  gmId?: string;
};

export const openWallet = ({db}: Work, gmId: string) =>
  db
    .insertInto('wallets')
    .values({gmId})
    .onConflict(conflict => conflict.doNothing())
    .execute();

/** The only code that moves a balance. */
export const transfer = async (
  work: Work,
  {key, from, to, cents, gmId}: Transfer,
) => {
  if (cents === 0) {
    return;
  }
  await work.db
    .insertInto('transfers')
    .values({
      key,
      fromAccount: from,
      toAccount: to,
      cents,
      gmId,
      createdAt: work.now,
    })
    .execute();
  if (!gmId) {
    return;
  }
  const change = (account: Account) =>
    (Number(to === account) - Number(from === account)) * cents;
  const paidOut = from === 'sending' && to === 'outside' ? cents : 0;
  await openWallet(work, gmId);
  await work.db
    .updateTable('wallets')
    .set(eb => ({
      heldCents: eb('heldCents', '+', change('held')),
      availableCents: eb('availableCents', '+', change('available')),
      sendingCents: eb('sendingCents', '+', change('sending')),
      paidOutCents: eb('paidOutCents', '+', paidOut),
    }))
    .where('gmId', '=', gmId)
    .execute();
};
