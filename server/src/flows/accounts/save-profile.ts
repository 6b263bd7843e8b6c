import type {Updateable} from 'kysely';
import type {NoticeTopic, ProfileForm} from '@vairolar/core/api/accounts';
import type {Language} from '@vairolar/core/language';
import {slotMaskOf} from '@vairolar/core/rules/slots';
import {styleMaskOf} from '@vairolar/core/rules/styles';
import type {Context} from '../../context';
import {notFound} from '../../db/find';
import type {Users} from '../../db/schema';
import {knownCity, requireKnownSystems} from '../../steps/known-choices';

const updateUser = (
  {db, clock}: Context,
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
