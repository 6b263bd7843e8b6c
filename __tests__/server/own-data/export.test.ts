import {HOME} from '../../support/server/forms';
import {OLGA, STAFFED} from '../../support/server/operator';
import {worldPerTest} from '../../support/server/world';
import {busyLife, tablesAboutUsers, ZORA} from './busy-life';

const world = worldPerTest(STAFFED);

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
