import type {ZoomTransform} from 'd3-zoom';
import type {MapPin} from '~/types/device';
import {pixelOf, type Size} from './projection';

type Props = {
  pin: MapPin;
  view: ZoomTransform;
  size: Size;
  onPress?: (id: string) => void;
};

const Pin = ({pin, view, size, onPress}: Props) => {
  const [left, top] = pixelOf(view, pin);
  if (left < 0 || left > size.width || top < 0 || top > size.height) {
    return null;
  }

  return (
    <button
      type="button"
      className="map-pin"
      aria-label={pin.title}
      style={{left, top}}
      onClick={() => onPress?.(pin.id)}>
      <svg aria-hidden viewBox="0 0 44 44">
        <path
          d="M22 43c-3-6-13-14-13-23a13 13 0 0 1 26 0c0 9-10 17-13 23z"
          fill={pin.color}
          stroke="white"
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <circle cx={22} cy={20} r={4.5} fill="white" />
      </svg>
    </button>
  );
};

export default Pin;
