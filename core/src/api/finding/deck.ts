import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {inQuery, latitude, listOf, longitude} from '../../fields/common';
import {priceCents} from '../../fields/money';
import {format, systemId} from '../../fields/play';
import {city, gameSystem} from './catalog';
import {tableCard} from '../tables/tables';

export const MAX_MAP_RADIUS_KM = 50;

const flag = v.pipe(
  v.union([v.boolean(), v.picklist(['true', 'false'])]),
  v.transform(value => String(value) === 'true'),
);

const km = (max: number) =>
  inQuery(v.pipe(v.number(), v.minValue(1), v.maxValue(max)));

/** A system replaces the profile's systems. Distance and venue leave online tables in. */
export const deckFilters = v.partial(
  v.object({
    systemId,
    format,
    minPriceCents: inQuery(priceCents),
    maxPriceCents: inQuery(priceCents),
    maxKm: km(20_000),
    beginnersWelcome: flag,
    publicVenue: flag,
  }),
);
export type DeckFilters = v.InferOutput<typeof deckFilters>;

const position = v.object({lat: inQuery(latitude), lng: inQuery(longitude)});

/** Without a position, distances are from the centre of the profile's town. */
const deckQuery = {...deckFilters.entries, ...v.partial(position).entries};

export const getDeck = endpoint({
  method: 'GET',
  path: '/deck',
  summary: 'Open tables by score, then distance',
  query: v.object({
    ...deckQuery,
    after: v.optional(v.pipe(v.string(), v.maxLength(200))),
  }),
  reply: listOf(tableCard),
});

const widening = v.object({
  /** What gives way. `system` is the profile's systems again, or the one named. */
  kind: v.picklist([
    'system',
    'format',
    'price',
    'distance',
    'labels',
    'everything',
  ]),
  system: v.nullable(gameSystem),
  /** The whole set of filters to use instead. */
  filters: deckFilters,
  count: v.number(),
  /** Counting stopped early: there are at least this many. */
  capped: v.boolean(),
});
export type Widening = v.InferOutput<typeof widening>;

export const getWidenings = endpoint({
  method: 'GET',
  path: '/deck/widenings',
  summary: 'Looser filters that do have tables',
  query: v.object(deckQuery),
  reply: listOf(widening),
});

const mapTable = v.object({
  ...v.pick(tableCard, [
    'id',
    'title',
    'systemId',
    'system',
    'format',
    'district',
    'distanceKm',
    'seats',
    'openSeats',
    'priceCents',
    'status',
    'repeat',
    'nextSessionAt',
    'utcOffsetMin',
  ]).entries,
  city: v.nullable(v.pick(city, ['name', 'state'])),
  lat: v.number(),
  lng: v.number(),
});
export type MapTable = v.InferOutput<typeof mapTable>;

export const getMapTables = endpoint({
  method: 'GET',
  path: '/tables/map',
  summary: 'The nearest 200 open in-person tables, at their public pins',
  query: v.object({...position.entries, radius: km(MAX_MAP_RADIUS_KM)}),
  reply: v.object({
    ...listOf(mapTable).entries,
    /** The radius holds more tables than were sent. */
    more: v.boolean(),
    /** When the radius holds none: the nearest table's town and pin. Past 300 km it may be a close rival. */
    nearest: v.nullable(
      v.object({
        city,
        lat: v.number(),
        lng: v.number(),
        distanceKm: v.number(),
      }),
    ),
  }),
});
