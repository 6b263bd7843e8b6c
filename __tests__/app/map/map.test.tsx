import {setTimeout as sleep} from 'node:timers/promises';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {renderApp} from '../../support/app/render-app';
import {testUser} from '../../support/app/test-user';
import {cardOf} from '../discover/cards';
import {press, restart, stoppedServerUrl} from '../shell/steps';

const BANNER = 'Share your location';
const CITY = {lat: testUser.city.lat, lng: testUser.city.lng};
const AROUND_EAST = {north: -23.53, south: -23.57, east: -46.56, west: -46.6};
const tables = [
  cardOf('West'),
  cardOf('East', {lat: -23.55, lng: -46.58, district: 'Tatuapé'}),
];

const openMap = (location: object, reply?: object) =>
  renderApp({
    screen: 'TableMap',
    language: 'en',
    device: {locate: jest.fn().mockResolvedValue(location)},
    routes: {
      'GET /tables/map': {items: tables, more: false, nearest: null, ...reply},
    },
  });

const expectCentre = (center: object) =>
  waitFor(() =>
    expect(screen.getByTestId('map').props.camera.center).toMatchObject(center),
  );

const lastQuery = calls =>
  calls.findLast(({route}) => route === 'GET /tables/map').query;

test('acceptance 4: with location denied, the map centres on the profile city and shows the banner', async () => {
  const {device} = await openMap({status: 'denied'});

  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
  await expectCentre(CITY);

  await press('Allow');
  await press('Open settings');
  expect(device.openSettings).toHaveBeenCalled();
});

test('allowed but with no fix, it shows the city with no banner and no skeleton', async () => {
  await openMap({status: 'no_fix'});

  await screen.findByText('2 tables here');
  await expectCentre(CITY);
  expect(screen.queryByText(BANNER)).toBeNull();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('a map that changes size frames the circle again, unless the user has panned away', async () => {
  await openMap({status: 'no_fix'});
  await screen.findByText('2 tables here');
  const map = () => screen.getByTestId('map');
  const movesAt = async (height: number) => {
    const before = map().props.camera;
    await fireEventAsync(map(), 'layout', {nativeEvent: {layout: {height}}});
    return map().props.camera !== before;
  };

  expect(await movesAt(500)).toBe(true);
  await fireEventAsync(map(), 'areaChange', AROUND_EAST);
  await act(() => sleep(300));
  expect(await movesAt(450)).toBe(false);
});

test('a dense area says that more exist, and zooming in narrows the list and the search', async () => {
  const {calls} = await openMap({status: 'no_fix'}, {more: true});
  await screen.findByText(/There are more/);

  await fireEventAsync(screen.getByTestId('map'), 'areaChange', AROUND_EAST);
  expect(screen.getByText('East')).toBeOnTheScreen();
  expect(screen.queryByText('West')).toBeNull();

  await press('Search this area');
  await waitFor(() =>
    expect(lastQuery(calls)).toEqual({
      lat: '-23.55',
      lng: '-46.58',
      radius: '2',
    }),
  );
});

test('a slow location answer with nothing new leaves the view where the user took it', async () => {
  let answer;
  await openMap(new Promise(resolve => (answer = resolve)));
  await screen.findByText('2 tables here');
  await fireEventAsync(screen.getByTestId('map'), 'areaChange', AROUND_EAST);

  await act(async () => answer({status: 'denied'}));

  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(screen.getByText('Search this area')).toBeOnTheScreen();
  expect(screen.queryByText('West')).toBeNull();
});

test('an empty area names the nearest town with a table, and goes there', async () => {
  const pin = {lat: -22.9, lng: -47.06};
  const city = {name: 'Campinas', state: 'SP'};
  await openMap(
    {status: 'no_fix'},
    {items: [], nearest: {...pin, city, distanceKm: 84}},
  );

  await screen.findByText(/Campinas, SP, 84\skm away/);
  await press('Show that table');
  await expectCentre(pin);
});

test('when the view fails, the list holds every table and the radius still works', async () => {
  const {calls} = await openMap({status: 'no_fix'});
  await screen.findByText('2 tables here');
  await fireEventAsync(screen.getByTestId('map'), 'areaChange', AROUND_EAST);

  await fireEventAsync(screen.getByTestId('map'), 'failure');
  expect(screen.getByText('The map did not load')).toBeOnTheScreen();
  expect(await screen.findByText('West')).toBeOnTheScreen();

  await fireEventAsync(screen.getByLabelText('Radius'), 'valueChange', 50);
  await waitFor(() => expect(lastQuery(calls).radius).toBe('50'));
});

test('after a cold start offline somewhere else, the saved list shows with its age', async () => {
  const point = {lat: -23.56, lng: -46.65};
  const {device} = await openMap({status: 'found', point});
  await expectCentre(point);
  await screen.findByText('2 tables here');

  device.locate.mockResolvedValue({
    status: 'found',
    point: {lat: -3.1, lng: -60},
  });
  await restart({apiUrl: await stoppedServerUrl()});
  await press('Map', 'tab');
  expect(screen.getByText('West')).toBeOnTheScreen();

  await expectCentre({lat: -3.1});
  await fireEventAsync(screen.getByTestId('map'), 'areaChange', {
    north: -3,
    south: -3.2,
    east: -59.9,
    west: -60.1,
  });
  expect(await screen.findByText(/^Last updated /)).toBeOnTheScreen();
  expect(screen.getByText('West')).toBeOnTheScreen();
});
