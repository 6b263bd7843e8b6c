import type {Language} from '@vairolar/core/language';
import type {Context} from '../../context';
import {transact} from '../../db/transaction';
import {reason, refuseIf} from '../../rules/refusal';
import {sendCode, spendCode} from '../../steps/accounts/emailed-codes';
import {leftWhileSuspended} from '../../steps/accounts/lasting-suspension';
import {hashToken, newToken} from '../../steps/accounts/tokens';

const suspended = (contact: string) =>
  reason(
    403,
    'suspended',
    `Esta conta está suspensa. Fale com ${contact}.`,
    `This account is suspended. Write to ${contact}.`,
  );

/** Does the same whether or not the account exists. */
export const requestSignInCode = (
  ctx: Context,
  email: string,
  language: Language,
) => sendCode(ctx, {email, purpose: 'sign_in'}, language);

export const signIn = async (
  ctx: Context,
  email: string,
  code: string,
  language: Language,
) => {
  await spendCode(ctx, {email, purpose: 'sign_in'}, code);
  return transact(ctx, async work => {
    const {db, now} = work;
    const user = await db
      .insertInto('users')
      .values({email, language, createdAt: now, lastActiveAt: now})
      .onConflict(conflict =>
        conflict
          .column('email')
          .where('deletedAt', 'is', null)
          .doUpdateSet({language, lastActiveAt: now}),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    const isSuspended =
      user.suspendedAt ?? (await leftWhileSuspended(ctx, work, email));
    refuseIf(isSuspended && suspended(ctx.settings.COMPANY_CONTACT));
    const token = newToken();
    await db
      .insertInto('tokens')
      .values({hash: hashToken(token), userId: user.id, lastUsedAt: now})
      .execute();
    return {token, user};
  });
};
