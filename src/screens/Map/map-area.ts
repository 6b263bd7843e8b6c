import {MAX_MAP_RADIUS_KM} from '@vairolar/core/api/finding/deck';
import {distanceKm, type Point} from '@vairolar/core/rules/geo';
import type {MapSearch} from '~/api/finding/map-api';
import type {MapArea} from '~/types/device';

/** How much of the view's shorter side the circle takes. */
const CIRCLE_SHARE = 0.91;
/** A move or a zoom under this share of the radius is not worth a new search. */
const SLACK = 0.4;

export const isInside = (
  {north, south, east, west}: MapArea,
  {lat, lng}: Point,
) => lat <= north && lat >= south && lng <= east && lng >= west;

/** The search that fills the area, or null when that is much the same as `current`. */
export const searchFor = (
  area: MapArea,
  current: MapSearch,
): MapSearch | null => {
  const center = {
    lat: (area.north + area.south) / 2,
    lng: (area.east + area.west) / 2,
  };
  const toEdgeKm = Math.min(
    distanceKm(center, {...center, lat: area.north}),
    distanceKm(center, {...center, lng: area.east}),
  );
  const radiusKm = Math.min(
    Math.max(1, Math.round(toEdgeKm * CIRCLE_SHARE)),
    MAX_MAP_RADIUS_KM,
  );
  const changeKm = Math.max(
    distanceKm(center, current.center),
    Math.abs(radiusKm - current.radiusKm),
  );
  return changeKm > SLACK * current.radiusKm ? {center, radiusKm} : null;
};
