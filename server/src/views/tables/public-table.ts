import {stylesOf} from '@vairolar/core/rules/styles';
import {cityById} from '../../catalog/cities';
import type {Db} from '../../db/connection';

const SESSIONS_SHOWN = 4;

/** What anyone with the link may know, which leaves out even the pin. A suspended GM's tables are not found. */
export const readPublicTable = async (db: Db, now: Date, id: string) => {
  const table = await db
    .selectFrom('gameTables as t')
    .innerJoin('users as gm', 'gm.id', 't.gmId')
    .innerJoin('gameSystems as s', 's.id', 't.systemId')
    .select([
      't.id',
      't.title',
      't.description',
      't.systemId',
      't.styleMask',
      't.district',
      't.cityId',
      't.venue',
      't.timeZone',
      't.repeat',
      't.status',
      't.seats',
      't.seatsTaken',
      't.priceCents',
      't.beginnersWelcome',
      't.contentNotes',
      't.unlisted',
      's.name as systemName',
      'gm.displayName as gmName',
    ])
    .where('t.id', '=', id)
    .where('gm.suspendedAt', 'is', null)
    .executeTakeFirst();
  if (!table) {
    return undefined;
  }
  const sessions = await db
    .selectFrom('sessions')
    .select('startsAt')
    .where('tableId', '=', id)
    .where('startsAt', '>', now)
    .where('status', '=', 'scheduled')
    .orderBy('startsAt')
    .limit(SESSIONS_SHOWN)
    .execute();
  return {
    ...table,
    styles: stylesOf(table.styleMask),
    city: cityById(table.cityId ?? ''),
    starts: sessions.map(session => session.startsAt),
  };
};

export type PublicTable = NonNullable<
  Awaited<ReturnType<typeof readPublicTable>>
>;
