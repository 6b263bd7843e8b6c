import {useMemo, useState} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const STOPS = {low: 0, middle: 1, full: 2};

const HANDLE_HEIGHT = 16;
const USUAL_HEADER_HEIGHT = 88;
const ONE_ROW_HEIGHT = 124;

/** Where the list's sheet can rest, and how much of the map it then covers. */
export const useSheetLayout = () => {
  const {bottom} = useSafeAreaInsets();
  const [room, setRoom] = useState(useWindowDimensions().height);
  const [header, setHeader] = useState(USUAL_HEADER_HEIGHT);
  const [stop, setStop] = useState(STOPS.middle);

  const low = HANDLE_HEIGHT + header + bottom;
  const middle = Math.max(low + ONE_ROW_HEIGHT, Math.round(0.42 * room));
  const snapPoints = useMemo(() => [low, middle, '100%'], [low, middle]);

  // A screen that another one covers may measure nothing.
  const measure =
    (keep: (height: number) => void) =>
    ({nativeEvent: {layout}}: LayoutChangeEvent) =>
      layout.height > 0 && keep(layout.height);

  return {
    snapPoints,
    stop,
    setStop,
    covered: stop === STOPS.low ? low : middle,
    mapHeight: room - middle,
    listHeight: room - HANDLE_HEIGHT - header,
    measureRoom: measure(setRoom),
    measureHeader: measure(setHeader),
  };
};
