import {campaign, statusOf} from '../../support/server/scenes';
import {DAY, HOUR, MINUTE, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

const confirm = (user, session) => user.post(`/sessions/${session.id}/confirm`);

const played = async changes => {
  const scene = await campaign(world, {schedule: {count: 1}, ...changes});
  await world.goTo(scene.sessions[0].startsAt, 3 * HOUR);
  return {...scene, session: scene.sessions[0]};
};

test('nobody confirms before the end, and a stranger never does', async () => {
  const {
    gm,
    player,
    sessions: [session],
  } = await campaign(world);
  await world.goTo(session.startsAt, 3 * HOUR - MINUTE);
  for (const user of [gm, player]) {
    await expect(confirm(user, session)).rejects.toMatchObject({
      code: 'session_not_ended',
    });
  }
  await world.advance(MINUTE);
  await expect(confirm(await world.signUp(), session)).rejects.toMatchObject({
    status: 403,
  });
});

test('the word of every payer releases the money at once, absent or not', async () => {
  const {gm, players, session} = await played({
    players: 2,
    priceCents: 4999,
    paid: true,
  });
  await gm.put(`/sessions/${session.id}/attendance/${players[1].id}`, {
    status: 'absent',
  });

  expect(await confirm(players[0], session)).toMatchObject({
    status: 'awaiting_confirmation',
  });
  expect(await confirm(players[1], session)).toMatchObject({
    status: 'confirmed',
  });
  expect(await gm.get('/wallet')).toMatchObject({
    heldCents: 0,
    availableCents: 2 * (4999 - 499),
  });
});

test('on a free table everyone expected confirms it', async () => {
  const {player, session} = await played({});
  expect(await confirm(player, session)).toMatchObject({status: 'confirmed'});
});

test('zero players are not unanimous', async () => {
  const {gm, seenBy} = await played({players: 0});
  expect((await seenBy(gm)).sessions[0].status).toBe('awaiting_confirmation');
});

test('confirming again does not restart the 48 h', async () => {
  const {gm, player, session} = await played({priceCents: 5000, paid: true});
  await confirm(gm, session);
  await world.advance(DAY);
  await confirm(gm, session);
  await world.advance(DAY);

  expect(await statusOf(player, player.payment)).toBe('released');
  expect(await player.notices('confirm_as_player')).toHaveLength(1);
});

test('a silent GM is nudged at the end and after 1 and 3 days, and the money stays held', async () => {
  const {gm, player} = await played({priceCents: 5000, paid: true});
  const nudges = [];
  for (let day = 0; day <= 8; day++) {
    nudges.push((await gm.notices('confirm_as_gm')).length);
    await world.advance(DAY);
  }

  expect(nudges).toEqual([1, 2, 2, 3, 3, 3, 3, 3, 3]);
  expect(await statusOf(player, player.payment)).toBe('held');
});
