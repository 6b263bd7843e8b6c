import {maskOf} from '@vairolar/core/rules/masks';
import {cityById} from '../../../server/src/catalog/cities';
import {CITIES, FRIDAY_EVENING} from '../../support/server/forms';

const COMBAT = 2;

/** Many players of D&D in one statement. Answers their ids. */
export const crowd = async (
  world,
  count,
  {slots = [FRIDAY_EVENING], cityId = CITIES.saoPaulo, ...changes} = {},
) => {
  const now = world.clock.now();
  const users = await world.db
    .insertInto('users')
    .values(
      Array(count).fill({
        displayName: 'Figurante',
        cityId,
        timeZone: cityById(cityId).timeZone,
        systemIds: ['dnd5e'],
        styleMask: COMBAT,
        slotMask: maskOf(slots),
        language: 'pt',
        createdAt: now,
        lastActiveAt: now,
        ...changes,
      }),
    )
    .returning('id')
    .execute();
  return users.map(user => user.id);
};

export const block = (world, blockerId, blockedId) =>
  world.db
    .insertInto('blocks')
    .values({blockerId, blockedId, createdAt: world.clock.now()})
    .execute();
