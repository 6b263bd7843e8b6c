import {sql, type Expression, type NotNull} from 'kysely';
import type {Point} from '@vairolar/core/rules/geo';
import {cityById} from '../../catalog/cities';
import type {Db} from '../../db/connection';
import {hasNoBlockWith} from '../../db/finding/conditions';
import {boxAround, kmFrom} from '../../db/finding/distance';
import {prepared, type Database} from '../../db/prepared';
import {utcOffsetAt} from '../../rules/zones';

const MAX_PINS = 200;

const AROUND = {
  userId: 'uuid',
  lat: 'float8',
  lng: 'float8',
  count: 'int',
} as const;

type Viewpoint = Point & {userId: string};

const pin = () => sql`point(t.pin_lng, t.pin_lat)`;

const pinnedFor = (db: Db, userId: Expression<string>) =>
  db
    .selectFrom('gameTables as t')
    .where(sql<boolean>`t.listed and t.format = 'in_person'`)
    .where(hasNoBlockWith(userId));

/** A radius that holds the nearest `count`. The index measures in degrees, so its own nearest only give a bound. */
const findRadius = prepared(AROUND, (input, db) =>
  db
    .selectFrom(
      pinnedFor(db, input.userId)
        .select(kmFrom(input).as('km'))
        .orderBy(sql`${pin()} <-> point(${input.lng}, ${input.lat})`)
        .limit(input.count)
        .as('near'),
    )
    .select(eb => eb.fn.max<number | null>('km').as('km')),
);

const findInBox = prepared(
  {...AROUND, south: 'float8', north: 'float8', west: 'float8', east: 'float8'},
  ({south, north, west, east, count, userId, ...centre}, db) => {
    const nearest = pinnedFor(db, userId)
      .select([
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
      ])
      .where(
        sql<boolean>`${pin()} <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
      )
      .orderBy('distanceKm')
      .orderBy('t.id')
      .limit(count)
      .$narrowType<Record<'lat' | 'lng' | 'nextSessionAt', NotNull>>();
    return db
      .selectFrom(nearest.as('t'))
      .innerJoin('gameSystems as s', 's.id', 't.systemId')
      .selectAll('t')
      .select('s.name as systemName')
      .orderBy('t.distanceKm')
      .orderBy('t.id');
  },
);

const nearestTables = async (
  database: Database,
  centre: Viewpoint,
  count: number,
  maxKm = Infinity,
) => {
  const [bound] = await findRadius(database, {...centre, count});
  const box = boxAround(centre, Math.min(maxKm, bound?.km ?? 0));
  const rows = await findInBox(database, {...centre, ...box, count});
  return rows
    .filter(row => row.distanceKm <= maxKm)
    .map(row =>
      Object.assign(row, {
        system: {id: row.systemId, name: row.systemName},
        city: cityById(row.cityId ?? '') ?? null,
        openSeats: row.seats - row.seatsTaken,
        utcOffsetMin: utcOffsetAt(row.timeZone, row.nextSessionAt),
      }),
    );
};

export const readMap = async (
  database: Database,
  {radius, ...centre}: Viewpoint & {radius: number},
) => {
  const tables = await nearestTables(database, centre, MAX_PINS + 1, radius);
  const [nearest] = tables.length
    ? []
    : await nearestTables(database, centre, 1);
  return {
    items: tables.slice(0, MAX_PINS),
    next: null,
    more: tables.length > MAX_PINS,
    nearest: nearest?.city ? {...nearest, city: nearest.city} : null,
  };
};
