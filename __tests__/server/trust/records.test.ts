import {campaign} from '../../support/server/scenes';
import {DAY, HOUR, worldPerTest} from '../../support/server/world';
import {itemsAt, markAbsent, play} from './play';

const world = worldPerTest();

const profileOf = user => user.get(`/users/${user.id}`);

/** A campaign whose first three sessions were played and confirmed by everyone. */
const seasoned = async (changes = {}) => {
  const scene = await campaign(world, {schedule: {count: 8}, ...changes});
  for (const session of scene.sessions.slice(0, 3)) {
    await play(world, session, ...scene.players);
  }
  return scene;
};

test('a profile shows tastes and listed tables, and nothing private', async () => {
  const {gm, player, table} = await campaign(world);
  await world.openTable(gm, {unlisted: true});
  const profile = await player.get(`/users/${gm.id}`);

  expect(profile).toMatchObject({
    displayName: 'Mestre Ivo',
    gameSystems: [{id: 'dnd5e'}],
    isGm: true,
    rating: null,
    tables: [{id: table.id}],
  });
  expect(JSON.stringify(profile)).not.toMatch(/@|availability|sala-secreta/);
  const nameless = await world.signIn();
  await expect(gm.get(`/users/${nameless.id}`)).rejects.toMatchObject({
    status: 404,
  });
});

test('both are new until their third session, and the record goes with a request', async () => {
  const {gm, player, sessions} = await campaign(world);
  await play(world, sessions[0], player);
  await play(world, sessions[1], player);
  expect((await profileOf(gm)).gmRecord).toBeNull();
  expect((await profileOf(player)).playerRecord).toBeNull();

  await play(world, sessions[2], player);
  expect(await profileOf(gm)).toMatchObject({
    gmRecord: {kept: 3, total: 3},
    playerRecord: null,
  });

  const next = await world.openTable(gm, {schedule: {firstDate: '2027-03-01'}});
  for (const user of [player, await world.signUp()]) {
    await user.post('/memberships', {tableId: next.id});
  }
  const requests = await itemsAt(gm, `/tables/${next.id}/requests`);
  expect(requests.map(({record}) => record)).toEqual([
    {kept: 3, total: 3},
    null,
  ]);
});

test("a GM's cancellation counts against them, once for each time, and never against a player", async () => {
  const {gm, player, table, sessions} = await seasoned();
  await gm.post(`/sessions/${sessions[3].id}/cancel`);
  await world.advance(HOUR);
  await gm.post(`/tables/${table.id}/close`);

  expect((await profileOf(gm)).gmRecord).toEqual({kept: 3, total: 5});
  expect((await profileOf(player)).playerRecord).toEqual({kept: 3, total: 3});
});

test('a quorum cancellation does not count against the GM', async () => {
  const {gm, player, sessions, seenBy} = await seasoned({
    players: 2,
    minPlayers: 2,
  });
  await player.post(`/sessions/${sessions[3].id}/skip`);
  await world.goTo(sessions[3].startsAt, -HOUR);

  expect((await seenBy(gm)).sessions[3].cancelReason).toBe('quorum');
  expect((await profileOf(gm)).gmRecord).toEqual({kept: 3, total: 3});
});

test('a session that nobody was coming to counts neither way', async () => {
  const {gm, player, sessions, seenBy} = await seasoned();
  await player.post(`/sessions/${sessions[3].id}/skip`);
  await player.post(`/sessions/${sessions[4].id}/skip`);
  await gm.post(`/sessions/${sessions[4].id}/cancel`);
  await play(world, sessions[3], gm);
  await gm.put(`/sessions/${sessions[3].id}/attendance/${player.id}`, {
    status: 'present',
  });
  await world.advance(2 * DAY);

  expect((await seenBy(gm)).sessions[3].status).toBe('confirmed');
  expect((await profileOf(gm)).gmRecord).toEqual({kept: 3, total: 3});
  expect((await profileOf(player)).playerRecord).toEqual({kept: 3, total: 3});
});

test('a session left unconfirmed was run only if a player says so', async () => {
  const {gm, player, sessions} = await seasoned({
    players: 2,
    schedule: {count: 5},
  });
  await play(world, sessions[3], player);
  await world.goTo(sessions[4].startsAt, 8 * DAY);

  expect((await profileOf(gm)).gmRecord).toEqual({kept: 4, total: 5});
  expect((await profileOf(player)).playerRecord).toEqual({kept: 4, total: 4});
});

test('an absence and a late skip count against a player; a skip in time does not', async () => {
  const {gm, players, sessions} = await seasoned({players: 3});
  const [early, late, absent] = players;
  const session = sessions[3];
  await world.goTo(session.startsAt, -DAY);
  await early.post(`/sessions/${session.id}/skip`);
  await world.advance(HOUR);
  await late.post(`/sessions/${session.id}/skip`);
  await play(world, session, absent);
  await markAbsent(gm, session, absent);
  await markAbsent(gm, session, early);

  const profiles = await Promise.all(players.map(profileOf));
  expect(profiles.map(({playerRecord}) => playerRecord)).toEqual([
    {kept: 3, total: 3},
    {kept: 3, total: 4},
    {kept: 3, total: 4},
  ]);
});

test('only the last 20 sessions count', async () => {
  const {gm, player, sessions} = await campaign(world, {schedule: {count: 21}});
  await gm.post(`/sessions/${sessions[0].id}/cancel`);
  const gmRecord = async () => (await player.get(`/users/${gm.id}`)).gmRecord;
  for (const session of sessions.slice(1, 20)) {
    await play(world, session, player);
  }
  expect(await gmRecord()).toEqual({kept: 19, total: 20});

  await play(world, sessions[20], player);
  expect(await gmRecord()).toEqual({kept: 20, total: 20});
});
