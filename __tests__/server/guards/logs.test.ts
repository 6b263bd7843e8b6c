import {symbols} from 'pino';
import {tableForm} from '../../support/server/forms';
import {MINUTE} from '../../support/server/world';
import {callsTo} from '../../support/walk/calls';
import {buildGroup} from '../../support/walk/group';
import {crawlForms, openBrowsers} from '../../support/walk/page-forms';
import {isRead, openWalkedWorld} from '../../support/walk/routes';
import {sampleText} from '../../support/walk/samples';
import {leaksIn, SECRETS} from '../../support/walk/secrets';
import {send} from '../../support/walk/send';
import {takeSnapshot} from '../../support/walk/snapshot';

let world;
const lines = [];

beforeAll(async () => {
  world = await openWalkedWorld();
  const {log} = world.ctx;
  jest
    .spyOn(log[symbols.streamSym], 'write')
    .mockImplementation(line => lines.push(JSON.parse(line)));
  log.level = world.app.log.level = 'debug';
});
afterAll(() => world.close());

test('every line about a request carries the id that its reply has', async () => {
  for (const path of ['/me', '/nowhere', '/card/unknown', '/tables/%E0%A4%A']) {
    lines.length = 0;
    const {headers} = await world.guest.request('GET', path, undefined, {
      'x-request-id': 'chosen by the caller',
    });

    expect(headers['x-request-id']).toMatch(/^[\da-f-]{36}$/);
    expect(new Set(lines.map(({reqId}) => reqId))).toEqual(
      new Set([headers['x-request-id']]),
    );
  }
});

test('a whole journey, with its failures, logs no code, token, key, card or address', async () => {
  const {gm, member, home, known} = await buildGroup(world, SECRETS);
  const {operator} = await openBrowsers(world);
  jest
    .spyOn(world.provider.payments, 'payByCard')
    .mockImplementation(async (_, card) => {
      throw new Error(`Bad request: ${JSON.stringify(card)}`);
    });
  await crawlForms(world, operator, known, await takeSnapshot(world));
  for (const route of world.routes.filter(isRead)) {
    await send(world, gm, callsTo(route, known)[0]);
  }
  const {lat, lng, address} = SECRETS.place;
  await gm.get(`/tables/map?lat=${lat}&lng=${lng}&radius=5`);
  await gm.request('GET', `/nowhere/${address}?token=${gm.token}`);
  await gm.request('PUT', '/wallet', `{"pixKey": x${SECRETS.pixKey}`, {
    'content-type': 'application/json',
  });

  const sent = jest
    .spyOn(world.mail, 'send')
    .mockImplementation(async ({to, subject}) => {
      throw Object.assign(new Error(`450 <${to}> is busy: ${subject}`), {
        rejected: [to],
      });
    });
  await gm.request('POST', '/wallet/code');
  await gm.post(`/sessions/${home.sessions[1].id}/cancel`);
  await world.advance(MINUTE);

  await world.store.query(
    'alter table table_secrets add check (address::uuid is null) not valid',
  );
  await gm.request('POST', '/tables', tableForm({place: SECRETS.place}));

  expect(lines.map(({msg}) => msg)).toEqual(
    expect.arrayContaining([
      'request completed',
      'provider call failed',
      'a code could not be mailed',
      'a due row failed',
    ]),
  );
  expect(lines.find(({msg}) => msg === 'request failed').err).toMatchObject({
    code: '22P02',
    message: expect.stringMatching(/uuid.*…$/),
    stack: expect.stringContaining('create-table.ts'),
  });

  const logged = JSON.stringify(
    lines.map(line => ({...line, pid: 0, time: 0, responseTime: 0})),
  );
  const letters = [
    ...world.letters,
    ...sent.mock.calls.map(([letter]) => letter),
  ];
  const credentials = [
    ...letters.flatMap(({subject}) => /^\d{6}/.exec(subject) ?? []),
    ...[
      gm.token,
      member.token,
      operator.csrf,
      ...Object.values(operator.cookies),
    ],
    ...Object.values(known.params).flat(),
    ...['number', 'holder'].map(sampleText),
    '127.0.0.1',
  ];
  expect(
    leaksIn(
      logged,
      letters.map(({to}) => to),
    ),
  ).toEqual([]);
  expect(
    credentials.filter(secret =>
      new RegExp(`(?<!\\w)${secret}(?!\\w)`).test(logged),
    ),
  ).toEqual([]);
});

test.each(['»Rua Alta«', '«Rua Alta»'])(
  'nor a value that PostgreSQL quotes as %s',
  quoted => {
    world.ctx.log.error({err: new Error(`uuid: ${quoted}`)}, 'failed');
    expect(lines.at(-1).err.message).toBe('uuid: …');
  },
);
