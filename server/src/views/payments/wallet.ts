import type {Context} from '../../context';

const EMPTY = {
  heldCents: 0,
  availableCents: 0,
  sendingCents: 0,
  paidOutCents: 0,
};

export const readWallet = async ({db}: Context, gmId: string) =>
  (await db
    .selectFrom('wallets')
    .selectAll()
    .where('gmId', '=', gmId)
    .executeTakeFirst()) ?? EMPTY;
