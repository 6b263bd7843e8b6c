import type {AlertFilters} from '@vairolar/core/rules/alert-filters';
import type {Row} from '../../db/connection';
import {boxAround} from '../../db/finding/distance';

// A table is tried only on the alerts that share an area with it.
const ONLINE = 'online';
const ANYWHERE = 'anywhere';
const MAX_SQUARES = 9;

const square = (lat: number, lng: number) =>
  `${Math.floor(lat)} ${Math.floor(lng)}`;

const wholeDegrees = (from: number, to: number) =>
  Array.from(
    {length: Math.floor(to) - Math.floor(from) + 1},
    (_, index) => Math.floor(from) + index,
  );

const squaresInReach = ({lat, lng, maxKm}: AlertFilters) => {
  if (lat === null || lng === null || maxKm === null) {
    return [ANYWHERE];
  }
  const {south, north, west, east} = boxAround({lat, lng}, maxKm);
  const rows = wholeDegrees(south, north);
  const columns = wholeDegrees(west, east);
  return rows.length * columns.length > MAX_SQUARES
    ? [ANYWHERE]
    : rows.flatMap(row => columns.map(column => square(row, column)));
};

export const areasOfAlert = (filters: AlertFilters) => [
  ...(filters.format === 'in_person' ? [] : [ONLINE]),
  ...(filters.format === 'online' ? [] : squaresInReach(filters)),
];

export const areasOfTable = ({pinLat, pinLng}: Row<'gameTables'>) =>
  pinLat === null || pinLng === null
    ? [ONLINE]
    : [ANYWHERE, square(pinLat, pinLng)];
