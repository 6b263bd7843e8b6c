import {KM_PER_DEGREE, radians, type Point} from '@vairolar/core/rules/geo';
import {zoomIdentity, type ZoomTransform} from 'd3-zoom';
import type {MapArea, MapViewProps} from '~/types/device';

export type Size = {width: number; height: number};
type Pixel = [x: number, y: number];

const DEGREE = radians(1);

/** Mercator, with one unit for each degree of longitude. */
const flatten = ({lat, lng}: Point): Pixel => [
  lng,
  -Math.asinh(Math.tan(radians(lat))) / DEGREE,
];

export const pixelOf = (view: ZoomTransform, point: Point) =>
  view.apply(flatten(point));

export const pointAt = (view: ZoomTransform, pixel: Pixel): Point => {
  const [x, y] = view.invert(pixel);
  return {lat: Math.atan(Math.sinh(radians(-y))) / DEGREE, lng: x};
};

export const pixelsPerKm = (view: ZoomTransform, {lat}: Point) =>
  view.k / (KM_PER_DEGREE * Math.cos(radians(lat)));

export const areaOf = (view: ZoomTransform, {width, height}: Size): MapArea => {
  const {lat: north, lng: west} = pointAt(view, [0, 0]);
  const {lat: south, lng: east} = pointAt(view, [width, height]);
  return {north, south, east, west};
};

export const viewOf = (
  {center, radiusKm}: MapViewProps['camera'],
  {width, height}: Size,
) => {
  const radius = 0.46 * Math.min(width, height);
  const [x, y] = flatten(center);
  return zoomIdentity
    .translate(width / 2, height / 2)
    .scale(radius / (radiusKm * pixelsPerKm(zoomIdentity, center)))
    .translate(-x, -y);
};
