import {tzOffset} from '@date-fns/tz';
import {sql, type NotNull} from 'kysely';
import type {Point} from '@vairolar/core/rules/geo';
import {cityById} from '../../catalog/cities';
import type {Db} from '../../db/connection';
import {boxAround, kmFrom} from '../../db/finding/distance';

const MAX_PINS = 200;

const pin = () => sql`point(t.pin_lng, t.pin_lat)`;

const pinned = (db: Db) =>
  db
    .selectFrom('gameTables as t')
    .where(sql<boolean>`t.listed and t.format = 'in_person'`);

/** A radius that holds the nearest `count`. The index measures in degrees, so its own nearest only give a bound. */
const radiusHolding = async (db: Db, centre: Point, count: number) => {
  const roughlyNearest = pinned(db)
    .select(kmFrom(centre).as('km'))
    .orderBy(sql`${pin()} <-> point(${centre.lng}, ${centre.lat})`)
    .limit(count);
  const {km} = await db
    .selectFrom(roughlyNearest.as('near'))
    .select(eb => eb.fn.max<number | null>('km').as('km'))
    .executeTakeFirstOrThrow();
  return km ?? 0;
};

const nearestTables = async (
  db: Db,
  centre: Point,
  count: number,
  maxKm = Infinity,
) => {
  const radius = Math.min(maxKm, await radiusHolding(db, centre, count));
  const {south, north, west, east} = boxAround(centre, radius);
  const rows = await pinned(db)
    .select(eb => [
      't.id',
      't.title',
      't.systemId',
      't.format',
      't.district',
      't.cityId',
      't.seats',
      't.seatsTaken',
      't.priceCents',
      't.status',
      't.repeat',
      't.nextSessionAt',
      't.timeZone',
      't.pinLat as lat',
      't.pinLng as lng',
      kmFrom(centre).as('distanceKm'),
      eb
        .selectFrom('gameSystems as s')
        .select('s.name')
        .whereRef('s.id', '=', 't.systemId')
        .as('systemName'),
    ])
    .where(
      sql<boolean>`${pin()} <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
    )
    .orderBy('distanceKm')
    .orderBy('t.id')
    .limit(count)
    .$narrowType<
      Record<'lat' | 'lng' | 'nextSessionAt' | 'systemName', NotNull>
    >()
    .execute();
  return rows
    .filter(row => row.distanceKm <= maxKm)
    .map(row => ({
      ...row,
      system: {id: row.systemId, name: row.systemName},
      city: cityById(row.cityId ?? '') ?? null,
      openSeats: row.seats - row.seatsTaken,
      utcOffsetMin: tzOffset(row.timeZone, row.nextSessionAt),
    }));
};

export const readMap = async (
  db: Db,
  {radius, ...centre}: Point & {radius: number},
) => {
  const tables = await nearestTables(db, centre, MAX_PINS + 1, radius);
  const [nearest] = tables.length ? [] : await nearestTables(db, centre, 1);
  return {
    items: tables.slice(0, MAX_PINS),
    next: null,
    more: tables.length > MAX_PINS,
    nearest: nearest?.city ? {...nearest, city: nearest.city} : null,
  };
};
