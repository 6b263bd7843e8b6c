import type {Context} from '../../context';
import {notFound} from '../../db/find';

/** Only while a profile shows it, so one that an operator took down is gone. */
export const readAvatar = async ({db}: Context, id: string) => {
  const {jpeg} = await db
    .selectFrom('avatars')
    .innerJoin('users', 'users.id', 'avatars.userId')
    .select('jpeg')
    .where('avatars.id', '=', id)
    .where('users.avatarId', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return jpeg;
};
