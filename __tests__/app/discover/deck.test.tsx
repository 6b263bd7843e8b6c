import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Profiler} from 'react';
import Haptics from 'react-native-haptic-feedback';
import App from '~/App';
import {refreshQueries} from '~/store/connection';
import {runtime} from '~/store/runtime';
import {countReadsUnderWay} from '../../support/app/reads-under-way';
import {testUser} from '../../support/app/test-user';
import {callsTo, press, restart, stoppedServerUrl} from '../shell/steps';
import {cardOf, pageOf} from './cards';
import {dragCard, findCard, openDeck, touchCard} from './deck-steps';

const NO_MORE = 'No more tables, widen your filters';
const [first, second, third] = ['First', 'Second', 'Third'].map(title =>
  cardOf(title),
);

const refetch = async calls => {
  const before = callsTo(calls, 'GET /deck').length;
  await act(async () => refreshQueries());
  await waitFor(() =>
    expect(callsTo(calls, 'GET /deck').length).toBeGreaterThan(before),
  );
  await waitFor(() => expect(countReadsUnderWay()).toBe(0));
  await act(() => new Promise(resolve => setTimeout(resolve, 200)));
};

test('acceptance 3: swiping the only table left shows the empty message, and it does not return', async () => {
  const {calls, routes} = await openDeck([first]);
  await findCard('First');
  routes['GET /deck'] = pageOf([]);

  await dragCard(-150);

  expect(await screen.findByText(NO_MORE)).toBeOnTheScreen();
  expect(Haptics.trigger).toHaveBeenCalledWith('impactMedium');
  await waitFor(() =>
    expect(callsTo(calls, 'POST /swipes')).toMatchObject([
      {body: {tableId: first.id, direction: 'left'}},
    ]),
  );
  await restart({apiUrl: await stoppedServerUrl()});
  expect(await screen.findByText(NO_MORE)).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

test('with no filter set, an empty deck offers more systems for the profile', async () => {
  const fate = {id: 'fate', name: 'Fate'};
  const {calls, routes} = await openDeck([], {
    routes: {'GET /systems': pageOf([fate]), 'PUT /me': testUser},
  });
  await screen.findByText(/only your profile’s systems/);
  expect(screen.queryByText('Change filters')).toBeNull();

  await press('Add systems');
  await press('Fate', 'checkbox');
  routes['GET /deck'] = () =>
    pageOf(callsTo(calls, 'PUT /me').length ? [first] : []);
  await press('Save');

  await findCard('First');
  expect(callsTo(calls, 'PUT /me')).toMatchObject([
    {body: {systems: ['tormenta20', 'fate'], styles: testUser.styles}},
  ]);
});

test('a flick decides, and a short drag or a pull back does not', async () => {
  await openDeck([first, second]);
  await findCard('First');

  await dragCard(80);
  await dragCard(150, -900);
  expect(screen.getByText('First')).toBeOnTheScreen();

  await dragCard(40, 900);
  await findCard('Second');
  expect(await screen.findByText('Seat request sent')).toBeOnTheScreen();
});

test('a drag renders no component', async () => {
  const {calls} = await openDeck([first, second]);
  const rendered = jest.fn();
  await screen.unmountAsync();
  await renderAsync(
    <Profiler id="app" onRender={rendered}>
      <App {...runtime()} />
    </Profiler>,
  );
  await findCard('First');
  await refetch(calls);
  rendered.mockClear();

  const finger = await touchCard();
  for (let x = 10; x <= 200; x += 10) {
    await finger.moveTo(x);
  }
  expect(rendered).not.toHaveBeenCalled();

  await finger.liftAt(200);
  await findCard('Second');
  expect(rendered).toHaveBeenCalled();
});

test('a screen reader can pass, undo and request', async () => {
  const {calls} = await openDeck([first, second], {
    routes: {[`DELETE /tables/${first.id}/pass`]: null},
  });
  const perform = async (title: string, actionName: string) =>
    fireEventAsync(await findCard(title), 'accessibilityAction', {
      nativeEvent: {actionName},
    });

  await perform('First', 'pass');
  await perform('Second', 'undo');
  await perform('First', 'request');

  await screen.findByText('Seat request sent');
  expect(callsTo(calls, 'POST /swipes').map(({body}) => body)).toMatchObject([
    {tableId: first.id, direction: 'left'},
    {tableId: first.id, direction: 'right'},
  ]);
});

test('a refetch keeps the top card, and leaves out a swipe that the server has yet to get', async () => {
  const {calls, routes} = await openDeck([first, second], {
    routes: {'POST /swipes': () => new Promise(() => {})},
  });
  await findCard('First');
  await press('Pass');

  routes['GET /deck'] = pageOf([first, third, second]);
  await refetch(calls);

  await screen.findByText('Third', {includeHiddenElements: true});
  expect(screen.getByText('Second')).toBeOnTheScreen();
  await press('Pass');
  expect(screen.getByText('Third')).toBeOnTheScreen();
});

test('a table that fills under the finger stays until it is let go', async () => {
  const {calls, routes} = await openDeck([first, second]);
  await findCard('First');
  const finger = await touchCard();

  routes['GET /deck'] = pageOf([second]);
  await refetch(calls);
  expect(screen.getByText('First')).toBeOnTheScreen();

  await finger.liftAt(0);
  await findCard('Second');
});

test.each([
  ['its seat has been requested', {actions: ['withdraw']}],
  ['its price changes', {priceCents: 5000}],
])(
  'a top card that falls off the first page stays until %s',
  async (_when, change) => {
    const {calls, routes} = await openDeck([first]);
    await findCard('First');
    const better = Array.from({length: 20}, (_, n) => cardOf(`Better ${n}`));

    routes['GET /deck'] = pageOf(better, 'more');
    const offered = {...first, actions: ['request']};
    routes[`GET /tables/${first.id}`] = offered;
    await refetch(calls);
    await screen.findByText('Better 0', {includeHiddenElements: true});
    expect(screen.getByText('First')).toBeOnTheScreen();

    routes[`GET /tables/${first.id}`] = {...offered, ...change};
    await refetch(calls);
    await findCard('Better 0');
  },
);

test('the deck neither asks for location nor waits for it, and uses a fix when one comes', async () => {
  let answer;
  const locate = jest.fn(() => new Promise(resolve => (answer = resolve)));
  const {calls} = await openDeck([first], {device: {locate}});

  await findCard('First');
  expect(locate.mock.calls).toEqual([[{prompt: false}]]);

  await act(async () =>
    answer({status: 'found', point: {lat: -23.56789, lng: -46.61234}}),
  );
  await waitFor(() =>
    expect(callsTo(calls, 'GET /deck').at(-1).query).toEqual({
      lat: '-23.568',
      lng: '-46.612',
    }),
  );
});

test('after a cold start offline, the saved deck says its age and queues swipes', async () => {
  const {calls} = await openDeck([first, second]);
  const {apiUrl} = runtime();
  await findCard('First');

  await restart({apiUrl: await stoppedServerUrl()});
  expect(screen.getByText('First')).toBeOnTheScreen();
  await screen.findByText("You're offline");
  await press('Request seat');
  expect(screen.getByText(/^Last updated .*1 swipe queued/)).toBeOnTheScreen();

  await restart({apiUrl});
  await screen.findByText('Seat request sent');
  expect(callsTo(calls, 'POST /swipes')).toHaveLength(1);
});
