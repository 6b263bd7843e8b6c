import {campaign, statusOf} from '../../support/server/scenes';
import {DAY, HOUR, MINUTE, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

const remindersOf = async user =>
  (await user.notices())
    .map(notice => notice.kind)
    .filter(kind => kind.startsWith('reminder'));

describe('reminders', () => {
  test('go once each, however often the scheduler runs, and not to who left or skips', async () => {
    const {players, sessions} = await campaign(world, {players: 3});
    const [stays, leaves, skips] = players;
    await world.goTo(sessions[0].startsAt, -30 * HOUR);
    await leaves.post(`/memberships/${leaves.membership.id}/leave`);
    await skips.post(`/sessions/${sessions[0].id}/skip`);

    for (const before of [DAY, DAY, 23 * HOUR, HOUR, HOUR, MINUTE]) {
      await world.goTo(sessions[0].startsAt, -before);
    }

    expect(await Promise.all(players.map(remindersOf))).toEqual([
      ['reminder_1h', 'reminder_24h'],
      [],
      [],
    ]);
    expect(
      world
        .mailTo(stays.email)
        .filter(({subject}) => subject.startsWith('Almost time')),
    ).toHaveLength(1);
  });

  test('follow a session to its new time', async () => {
    const {gm, player, sessions} = await campaign(world);
    const moved = await gm.post(`/sessions/${sessions[0].id}/move`, {
      date: '2027-01-17',
      time: '15:00',
    });
    await world.goTo(sessions[0].startsAt, -HOUR);
    expect(await remindersOf(player)).toEqual([]);

    await world.goTo(moved.startsAt, -DAY);
    expect((await player.notices('reminder_24h'))[0].body).toContain(
      'Sunday, 17 January at 15:00',
    );
  });

  test('are not sent long after their time', async () => {
    const {player, sessions} = await campaign(world);
    await world.goTo(sessions[0].startsAt, -3 * HOUR);
    await world.goTo(sessions[0].startsAt, MINUTE);
    expect(await remindersOf(player)).toEqual([]);
  });
});

describe('moving', () => {
  test('clears a skip and tells the player', async () => {
    const {gm, player, sessions, seenBy} = await campaign(world);
    await player.post(`/sessions/${sessions[0].id}/skip`);
    await gm.post(`/sessions/${sessions[0].id}/move`, {
      date: '2027-01-17',
      time: '19:00',
    });

    expect((await seenBy(player)).sessions[0].mine.standing).toBe('free');
    expect(await player.notices('session_moved')).toHaveLength(1);
  });

  test('only its end keeps the skips and repeats no reminder', async () => {
    const {gm, players, sessions, seenBy} = await campaign(world, {players: 2});
    const [comes, skips] = players;
    await skips.post(`/sessions/${sessions[0].id}/skip`);
    await world.goTo(sessions[0].startsAt, -DAY);
    await gm.post(`/sessions/${sessions[0].id}/move`, {
      date: '2027-01-15',
      time: '19:00',
      durationMin: 240,
    });

    expect((await seenBy(skips)).sessions[0].mine.standing).toBe('skipping');
    expect(await remindersOf(comes)).toEqual(['reminder_24h']);
    expect((await comes.notices())[0].body).toContain('at 23:00');
  });

  test('only its end lets those who paid back out until it starts', async () => {
    const {gm, player, sessions} = await campaign(world, {
      priceCents: 5000,
      paid: true,
    });
    await world.goTo(sessions[0].startsAt, -HOUR);
    await gm.post(`/sessions/${sessions[0].id}/move`, {
      date: '2027-01-15',
      time: '19:00',
      durationMin: 60,
    });
    await player.post(`/sessions/${sessions[0].id}/skip`);

    expect(await statusOf(player, player.payment)).toBe('refunded');
  });

  test('can take the following sessions along', async () => {
    const {gm, sessions, seenBy} = await campaign(world);
    await gm.post(`/sessions/${sessions[2].id}/move`, {
      date: '2027-02-05',
      time: '23:30',
      scope: 'following',
    });

    expect(
      (await seenBy(gm)).sessions.map(({startsAt}) => startsAt.slice(5, 16)),
    ).toEqual(['01-15T22:00', '01-22T22:00', '02-06T02:30', '02-13T02:30']);
  });

  test('is refused into the past, onto another session, or once started', async () => {
    const {gm, sessions} = await campaign(world);
    const move = date =>
      gm.post(`/sessions/${sessions[0].id}/move`, {date, time: '19:00'});

    await expect(move('2027-01-07')).rejects.toMatchObject({
      code: 'in_the_past',
    });
    await expect(move('2027-01-22')).rejects.toMatchObject({
      code: 'time_taken',
    });
    await world.goTo(sessions[0].startsAt);
    await expect(move('2027-01-20')).rejects.toMatchObject({
      code: 'session_started',
    });
  });

  test('makes a late skip free, where it would have cost the payment', async () => {
    const {gm, player, sessions} = await campaign(world, {
      priceCents: 5000,
      paid: true,
    });
    await world.goTo(sessions[0].startsAt, -5 * HOUR);
    await player.post(`/sessions/${sessions[0].id}/skip`);
    expect(await statusOf(player, player.payment)).toBe('held');

    await gm.post(`/sessions/${sessions[0].id}/move`, {
      date: '2027-01-15',
      time: '20:00',
    });
    await player.post(`/sessions/${sessions[0].id}/skip`);
    expect(await statusOf(player, player.payment)).toBe('refunded');
  });
});

test('cancelling refunds everyone in full, for one session or all that follow', async () => {
  const {gm, players, sessions, seenBy} = await campaign(world, {
    players: 2,
    priceCents: 5000,
    paid: true,
  });
  await world.pay(players[0], sessions[2]);
  const path = `/sessions/${sessions[0].id}`;

  expect(await gm.get(`${path}/refund-preview?scope=following`)).toMatchObject({
    refundCents: 15_000,
    refundedPlayers: 2,
  });
  await expect(players[0].post(`${path}/cancel`)).rejects.toMatchObject({
    status: 403,
  });
  await gm.post(`${path}/cancel`);
  expect(await gm.get('/wallet')).toMatchObject({heldCents: 4500});

  await gm.post(`/sessions/${sessions[1].id}/cancel`, {scope: 'following'});
  expect(await gm.get('/wallet')).toMatchObject({heldCents: 0});
  expect((await seenBy(gm)).sessions.map(session => session.status)).toEqual(
    Array(4).fill('cancelled'),
  );
});

test.each([
  ['one', 'following'],
  ['following', 'one'],
])(
  'a session is not moved from a date that it has left: %s, then %s',
  async (first, second) => {
    const {gm, sessions} = await campaign(world, {
      schedule: {firstDate: '2027-01-15'},
    });
    const move = scope =>
      gm.post(`/sessions/${sessions[0].id}/move`, {
        fromDate: '2027-01-15',
        date: '2027-01-16',
        time: '19:00',
        scope,
      });
    await move(first);

    await expect(move(second)).rejects.toMatchObject({
      code: 'already_moved',
    });
  },
);
