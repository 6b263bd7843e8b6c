import {movedBy, type Point} from '@vairolar/core/rules/geo';
import type {Camera, LatLng, Region} from 'react-native-maps';
import type {MapArea, MapViewProps} from '~/types/device';

const MARGIN = 1.1;
const LEAST_SIDE = 48;
/** In points, at zoom 0. Each level doubles it. */
const WORLD_WIDTH = 256;

export const toLatLng = ({lat, lng}: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

export const toPoint = ({latitude, longitude}: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});

/**
 * Fits a circle into `side` points. Asking Google to fit a region would be
 * shorter, but crashes Android when its map has not been laid out yet.
 */
export const toCamera = (
  {center, radiusKm}: MapViewProps['camera'],
  side: number,
): Camera => {
  const degrees = 2 * (movedBy(center, 0, radiusKm * MARGIN).lng - center.lng);
  return {
    center: toLatLng(center),
    zoom: Math.log2(
      (Math.max(side, LEAST_SIDE) / WORLD_WIDTH) * (360 / degrees),
    ),
    heading: 0,
    pitch: 0,
  };
};

export const toArea = (region: Region): MapArea => ({
  north: region.latitude + region.latitudeDelta / 2,
  south: region.latitude - region.latitudeDelta / 2,
  east: region.longitude + region.longitudeDelta / 2,
  west: region.longitude - region.longitudeDelta / 2,
});
