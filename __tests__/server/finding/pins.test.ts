import {distanceKm, movedBy} from '@vairolar/core/rules/geo';
import {HOME, tableForm} from '../../support/server/forms';
import {worldPerTest} from '../../support/server/world';

const world = worldPerTest();

const pinOf = ({lat, lng}) => ({lat, lng});
const fromHome = (northKm, eastKm = 0) => ({
  ...HOME,
  ...movedBy(HOME, northKm, eastKm),
});

test('a pin lies 150 to 250 m from its place, each in a direction of its own', async () => {
  const gm = await world.signUp();
  const shifts = new Set();
  for (let km = -1000; km <= 3000; km += 400) {
    const place = fromHome(km);
    const pin = pinOf(await world.openTable(gm, {place}));
    expect(distanceKm(place, pin)).toBeGreaterThanOrEqual(0.15);
    expect(distanceKm(place, pin)).toBeLessThanOrEqual(0.25);
    shifts.add((pin.lat - place.lat).toFixed(5));
  }
  expect(shifts.size).toBeGreaterThan(5);
});

test('a GM’s tables within 100 m of a place share its pin, even after the first has closed', async () => {
  const gm = await world.signUp();
  const first = await world.openTable(gm, {place: HOME});
  await gm.post(`/tables/${first.id}/close`);
  const second = await world.openTable(gm, {place: fromHome(0.09)});
  expect(pinOf(second)).toEqual(pinOf(first));

  const moveTo = place => gm.put(`/tables/${second.id}`, tableForm({place}));
  expect(pinOf(await moveTo(fromHome(0.11)))).not.toEqual(pinOf(first));
  expect(pinOf(await moveTo(HOME))).toEqual(pinOf(first));
});

test('two homes with one pin give the same deck, widenings and map', async () => {
  const [gm, player] = [await world.signUp(), await world.signUp()];
  const table = await world.openTable(gm, {place: HOME});
  // Just inside and just outside a kilometre of the pin, on each side of it.
  const urls = [0.99, 1.01, -0.99, -1.01]
    .flatMap(km => [movedBy(table, km, 0), movedBy(table, 0, km)])
    .flatMap(({lat, lng}) =>
      [
        '/deck?maxKm=1',
        '/deck/widenings?maxKm=1&minPriceCents=1',
        '/tables/map?radius=1',
      ].map(path => `${path}&lat=${lat}&lng=${lng}`),
    );
  const replies = () => Promise.all(urls.map(url => player.get(url)));
  const before = await replies();
  expect(before.filter(reply => reply.items[0]?.id === table.id)).toHaveLength(
    8,
  );

  const neighbour = {...fromHome(0.06, 0.06), address: 'Rua dos Dragões, 1'};
  await gm.put(`/tables/${table.id}`, tableForm({place: neighbour}));
  expect(await replies()).toEqual(before);
  expect(JSON.stringify(before)).not.toMatch(
    /Masmorras|-23\.567123,"lng":-46\.693456/,
  );
});

test('a block either way hides the pin, and the town when it is the nearest', async () => {
  const [gm, blocked, blocker] = await Promise.all([
    world.signUp(),
    world.signUp(),
    world.signUp(),
  ]);
  await world.openTable(gm, {place: HOME});
  const mapOf = user =>
    user.get(`/tables/map?lat=${HOME.lat}&lng=${HOME.lng}&radius=5`);
  await gm.put(`/me/blocks/${blocked.id}`);
  expect((await mapOf(blocker)).items).toHaveLength(1);
  await blocker.put(`/me/blocks/${gm.id}`);

  expect(await mapOf(blocked)).toMatchObject({items: [], nearest: null});
  expect(await mapOf(blocker)).toMatchObject({items: [], nearest: null});
});

test('an empty map names the nearest town with a table, if there is one', async () => {
  const [gm, player] = [await world.signUp(), await world.signUp()];
  const inManaus = () => player.get('/tables/map?lat=-3.1&lng=-60&radius=50');
  expect(await inManaus()).toEqual({
    items: [],
    next: null,
    more: false,
    nearest: null,
  });
  const table = await world.openTable(gm, {place: HOME});
  expect((await inManaus()).nearest).toMatchObject({
    city: {name: 'São Paulo'},
    ...pinOf(table),
  });
});
