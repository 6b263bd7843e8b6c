import type {ZoomTransform} from 'd3-zoom';
import {pixelsPerKm, pointAt, type Size} from './projection';

type Props = {view: ZoomTransform; size: Size};

const WIDEST = 110;

const ScaleBar = ({view, size}: Props) => {
  const perMetre =
    pixelsPerKm(view, pointAt(view, [0, size.height / 2])) / 1000;
  const power = 10 ** Math.floor(Math.log10(WIDEST / perMetre));
  const metres =
    [5 * power, 2 * power].find(step => step * perMetre <= WIDEST) ?? power;

  return (
    <div
      className="map-scale"
      style={{width: metres * perMetre}}
      data-length={metres < 1000 ? `${metres} m` : `${metres / 1000} km`}
    />
  );
};

export default ScaleBar;
