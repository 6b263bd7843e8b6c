import {distanceKm} from '@vairolar/core/rules/geo';
import {claimDue} from '../../../server/src/db/claim-due';
import {
  announceTable,
  startAnnouncements,
} from '../../../server/src/flows/alerts/announce-table';
import {CITIES, freeAt, HOME, profileForm} from '../../support/server/forms';
import {DAY, HOUR, MINUTE, worldPerTest} from '../../support/server/world';
import {block, crowd} from './crowd';

const world = worldPerTest();

const watching = async (filters = {}, profile = {}) => {
  const player = await world.signUp(profile);
  return {...player, alert: await player.post('/alerts', filters)};
};

const heardOf = async player =>
  (await player.notices('table_alert')).map(notice => notice.tableId);

/** Runs the sweeps, and names those of `players` who have been told of a table. */
const whoHears = async players => {
  await world.advance(0);
  const heard = await Promise.all(Object.values(players).map(heardOf));
  return Object.keys(players).filter((_, index) => heard[index].length > 0);
};

const query = async (text, values?) =>
  (await world.ctx.pool.query(text, values)).rows;

const watchingCrowd = async count =>
  query(
    'insert into alerts (user_id, created_at) select unnest($1::uuid[]), $2',
    [await crowd(world, count), world.clock.now()],
  );

const toldSoFar = async () =>
  (
    await query(
      `select count(*) as notices, count(distinct user_id) as players
       from notices where kind = 'table_alert'`,
    )
  )[0];

test('an alert keeps a coarse position only if it needs one, and saving it again makes one', async () => {
  const {lat, lng} = HOME;
  const player = await watching({maxKm: 10, lat, lng});
  expect(player.alert).toMatchObject({
    lat: -23.57,
    lng: -46.69,
    city: {name: 'São Paulo'},
  });
  await player.post('/alerts', {
    maxKm: 10,
    lat: -23.568,
    lng,
    minPriceCents: 0,
  });
  await Promise.all(
    [{lat, lng}, {}, {publicVenue: false}].map(same =>
      player.post('/alerts', same),
    ),
  );
  expect((await player.get('/alerts')).items).toMatchObject([
    {lat: null, lng: null, city: null},
    player.alert,
  ]);
});

test('five alerts at most, none that nothing could pass, and only their owner removes them', async () => {
  const player = await watching();
  const save = filters =>
    player.post('/alerts', filters).catch(({code}) => code);
  expect(await save({systemId: 'nope'})).toBe('unknown_system');
  expect(await save({minPriceCents: 2, maxPriceCents: 1})).toBe(
    'empty_price_range',
  );
  for (const maxKm of [1, 2, 3, 20_000]) {
    await save({maxKm});
  }
  await (await world.signUp()).delete(`/alerts/${player.alert.id}`);
  expect(await save({maxKm: 5})).toBe('too_many_alerts');
  await player.delete(`/alerts/${player.alert.id}`);
  expect(await save({maxKm: 5})).toMatchObject({maxKm: 5});
});

test('a new table reaches those whose filters it passes with a score of 60 or more', async () => {
  const players = {
    anything: await watching(),
    nearby: await watching({maxKm: 10}),
    sixty: await watching({}, {styles: ['roleplay']}),
    bySystem: await watching({systemId: 'dnd5e'}, {systems: ['fate']}),
    travels: await watching({maxKm: 500}, {cityId: CITIES.rio}),
    busy: await watching({}, {availability: freeAt(0)}),
    otherSystem: await watching({systemId: 'fate'}),
    online: await watching({format: 'online'}),
    free: await watching({maxPriceCents: 0}),
    beginner: await watching({beginnersWelcome: true}),
    far: await watching({maxKm: 50}, {cityId: CITIES.rio}),
  };
  await world.openTable(await world.signUp(), {place: HOME, priceCents: 2000});
  expect(await heardOf(players.anything)).toEqual([]);
  expect(await whoHears(players)).toEqual([
    'anything',
    'nearby',
    'sixty',
    'bySystem',
    'travels',
  ]);
});

test("an online table is scored in each player's zone, by their profile as it is now", async () => {
  const styles = ['roleplay'];
  const players = {
    changed: await watching(
      {maxKm: 1},
      {systems: ['fate'], availability: freeAt(0)},
    ),
    manaus: await watching({}, {styles, cityId: CITIES.manaus}),
    rioBranco: await watching({}, {styles, cityId: CITIES.rioBranco}),
    removed: await watching(),
  };
  await players.changed.put('/me', profileForm());
  await players.removed.delete(`/alerts/${players.removed.alert.id}`);
  await world.openTable(await world.signUp());
  expect(await whoHears(players)).toEqual(['changed', 'manaus']);
});

test('nobody hears of a table that their deck would leave out', async () => {
  const [gm, blocker, blocked, asked, passed, other] = await Promise.all(
    Array.from({length: 6}, () => watching()),
  );
  await block(world, blocker.id, gm.id);
  await block(world, gm.id, blocked.id);
  await world.openTable(gm, {unlisted: true});
  await gm.post(`/tables/${(await world.openTable(gm)).id}/close`);
  const {id: tableId} = await world.openTable(gm);
  await asked.post('/memberships', {tableId});
  await passed.post('/swipes', {tableId, direction: 'left'});
  expect(await whoHears({gm, blocker, blocked, asked, passed, other})).toEqual([
    'other',
  ]);
});

test('a radius reaches the public pin, never the address', async () => {
  const pin = await world.openTable(await world.signUp(), {place: HOME});
  const centres = [
    {lat: -23.52, lng: -46.69},
    {lat: -23.62, lng: -46.69},
    {lat: -23.57, lng: -46.64},
    {lat: -23.57, lng: -46.74},
  ]
    .map(centre => {
      const [toPin, toHome] = [pin, HOME].map(to => distanceKm(centre, to));
      return {...centre, maxKm: (toPin + toHome) / 2, lead: toPin - toHome};
    })
    .sort((a, b) => a.lead - b.lead);
  const players = {
    holdsPin: await watching(centres[0]),
    holdsAddress: await watching(centres[3]),
  };
  expect(await whoHears(players)).toEqual(['holdsPin']);
});

test('one notice a day, and a table that reopens is news again', async () => {
  const [player, gm] = [await watching(), await world.signUp()];
  const first = await world.openTable(gm);
  await world.advance(0);
  await world.advance(DAY - HOUR);
  const second = await world.openTable(gm, {seats: 1});
  await world.advance(0);
  expect(await heardOf(player)).toEqual([first.id]);

  const leaver = await world.signUp();
  const seat = await world.seat(gm, second, leaver);
  await world.advance(HOUR);
  await leaver.post(`/memberships/${seat.id}/leave`);
  await world.advance(0);
  expect(await heardOf(player)).toEqual([second.id, first.id]);
});

test('a seat is no news to whoever left it, lost it or was turned down', async () => {
  const gm = await world.signUp();
  const [left, removed, declined, other] = await Promise.all(
    Array.from({length: 4}, () => watching()),
  );
  const table = await world.openTable(gm, {seats: 2});
  const request = await declined.post('/memberships', {tableId: table.id});
  await gm.post(`/memberships/${request.id}/decline`);
  const first = await world.seat(gm, table, left);
  const second = await world.seat(gm, table, removed);
  expect(await whoHears({other})).toEqual([]);

  await left.post(`/memberships/${first.id}/leave`);
  await gm.post(`/memberships/${second.id}/remove`);
  expect(await whoHears({left, removed, declined, other})).toEqual(['other']);
});

test('a small radius stays where the player drew it', async () => {
  const around = lat => watching({maxKm: 1, lat, lng: -46.6849});
  const players = {
    inside: await around(-23.5649),
    outside: await around(-23.584),
  };
  await world.openTable(await world.signUp(), {
    place: {...HOME, lat: -23.569, lng: -46.689},
  });
  expect(await whoHears(players)).toEqual(['inside']);
});

test('tables announced at the same moment tell each player once', async () => {
  await watchingCrowd(100);
  const gm = await world.signUp();
  const tables = await Promise.all([1, 2, 3].map(() => world.openTable(gm)));
  await startAnnouncements(world.ctx);
  await Promise.all(
    [...tables, ...tables].map(({id}) => announceTable(world.ctx, id)),
  );
  expect(await toldSoFar()).toEqual({notices: 100, players: 100});
});

test('an announcement whose process died carries on after its last batch', async () => {
  await watchingCrowd(520);
  const table = await world.openTable(await world.signUp());
  await startAnnouncements(world.ctx);
  await announceTable(world.ctx, table.id);
  await claimDue(
    world.db,
    world.clock.now(),
    'announcements',
    'resumeAt',
    'tableId',
  );
  await world.scheduler.sweep('alerts');
  expect(await toldSoFar()).toEqual({notices: 250, players: 250});

  world.clock.set(world.clock.now().getTime() + 3 * MINUTE);
  await world.scheduler.sweep('alerts');
  expect(await toldSoFar()).toEqual({notices: 520, players: 520});
  expect(await query('select from announcements')).toEqual([]);
});
