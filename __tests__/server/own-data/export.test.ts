import {ownDataJson} from '../../../server/src/views/accounts/own-data';
import {HOME} from '../../support/server/forms';
import {OLGA, worldPerTest} from '../../support/server/world';
import {busyLife, tablesAboutUsers, ZORA} from './busy-life';

const world = worldPerTest();

// Search indexes that triggers derive from rows which are exported.
const DERIVED = ['listings', 'watchers'];

const camelCase = name =>
  name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

test('the export has a list for every table that refers to users', async () => {
  const data = await (await world.signIn()).get('/me/export');
  const missing = (await tablesAboutUsers(world)).filter(
    name => !Array.isArray(data[camelCase(name)]),
  );
  expect(missing.sort()).toEqual(DERIVED);
});

test("the export holds what a user did, and nobody else's private data", async () => {
  const {zora, ivo, pest, online} = await busyLife(world);
  await zora.post(`/sessions/${online.sessions[0].id}/cancel`);
  await world.store.query(
    'insert into card_attempts select id, created_at from payments',
  );
  const data = await zora.get('/me/export');
  const text = JSON.stringify(data);

  expect(Object.keys(data).filter(name => data[name].length === 0)).toEqual([]);
  const own = [
    ZORA.email,
    ZORA.address,
    ZORA.linkNote,
    ZORA.key,
    'Levo os salgadinhos',
  ];
  expect(own.filter(fact => !text.includes(fact))).toEqual([]);
  const others = [
    ivo.email,
    pest.email,
    OLGA,
    HOME.address,
    HOME.lat,
    'sala-secreta',
    'sigilosa',
    zora.token,
  ];
  expect(others.filter(secret => text.includes(secret))).toEqual([]);
  expect(data.cardAttempts).toHaveLength(1);

  // She blocked and reported him. Only his own report of her may name her.
  const {reports, ...his} = await pest.get('/me/export');
  expect(reports).toMatchObject([{subjectId: zora.id}]);
  expect(JSON.stringify(his)).not.toContain(zora.id);
  expect(his.operatorActions).toEqual([]);
});

test('long lists are exported whole and in order, a small piece at a time', async () => {
  const gm = await world.signUp();
  const table = await world.openTable(gm);
  await world.store.query(
    `insert into messages (table_id, number, user_id, body, created_at)
     select $1, n, $2, repeat('á', 1000), now() from generate_series(1, 3000) n`,
    [table.id, gm.id],
  );
  await world.store.query(
    `insert into record_entries
     select $2, 'gm', now() + n * interval '1 microsecond', $1, $3, true from generate_series(1, 450) n`,
    [table.id, gm.id, table.sessions[0].id],
  );

  const {messages, recordEntries} = await gm.get('/me/export');
  expect(messages.map(({number}) => number)).toEqual(
    Array.from({length: 3000}, (_, index) => index + 1),
  );
  expect(recordEntries).toHaveLength(450);
  expect(messages[0]).not.toHaveProperty('cursor');
  for await (const piece of ownDataJson(world.ctx, gm.id, {})) {
    expect(piece.length).toBeLessThan(300_000);
  }
});
