import {timingSafeEqual} from 'node:crypto';
import type {Context} from '../../context';
import {notFound} from '../../db/find';
import {keyedHash} from '../../db/keyed-hash';
import {NOT_FOUND, refuseIf} from '../../rules/refusal';

export const SIGNATURE_LENGTH = 32;

const readOwner = async (ctx: Context, userId: string) => {
  const {language, count} = await ctx.db
    .selectFrom('users')
    .leftJoin('calendarResets', 'calendarResets.userId', 'users.id')
    .select(['language', 'count'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
  const signature = keyedHash(ctx, `calendar ${userId} ${count ?? 0}`)
    .toString('hex')
    .slice(0, SIGNATURE_LENGTH);
  return {id: userId, language, signature};
};

export const readFeedLink = async (ctx: Context, userId: string) => {
  const {signature} = await readOwner(ctx, userId);
  return {
    url: `${ctx.settings.PUBLIC_URL}/calendar/${userId}/${signature}.ics`,
  };
};

export const ownerOfFeedLink = async (
  ctx: Context,
  {userId, signature}: {userId: string; signature: string},
) => {
  const owner = await readOwner(ctx, userId);
  refuseIf(
    !timingSafeEqual(Buffer.from(signature), Buffer.from(owner.signature)) &&
      NOT_FOUND,
  );
  return owner;
};
