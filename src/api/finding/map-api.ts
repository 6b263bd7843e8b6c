import {getMapTables} from '@vairolar/core/api/finding/deck';
import type {ReplyOf} from '@vairolar/core/endpoint';
import type {Point} from '@vairolar/core/rules/geo';
import {useEffect, useRef} from 'react';
import {addressOf, call} from '~/api/call';
import {useLoader} from '~/api/use-loader';
import {readCached} from '~/store/query-cache';

export type MapSearch = {center: Point; radiusKm: number};

export type MapTables = ReplyOf<typeof getMapTables> & {search: MapSearch};

// One entry serves every search, so the map opens offline wherever the phone now is.
const CACHE_KEY = getMapTables.path;
// The centre of a search is often the user's home.
const VAULT = 'secret';

const requestOf = ({center: {lat, lng}, radiusKm}: MapSearch) => ({
  query: {lat, lng, radius: radiusKm},
});

const nameOf = (search: MapSearch) =>
  addressOf(getMapTables, requestOf(search));

export const lastMapSearch = () =>
  readCached<MapTables>(VAULT, CACHE_KEY)?.data.search;

export const useMapTables = (search: MapSearch) => {
  const {query} = useLoader<MapTables>(
    CACHE_KEY,
    async () => ({...(await call(getMapTables, requestOf(search))), search}),
    {cache: VAULT},
  );
  const {data, refresh} = query;
  const name = nameOf(search);
  const asked = useRef(name);

  useEffect(() => {
    if (asked.current !== name) {
      asked.current = name;
      refresh();
    }
  }, [name, refresh]);

  return {
    ...query,
    /** False while `data` is that of an earlier search. */
    current: data !== undefined && nameOf(data.search) === name,
  };
};
