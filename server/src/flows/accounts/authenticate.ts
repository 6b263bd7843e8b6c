import {subDays} from 'date-fns/subDays';
import {subHours} from 'date-fns/subHours';
import type {Context} from '../../context';
import {reason, Refusal} from '../../rules/refusal';
import type {Viewer} from '../../rules/viewer';
import {hashToken, TOKEN_IDLE_DAYS} from '../../steps/accounts/tokens';

const SIGNED_OUT = reason(
  401,
  'signed_out',
  'Entre de novo para continuar.',
  'Sign in again to continue.',
);

export const authenticate = async (
  {db, clock}: Context,
  token: string,
): Promise<Viewer> => {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const {lastUsedAt, ...user} = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .selectAll('users')
    .select('tokens.lastUsedAt')
    .where('tokens.hash', '=', tokenHash)
    .where('tokens.lastUsedAt', '>', subDays(now, TOKEN_IDLE_DAYS))
    .executeTakeFirstOrThrow(() => new Refusal(SIGNED_OUT));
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
