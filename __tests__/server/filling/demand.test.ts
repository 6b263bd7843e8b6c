import {CELL_TIMES} from '@vairolar/core/api/finding/demand';
import {sessionSlotMask, UTC_OFFSETS} from '@vairolar/core/rules/slots';
import {CITIES, freeAt, HOME, profileForm} from '../../support/server/forms';
import {DAY, worldPerTest} from '../../support/server/world';
import {block, crowd} from './crowd';

const world = worldPerTest();

const MONDAY_EVENING = 2;
const [SATURDAY_MORNING, SATURDAY_AFTERNOON, SATURDAY_EVENING] = [15, 16, 17];
const ON_SATURDAYS = {slots: [SATURDAY_EVENING]};

const shownIn = ({slots}) =>
  Object.fromEntries([...slots.entries()].filter(([, count]) => count));

const demand = async (gm, where = 'format=online') =>
  shownIn(await gm.get(`/demand?systemId=dnd5e&${where}`));

test('seven on Saturday evening and two on Monday give 7 and a hidden count, and a table made there is in the seven decks', async () => {
  const gm = await world.signUp({availability: freeAt(SATURDAY_EVENING)});
  const seven = await Promise.all(
    Array.from({length: 7}, () =>
      world.signUp({availability: freeAt(SATURDAY_EVENING)}),
    ),
  );
  await crowd(world, 2, {slots: [MONDAY_EVENING]});
  await crowd(world, 6, {...ON_SATURDAYS, systemIds: ['gurps']});

  expect(await gm.get('/demand?systemId=dnd5e&format=online')).toEqual({
    slots: Array(21).fill(null).with(SATURDAY_EVENING, 7),
    times: CELL_TIMES,
  });
  const {id} = await world.openTable(gm, {
    schedule: {firstDate: '2027-01-16', time: CELL_TIMES[2]},
  });
  for (const player of seven) {
    expect((await player.get('/deck')).items).toMatchObject([{id, score: 100}]);
  }
});

test("in person counts one town, in that town's zone", async () => {
  const gm = await world.signUp({cityId: CITIES.rioBranco});
  await crowd(world, 5, {slots: [SATURDAY_MORNING]});
  await crowd(world, 4, {slots: [SATURDAY_MORNING], cityId: CITIES.rio});
  const inTown = cityId => demand(gm, `format=in_person&cityId=${cityId}`);

  expect(await inTown(CITIES.saoPaulo)).toEqual({[SATURDAY_MORNING]: 5});
  expect(await inTown(CITIES.rio)).toEqual({});
  await expect(inTown('0000000')).rejects.toMatchObject({code: 'unknown_city'});
});

test.each([
  ['manaus', 'saoPaulo', SATURDAY_MORNING, '07:30'],
  ['saoPaulo', 'noronha', SATURDAY_MORNING, '08:30'],
  ['rioBranco', 'saoPaulo', SATURDAY_AFTERNOON, '12:00'],
  ['noronha', 'rioBranco', SATURDAY_EVENING, '21:00'],
  ['saoPaulo', 'rioBranco', SATURDAY_EVENING, '20:00'],
])(
  'a GM in %s finds players in %s in slot %i, and a table at %s fits them fully',
  async (gmTown, town, slot, time) => {
    const gm = await world.signUp({cityId: CITIES[gmTown]});
    const cityId = CITIES[town];
    const player = await world.signUp({cityId, availability: freeAt(slot)});
    await crowd(world, 4, {cityId, slots: [slot]});

    const grid = await gm.get('/demand?systemId=dnd5e&format=online');
    expect(shownIn(grid)).toEqual({[slot]: 5});
    expect(grid.times[slot % 3]).toBe(time);
    const table = await world.openTable(gm, {
      schedule: {firstDate: '2027-01-16', time},
    });
    expect(await player.get(`/tables/${table.id}`)).toMatchObject({score: 100});

    await world.seat(gm, table, player);
    const group = await gm.get(`/tables/${table.id}/demand`);
    expect([shownIn(group), group.times]).toEqual([{[slot]: 1}, grid.times]);
  },
);

test.each(UTC_OFFSETS)(
  'three hours from the start of a cell take its slot alone at offset %i',
  offset => {
    const masks = CELL_TIMES.map(time =>
      sessionSlotMask(
        {startsAt: new Date(`2027-01-11T${time}-03:00`), durationMin: 180},
        offset,
      ),
    );
    expect(masks).toEqual([0b001, 0b010, 0b100]);
  },
);

test('counts follow profiles, suspension and deletion, but not blocks', async () => {
  const gm = await world.signUp();
  const player = await world.signUp();
  const ids = await crowd(world, 8, ON_SATURDAYS);
  const count = async () => (await demand(gm))[SATURDAY_EVENING];
  const change = (id, values) =>
    world.db.updateTable('users').set(values).where('id', '=', id).execute();

  await player.put(
    '/me',
    profileForm({availability: freeAt(SATURDAY_EVENING)}),
  );
  await block(world, player.id, gm.id);
  await block(world, gm.id, ids[2]);
  expect(await count()).toBe(9);
  await change(ids[0], {suspendedAt: world.clock.now()});
  expect(await count()).toBe(8);
  await player.delete('/me');
  expect(await count()).toBe(7);
  await change(ids[0], {suspendedAt: null});
  expect(await count()).toBe(8);
});

test('players drop out after 30 days away and count again when they return', async () => {
  const gm = await world.signUp();
  const player = await world.signUp({availability: freeAt(SATURDAY_EVENING)});
  await world.advance(29 * DAY);
  await crowd(world, 5, ON_SATURDAYS);
  expect(await demand(gm)).toEqual({[SATURDAY_EVENING]: 6});

  await world.advance(DAY);
  expect(await demand(gm)).toEqual({[SATURDAY_EVENING]: 5});
  const kept = await world.ctx.pool.query(
    "select from demand_tallies where active_on < '2027-02-01'",
  );
  expect(kept.rowCount).toBe(0);
  await player.get('/me');
  expect(await demand(gm)).toEqual({[SATURDAY_EVENING]: 6});
});

test('an unfinished change to one player holds up nobody in the same tally', async () => {
  const gm = await world.signUp();
  const [id] = await crowd(world, 6, ON_SATURDAYS);
  await world.db.transaction().execute(async db => {
    await db.deleteFrom('users').where('id', '=', id).execute();
    await world.signUp({availability: freeAt(SATURDAY_EVENING)});
    expect(await demand(gm)).toEqual({[SATURDAY_EVENING]: 7});
  });
  expect(await demand(gm)).toEqual({[SATURDAY_EVENING]: 6});
});

test("a table's grid counts its seated players, for its GM alone", async () => {
  const gm = await world.signUp();
  const table = await world.openTable(gm, {place: HOME});
  const [ana, bia, asking] = await Promise.all(
    [[2, 17], [17], [5]].map(slots =>
      world.signUp({availability: freeAt(...slots)}),
    ),
  );
  await world.seat(gm, table, ana);
  await world.seat(gm, table, bia);
  await asking.post('/memberships', {tableId: table.id});

  const grid = await gm.get(`/tables/${table.id}/demand`);
  expect([grid.players, shownIn(grid)]).toEqual([2, {2: 1, 17: 2}]);
  await expect(ana.get(`/tables/${table.id}/demand`)).rejects.toMatchObject({
    status: 403,
  });
});
