import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {distanceKm} from '@vairolar/core/rules/geo';
import MapView from '~/native/MapView';

const mockAnimate = jest.fn();
const mockBounds = jest.fn(() => new Promise(() => {}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends require('react-native').View {
    animateToRegion = mockAnimate;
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

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimate.mockClear();
});

test('the first view just holds the radius, in both directions', () => {
  const onAreaChange = jest.fn();
  render(view({onAreaChange}));
  fireEvent(map(), 'regionChangeComplete', map().props.initialRegion);
  const {north, south, east, west} = onAreaChange.mock.lastCall[0];
  for (const edge of [{lat: north}, {lat: south}, {lng: east}, {lng: west}]) {
    expect(distanceKm(center, {...center, ...edge})).toBeCloseTo(11, 1);
  }
  expect(north).toBeGreaterThan(south);
  expect(east).toBeGreaterThan(west);
});

test('moves once ready and sized, then only for a new camera', () => {
  render(view());
  fireEvent(map(), 'mapReady');
  expect(mockAnimate).not.toHaveBeenCalled();
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 360, height: 500}},
  });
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
  jest.runAllTimers();
  expect(onFailure).not.toHaveBeenCalled();
});
