import {useMemo, useState} from 'react';
import type {MapSearch} from '~/api/finding/map-api';
import {useDebounced} from '~/utils/use-debounced';

/** Frames the search, and again when a banner resizes the map, unless the user has panned away. */
export const useCamera = (
  search: MapSearch,
  mapHeight: number,
  away: boolean,
) => {
  // The resize itself shifts the view, so what counts is where it was just before.
  const wasAway = useDebounced(away);
  const [framedHeight, setFramedHeight] = useState(mapHeight);
  if (framedHeight !== mapHeight && !wasAway) {
    setFramedHeight(mapHeight);
  }
  return useMemo(() => ({...search, framedHeight}), [search, framedHeight]);
};
