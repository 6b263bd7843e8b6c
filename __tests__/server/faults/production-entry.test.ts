import {createScratchDatabase} from '../../../dev/server/database';
import {startMailCatcher} from '../../../dev/server/mail-catcher';
import {overHttp, seatAtFreeTable, tableSoon} from '../../support/faults/phone';
import {startProduction} from '../../support/faults/production';
import {clientOf} from '../../support/server/client';

let database, catcher, settings;
const running = [];
beforeAll(async () => {
  database = await createScratchDatabase('postgres:///template0');
  catcher = await startMailCatcher();
  settings = {DATABASE_URL: database.url, SMTP_URL: catcher.url};
});
afterAll(async () => {
  await Promise.all(running.map(one => one.end('SIGKILL')));
  await catcher.stop();
  await database.drop();
});

const start = async (changes = {}) => {
  running.push(await startProduction({...settings, ...changes}));
  return running.at(-1);
};

const refusal = (...lines) => ({
  exitCode: 1,
  message: ['Cannot start.', ...lines, ''].join('\n'),
});

test('it names each missing or bad setting, and does not start', async () => {
  await expect(start({PORT: 'eighty', SECRET_KEY: ''})).rejects.toMatchObject(
    refusal(
      'PORT: must be a whole number from 0 to 65535',
      'SECRET_KEY: is not set',
    ),
  );
});

test('it names the setting when the adapter or the database cannot be used', async () => {
  const [adapter, missing] = await Promise.allSettled([
    start({PROVIDER_ADAPTER: 'dev/server/provider/adapter.ts'}),
    start({DATABASE_URL: database.url.replace('scratch', 'missing')}),
  ]);

  expect(adapter.reason).toMatchObject(
    refusal('PROVIDER_ADAPTER: FAKE_PROVIDER_DATABASE_URL is not set'),
  );
  expect(missing.reason.message).toMatch(/^DATABASE_URL: .*_missing_/m);
});

test('two processes started at once on an empty database, with no adapter, serve free tables', async () => {
  const processes = await Promise.all([start(), start()]);
  let calls = 0;
  const inTurns = overHttp(() => processes[calls++ % 2].url);
  const guest = clientOf(inTurns);
  expect([await guest.get('/health'), await guest.get('/health')]).toEqual([
    {status: 'ok'},
    {status: 'ok'},
  ]);

  const {gm, player, table, seat} = await seatAtFreeTable(
    inTurns,
    catcher.letters,
  );
  expect(seat.status).toBe('accepted');

  const paidActions = await Promise.allSettled([
    gm.post('/tables', tableSoon({priceCents: 5000})),
    player.post('/payments', {sessionId: table.sessions[0].id, method: 'pix'}),
    gm.post('/payouts', {amountCents: 2000}),
  ]);
  expect(paidActions.map(({reason}) => reason?.code)).toEqual(
    Array(3).fill('payments_unavailable'),
  );
  await expect(guest.get('/dev')).rejects.toMatchObject({status: 404});
  expect(await Promise.all(processes.map(one => one.end('SIGTERM')))).toEqual([
    0, 0,
  ]);
});
