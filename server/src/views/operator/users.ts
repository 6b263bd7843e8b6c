import {sql} from 'kysely';
import * as v from 'valibot';
import {email} from '@vairolar/core/fields/email';
import {cityById} from '../../catalog/cities';
import type {Context} from '../../context';
import {notFound} from '../../db/find';
import {hashOfEmail} from '../../db/keyed-hash';
import {unorderedCents} from '../../db/unordered-payouts';
import {LAST_CHARACTER, PAGE_SIZE, pageOf} from '../page';
import {readActions} from './actions';

const FOLDED_NAME = sql`folded(display_name) collate "C"`;

/** By a whole e-mail address, or by how a name begins. */
export const findUsers = async (ctx: Context, typed: string, skipped = 0) => {
  const users = ctx.db
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'isFounder'])
    .select(['suspendedAt', 'deletedAt'])
    .offset(skipped)
    .limit(PAGE_SIZE + 1);
  const address = v.safeParse(email, typed);
  const found = address.success
    ? users.where(eb =>
        eb.or([
          eb('email', '=', address.output).and('deletedAt', 'is', null),
          // Deleted, with money still on its way.
          eb('email', '=', address.output).and('eraseAt', 'is not', null),
          eb('emailHash', '=', hashOfEmail(ctx, address.output)),
        ]),
      )
    : users
        .where(FOLDED_NAME, '>=', sql`folded(${typed})`)
        .where(FOLDED_NAME, '<', sql`folded(${typed + LAST_CHARACTER})`)
        .orderBy(FOLDED_NAME)
        .orderBy('id');
  return pageOf(typed ? await found.execute() : [], () => skipped + PAGE_SIZE);
};

export const readAccount = async (ctx: Context, userId: string) => {
  const user = await ctx.db
    .selectFrom('users')
    .leftJoin('wallets', 'wallets.gmId', 'users.id')
    .selectAll('users')
    .select(['heldCents', 'availableCents', 'paidOutCents'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  return {...user, city: cityById(user.cityId ?? '')};
};

export const readUserCase = async (ctx: Context, userId: string) => {
  const [user, tables, reports, actions] = await Promise.all([
    readAccount(ctx, userId),
    ctx.db
      .selectFrom('gameTables')
      .select(['id', 'title', 'seatsTaken', 'priceCents', 'nextSessionAt'])
      .where('gmId', '=', userId)
      .where('closedAt', 'is', null)
      .orderBy('nextSessionAt')
      .limit(PAGE_SIZE)
      .execute(),
    ctx.db
      .selectFrom('reports')
      .select(['id', 'subject', 'kind', 'status', 'createdAt'])
      .where('accusedId', '=', userId)
      .orderBy('number', 'desc')
      .limit(PAGE_SIZE)
      .execute(),
    readActions(ctx, {about: ['userId', userId]}),
  ]);
  const lastPayoutCents = user.deletedAt
    ? await unorderedCents(ctx.db, userId)
    : 0;
  return {user, tables, reports, actions, lastPayoutCents};
};
