import {once} from 'node:events';
import {Manager} from 'socket.io-client';
import {networkOf} from '../../../server/src/routes/http/network';
import {buildServer} from '../../../server/src/server';
import {clientOf} from '../../support/server/client';
import {connect, urlOf} from '../../support/server/socket';
import {MINUTE, worldPerTest} from '../../support/server/world';

/** A second server on the same database, behind one proxy. It closes before that is dropped. */
let proxied;
afterAll(() => proxied.close());

const world = worldPerTest({
  env: {ADDRESS_RATE_LIMIT: '8', ACCOUNT_RATE_LIMIT: '5'},
});

beforeAll(async () => {
  const {settings, clock, mail} = world;
  proxied = buildServer({
    settings: {...settings, TRUSTED_PROXIES: 1},
    clock,
    mail,
  }).app;
  await proxied.ready();
});

const statusesOf = async (count, call) => {
  const statuses = [];
  for (let index = 0; index < count; index++) {
    statuses.push((await call(index)).statusCode);
  }
  return statuses;
};

const askForCode = (
  app,
  forwardedFor,
  email = `${crypto.randomUUID()}@example.com`,
) =>
  clientOf(app).request(
    'POST',
    '/auth/code',
    {email},
    {'x-forwarded-for': forwardedFor},
  );

const save = (app, {token}) =>
  clientOf(app, token).request('PUT', '/me/preferences', {language: 'en'});

const EIGHT_THEN_REFUSED = [...Array(8).fill(204), 429];

test("an account's writes are counted together by two servers, and its neighbour's apart", async () => {
  const [ana, neighbour] = [await world.signIn(), await world.signIn()];
  const servers = [world.app, proxied];

  expect(await statusesOf(7, index => save(servers[index % 2], ana))).toEqual([
    200, 200, 200, 200, 200, 429, 429,
  ]);
  expect((await save(proxied, neighbour)).statusCode).toBe(200);
  expect(await ana.get('/me')).toMatchObject({id: ana.id});
});

test("an account's reads are counted by each server, with no write to the database", async () => {
  const [ana, neighbour] = [await world.signIn(), await world.signIn()];
  const read = (app, {token}) => clientOf(app, token).request('GET', '/me');
  await world.store.query('delete from rate_limits');

  expect(await statusesOf(6, () => read(world.app, ana))).toEqual([
    200, 200, 200, 200, 200, 429,
  ]);
  expect((await read(world.app, neighbour)).statusCode).toBe(200);
  expect((await read(proxied, ana)).statusCode).toBe(200);
  expect((await world.store.query('select from rate_limits')).rowCount).toBe(0);
  expect((await save(world.app, ana)).statusCode).toBe(200);
});

test('an account may hold 20 sockets, and try for one 120 times a minute', async () => {
  const [ana, neighbour] = [await world.signIn(), await world.signIn()];
  const url = await urlOf(world);
  const tries = await Promise.allSettled(
    Array.from({length: 120}, () => connect(url, ana)),
  );

  expect(tries.filter(({value}) => value)).toHaveLength(20);
  expect(tries.filter(({reason}) => reason?.data.retryAfterSeconds)).toEqual(
    [],
  );
  await expect(connect(url, ana)).rejects.toMatchObject({
    data: {code: 'too_many_requests', retryAfterSeconds: expect.any(Number)},
  });
  expect((await connect(url, neighbour)).socket.connected).toBe(true);
});

test('a connection that tries a second token is closed', async () => {
  const {engine} = new Manager(await urlOf(world), {
    transports: ['websocket'],
    reconnection: false,
  });
  await once(engine, 'open');
  const {token} = await world.signIn();
  const heard = [];
  engine.on('data', packet => heard.push(packet));

  engine.write('0{"token":"made-up"}');
  engine.write(`0{"token":"${token}"}`);

  await once(engine, 'close');
  expect(heard.filter(packet => packet.includes('sid'))).toEqual([]);
});

test('a refusal says when the allowance starts again', async () => {
  const ana = await world.signIn();
  await statusesOf(5, () => save(world.app, ana));
  await world.store.query('update rate_limits set expire = expire + $1', [
    60 * MINUTE,
  ]);
  const refused = await save(world.app, ana);

  expect(refused.json().retryAfterSeconds).toBeGreaterThan(3000);
  expect(refused.headers['retry-after']).toBe(
    `${refused.json().retryAfterSeconds}`,
  );
});

test('so does the refusal of a sixth code for one e-mail', async () => {
  const ask = () => askForCode(world.app, '', 'ana@example.com');
  await statusesOf(5, ask);
  world.clock.set(+world.clock.now() + 5 * MINUTE);
  const refused = await ask();
  expect([refused.statusCode, refused.headers['retry-after']]).toEqual([
    429,
    '600',
  ]);

  world.clock.set(+world.clock.now() + 10 * MINUTE);
  expect((await ask()).statusCode).toBe(204);
});

test("a proxy's header is ignored unless the settings name a proxy", async () => {
  expect(
    await statusesOf(9, index => askForCode(world.app, `192.0.2.${index}`)),
  ).toEqual(EIGHT_THEN_REFUSED);
});

test('behind a proxy each caller is counted apart, by the address that the proxy added', async () => {
  expect(
    await statusesOf(9, index =>
      askForCode(proxied, `192.0.2.${index}, 198.51.100.1`),
    ),
  ).toEqual(EIGHT_THEN_REFUSED);
  expect((await askForCode(proxied, '198.51.100.2')).statusCode).toBe(204);
});

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['192.0.2.1:51000', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:DB8:0:7:1:2:3:4', '2001:0db8:0000:0007'],
  ['2001:db8::7:a:b:c:d', '2001:0db8:0000:0007'],
  ['2001:db8::1', '2001:0db8:0000:0000'],
  ['nonsense', 'unknown'],
])('the address %s is counted as %s', (address, network) => {
  expect(networkOf(address)).toBe(network);
});
