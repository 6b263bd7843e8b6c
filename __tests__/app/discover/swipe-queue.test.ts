import {waitFor} from '@testing-library/react-native';
import {startSendingSwipes, swipeTable} from '~/api/finding/swipes-api';
import {forgetAccount} from '~/store/account';
import {$online} from '~/store/connection';
import {
  $lastPass,
  $queuedCount,
  MAX_QUEUED_SWIPES,
} from '~/store/finding/swipes';
import {startDataLayer} from '../data/start-data-layer';
import {cardOf} from './cards';

const [first, second] = [cardOf('Primeira'), cardOf('Segunda')];
const refusal = (status: number) =>
  Response.json({code: 'no', message: 'Not now.'}, {status});

let stop = () => {};
afterEach(() => stop());

const sendAll = async () => {
  const outcomes = [];
  stop = startSendingSwipes(some => outcomes.push(...some));
  await waitFor(() => expect($queuedCount.get()).toBe(0));
  return outcomes;
};

test('a pass that is undone while queued is undone on the server too, in order', async () => {
  const undo = `DELETE /tables/${first.id}/pass`;
  const {calls} = await startDataLayer({'POST /swipes': {}, [undo]: null});
  swipeTable(first, 'left');
  swipeTable(first, 'undo');
  swipeTable(first, 'right');

  await sendAll();

  expect(calls.map(({route, body}) => body.direction ?? route)).toEqual([
    'left',
    undo,
    'right',
  ]);
});

test.each([429, 500, 503])(
  'a %i is tried again under the same id, ahead of later swipes',
  async status => {
    const {calls} = await startDataLayer({
      'POST /swipes': jest
        .fn()
        .mockReturnValueOnce(refusal(status))
        .mockReturnValue({}),
    });
    swipeTable(first, 'right');
    swipeTable(second, 'left');

    const outcomes = await sendAll();

    const sent = calls.filter(({route}) => route === 'POST /swipes');
    expect(sent.map(({body}) => body.tableId)).toEqual([
      first.id,
      first.id,
      second.id,
    ]);
    expect(sent[1].body.id).toBe(sent[0].body.id);
    expect(outcomes.map(outcome => outcome.refusal)).toEqual([
      undefined,
      undefined,
    ]);
  },
);

test('a refused swipe is reported and does not hold up the next', async () => {
  await startDataLayer({
    'POST /swipes': ({body}) => (body.tableId === first.id ? refusal(409) : {}),
  });
  swipeTable(first, 'right');
  swipeTable(second, 'right');

  expect(await sendAll()).toEqual([
    {swipe: expect.objectContaining({title: 'Primeira'}), refusal: 'Not now.'},
    {swipe: expect.objectContaining({title: 'Segunda'})},
  ]);
});

test('a swipe that keeps failing outlasts an outage, and is given up only when it fails alone', async () => {
  const {calls, routes} = await startDataLayer({
    'POST /swipes': ({body}) => (body.tableId === first.id ? refusal(500) : {}),
    'GET /me': () => refusal(500),
  });
  swipeTable(first, 'right');
  swipeTable(second, 'right');
  // A reconnect skips the wait between tries.
  const reconnecting = setInterval(() => {
    $online.set(false);
    $online.set(true);
  }, 10);
  const outcomes = sendAll().finally(() => clearInterval(reconnecting));

  await waitFor(() => expect(calls.length).toBeGreaterThan(12));
  expect($queuedCount.get()).toBe(2);

  routes['GET /me'] = {};
  expect((await outcomes).map(outcome => outcome.refusal)).toEqual([
    'Not now.',
    undefined,
  ]);
});

test('a full queue takes an undo but no more swipes, and is wiped at sign-out', async () => {
  await startDataLayer();
  $online.set(false);
  for (let made = 0; made < MAX_QUEUED_SWIPES; made++) {
    expect(swipeTable(cardOf('Mais uma'), 'left')).toBe(true);
  }

  expect(swipeTable(first, 'right')).toBe(false);
  expect(swipeTable($lastPass.get(), 'undo')).toBe(true);

  forgetAccount();
  expect($queuedCount.get()).toBe(0);
});
