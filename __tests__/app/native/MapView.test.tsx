import {act, fireEvent, render, screen} from '@testing-library/react-native';
import MapView from '~/native/MapView';

const mockAnimate = jest.fn();
const mockBounds = jest.fn(() => new Promise(() => {}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends require('react-native').View {
    animateCamera = mockAnimate;
    getMapBoundaries = mockBounds;
  },
  Circle: 'Circle',
  Marker: 'Marker',
}));

const center = {lat: -30.03, lng: -51.23};
const coordinate = {latitude: center.lat, longitude: center.lng};
const camera = {center, radiusKm: 10};
const view = props => (
  <MapView camera={camera} pins={[]} accessibilityLabel="Mapa" {...props} />
);
const map = () => screen.getByLabelText('Mapa');
const layOut = () =>
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 360, height: 500}},
  });

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimate.mockClear();
});

test.each([
  [0, 360],
  [300, 200],
  [600, 48],
])(
  'under a sheet of %d points, the radius just fits into %d',
  (bottomInset, side) => {
    render(view({bottomInset}));
    fireEvent(map(), 'mapReady');
    layOut();
    const [moved] = mockAnimate.mock.lastCall;
    // Web Mercator's scale.
    const kmPerPoint =
      (156.543 * Math.cos((center.lat * Math.PI) / 180)) / 2 ** moved.zoom;
    expect(moved.center).toEqual(coordinate);
    expect((kmPerPoint * side) / 2).toBeCloseTo(11, 1);
  },
);

test('reports the area in view when the map comes to rest', () => {
  const onAreaChange = jest.fn();
  render(view({onAreaChange}));
  fireEvent(map(), 'regionChangeComplete', {
    latitude: -30,
    longitude: -51,
    latitudeDelta: 2,
    longitudeDelta: 4,
  });
  expect(onAreaChange).toHaveBeenCalledWith({
    north: -29,
    south: -31,
    east: -49,
    west: -53,
  });
});

test('moves once ready and sized, then only for a new camera', () => {
  render(view());
  fireEvent(map(), 'mapReady');
  expect(mockAnimate).not.toHaveBeenCalled();
  layOut();
  screen.rerender(view({bottomInset: 200}));
  expect(mockAnimate).toHaveBeenCalledTimes(1);
  screen.rerender(view({camera: {...camera}}));
  expect(mockAnimate).toHaveBeenCalledTimes(2);
});

test('reports the area again when the sheet uncovers more of it', async () => {
  const onAreaChange = jest.fn();
  render(view({onAreaChange, bottomInset: 300}));
  fireEvent(map(), 'mapLoaded');
  mockBounds.mockResolvedValueOnce({
    northEast: {latitude: -30, longitude: -51},
    southWest: {latitude: -31, longitude: -52},
  });

  screen.rerender(view({onAreaChange, bottomInset: 100}));
  await act(() => jest.runAllTimersAsync());

  expect(onAreaChange.mock.calls).toEqual([
    [{north: -30, south: -31, east: -51, west: -52}],
  ]);
});

test('a press on a pin is not also a press on the map', () => {
  const [onPress, onPinPress] = [jest.fn(), jest.fn()];
  render(
    view({
      onPress,
      onPinPress,
      pins: [{...center, id: 'a', title: 'Mesa', color: '#AA0000'}],
    }),
  );
  fireEvent.press(screen.UNSAFE_getByType('Marker'));
  fireEvent.press(map(), {nativeEvent: {action: 'marker-press', coordinate}});
  expect(onPinPress).toHaveBeenCalledWith('a');
  expect(onPress).not.toHaveBeenCalled();
  fireEvent.press(map(), {nativeEvent: {coordinate}});
  expect(onPress).toHaveBeenCalledWith(center);
});

test('fails when tiles never come, however often it is redrawn', () => {
  const failed = jest.fn();
  render(view());
  for (let redraws = 0; redraws < 10; redraws++) {
    screen.rerender(view({onFailure: () => failed()}));
    jest.advanceTimersByTime(5_000);
  }
  expect(failed).toHaveBeenCalledTimes(1);
});

test('does not fail once tiles have come', () => {
  const onFailure = jest.fn();
  render(view({onFailure}));
  fireEvent(map(), 'mapLoaded');
  act(() => jest.runAllTimers());
  expect(onFailure).not.toHaveBeenCalled();
});
