import {readFileSync} from 'node:fs';
import type {City} from '@vairolar/core/api/finding/catalog';

/** A line of towns.json, which scripts/build-towns.ts writes. */
export type TownRow = [
  id: string,
  name: string,
  state: string,
  lat: number,
  lng: number,
  timeZone: string,
];

const readCities = (): City[] => {
  const rows: TownRow[] = JSON.parse(
    readFileSync(new URL('./towns.json', import.meta.url), 'utf8'),
  );
  return rows.map(([id, name, state, lat, lng, timeZone]) => ({
    id,
    name,
    state,
    lat,
    lng,
    timeZone,
  }));
};

let cities: City[] | undefined;
let citiesById: Map<string, City> | undefined;

export const allCities = (): readonly City[] => (cities ??= readCities());

export const cityById = (id: string): City | undefined => {
  citiesById ??= new Map(allCities().map(city => [city.id, city]));
  return citiesById.get(id);
};
