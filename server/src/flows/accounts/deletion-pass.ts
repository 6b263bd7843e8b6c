import {timingSafeEqual} from 'node:crypto';
import {addMinutes} from 'date-fns/addMinutes';
import type {Language} from '@vairolar/core/language';
import type {Context} from '../../context';
import {CODE_EXPIRED} from '../../rules/accounts/code-reasons';
import {refuseIf} from '../../rules/refusal';
import {sendCode, spendCode} from '../../steps/accounts/emailed-codes';
import {keyedHash} from '../../db/keyed-hash';
import {hashToken} from '../../steps/accounts/tokens';

const PASS_MIN = 30;

// Not a token: a suspended user may delete their account, but do nothing else.
const passFor = (ctx: Context, userId: string, until: number) => {
  const signature = keyedHash(ctx, `deletion pass ${userId} ${until}`);
  return `${userId}.${until}.${signature.toString('base64url')}`;
};

/** Does the same whether or not the account exists. */
export const requestDeletionCode = (
  ctx: Context,
  email: string,
  language: Language,
) => sendCode(ctx, {email, purpose: 'deletion'}, language);

/** Trades a code for leave to delete that address's account, if it has one. */
export const issueDeletionPass = async (
  ctx: Context,
  email: string,
  code: string,
) => {
  await spendCode(ctx, {email, purpose: 'deletion'}, code);
  const user = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return (
    user &&
    passFor(ctx, user.id, addMinutes(ctx.clock.now(), PASS_MIN).getTime())
  );
};

export const holderOfPass = (ctx: Context, pass: string) => {
  const [userId = '', until] = pass.split('.');
  const genuine = passFor(ctx, userId, Number(until));
  const isLive =
    timingSafeEqual(hashToken(pass), hashToken(genuine)) &&
    Number(until) > ctx.clock.now().getTime();
  refuseIf(!isLive && CODE_EXPIRED);
  return ctx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
};
