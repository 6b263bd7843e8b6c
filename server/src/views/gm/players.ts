import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import {toPerson} from '../accounts/people';

/** In order of name, so that a list keeps its order as statuses change. */
export const readPlayers = async (ctx: Context, userIds: string[]) => {
  const users = await ctx.db
    .selectFrom('users')
    .select(['id', 'displayName', 'avatarId', 'isFounder'])
    .where('id', '=', anyOf(userIds))
    .orderBy('displayName')
    .orderBy('id')
    .execute();
  return users.map(user => toPerson(ctx, user));
};
