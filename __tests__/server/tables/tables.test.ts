import {randomUUID} from 'node:crypto';
import {CITIES, HOME, tableForm} from '../../support/server/forms';
import {after, campaign, statusOf} from '../../support/server/scenes';
import {DAY, HOUR, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

test('sessions repeat the wall-clock time of the table’s zone', async () => {
  const table = await world.openTable(
    await world.signUp({cityId: CITIES.manaus}),
    {
      schedule: {
        firstDate: '2027-01-09',
        time: '22:00',
        repeat: 'monthly',
        count: 3,
      },
    },
  );

  expect(table.sessions.map(session => session.startsAt)).toEqual([
    '2027-01-10T02:00:00.000Z',
    '2027-02-14T02:00:00.000Z',
    '2027-03-14T02:00:00.000Z',
  ]);
});

test('repeating a new table’s id makes one table, and is refused for anyone else', async () => {
  const gm = await world.signUp();
  const id = randomUUID();
  const [first, again] = await Promise.all([
    world.openTable(gm, {id}),
    world.openTable(gm, {id}),
  ]);

  expect(again).toEqual(first);
  expect(first.sessions).toHaveLength(1);
  await expect(
    world.openTable(await world.signUp(), {id}),
  ).rejects.toMatchObject({code: 'id_taken'});
});

test.each([
  ['schedule.firstDate', {schedule: {firstDate: '2027-01-07'}}],
  ['schedule.firstDate', {schedule: {firstDate: '2027-02-30'}}],
  ['place.lat', {place: {...HOME, lat: 0, lng: 0}}],
  ['minPlayers', {seats: 2, minPlayers: 3}],
  ['priceCents', {priceCents: 200_001}],
  ['systemId', {systemId: 'no-such-system'}],
])('a bad %s is refused, and nothing is kept', async (field, changes) => {
  const refusal = await world
    .openTable(await world.signUp(), changes)
    .catch(error => error);

  expect(Object.keys(refusal.fields)).toEqual([field]);
  expect(
    await world.db.selectFrom('gameTables').select('id').execute(),
  ).toEqual([]);
});

test('only the GM edits a table, and not to fewer seats than are taken', async () => {
  const {gm, player, table} = await campaign(world, {players: 2});
  const edit = (user, seats) =>
    user.put(`/tables/${table.id}`, tableForm({seats}));

  await expect(edit(player, 5)).rejects.toMatchObject({status: 403});
  await expect(edit(gm, 1)).rejects.toMatchObject({code: 'seats_taken'});
  expect(await edit(gm, 2)).toMatchObject({status: 'full'});
  expect(await edit(gm, 3)).toMatchObject({status: 'open', openSeats: 1});
});

test('seats can drop by one that has lapsed but was not swept yet', async () => {
  const {gm, table} = await campaign(world, {players: 2, priceCents: 5000});
  world.clock.set(after(world.clock.now(), DAY));

  expect(
    await gm.put(`/tables/${table.id}`, tableForm({seats: 1})),
  ).toMatchObject({openSeats: 1});
});

test('a price edit leaves an issued charge alone, and refuses the old price afterwards', async () => {
  const {gm, player, table, sessions} = await campaign(world, {
    priceCents: 5000,
  });
  const issued = await player.post('/payments', {
    sessionId: sessions[0].id,
    method: 'pix',
  });
  await gm.put(`/tables/${table.id}`, tableForm({priceCents: 6000}));
  await world.arrive(issued);

  expect(await player.get(`/payments/${issued.id}`)).toMatchObject({
    status: 'held',
    amountCents: 5000,
  });
  expect(await player.notices('price_changed')).toHaveLength(1);
  await expect(
    player.post('/payments', {
      sessionId: sessions[1].id,
      method: 'pix',
      amountCents: 5000,
    }),
  ).rejects.toMatchObject({
    status: 409,
    priceCents: 6000,
    message: expect.stringContaining('60.00'),
  });
});

test('when a free table turns paid, members have 24 h from the edit', async () => {
  const {gm, player, table, seenBy} = await campaign(world);
  await world.advance(2 * DAY);
  await gm.put(`/tables/${table.id}`, tableForm({priceCents: 3000}));

  expect((await seenBy(player)).nextPayment.dueAt).toBe(
    after(world.clock.now(), DAY),
  );
  await world.advance(DAY);
  expect((await seenBy(player)).membership.reason).toBe('lapsed');
});

test('a new address lets those who paid skip for free, and is not in the notice', async () => {
  const {gm, player, table, sessions} = await campaign(world, {
    priceCents: 5000,
    paid: true,
    place: HOME,
  });
  await world.goTo(sessions[0].startsAt, -2 * HOUR);
  await gm.put(
    `/tables/${table.id}`,
    tableForm({priceCents: 5000, place: {...HOME, address: 'Rua Nova, 1'}}),
  );
  await player.post(`/sessions/${sessions[0].id}/skip`);

  expect(await statusOf(player, player.payment)).toBe('refunded');
  expect((await player.notices('place_changed'))[0].body).not.toContain(
    'Rua Nova',
  );
});

test('players hear of a new link, without the link, and that the table is now free', async () => {
  const {gm, player, table} = await campaign(world, {priceCents: 5000});
  await gm.put(`/tables/${table.id}`, tableForm({linkNote: 'sala-nova'}));

  expect((await player.notices()).slice(0, 2).map(({body}) => body)).toEqual([
    '“A Mina Perdida” is now free. What is already paid stays as it is.',
    'See in the app how to join “A Mina Perdida” from now on.',
  ]);
});

test('closing refunds the sessions to come, and leaves a past one to be confirmed', async () => {
  const {gm, player, table, sessions, seenBy} = await campaign(world, {
    priceCents: 5000,
    paid: true,
  });
  const ahead = await world.pay(player, sessions[1]);
  await world.goTo(sessions[0].startsAt, 5 * HOUR);

  expect(await gm.get(`/tables/${table.id}/refund-preview`)).toEqual({
    refundCents: 5000,
    refundedPlayers: 1,
    keptCents: 0,
  });
  expect(await gm.post(`/tables/${table.id}/close`)).toMatchObject({
    status: 'closed',
  });
  expect(await statusOf(player, ahead)).toBe('refunded');
  expect(await seenBy(player)).not.toHaveProperty('linkNote');

  await player.post(`/sessions/${sessions[0].id}/confirm`);
  expect(await statusOf(player, player.payment)).toBe('released');
});

test('a GM is told once when the dates run out, and adding dates twice adds them once', async () => {
  const {gm, player, table, sessions} = await campaign(world, {
    schedule: {count: 1},
  });
  await world.goTo(sessions[0].startsAt, DAY);
  expect(await gm.notices('out_of_sessions')).toHaveLength(1);

  const {schedule} = tableForm({
    schedule: {firstDate: '2027-01-22', repeat: 'fortnightly', count: 2},
  });
  await gm.post(`/tables/${table.id}/sessions`, {schedule});
  expect(
    (await gm.post(`/tables/${table.id}/sessions`, {schedule})).sessions,
  ).toHaveLength(3);
  expect(await player.notices('sessions_added')).toHaveLength(1);
});

test('closing ends each seat, request and wait, and tells each player once', async () => {
  const gm = await world.signUp();
  const table = await world.openTable(gm, {seats: 1});
  const players = await Promise.all([1, 2, 3].map(() => world.signUp()));
  const [seated, asking, waiting] = players;
  await asking.post('/memberships', {tableId: table.id});
  await world.seat(gm, table, seated);
  await waiting.put(`/tables/${table.id}/waitlist`);

  await gm.post(`/tables/${table.id}/close`);

  for (const player of players) {
    expect(await player.notices('table_closed')).toHaveLength(1);
    expect(await player.get(`/tables/${table.id}`)).toMatchObject({
      membership:
        player === waiting ? null : {status: 'left', reason: 'closed'},
      waitlistPosition: null,
    });
  }
});
