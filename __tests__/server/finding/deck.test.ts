import {randomUUID} from 'node:crypto';
import {withPartialMatches} from '../../../server/src/views/finding/partial-matches';
import {searchFor} from '../../../server/src/views/finding/search';
import {topOfFew} from '../../../server/src/views/finding/top-tables';
import {
  CITIES,
  freeAt,
  FRIDAY_EVENING,
  HOME,
  tableForm,
} from '../../support/server/forms';
import {DAY, MINUTE, worldPerTest} from '../../support/server/world';

const world = worldPerTest({});

let gm;
let player;
beforeEach(async () => {
  [gm, player] = await Promise.all([world.signUp(), world.signUp()]);
});

const idsOf = tables => tables.map(table => table.id);
const deckOf = async (user, query = '') =>
  (await user.get(`/deck?${query}`)).items;
const pass = (table, user = player) =>
  user.post('/swipes', {tableId: table.id, direction: 'left'});

test('acceptance 2: a table with the player’s slots and styles scores 100', async () => {
  const {id} = await world.openTable(gm);
  expect(await deckOf(player)).toMatchObject([
    {id, score: 100, sharedSlots: [FRIDAY_EVENING], sharedStyles: ['combat']},
  ]);
});

test('acceptance 3: a left swipe empties a deck of one, and the table does not return', async () => {
  await pass(await world.openTable(gm));
  expect(await player.get('/deck')).toEqual({items: [], next: null});
  await world.advance(DAY);
  expect(await deckOf(player)).toEqual([]);
});

test('a table that fills between the two reads of a page does not shorten it', async () => {
  const filling = await world.openTable(gm, {
    seats: 1,
    styles: ['investigation'],
  });
  const row = await world.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', player.id)
    .executeTakeFirst();
  const search = searchFor(world.ctx, row, {}, 1);
  const found = await topOfFew(search);
  await world.seat(gm, filling, await world.signUp());

  expect(idsOf(await withPartialMatches(search, found))).toEqual([filling.id]);
});

test('a passed table returns after 30 days, and no sooner', async () => {
  const table = await world.openTable(gm, {
    schedule: {firstDate: '2027-03-05'},
  });
  await pass(table);
  await world.advance(30 * DAY - MINUTE);
  expect(await deckOf(player)).toEqual([]);
  await world.advance(MINUTE);
  expect(idsOf(await deckOf(player))).toEqual([table.id]);
});

test('undoing a pass brings the table back', async () => {
  const table = await world.openTable(gm);
  await pass(table);
  await player.delete(`/tables/${table.id}/pass`);
  expect(idsOf(await deckOf(player))).toEqual([table.id]);
});

test('a replayed right swipe makes one request and one alert', async () => {
  const table = await world.openTable(gm);
  const swipe = {id: randomUUID(), tableId: table.id, direction: 'right'};
  const first = await player.post('/swipes', swipe);
  expect(await player.post('/swipes', swipe)).toEqual(first);
  expect(
    await world.db.selectFrom('memberships').select('id').execute(),
  ).toEqual([{id: first.membership.id}]);
  expect(await gm.notices('request_received')).toHaveLength(1);
  expect(await deckOf(player)).toEqual([]);
});

test('a table leaves deck and map while it is unlisted, and when no session is to come', async () => {
  const form = tableForm({place: HOME, unlisted: true});
  const {id, sessions} = await gm.post('/tables', form);
  const shown = async () => [
    ...idsOf(await deckOf(player)),
    ...idsOf(
      (await player.get('/tables/map?lat=-23.5&lng=-46.6&radius=50')).items,
    ),
  ];
  expect(await shown()).toEqual([]);
  await gm.put(`/tables/${id}`, {...form, unlisted: false});
  expect(await shown()).toEqual([id, id]);
  expect(await deckOf(gm)).toEqual([]);
  await world.goTo(sessions[0].startsAt);
  expect(await shown()).toEqual([]);
});

test('Fridays at 22:00 in São Paulo are Friday evenings, and 20:00 in Rio Branco', async () => {
  await world.openTable(gm, {
    schedule: {time: '22:00', repeat: 'weekly', count: 6},
  });
  const card = {
    nextSessionAt: '2027-01-16T01:00:00.000Z',
    slots: [FRIDAY_EVENING],
    score: 100,
  };
  expect(await deckOf(player)).toMatchObject([{...card, utcOffsetMin: -180}]);
  expect(
    await deckOf(await world.signUp({cityId: CITIES.rioBranco})),
  ).toMatchObject([{...card, utcOffsetMin: -300, tableUtcOffsetMin: -180}]);
});

test('an online table is matched in the viewer’s zone, an in-person one in its own', async () => {
  const online = await world.openTable(gm);
  const inPerson = await world.openTable(gm, {place: HOME});
  const inAcre = await world.signUp({
    cityId: CITIES.rioBranco,
    availability: freeAt(FRIDAY_EVENING - 1),
  });
  expect(await deckOf(inAcre)).toMatchObject([
    {id: online.id, score: 70},
    {id: inPerson.id, score: 40},
  ]);
});

test('a distance filter leaves online tables in', async () => {
  const online = await world.openTable(gm);
  const inPerson = await world.openTable(gm, {place: HOME});
  expect(idsOf(await deckOf(player, 'maxKm=1'))).toEqual([online.id]);
  expect(idsOf(await deckOf(player, 'maxKm=10'))).toEqual([
    inPerson.id,
    online.id,
  ]);
});

test('a place with no number and no district saves, and its card shows the town', async () => {
  await world.openTable(gm, {
    place: {...HOME, address: 'Sítio Exemplo, s/n', district: ''},
  });
  expect(await deckOf(player)).toMatchObject([
    {district: null, city: {name: 'São Paulo'}},
  ]);
});

test('a cursor holds while the player swipes and moves and tables come and go, and cannot be forged', async () => {
  const kmNorth = km => ({place: {...HOME, lat: HOME.lat + km / 111}});
  const tables = await Promise.all(
    Array.from({length: 22}, (_, km) => world.openTable(gm, kmNorth(km))),
  );
  const {items, next} = await player.get(
    `/deck?lat=${HOME.lat}&lng=${HOME.lng}`,
  );
  expect(idsOf(items)).toEqual(idsOf(tables.slice(0, 20)));

  await pass(tables[0]);
  await gm.post(`/tables/${tables[19].id}/close`);
  await gm.post(`/tables/${tables[21].id}/close`);
  await world.openTable(gm, kmNorth(5.5));
  const further = await world.openTable(gm, kmNorth(40));
  expect(await player.get(`/deck?lat=0&lng=-46&after=${next}`)).toMatchObject({
    items: [{id: tables[20].id}, {id: further.id}],
    next: null,
  });

  for (const forged of [
    next.replace('_100_', '_99_'),
    next.slice(1),
    '7',
    "'%00",
  ]) {
    await expect(player.get(`/deck?after=${forged}`)).rejects.toMatchObject({
      status: 400,
      code: 'bad_cursor',
    });
  }
});

describe('widenings', () => {
  const wideningsOf = async query =>
    (await player.get(`/deck/widenings?${query}`)).items;

  test('offers only what has tables, each with the count that its deck then shows', async () => {
    await world.openTable(gm, {place: HOME});
    await world.openTable(gm, {priceCents: 5000});
    await pass(await world.openTable(gm, {place: HOME}));
    const widenings = await wideningsOf(
      'format=in_person&maxKm=1&maxPriceCents=0',
    );
    expect(widenings).toEqual([
      {
        kind: 'distance',
        system: null,
        filters: {format: 'in_person', maxPriceCents: 0},
        count: 1,
        capped: false,
      },
      {kind: 'everything', system: null, filters: {}, count: 2, capped: false},
    ]);
    for (const {filters, count} of widenings) {
      expect(
        await deckOf(player, String(new URLSearchParams(filters))),
      ).toHaveLength(count);
    }
  });

  test('with no filter set, offers other systems that have tables for this player', async () => {
    await world.openTable(gm, {systemId: 'fate'});
    await world.openTable(player, {systemId: 'gurps'});
    await pass(await world.openTable(gm, {systemId: 'vampire'}));
    expect(await wideningsOf('')).toEqual([
      {
        kind: 'system',
        system: {id: 'fate', name: 'Fate'},
        filters: {systemId: 'fate'},
        count: 1,
        capped: false,
      },
    ]);
  });
});

test('a change to one table does not wait for an unfinished change to its twin', async () => {
  const [one, twin] = [await world.openTable(gm), await world.openTable(gm)];
  await world.db.transaction().execute(async db => {
    await db
      .updateTable('gameTables')
      .set({systemId: 'fate'})
      .where('id', '=', one.id)
      .execute();
    await gm.put(`/tables/${twin.id}`, tableForm({systemId: 'fate'}));
    expect(idsOf(await deckOf(player, 'systemId=fate'))).toEqual([twin.id]);
  });
  expect(await deckOf(player, 'systemId=fate')).toHaveLength(2);
});

test('the deck keeps answering when a newer process adds columns', async () => {
  await world.openTable(gm);
  const before = await deckOf(player);
  await world.store.query(
    'alter table users add extra int; alter table game_tables add extra int',
  );
  expect(await deckOf(player)).toEqual(before);
});
