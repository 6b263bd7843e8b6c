import fc from 'fast-check';
import {STYLES} from '@vairolar/core/rules/styles';
import {idOf, range} from '../../../bench/data/loader';
import {below, oneOf, randomFor} from '../../../bench/data/random';
import {
  countNearby,
  countTables,
} from '../../../server/src/views/finding/count-tables';
import {searchFor} from '../../../server/src/views/finding/search';
import {
  topOfFew,
  topOfMany,
} from '../../../server/src/views/finding/top-tables';
import {HOME, profileForm, tableForm} from '../../support/server/forms';
import {openWorld} from '../../support/server/world';
import {anyPosition, anyProfile, anyQuery, SYSTEMS} from './arbitraries';
import {
  giveHistory,
  loadCrowd,
  ranksIn,
  readPages,
  userOf,
  withQuery,
} from './crowd';
import {plainFinding} from './plain-finding';

const SWIPED_SHARES = [0, 0.5, 0.9];

let world;
beforeAll(async () => {
  world = await openWorld();
  await loadCrowd(world);
  for (const [number, share] of SWIPED_SHARES.entries()) {
    await giveHistory(
      world,
      userOf(world, number),
      share,
      randomFor(number, 'history'),
    );
  }
});
afterAll(() => world.close());

/** Tries `check` on players with any history, profile and filters, beside the deck they should get. */
const forAnyDeck = (seed, numRuns, check, examples = []) =>
  plainFinding(world).then(plain =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(SWIPED_SHARES.length - 1),
        anyProfile,
        anyQuery,
        async (number, profile, query) => {
          const user = userOf(world, number);
          await user.put('/me', profileForm(profile));
          const player = await world.db
            .selectFrom('users')
            .selectAll()
            .where('id', '=', user.id)
            .executeTakeFirst();
          const expected = ranksIn(plain.deck(player, query));
          await check({user, player, query, expected});
        },
      ),
      {seed, numRuns, examples, endOnFailure: true},
    ),
  );

const readToTheEnd = async (find, search) => {
  const ranks = [];
  for (let page; !page || page.length === search.limit; ranks.push(...page)) {
    page = await find({...search, after: ranks.at(-1)});
  }
  return ranksIn(ranks);
};

// Each way of reading is called directly, and the walk from any first ring.
const expectWholeDeck = async ({player, query, expected}) => {
  const search = searchFor(
    world.ctx,
    player,
    query,
    1 + (expected.length >> 1),
  );
  const swipedKm = [0, 40, 600, 3000][expected.length % 4];
  const walk = page => topOfMany(page, {100: swipedKm, 80: swipedKm});
  expect(await readToTheEnd(topOfFew, search)).toEqual(expected);
  expect(
    await readToTheEnd(walk, {...search, limit: 1 + (expected.length >> 2)}),
  ).toEqual(expected);
};

test('the whole deck equals the plain rule, whether few tables are scored or many are walked', async () => {
  const scores = new Set();
  await forAnyDeck(1, 16, deck => {
    deck.expected.forEach(rank => scores.add(parseInt(rank, 10)));
    return expectWholeDeck(deck);
  });
  // A perfect match, a partial one, and two with no slot in common.
  expect([...scores]).toEqual(expect.arrayContaining([100, 70, 40, 0]));
});

test('pages read over HTTP equal the plain rule, and take both ways', async () => {
  const queries = jest.spyOn(world.db, 'executeQuery');
  const keenSwiperAmongMany = [2, {systems: ['dnd5e']}, {}];
  await forAnyDeck(
    2,
    6,
    async ({user, query, expected}) => {
      expect(ranksIn(await readPages(user, query, 3))).toEqual(
        expected.slice(0, 60),
      );
    },
    [keenSwiperAmongMany],
  );
  const texts = [
    ...new Set(queries.mock.calls.map(([query]) => query.sql)),
  ].join();
  queries.mockRestore();
  for (const mark of [') scored', 'tier.shelves', ') merged']) {
    expect(texts).toContain(mark);
  }
});

const expectPlainMaps = async (seed, numRuns) => {
  const plain = await plainFinding(world);
  const user = userOf(world, 0);
  const kinds = new Set();
  await fc.assert(
    fc.asyncProperty(
      anyPosition,
      fc.integer({min: 1, max: 50}),
      async (centre, radius) => {
        const reply = await user.get(
          withQuery('/tables/map', {...centre, radius}),
        );
        const byDistance = plain.map(user.id, centre);
        const within = byDistance
          .filter(({km}) => km <= radius)
          .map(({id}) => id);
        expect(reply.items.map(table => table.id)).toEqual(
          within.slice(0, 200),
        );
        expect(reply.more).toBe(within.length > 200);
        expect(reply.nearest === null).toBe(within.length > 0);
        const [{km: least}] = byDistance;
        // From far away it may be a rival of the nearest, here within 5%.
        expect(
          Math.abs((reply.nearest?.distanceKm ?? least) - least),
        ).toBeLessThan(least < 250 ? 1e-6 : 0.05 * least);
        kinds.add(`${reply.more} ${within.length > 0}`);
      },
    ),
    {
      seed,
      numRuns,
      endOnFailure: true,
      examples: [[{lat: -23.55, lng: -46.64}, 50]],
    },
  );
  return kinds;
};

test('the map equals the plain rule where it is empty, sparse and crowded', async () => {
  expect((await expectPlainMaps(3, 12)).size).toBe(3);
});

test('deck and map still equal the plain rule after many changes made at once', async () => {
  const random = randomFor(1, 'changes');
  const anySchedule = () => ({
    ...tableForm().schedule,
    firstDate: `2027-01-${18 + below(random, 7)}`,
    time: oneOf(random, ['00:30', '05:30', '11:00', '17:30', '22:00']),
    durationMin: oneOf(random, [60, 240, 480]),
  });
  const anyForm = () =>
    tableForm({
      systemId: oneOf(random, SYSTEMS),
      styles: STYLES.slice(below(random, 3)),
      priceCents: oneOf(random, [0, 2000]),
      unlisted: random() < 0.2,
      beginnersWelcome: random() < 0.5,
      schedule: anySchedule(),
      ...(random() < 0.5 && {place: {...HOME, lat: HOME.lat + random()}}),
    });
  const fill = async (gm, id, player) => {
    await gm.put(`/tables/${id}`, {...anyForm(), seats: 1});
    return world.seat(gm, {id}, player);
  };
  const changes = [
    gm => gm.post('/tables', anyForm()),
    (gm, id) => gm.post(`/tables/${id}/close`),
    (gm, id) =>
      Promise.all([
        gm.put(`/tables/${id}`, anyForm()),
        ...range(4).map(() =>
          gm.post(`/tables/${id}/sessions`, {schedule: anySchedule()}),
        ),
      ]),
    async (gm, id) => {
      const {sessions} = await gm.get(`/tables/${id}`);
      await gm.post(`/sessions/${sessions[0].id}/cancel`);
    },
    (_, tableId, player) => player.post('/memberships', {tableId}),
    fill,
    async (gm, id, player) => {
      const membership = await fill(gm, id, player);
      await player.post(`/memberships/${membership.id}/leave`);
    },
  ];

  await Promise.all(
    range(changes.length * 2, 10).map(gm =>
      changes[gm % changes.length](
        userOf(world, gm),
        idOf('table', 2 * gm),
        userOf(world, gm % SWIPED_SHARES.length),
      ),
    ),
  );

  const {rows: strays} = await world.store.query(`
    (table listings except table derived_listings)
    union all (table derived_listings except table listings)`);
  expect(strays).toEqual([]);
  await forAnyDeck(4, 3, expectWholeDeck);
  await expectPlainMaps(5, 3);
});

test('counts equal the plain rule, read by system or by place', async () => {
  const nearby = [];
  const inTown = {format: 'in_person', maxKm: 12, lat: -23.55, lng: -46.64};
  await forAnyDeck(
    6,
    10,
    async ({player, query, expected}) => {
      const search = searchFor(world.ctx, player, query, 5000);
      expect(await countTables(search)).toBe(expected.length);
      if (query.format === 'in_person' && query.maxKm) {
        nearby.push(await countNearby(search, query.maxKm));
        expect(nearby.at(-1)).toBe(expected.length);
      }
    },
    [
      [1, {systems: SYSTEMS}, inTown],
      [0, {systems: SYSTEMS}, {...inTown, maxKm: 3000}],
    ],
  );
  expect(nearby[0]).toBeGreaterThan(0);
});

test('widenings stop counting at a hundred', async () => {
  const user = userOf(world, 0);
  await user.put('/me', profileForm({systems: ['fate']}));
  const capped = {count: 100, capped: true};
  expect((await user.get('/deck/widenings')).items[0]).toMatchObject({
    system: {id: 'dnd5e'},
    ...capped,
  });
  expect(
    (await user.get('/deck/widenings?systemId=dnd5e&minPriceCents=99999'))
      .items,
  ).toMatchObject([{kind: 'price', ...capped}]);
});
