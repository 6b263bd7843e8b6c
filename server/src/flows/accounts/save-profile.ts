import {randomUUID} from 'node:crypto';
import type {Updateable} from 'kysely';
import type {
  NoticeTopic,
  ProfileForm,
} from '@vairolar/core/api/accounts/accounts';
import type {Language} from '@vairolar/core/language';
import {slotMaskOf} from '@vairolar/core/rules/slots';
import {styleMaskOf} from '@vairolar/core/rules/styles';
import type {Context} from '../../context';
import {notFound} from '../../db/find';
import type {Users} from '../../db/schema';
import {transact} from '../../db/transaction';
import {avatarFrom} from '../../steps/accounts/avatar-picture';
import {knownCity, requireKnownSystems} from '../../steps/known-choices';

const updateUser = (
  {db, clock}: Pick<Context, 'db' | 'clock'>,
  userId: string,
  change: Updateable<Users>,
) =>
  db
    .updateTable('users')
    .set({...change, lastActiveAt: clock.now()})
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);

export const saveProfile = async (
  ctx: Context,
  userId: string,
  form: ProfileForm,
) => {
  const city = knownCity(form.cityId, 'cityId');
  await requireKnownSystems(ctx.db, form.systems, 'systems');
  return updateUser(ctx, userId, {
    displayName: form.displayName,
    cityId: city.id,
    timeZone: city.timeZone,
    level: form.level,
    systemIds: form.systems,
    styleMask: styleMaskOf(form.styles),
    slotMask: slotMaskOf(form.availability),
  });
};

export const savePreferences = (
  ctx: Context,
  userId: string,
  preferences: {language?: Language; mutedTopics?: NoticeTopic[]},
) => updateUser(ctx, userId, preferences);

/** Null removes the avatar. */
export const saveAvatar = async (
  ctx: Context,
  userId: string,
  file: Buffer | null,
) => {
  const avatar = file && {
    id: randomUUID(),
    userId,
    jpeg: await avatarFrom(file),
  };
  return transact(ctx, async ({db}) => {
    const user = await updateUser({db, clock: ctx.clock}, userId, {
      avatarId: avatar?.id ?? null,
    });
    await db.deleteFrom('avatars').where('userId', '=', userId).execute();
    if (avatar) {
      await db.insertInto('avatars').values(avatar).execute();
    }
    return user;
  });
};
