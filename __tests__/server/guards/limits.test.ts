import {randomUUID} from 'node:crypto';
import * as v from 'valibot';
import {MAX_AVATAR_MEGABYTES} from '../../../server/src/rules/accounts/avatars';
import {callsTo, PARTS, uploadOf} from '../../support/walk/calls';
import {isEvent, isRead, openWalkedWorld} from '../../support/walk/routes';
import {
  pathsIn,
  replaceAt,
  samplesOf,
  valueAt,
} from '../../support/walk/samples';
import {listen, sendOnce} from '../../support/walk/send';

const ids = {users: [randomUUID()]};

let world, user;
beforeAll(async () => {
  world = await openWalkedWorld();
  user = await world.signUp();
});
afterAll(() => world.close());

const bareCall = route =>
  callsTo(route, {ids})[0] ?? {
    route,
    params: {id: 'a', link: 'a'},
    isForm: true,
  };

/** The names of the routes whose reply fails `isRight`. */
const routesFailing = async (routes, actor, changes, isRight) => {
  expect(routes.length).toBeGreaterThan(0);
  const failing = [];
  for (const route of routes) {
    if (
      !isRight(await sendOnce(world, actor, {...bareCall(route), ...changes}))
    ) {
      failing.push(route.name);
    }
  }
  return failing;
};

const withStatus =
  expected =>
  ({status}) =>
    status === expected;

test.each([
  ['no token', undefined],
  ['a made-up token', 'made-up'],
])(
  'every route and event that is not marked public refuses %s',
  async (_, token) => {
    const guarded = world.routes.filter(({access}) => access !== 'public');
    expect(await routesFailing(guarded, {token}, {}, withStatus(401))).toEqual(
      [],
    );
  },
);

test("a player's token opens none of the operator's pages but the sign-in", async () => {
  const pages = world.routes.filter(({url}) => url.startsWith('/operator'));
  const isTurnedAway = ({status, headers}) =>
    [401, 403].includes(status) ||
    /^\/operator(\/sign-in)?$/.test(headers.location);
  expect(await routesFailing(pages, user, {}, isTurnedAway)).toEqual([
    'GET /operator/sign-in',
  ]);
});

const oversized = valid => {
  if (Array.isArray(valid)) {
    return [Array(1000).fill(valid[0])];
  }
  if (typeof valid === 'string') {
    return [
      valid.repeat(5000),
      valid.padStart(5000, 'a'),
      valid.padEnd(5000, '1'),
    ];
  }
  return typeof valid === 'number' ? [2 ** 53, -(2 ** 53)] : [];
};

test('every text, list and number of every schema has a limit', () => {
  const unlimited = new Set();
  let checked = 0;
  for (const {name, endpoint} of world.routes) {
    for (const schema of PARTS.flatMap(part => endpoint?.[part] ?? [])) {
      for (const sample of samplesOf(schema, () => ids.users)) {
        for (const path of pathsIn(sample)) {
          for (const value of oversized(valueAt(sample, path))) {
            checked++;
            if (v.is(schema, replaceAt(sample, path, value))) {
              unlimited.add(`${name}: ${path.join('.')}`);
            }
          }
        }
      }
    }
  }
  expect([...unlimited]).toEqual([]);
  expect(checked).toBeGreaterThan(world.routes.length);
});

test('every write refuses a body over 64 KiB', async () => {
  const writes = world.routes.filter(
    route => !isRead(route) && !isEvent(route),
  );
  const tooLarge = {raw: undefined, body: {padding: 'a'.repeat(64 * 1024)}};
  expect(await routesFailing(writes, user, tooLarge, withStatus(413))).toEqual(
    [],
  );
});

test('no route takes a file larger than an avatar may be', async () => {
  const writes = world.routes.filter(({method}) =>
    ['POST', 'PUT'].includes(method),
  );
  const raw = uploadOf(Buffer.alloc(MAX_AVATAR_MEGABYTES * 2 ** 20 + 1));
  const isRefused = ({status}) => [413, 415].includes(status);
  expect(await routesFailing(writes, user, {raw}, isRefused)).toEqual([]);
});

test('an event over 32 KiB ends its connection', async () => {
  for (const {url} of world.routes.filter(isEvent)) {
    const socket = await listen(world, user);
    await expect(
      socket.emitWithAck(url, 'a'.repeat(32 * 1024)),
    ).rejects.toThrow('disconnected');
  }
});

test.each([
  ['/tables/%E0%A4%A', 400],
  [`/tables/${'a'.repeat(101)}`, 414],
])(
  'a path that cannot be read is refused like any other input',
  async (path, status) => {
    await expect(user.get(path)).rejects.toMatchObject({
      status,
      code: 'unreadable_request',
      message: 'What was sent could not be read.',
    });
  },
);

test('every write, event and public page is counted, but for static files and the health check', async () => {
  const counted = world.routes.filter(
    route => !isRead(route) || route.access === 'public',
  );
  const isToldToWait = ({status, headers, text}) =>
    status === 429 &&
    (headers['retry-after'] ?? JSON.parse(text).retryAfterSeconds) > 0;
  await world.store.query(
    `create function spent() returns trigger language plpgsql
       as 'begin new.points = 2e6; return new; end';
     create trigger spent before insert or update on rate_limits
       for each row execute function spent()`,
  );
  const uncounted = await routesFailing(counted, user, {}, isToldToWait);
  await world.store.query(
    'drop function spent cascade; delete from rate_limits',
  );

  expect(uncounted.sort()).toEqual([
    'GET /assets/*',
    'GET /avatars/:id',
    'GET /health',
    'GET /palette.css',
  ]);
});
