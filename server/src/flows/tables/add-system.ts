import {systemKey} from '../../catalog/system-key';
import type {Context} from '../../context';

/** Answers the system that already goes by this name, however it is spelt, or a new one. */
export const addSystem = async ({db}: Context, name: string) => {
  const key = systemKey(name);
  await db
    .insertInto('gameSystems')
    .values({name, key})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return db
    .selectFrom('gameSystems')
    .select(['id', 'name'])
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
};
