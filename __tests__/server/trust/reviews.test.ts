import {endedSession, signInOperator} from '../../support/server/operator';
import {campaign} from '../../support/server/scenes';
import {DAY, worldPerTest} from '../../support/server/world';
import {block, itemsAt, markAbsent, play} from './play';

const world = worldPerTest();

const NOT_PLAYED = {status: 403, code: 'not_played'};
const rate = (user, table, stars = 5, body = 'Ótimo ritmo') =>
  user.post(`/tables/${table.id}/review`, {stars, body});
const reviewsOf = (gm, reader) => itemsAt(reader, `/users/${gm.id}/reviews`);

test('a player rates the GM once, and only after a confirmed session', async () => {
  const {gm, player, table, sessions} = await campaign(world);
  await play(world, sessions[0], gm);
  await expect(rate(player, table)).rejects.toMatchObject(NOT_PLAYED);
  expect(await itemsAt(player, '/me/gms-to-rate')).toEqual([]);

  await world.advance(2 * DAY);
  expect(await itemsAt(player, '/me/gms-to-rate')).toMatchObject([
    {tableId: table.id, gm: {id: gm.id}, playedAt: sessions[0].startsAt},
  ]);
  await expect(rate(player, table, 6)).rejects.toMatchObject({
    fields: {stars: 'Choose from 1 to 5 stars.'},
  });
  const [first, repeat] = await Promise.all([
    rate(player, table),
    rate(player, table),
  ]);

  expect(repeat).toEqual(first);
  await expect(rate(player, table, 1)).rejects.toMatchObject({
    code: 'already_rated',
  });
  expect(await reviewsOf(gm, gm)).toMatchObject([
    {stars: 5, body: 'Ótimo ritmo', author: {id: player.id}},
  ]);
  expect((await player.get(`/tables/${table.id}/review`)).review.stars).toBe(5);
  expect(await itemsAt(player, '/me/gms-to-rate')).toEqual([]);
});

test('the GM, a stranger, and players who skipped or were absent cannot rate', async () => {
  const {gm, players, table, sessions} = await campaign(world, {players: 2});
  await players[0].post(`/sessions/${sessions[0].id}/skip`);
  await play(world, sessions[0], gm);
  await markAbsent(gm, sessions[0], players[1]);
  await world.advance(2 * DAY);

  for (const user of [gm, await world.signUp(), ...players]) {
    await expect(rate(user, table)).rejects.toMatchObject(NOT_PLAYED);
  }
});

test('a GM cannot stop or hide a review by blocking its author or marking them absent afterwards', async () => {
  const {gm, player, table, sessions} = await campaign(world);
  await play(world, sessions[0], gm);
  await world.advance(2 * DAY);
  await markAbsent(gm, sessions[0], player);
  await block(gm, player);

  const invitations = await itemsAt(player, '/me/gms-to-rate');
  expect(invitations).toHaveLength(1);
  expect(JSON.stringify(invitations)).not.toContain(table.title);
  await rate(player, table, 1);

  expect(await reviewsOf(gm, await world.signUp())).toHaveLength(1);
  expect(await reviewsOf(gm, player)).toHaveLength(1);
  expect((await gm.get(`/users/${gm.id}`)).rating).toEqual({
    average: 1,
    count: 1,
  });
});

test("a removed review leaves the list and the rating; a reader's block only their own list", async () => {
  const {gm, players, table, sessions} = await campaign(world, {players: 3});
  await play(world, sessions[0], ...players);
  const removed = await rate(players[0], table, 1);
  await rate(players[1], table, 4);
  const kept = await rate(players[2], table, 5);
  await world.db
    .updateTable('reviews')
    .set({removedAt: world.clock.now()})
    .where('id', '=', removed.id)
    .execute();
  const reader = await world.signUp();
  await block(reader, players[1]);

  expect(await reviewsOf(gm, reader)).toMatchObject([kept]);
  expect((await reader.get(`/users/${gm.id}`)).rating).toEqual({
    average: 4.5,
    count: 2,
  });
});

test('reviews are paged, newest first', async () => {
  const {gm, table} = await campaign(world, {players: 0});
  const createdAt = world.clock.now();
  const authors = await world.db
    .insertInto('users')
    .values(
      Array(31).fill({language: 'pt', createdAt, lastActiveAt: createdAt}),
    )
    .returning('id')
    .execute();
  const review = {
    gmId: gm.id,
    tableId: table.id,
    stars: 3,
    body: '',
    createdAt,
  };
  await world.db
    .insertInto('reviews')
    .values(authors.map(({id}) => ({...review, userId: id})))
    .execute();

  const first = await gm.get(`/users/${gm.id}/reviews`);
  const second = await gm.get(`/users/${gm.id}/reviews?after=${first.next}`);
  expect(
    [...first.items, ...second.items].map(({author}) => author.id),
  ).toEqual(authors.map(({id}) => id).reverse());
  expect(second.next).toBeNull();
});

test('a GM cannot stop the review of a player who disputed by marking them absent', async () => {
  const {gm, player, table, session} = await endedSession(world);
  await player.post('/disputes', {
    paymentId: player.payment.id,
    kind: 'cut_short',
    reason: 'It lasted ten minutes',
  });
  await markAbsent(gm, session, player);
  await (await signInOperator(world)).rule(session, 'confirm_session');

  await rate(player, table, 1);

  expect(await reviewsOf(gm, gm)).toMatchObject([{stars: 1}]);
});
