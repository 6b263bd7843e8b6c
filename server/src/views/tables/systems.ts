import {sql} from 'kysely';
import {nameKey} from '../../catalog/name-key';
import {keysStartingLike, systemKey} from '../../catalog/system-key';
import type {Db} from '../../db/connection';
import {LAST_CHARACTER, PAGE_SIZE} from '../page';

/** With nothing typed, only the seeded systems: what users add shows when it is searched for. */
export const findSystems = async (db: Db, typed: string) => {
  const key = nameKey(typed);
  const exact = systemKey(typed);
  const {rows} = await sql<{id: string; name: string}>`
    select id, name from game_systems
    where id = any(array(
      select id from game_systems where position is not null and strpos(key, ${key}) > 0
      union all
      select id from game_systems where key = any(${[exact, ...keysStartingLike(typed)]})
      union all
      (select system_id from system_endings
       where ending between ${key} and ${key && key + LAST_CHARACTER}
       order by ending limit ${sql.lit(PAGE_SIZE)})))
    order by key = ${exact} desc, position, key
    limit ${sql.lit(PAGE_SIZE)}`.execute(db);
  return rows;
};
