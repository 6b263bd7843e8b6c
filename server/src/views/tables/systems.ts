import {nameKey} from '../../catalog/name-key';
import {keysStartingLike, systemKey} from '../../catalog/system-key';
import {anyOf} from '../../db/any-of';
import type {Db} from '../../db/connection';

const MAX_FOUND = 30;

/** With nothing typed, only the seeded systems: what users add shows when it is searched for. */
export const findSystems = (db: Db, typed: string) => {
  const key = nameKey(typed);
  const exact = systemKey(typed);
  return db
    .selectFrom('gameSystems')
    .select(['id', 'name'])
    .where(eb =>
      key
        ? eb('key', 'like', `%${key}%`).or(
            'key',
            '=',
            anyOf([exact, ...keysStartingLike(typed)]),
          )
        : eb('position', 'is not', null),
    )
    .orderBy(eb => eb('key', '=', exact), 'desc')
    .orderBy('position')
    .orderBy('key')
    .limit(MAX_FOUND)
    .execute();
};
