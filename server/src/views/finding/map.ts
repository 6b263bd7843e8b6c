import {sql, type Expression, type NotNull} from 'kysely';
import type {Point} from '@vairolar/core/rules/geo';
import {cityById} from '../../catalog/cities';
import type {Db} from '../../db/connection';
import {hasNoBlockWith} from '../../db/finding/conditions';
import {BOX_INPUTS, boxAround, kmFrom} from '../../db/finding/distance';
import {prepared, type Database} from '../../db/prepared';
import {utcOffsetAt} from '../../rules/zones';

const MAX_PINS = 200;

/** From further away than this, the box that proves a table the nearest could hold most of the country. */
const FAR_KM = 300;

const AROUND = {userId: 'uuid', lat: 'float8', lng: 'float8'} as const;

const oneTooMany = sql.lit(MAX_PINS + 1);

const pin = () => sql`point(t.pin_lng, t.pin_lat)`;

const pinnedFor = (db: Db, userId: Expression<string>) =>
  db
    .selectFrom('gameTables as t')
    .where(sql<boolean>`t.listed and t.format = 'in_person'`)
    .where(hasNoBlockWith(userId));

/** A pin close by, and a radius that holds a full map. The index measures in degrees, so both are only bounds. */
const findClosePin = prepared(AROUND, (input, db) =>
  db
    .selectFrom(
      pinnedFor(db, input.userId)
        .select(['t.pinLat as lat', 't.pinLng as lng', kmFrom(input).as('km')])
        .orderBy(sql`${pin()} <-> point(${input.lng}, ${input.lat})`)
        .limit(oneTooMany)
        .as('near'),
    )
    .selectAll()
    .select(({fn}) => fn.max('km').over().as('fullMapKm'))
    .orderBy('km')
    .limit(sql.lit(1))
    .$narrowType<Record<'lat' | 'lng', NotNull>>(),
);

const findWithin = prepared(
  {...AROUND, ...BOX_INPUTS, reach: 'float8'},
  ({south, north, west, east, reach, userId, ...centre}, db) => {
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
      .limit(oneTooMany)
      .$narrowType<Record<'lat' | 'lng' | 'nextSessionAt', NotNull>>();
    // Without `any`, the join reads every system that players have added.
    return db
      .with('t', () => nearest)
      .selectFrom('t')
      .innerJoin('gameSystems as s', 's.id', 't.systemId')
      .selectAll('t')
      .select('s.name as systemName')
      .where(sql<boolean>`s.id = any(array(select system_id from t))`)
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

type Circle = Point & {userId: string; radius: number};

/** Goes past the radius only when it takes that to reach any table. */
const findNearest = async (database: Database, circle: Circle) => {
  const [close] = await findClosePin(database, circle);
  if (!close) {
    return [];
  }
  const reach = Math.max(close.km, Math.min(circle.radius, close.fullMapKm));
  const box = reach > FAR_KM ? boxAround(close, 0) : boxAround(circle, reach);
  return findWithin(database, {...circle, ...box, reach});
};

export const readMap = async (database: Database, circle: Circle) => {
  const found = (await findNearest(database, circle)).map(toMapTable);
  const tables = found.filter(table => table.distanceKm <= circle.radius);
  const [nearest] = tables.length ? [] : found;
  return {
    items: tables.slice(0, MAX_PINS),
    next: null,
    more: tables.length > MAX_PINS,
    nearest: nearest?.city ? {...nearest, city: nearest.city} : null,
  };
};
