import {addHours} from 'date-fns/addHours';
import type {Language} from '@vairolar/core/language';
import type {Context} from '../../context';
import {reason, Refusal} from '../../rules/refusal';
import {sendCode, spendCode} from '../../steps/accounts/emailed-codes';
import {hashToken, newToken} from '../../steps/accounts/tokens';

const SHIFT_HOURS = 8;

const BAD_CODE = reason(
  400,
  'wrong_code',
  'Código errado ou vencido. Confira ou peça outro.',
  'That code is wrong or has expired. Check it, or ask for another.',
  'code',
);

/** Does not wait for the mail: neither a refusal nor a delay may tell who is an operator. */
export const requestOperatorCode = (
  ctx: Context,
  email: string,
  language: Language,
) => {
  if (ctx.settings.OPERATOR_EMAILS.includes(email)) {
    sendCode(ctx, {email, purpose: 'operator'}, language).catch(err =>
      ctx.log.warn({err}, "an operator's code was not sent"),
    );
  }
};

/** Answers a token. Every refusal reads the same, since a stranger never has a live code. */
export const signOperatorIn = async (
  ctx: Context,
  email: string,
  code: string,
) => {
  await spendCode(ctx, {email, purpose: 'operator'}, code).catch(error => {
    throw error instanceof Refusal ? new Refusal(BAD_CODE) : error;
  });
  const now = ctx.clock.now();
  const token = newToken();
  await ctx.db
    .insertInto('operatorTokens')
    .values({
      hash: hashToken(token),
      operator: email,
      expiresAt: addHours(now, SHIFT_HOURS),
    })
    .execute();
  return token;
};

/** The address behind a live token, for as long as the settings name it. */
export const operatorWith = async (
  {db, clock, settings}: Context,
  token: string,
) => {
  const row = await db
    .selectFrom('operatorTokens')
    .select('operator')
    .where('hash', '=', hashToken(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  return settings.OPERATOR_EMAILS.find(email => email === row?.operator);
};

export const signOperatorOut = ({db}: Context, token: string) =>
  db
    .deleteFrom('operatorTokens')
    .where('hash', '=', hashToken(token))
    .execute();
