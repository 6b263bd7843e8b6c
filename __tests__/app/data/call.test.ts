import NetInfo from '@react-native-community/netinfo';
import {waitFor} from '@testing-library/react-native';
import {getMe} from '@vairolar/core/api/accounts/accounts';
import {addSystem} from '@vairolar/core/api/finding/catalog';
import {signOut} from '~/api/accounts/accounts-api';
import {call} from '~/api/call';
import {watchConnection} from '~/api/watch-connection';
import {$role, $token} from '~/store/account';
import {followServerClock, serverNow} from '~/store/clock';
import {$online} from '~/store/connection';
import {readDraft, saveDraft} from '~/store/drafts';
import {$languageChoice} from '~/store/language';
import {readCached, writeCached} from '~/store/query-cache';
import {refusal, stoppedServerUrl} from '../shell/steps';
import {heldReply, startDataLayer} from './start-data-layer';

test('when the network fails, the user is told so and stays signed in', async () => {
  const {pointAt} = await startDataLayer();
  pointAt(await stoppedServerUrl());

  await expect(call(getMe, {})).rejects.toMatchObject({
    kind: 'offline',
    message: "You're offline",
  });
  expect($online.get()).toBe(false);
  expect($token.get()).toBe('first-token');
});

test('a reply that lands after the network has gone does not leave the app online', async () => {
  const {route, answer} = heldReply();
  const {pointAt} = await startDataLayer({'GET /me': route});
  const stopWatching = watchConnection();
  const late = call(getMe, {});

  pointAt(await stoppedServerUrl());
  NetInfo.addEventListener.mock.lastCall[0]({isConnected: false});
  answer({});
  await late;

  await waitFor(() => expect($online.get()).toBe(false)).finally(stopWatching);
});

test.each([
  [
    refusal(400, 'No.', {name: 'Too short.'}),
    {kind: 'refused', message: 'No.', fields: {name: 'Too short.'}},
  ],
  [refusal(403, 'No.'), {kind: 'refused', status: 403}],
  [new Response('<html>', {status: 500}), {kind: 'failed'}],
  [new Response('<html>', {status: 502}), {kind: 'offline'}],
])(
  'tells kinds of failure apart, and none signs out (%#)',
  async (reply, error) => {
    await startDataLayer({'POST /systems': reply});
    await expect(call(addSystem, {body: {name: 'K'}})).rejects.toMatchObject(
      error,
    );
    expect($token.get()).toBe('first-token');
  },
);

test.each([{id: 'first'}, refusal(401, 'Ended.')])(
  'a late reply to one account never reaches or signs out the next (%#)',
  async reply => {
    await startDataLayer({'GET /me': reply});
    const late = call(getMe, {});
    $token.set('second-token');

    await expect(late).rejects.toMatchObject({kind: 'failed'});
    expect($token.get()).toBe('second-token');
  },
);

test("signing out, even offline, wipes the account's data and keeps the phone's", async () => {
  const {pointAt, device} = await startDataLayer();
  $role.set('gm');
  saveDraft('table', {address: 'Rua Exemplo, 1'});
  writeCached('plain', '/deck', {data: [], savedAt: 1});
  pointAt(await stoppedServerUrl());
  await signOut();

  expect(device.storage.secret.get('token')).toBeNull();
  expect(readDraft('table')).toBeUndefined();
  expect(readCached('plain', '/deck')).toBeUndefined();
  expect($role.get()).toBe('player');
  expect($languageChoice.get()).toBe('en');
});

test('a sign-out that ends late spares the next account', async () => {
  await startDataLayer();
  const leaving = signOut();
  $token.set('second-token');
  await leaving;

  expect($token.get()).toBe('second-token');
});

test('the cache drops its oldest replies, and nothing else', async () => {
  const {device} = await startDataLayer();
  for (let id = 0; id < 100; id++) {
    writeCached('secret', `/tables/${id}`, {data: id, savedAt: 1});
  }
  expect(readCached('secret', '/tables/0')).toBeUndefined();
  expect(readCached('secret', '/tables/99').data).toBe(99);
  expect(device.storage.secret.get('token')).not.toBeNull();
});

test("time follows the server's Date header, and ignores a missing one", async () => {
  await startDataLayer();
  followServerClock('Tue, 15 Jun 2060 12:00:00 GMT');
  followServerClock('undefined');
  expect(new Date(serverNow()).getUTCFullYear()).toBe(2060);
});
