import {HOME} from '../../support/server/forms';
import {after, campaign} from '../../support/server/scenes';
import {DAY, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

test('the actions and the address follow a player from stranger to lapsed', async () => {
  const {gm, table, seenBy} = await campaign(world, {
    players: 0,
    place: HOME,
    priceCents: 3000,
  });
  const player = await world.signUp();
  const offered = async () => {
    const {actions, place} = await seenBy(player);
    return [actions, place];
  };
  expect(await offered()).toEqual([['request'], undefined]);

  const request = await player.post('/memberships', {tableId: table.id});
  expect(await offered()).toEqual([['withdraw'], undefined]);

  await gm.post(`/memberships/${request.id}/accept`);
  expect(await offered()).toEqual([['pay', 'leave', 'chat'], HOME]);
  expect((await seenBy(player)).nextPayment).toEqual({
    sessionId: table.sessions[0].id,
    dueAt: after(world.clock.now(), DAY),
  });

  await world.advance(DAY);
  expect(await offered()).toEqual([['request'], undefined]);
  expect((await seenBy(player)).membership.reason).toBe('lapsed');
});

test('a full table offers its waiting list, and a closed one nothing', async () => {
  const {gm, table, seenBy} = await campaign(world, {seats: 1});
  const stranger = await world.signUp();
  expect((await seenBy(stranger)).actions).toEqual(['join_waitlist']);

  await stranger.put(`/tables/${table.id}/waitlist`);
  expect(await seenBy(stranger)).toMatchObject({
    actions: ['leave_waitlist'],
    waitlistPosition: 1,
  });

  await gm.post(`/tables/${table.id}/close`);
  expect((await seenBy(stranger)).actions).toEqual([]);
  expect((await seenBy(gm)).actions).toEqual(['chat', 'manage']);
});
