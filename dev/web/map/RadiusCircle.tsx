import type {Point} from '@vairolar/core/rules/geo';
import type {ZoomTransform} from 'd3-zoom';
import {pixelOf, pixelsPerKm} from './projection';

type Props = {view: ZoomTransform; center: Point; radiusKm: number};

const RadiusCircle = ({view, center, radiusKm}: Props) => {
  const [x, y] = pixelOf(view, center);
  const radius = radiusKm * pixelsPerKm(view, center);
  return (
    <circle
      className="map-circle"
      data-testid="map-circle"
      cx={x}
      cy={y}
      r={radius}
    />
  );
};

export default RadiusCircle;
