import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {HOME} from '../../support/server/forms';
import {report, signInOperator} from '../../support/server/operator';
import {campaign, statusOf} from '../../support/server/scenes';
import {connect, urlOf} from '../../support/server/socket';
import {HOUR, worldPerTest} from '../../support/server/world';
import {writeQuestion, writeReview} from './posts';

const world = worldPerTest();

const uphold = async (filed, measures, form?) => {
  const olga = await signInOperator(world);
  expect((await olga.judge(filed, measures, form)).status).toBe(303);
  return olga.open(`/reports/${filed.id}`);
};

test('a removed message leaves the history and open chats', async () => {
  const {gm, player, table} = await campaign(world);
  const phone = await connect(await urlOf(world), gm);
  const message = await phone.say(table, 'Rude words');

  await uphold(await report(player, 'message', message), ['remove_content']);

  expect(await phone.hears('message.hidden')).toEqual([
    {tableId: table.id, number: 1},
  ]);
  expect((await player.get(`/tables/${table.id}/messages`)).items).toEqual([]);
  expect(await player.notices('report_upheld')).toHaveLength(1);
});

test.each([
  ['review', writeReview],
  ['question', writeQuestion],
])('a %s is removed and its author told', async (subject, write) => {
  const {gm, player, table} = await campaign(world);
  const post = await write(world, table, player);

  const page = await uphold(await report(gm, subject, post), [
    'remove_content',
  ]);

  expect(page.text).toContain('Removed Rude words');
  expect(await player.notices('post_removed')).toHaveLength(1);
});

test('a user loses name and avatar, and keeps a working profile', async () => {
  const {gm, player} = await campaign(world);
  const avatarId = randomUUID();
  await world.db
    .insertInto('avatars')
    .values({id: avatarId, userId: gm.id, jpeg: Buffer.from('picture')})
    .execute();
  await world.db
    .updateTable('users')
    .set({avatarId})
    .where('id', '=', gm.id)
    .execute();
  const picture = () => world.guest.request('GET', `/avatars/${avatarId}`);
  expect((await picture()).statusCode).toBe(200);

  await uphold(await report(player, 'user', gm), ['remove_content']);

  expect((await picture()).statusCode).toBe(404);
  expect(await gm.get('/me')).toMatchObject({
    displayName: expect.stringMatching(/^Aventureiro /),
    avatarUrl: null,
  });
  expect(await gm.notices('profile_cleared')).toHaveLength(1);
});

test('a table loses its texts and is closed with refunds', async () => {
  const rude = 'Rude words';
  const {gm, player, table, seenBy} = await campaign(world, {
    paid: true,
    priceCents: 5000,
    title: rude,
    description: rude,
    contentNotes: rude,
    bring: rude,
    place: {...HOME, district: rude},
  });

  await uphold(await report(player, 'table', table), [
    'remove_content',
    'close_table',
  ]);

  const seen = await seenBy(player);
  expect(seen.status).toBe('closed');
  expect(JSON.stringify(seen)).not.toContain(rude);
  expect(await statusOf(player, player.payment)).toBe('refunded');
  expect(await gm.notices('table_taken_down')).toHaveLength(1);
});

test("the accused is told without the reporter's name, whatever the operator wrote", async () => {
  const {gm, table} = await campaign(world, {players: 0});
  const reporter = await world.signUp({displayName: 'Zuleica'});

  await uphold(
    await report(reporter, 'table', table),
    ['remove_content', 'close_table', 'suspend'],
    {reason: 'Zuleica is right'},
  );
  await world.advance(0);

  const heard = JSON.stringify([
    world.mailTo(gm.email),
    await world.db
      .selectFrom('notices')
      .selectAll()
      .where('userId', '=', gm.id)
      .execute(),
  ]);
  expect(heard).toContain('Account suspended');
  expect(heard).not.toMatch(new RegExp(`Zuleica|${reporter.id}`));
});

test('suspension ends tokens, sockets, requests and waits', async () => {
  const full = await campaign(world, {seats: 1});
  const open = await world.openTable(full.gm);
  const user = await world.signUp();
  await user.put(`/tables/${full.table.id}/waitlist`);
  const request = await user.post('/memberships', {tableId: open.id});
  const {socket} = await connect(await urlOf(world), user);
  const dropped = once(socket, 'disconnect');

  await (await signInOperator(world)).manage(user, 'suspend');

  await dropped;
  await expect(user.get('/me')).rejects.toMatchObject({status: 401});
  await expect(world.signIn(user.email)).rejects.toMatchObject({
    code: 'suspended',
  });
  await expect(
    full.gm.post(`/memberships/${request.id}/accept`),
  ).rejects.toMatchObject({status: 409});
  expect((await world.store.query('select from waitlist')).rowCount).toBe(0);
});

test('a suspended player gets back even a session that starts within the day', async () => {
  const {gm, player, sessions} = await campaign(world, {
    paid: true,
    priceCents: 5000,
  });
  await world.goTo(sessions[0].startsAt, -2 * HOUR);

  await (await signInOperator(world)).manage(player, 'suspend');

  expect(await gm.get('/wallet')).toMatchObject({heldCents: 0});
  expect(
    (await world.store.query('select amount_cents from refunds')).rows,
  ).toEqual([{amount_cents: 5000}]);
  expect(await gm.notices('player_left')).toHaveLength(1);
});

test("a suspended GM's tables leave deck and map until reinstatement", async () => {
  const {gm, player} = await campaign(world, {place: HOME});
  const seeker = await world.signUp();
  const found = async () => [
    (await seeker.get('/deck')).items.length,
    (await seeker.get(`/tables/map?lat=${HOME.lat}&lng=${HOME.lng}&radius=5`))
      .items.length,
  ];
  const olga = await signInOperator(world);

  await olga.manage(gm, 'suspend');
  expect(await found()).toEqual([0, 0]);
  expect(await player.notices('gm_suspended')).toHaveLength(1);

  await olga.manage(gm, 'reinstate');
  expect(await found()).toEqual([1, 1]);
  expect((await world.signIn(gm.email)).id).toBe(gm.id);
});
