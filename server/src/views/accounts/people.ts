import {tzOffset} from '@date-fns/tz';
import type {NoticeTopic} from '@vairolar/core/api/accounts/accounts';
import {availabilityOf} from '@vairolar/core/rules/slots';
import {stylesOf} from '@vairolar/core/rules/styles';
import {cityById} from '../../catalog/cities';
import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import type {Row} from '../../db/connection';

type User = Row<'users'>;

export const toPerson = (
  {settings}: Context,
  {
    id,
    displayName,
    avatarId,
    isFounder,
  }: Pick<User, 'id' | 'displayName' | 'avatarId' | 'isFounder'>,
) => ({
  id,
  displayName,
  isFounder,
  avatarUrl: avatarId && `${settings.PUBLIC_URL}/avatars/${avatarId}`,
});

/** Reads the systems of all these users at once, and answers how to show each one's public profile. */
export const profileMaker = async (ctx: Context, users: User[]) => {
  const systems = await ctx.db
    .selectFrom('gameSystems')
    .select(['id', 'name'])
    .where('id', '=', anyOf(users.flatMap(user => user.systemIds)))
    .execute();
  return (user: User) => ({
    ...toPerson(ctx, user),
    level: user.level,
    gameSystems: user.systemIds.flatMap(id =>
      systems.filter(system => system.id === id),
    ),
    styles: stylesOf(user.styleMask),
    createdAt: user.createdAt,
  });
};

export const readProfile = async (ctx: Context, user: User) =>
  (await profileMaker(ctx, [user]))(user);

export const readMe = async (ctx: Context, user: User) => ({
  ...(await readProfile(ctx, user)),
  email: user.email ?? '',
  cityId: user.cityId,
  city: cityById(user.cityId ?? '') ?? null,
  utcOffsetMin: tzOffset(user.timeZone, ctx.clock.now()),
  systems: user.systemIds,
  availability: availabilityOf(user.slotMask),
  language: user.language,
  mutedTopics: user.mutedTopics as NoticeTopic[],
});
