import type {Context} from '../../context';
import {notFound} from '../../db/find';
import {transact} from '../../db/transaction';
import {reason, refuseIf} from '../../rules/refusal';
import {separate} from '../../steps/trust/separate';

const OWN_ACCOUNT = reason(
  409,
  'own_account',
  'Não dá para bloquear a própria conta.',
  'You cannot block yourself.',
);

export const blockPerson = async (
  ctx: Context,
  blockerId: string,
  blockedId: string,
) => {
  refuseIf(blockerId === blockedId && OWN_ACCOUNT);
  await transact(ctx, async work => {
    await work.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', blockedId)
      .executeTakeFirstOrThrow(notFound);
    await work.db
      .insertInto('blocks')
      .values({blockerId, blockedId, createdAt: work.now})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await separate(work, blockerId, blockedId);
  });
  // A table opened meanwhile was not locked, and may have taken a request before the block showed.
  await transact(ctx, work => separate(work, blockerId, blockedId));
};

export const unblockPerson = (
  {db}: Context,
  blockerId: string,
  blockedId: string,
) =>
  db
    .deleteFrom('blocks')
    .where(eb => eb.and({blockerId, blockedId}))
    .execute();
