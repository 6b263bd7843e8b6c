import {subDays} from 'date-fns/subDays';
import {subHours} from 'date-fns/subHours';
import type {Context} from '../../context';
import {prepared} from '../../db/prepared';
import {Refusal, SIGNED_OUT} from '../../rules/refusal';
import type {Viewer} from '../../rules/accounts/viewer';
import {hashToken, TOKEN_IDLE_DAYS} from '../../steps/accounts/tokens';

const findTokenOwner = prepared({hash: 'bytea'}, (input, db) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .selectAll('users')
    .select('tokens.lastUsedAt')
    .where('tokens.hash', '=', input.hash),
);

export const authenticate = async (
  ctx: Context,
  token: string,
): Promise<Viewer> => {
  const {db} = ctx;
  const now = ctx.clock.now();
  const tokenHash = hashToken(token);
  const [owner] = await findTokenOwner(ctx, {hash: tokenHash});
  if (!owner || owner.lastUsedAt <= subDays(now, TOKEN_IDLE_DAYS)) {
    throw new Refusal(SIGNED_OUT);
  }
  const {lastUsedAt, ...user} = owner;
  // Once an hour is exact enough, and keeps reads free of writes.
  if (lastUsedAt < subHours(now, 1)) {
    await db
      .updateTable('tokens')
      .set({lastUsedAt: now})
      .where('hash', '=', tokenHash)
      .execute();
    await db
      .updateTable('users')
      .set({lastActiveAt: now})
      .where('id', '=', user.id)
      .execute();
  }
  return {...user, tokenHash};
};
