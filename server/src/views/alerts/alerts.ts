import type {InferResult} from 'kysely';
import {cityById} from '../../catalog/cities';
import type {Db} from '../../db/connection';
import {notFound} from '../../db/find';

const alertRows = (db: Db) =>
  db
    .selectFrom('alerts as a')
    .leftJoin('gameSystems as s', 's.id', 'a.systemId')
    .selectAll('a')
    .select('s.name as systemName');

const toAlert = (row: InferResult<ReturnType<typeof alertRows>>[number]) => ({
  ...row,
  system:
    row.systemId && row.systemName
      ? {id: row.systemId, name: row.systemName}
      : null,
  city: cityById(row.cityId ?? '') ?? null,
});

export const readAlerts = async (db: Db, userId: string) => {
  const rows = await alertRows(db)
    .where('a.userId', '=', userId)
    .orderBy('a.number', 'desc')
    .execute();
  return rows.map(toAlert);
};

export const readAlert = async (db: Db, id: string) =>
  toAlert(
    await alertRows(db)
      .where('a.id', '=', id)
      .executeTakeFirstOrThrow(notFound),
  );
