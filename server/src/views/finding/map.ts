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

const pin = () => sql`point(t.pin_lng, t.pin_lat)`;

const pinnedFor = (db: Db, userId: Expression<string>) =>
  db
    .selectFrom('gameTables as t')
    .where(sql<boolean>`t.listed and t.format = 'in_person'`)
    .where(hasNoBlockWith(userId));

/** Radii that hold the nearest one and the nearest `count`. The index measures in degrees, so its own nearest only give bounds. */
const findRadii = prepared(AROUND, (input, db) =>
  db
    .selectFrom(
      pinnedFor(db, input.userId)
        .select(kmFrom(input).as('km'))
        .orderBy(sql`${pin()} <-> point(${input.lng}, ${input.lat})`)
        .limit(input.count)
        .as('near'),
    )
    .select(({fn}) => [
      fn.min<number | null>('km').as('forOne'),
      fn.max<number | null>('km').as('forAll'),
    ]),
);

const findWithin = prepared(
  {
    ...AROUND,
    south: 'float8',
    north: 'float8',
    west: 'float8',
    east: 'float8',
    reach: 'float8',
  },
  ({south, north, west, east, reach, count, userId, ...centre}, db) => {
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
      .where('t.distanceKm', '<=', reach)
      .orderBy('t.distanceKm')
      .orderBy('t.id');
  },
);

type PinRow = Awaited<ReturnType<typeof findWithin>>[number];

const toMapTable = (row: PinRow) => ({
  id: row.id,
  title: row.title,
  systemId: row.systemId,
  system: {id: row.systemId, name: row.systemName},
  format: row.format,
  district: row.district,
  city: cityById(row.cityId ?? '') ?? null,
  lat: row.lat,
  lng: row.lng,
  distanceKm: row.distanceKm,
  seats: row.seats,
  openSeats: row.seats - row.seatsTaken,
  priceCents: row.priceCents,
  status: row.status,
  repeat: row.repeat,
  nextSessionAt: row.nextSessionAt,
  utcOffsetMin: utcOffsetAt(row.timeZone, row.nextSessionAt),
});

export const readMap = async (
  database: Database,
  {radius, ...viewpoint}: Point & {userId: string; radius: number},
) => {
  const around = {...viewpoint, count: MAX_PINS + 1};
  const [radii] = await findRadii(database, around);
  // Past the radius only when it takes that to reach any table.
  const reach = Math.max(
    radii?.forOne ?? 0,
    Math.min(radius, radii?.forAll ?? 0),
  );
  const rows = await findWithin(database, {
    ...around,
    ...boxAround(around, reach),
    reach,
  });
  const found = rows.map(toMapTable);
  const tables = found.filter(table => table.distanceKm <= radius);
  const [nearest] = tables.length ? [] : found;
  return {
    items: tables.slice(0, MAX_PINS),
    next: null,
    more: tables.length > MAX_PINS,
    nearest: nearest?.city ? {...nearest, city: nearest.city} : null,
  };
};
