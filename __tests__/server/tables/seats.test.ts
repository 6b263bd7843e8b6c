import {transact} from '../../../server/src/db/transaction';
import {setSuspended} from '../../../server/src/steps/operator/suspension';
import {campaign, statusOf} from '../../support/server/scenes';
import {DAY, HOUR, MINUTE, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

const ask = (user, table) => user.post('/memberships', {tableId: table.id});

test('asking twice files one request, which shows no link until it is accepted', async () => {
  const {gm, table, seenBy} = await campaign(world, {players: 0});
  const player = await world.signUp({displayName: 'Bia'});
  const request = await ask(player, table);

  expect(await ask(player, table)).toEqual(request);
  expect((await gm.notices()).map(notice => notice.body)).toEqual([
    'Bia wants to play at “A Mina Perdida”.',
  ]);
  expect(await seenBy(player)).not.toHaveProperty('linkNote');
  await expect(
    player.post(`/memberships/${request.id}/accept`),
  ).rejects.toMatchObject({status: 403});
  await expect(ask(gm, table)).rejects.toMatchObject({code: 'own_table'});

  await gm.post(`/memberships/${request.id}/accept`);
  expect(await seenBy(player)).toMatchObject({
    linkNote: expect.stringContaining('sala-secreta'),
    actions: ['leave', 'chat'],
  });
});

test('right swipes count towards the hourly limit on requests', async () => {
  const {table} = await campaign(world, {players: 0});
  const player = await world.signUp();
  const swipe = () =>
    player.post('/swipes', {tableId: table.id, direction: 'right'});
  const withdrawn = {
    tableId: table.id,
    userId: player.id,
    status: 'left',
    createdAt: world.clock.now(),
  };
  await world.db
    .insertInto('memberships')
    .values(Array(120).fill(withdrawn))
    .execute();

  await expect(swipe()).rejects.toMatchObject({status: 429});
  await world.advance(HOUR);
  expect((await swipe()).membership.status).toBe('requested');
});

test('a withdrawn or declined request cannot be accepted', async () => {
  const {gm, table} = await campaign(world, {players: 0});
  const player = await world.signUp();
  for (const [user, action] of [
    [player, 'leave'],
    [gm, 'decline'],
  ]) {
    const {id} = await ask(player, table);
    await user.post(`/memberships/${id}/${action}`);
    await expect(gm.post(`/memberships/${id}/accept`)).rejects.toMatchObject({
      code: 'not_a_request',
    });
  }
});

test('a request ends after 14 days with no answer, and the player is told', async () => {
  const {table, seenBy} = await campaign(world, {players: 0});
  const [early, late] = [await world.signUp(), await world.signUp()];
  await ask(early, table);
  await world.advance(MINUTE);
  await ask(late, table);
  await world.advance(14 * DAY - MINUTE);

  expect((await seenBy(early)).membership).toMatchObject({
    status: 'left',
    reason: 'expired',
  });
  expect(await early.notices('request_expired')).toHaveLength(1);
  expect((await seenBy(late)).membership.status).toBe('requested');
});

test('leaving reopens a full table, and refunds only sessions a day or more away', async () => {
  const {gm, player, sessions, seenBy} = await campaign(world, {
    seats: 1,
    priceCents: 5000,
    paid: true,
  });
  const ahead = await world.pay(player, sessions[1]);
  await world.goTo(sessions[0].startsAt, -DAY + MINUTE);
  const path = `/memberships/${player.membership.id}`;

  expect(await player.get(`${path}/refund-preview`)).toMatchObject({
    refundCents: 5000,
    keptCents: 5000,
  });
  await player.post(`${path}/leave`);

  expect([
    await statusOf(player, player.payment),
    await statusOf(player, ahead),
  ]).toEqual(['held', 'refunded']);
  expect(await seenBy(gm)).toMatchObject({status: 'open', openSeats: 1});
});

test('a request can be withdrawn, but withdrawing never ends a seat', async () => {
  const {table, player, seenBy} = await campaign(world);
  const asker = await world.signUp();
  const withdraw = (user, {id}) => user.post(`/memberships/${id}/withdraw`);

  expect(await withdraw(asker, await ask(asker, table))).toMatchObject({
    status: 'left',
    reason: 'withdrawn',
  });
  await expect(withdraw(player, player.membership)).rejects.toMatchObject({
    status: 409,
    code: 'already_accepted',
  });
  expect((await seenBy(player)).membership.status).toBe('accepted');
});

test('a late leaver is refunded when that session then moves', async () => {
  const {gm, player, sessions} = await campaign(world, {
    priceCents: 5000,
    paid: true,
  });
  await world.goTo(sessions[0].startsAt, -HOUR);
  await player.post(`/memberships/${player.membership.id}/leave`);
  await gm.post(`/sessions/${sessions[0].id}/move`, {
    date: '2027-01-17',
    time: '19:00',
  });

  expect(await statusOf(player, player.payment)).toBe('refunded');
});

test('a suspended player loses their seat, and the GM hears that it is free', async () => {
  const {gm, player, seenBy} = await campaign(world, {seats: 1});
  const warrant = {operator: 'operador@example.com', reason: 'Threats'};
  await transact(world.ctx, work =>
    setSuspended(work, warrant, player.id, true),
  );

  expect(await seenBy(gm)).toMatchObject({status: 'open'});
  expect(await gm.notices('player_left')).toHaveLength(1);
});

test('removing a player refunds every session that has not started', async () => {
  const {gm, player, sessions} = await campaign(world, {
    priceCents: 5000,
    paid: true,
  });
  await world.goTo(sessions[0].startsAt, -HOUR);
  await gm.post(`/memberships/${player.membership.id}/remove`);

  expect(await statusOf(player, player.payment)).toBe('refunded');
  expect(await gm.get('/wallet')).toMatchObject({heldCents: 0});
});

describe('the waiting list', () => {
  const queue = async changes => {
    const scene = await campaign(world, {seats: 1, ...changes});
    const line = [
      await world.signUp(),
      await world.signUp(),
      await world.signUp(),
    ];
    for (const user of line) {
      await user.put(`/tables/${scene.table.id}/waitlist`);
    }
    const offerTo = async user => (await scene.seenBy(user)).membership;
    return {...scene, line, offerTo};
  };

  test('keeps each player’s place, and is only for full tables', async () => {
    const {gm, table, line} = await queue({});
    expect(await line[1].put(`/tables/${table.id}/waitlist`)).toEqual({
      position: 2,
    });

    await line[0].delete(`/tables/${table.id}/waitlist`);
    expect(await line[2].get(`/tables/${table.id}`)).toMatchObject({
      waitlistPosition: 2,
      actions: ['leave_waitlist'],
    });

    const open = await world.openTable(gm);
    await expect(
      line[0].put(`/tables/${open.id}/waitlist`),
    ).rejects.toMatchObject({code: 'table_has_seats'});
  });

  test('offers the seat to the next in line when the one who got it leaves', async () => {
    const {gm, player, line, offerTo} = await queue({});
    await player.post(`/memberships/${player.membership.id}/leave`);
    expect(await line[0].notices('waitlist_offer')).toHaveLength(1);
    expect(await offerTo(line[1])).toBeNull();

    const {id} = await offerTo(line[0]);
    await gm.post(`/memberships/${id}/accept`);
    await line[0].post(`/memberships/${id}/leave`);

    expect([
      (await offerTo(line[0])).status,
      (await offerTo(line[1])).status,
    ]).toEqual(['left', 'requested']);
    expect(await gm.notices('request_received')).toHaveLength(3);
  });

  test('is not held up by an offer whose seat went to someone else', async () => {
    const {gm, player, table, line, offerTo} = await queue({});
    await player.post(`/memberships/${player.membership.id}/leave`);
    const newcomer = await world.signUp();
    const seat = await world.seat(gm, table, newcomer);
    await newcomer.post(`/memberships/${seat.id}/leave`);

    expect(await offerTo(line[1])).toMatchObject({status: 'requested'});
  });

  test('moves on when an offer is declined or lapses unpaid', async () => {
    const {gm, line, offerTo} = await queue({priceCents: 5000});
    await world.advance(DAY);
    await gm.post(`/memberships/${(await offerTo(line[0])).id}/decline`);
    await gm.post(`/memberships/${(await offerTo(line[1])).id}/accept`);
    expect(await offerTo(line[2])).toBeNull();

    await world.advance(DAY);
    expect(await offerTo(line[2])).toMatchObject({status: 'requested'});
  });
});
