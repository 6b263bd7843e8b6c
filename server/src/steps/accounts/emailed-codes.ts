import {randomInt} from 'node:crypto';
import {addMinutes} from 'date-fns/addMinutes';
import {CODE_LENGTH} from '@vairolar/core/fields/email';
import type {Language} from '@vairolar/core/language';
import type {Context} from '../../context';
import {lockName} from '../../db/lock-name';
import type {CodePurpose} from '../../db/schema';
import {transact, type Work} from '../../db/transaction';
import {codeLetter} from '../../notices/code-letter';
import * as no from '../../rules/accounts/code-reasons';
import {Refusal, refuseIf} from '../../rules/refusal';
import {keyedHash} from '../../db/keyed-hash';

const LIFE_MIN = 10;
const MAX_WRONG_TRIES = 5;
// Using a code clears the count, so these bound only codes that nobody typed.
const SEND_LIMITS = [
  {times: 5, minutes: 15},
  {times: 20, minutes: 24 * 60},
];

type Addressee = {email: string; purpose: CodePurpose};

const secondsToWait = (sent: {createdAt: Date}[], now: Date) => {
  const ages = sent
    .map(row => (now.getTime() - row.createdAt.getTime()) / 1000)
    .sort((one, other) => one - other);
  return Math.max(
    ...SEND_LIMITS.map(({times, minutes}) =>
      Math.ceil(minutes * 60 - (ages[times - 1] ?? Infinity)),
    ),
  );
};

const lockCodes = async (
  ctx: Context,
  work: Work,
  {email, purpose}: Addressee,
) => {
  const emailHash = keyedHash(ctx, `${purpose} ${email}`);
  await lockName(work, emailHash.toString('hex'));
  const sent = await work.db
    .selectFrom('emailedCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .execute();
  const live = sent.filter(row => row.expiresAt > work.now);
  // All live codes share one count of wrong tries.
  const wrongTries = Math.max(0, ...live.map(row => row.wrongTries));
  return {emailHash, sent, live, wrongTries};
};

export const sendCode = async (
  ctx: Context,
  to: Addressee,
  language: Language,
) => {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const {id} = await transact(ctx, async work => {
    const {db, now} = work;
    const {emailHash, sent, wrongTries} = await lockCodes(ctx, work, to);
    const retryAfterSeconds = secondsToWait(sent, now);
    if (retryAfterSeconds > 0) {
      throw new Refusal(no.TOO_MANY_CODES, {retryAfterSeconds});
    }
    return db
      .insertInto('emailedCodes')
      .values({
        emailHash,
        purpose: to.purpose,
        codeHash: keyedHash(ctx, `${to.email} ${code}`),
        wrongTries,
        createdAt: now,
        expiresAt: addMinutes(now, LIFE_MIN),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  // Sent at once rather than queued, so that the code itself is never stored.
  const outcome = await ctx.mail
    .send({to: to.email, ...codeLetter(code, to.purpose, language)})
    .catch(async err => {
      ctx.log.error({code: err.code}, 'a code could not be mailed');
      await ctx.db
        .deleteFrom('emailedCodes')
        .where('id', '=', id)
        .where('wrongTries', '=', 0)
        .execute();
    });
  refuseIf(
    outcome === 'refused' ? no.MAILBOX_REFUSED : !outcome && no.MAIL_DOWN,
  );
};

/** Uses a code up, or refuses. It commits on its own, so that a wrong try stays counted. */
export const spendCode = async (ctx: Context, to: Addressee, code: string) =>
  refuseIf(
    await transact(ctx, async work => {
      const {db, now} = work;
      const {emailHash, live, wrongTries} = await lockCodes(ctx, work, to);
      const codeHash = keyedHash(ctx, `${to.email} ${code}`);
      if (live.some(row => row.codeHash.equals(codeHash))) {
        await db
          .deleteFrom('emailedCodes')
          .where('emailHash', '=', emailHash)
          .execute();
        return null;
      }
      const isLastTry = wrongTries + 1 >= MAX_WRONG_TRIES;
      await db
        .updateTable('emailedCodes')
        .set({
          wrongTries: wrongTries + 1,
          expiresAt: isLastTry ? now : undefined,
        })
        .where('emailHash', '=', emailHash)
        .where('expiresAt', '>', now)
        .execute();
      return (
        (live.length === 0 && no.CODE_EXPIRED) ||
        (isLastTry ? no.OUT_OF_TRIES : no.WRONG_CODE)
      );
    }),
  );
