import {sql, type Expression} from 'kysely';
import {
  EARTH_DIAMETER_KM,
  KM_PER_DEGREE,
  radians,
  type Point,
} from '@vairolar/core/rules/geo';

type Origin = Record<keyof Point, number | Expression<unknown>>;

/** How far the public pin of the table `t` is. Online tables are infinitely far, so they sort last. */
export const kmFrom = ({lat, lng}: Origin) => sql<number>`
  case when t.pin_lat is null then 'Infinity'
  else ${sql.lit(EARTH_DIAMETER_KM)} * asin(sqrt(least(1,
    sin(radians(t.pin_lat - ${lat}) / 2) ^ 2
    + cos(radians(${lat})) * cos(radians(t.pin_lat))
      * sin(radians(t.pin_lng - ${lng}) / 2) ^ 2)))
  end`;

// Rounding must never cut off a pin at the very edge.
const SLACK_KM = 0.001;

export const BOX_INPUTS = {
  south: 'float8',
  north: 'float8',
  west: 'float8',
  east: 'float8',
} as const;

/** Bounds that hold every point within `km`, for an index to search. */
export const boxAround = ({lat, lng}: Point, km: number) => {
  const height = Math.min(180, (km + SLACK_KM) / KM_PER_DEGREE);
  const width =
    Math.asin(Math.sin(radians(height)) / Math.cos(radians(lat))) / radians(1);
  // Around a pole or across the date line, any longitude may be near.
  const isNarrow = Math.abs(lat) + height < 90 && Math.abs(lng) + width < 180;
  return {
    south: lat - height,
    north: lat + height,
    west: isNarrow ? lng - width : -180,
    east: isNarrow ? lng + width : 180,
  };
};
