import {movedBy, type Point} from '@vairolar/core/rules/geo';
import type {LatLng, Region} from 'react-native-maps';
import type {MapArea, MapViewProps} from '~/types/device';

const MARGIN = 1.1;

export const toLatLng = ({lat, lng}: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

export const toPoint = ({latitude, longitude}: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});

export const toRegion = ({
  center,
  radiusKm,
}: MapViewProps['camera']): Region => {
  const corner = movedBy(center, radiusKm * MARGIN, radiusKm * MARGIN);
  return {
    ...toLatLng(center),
    latitudeDelta: 2 * (corner.lat - center.lat),
    longitudeDelta: 2 * (corner.lng - center.lng),
  };
};

export const toArea = (region: Region): MapArea => ({
  north: region.latitude + region.latitudeDelta / 2,
  south: region.latitude - region.latitudeDelta / 2,
  east: region.longitude + region.longitudeDelta / 2,
  west: region.longitude - region.longitudeDelta / 2,
});
