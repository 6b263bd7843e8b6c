import type {NotNull} from 'kysely';
import type {Context} from '../../context';
import {notFound} from '../../db/find';

/**
 * Only while a profile shows it, so one that an operator took down is gone.
 * An open report's copy has an id of its own, which only operators are given.
 */
export const readAvatar = async ({db}: Context, id: string) => {
  const {jpeg} = await db
    .selectFrom('avatars')
    .innerJoin('users', 'users.id', 'avatars.userId')
    .select('jpeg')
    .where('avatars.id', '=', id)
    .where('users.avatarId', '=', id)
    .unionAll(
      db
        .selectFrom('exhibits')
        .select('jpeg')
        .where('id', '=', id)
        .where('jpeg', 'is not', null)
        .$narrowType<{jpeg: NotNull}>(),
    )
    .executeTakeFirstOrThrow(notFound);
  return jpeg;
};
