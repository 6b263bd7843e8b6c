import pg from 'pg';
import {CITIES, HOME} from '../../support/server/forms';
import {after, campaign} from '../../support/server/scenes';
import {DAY, HOUR, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

const idsOf = items => items.map(({id}) => id);

test('seats come by next session, each with its address or link', async () => {
  const {gm, table, player} = await campaign(world, {schedule: {count: 12}});
  const sooner = await world.openTable(gm, {
    place: HOME,
    schedule: {firstDate: '2027-01-12'},
  });
  const dateless = await world.openTable(gm, {
    schedule: {firstDate: '2027-01-10'},
  });
  await world.seat(gm, sooner, player);
  await world.seat(gm, dateless, player);
  await gm.post(`/sessions/${dateless.sessions[0].id}/cancel`);

  const {tables} = await player.get('/agenda');

  expect(tables).toMatchObject([
    {id: sooner.id, place: HOME},
    {
      id: table.id,
      linkNote: table.linkNote,
      membershipId: player.membership.id,
      upcomingCount: 12,
    },
    {id: dateless.id, upcoming: []},
  ]);
  expect(idsOf(tables[1].upcoming)).toEqual(idsOf(table.sessions.slice(0, 4)));
  expect((await gm.get('/agenda')).tables).toEqual([]);
});

test("an online session is shown in the player's zone, beside the table's", async () => {
  const {gm, table} = await campaign(world, {players: 0});
  const player = await world.signUp({cityId: CITIES.rioBranco});
  await world.seat(gm, table, player);

  expect((await player.get('/agenda')).tables[0].upcoming[0]).toMatchObject({
    utcOffsetMin: -300,
    tableUtcOffsetMin: -180,
  });
});

test('the session to pay next is listed however many come before it', async () => {
  const {player, sessions} = await campaign(world, {
    priceCents: 3000,
    paid: true,
    schedule: {count: 8},
  });
  for (const {id} of sessions.slice(1, 6)) {
    await player.post(`/sessions/${id}/skip`);
  }

  const [{upcoming, nextPayment}] = (await player.get('/agenda')).tables;

  expect(upcoming.map(({mine}) => mine.standing)).toEqual([
    'paid',
    'skipping',
    'skipping',
    'skipping',
    'unpaid',
  ]);
  expect(nextPayment).toEqual({
    sessionId: sessions[6].id,
    dueAt: after(sessions[6].startsAt, -DAY),
  });
});

test('requests are paged, newest first, and end when answered', async () => {
  const [gm, player] = [await world.signUp(), await world.signUp()];
  const requests = [];
  for (let count = 0; count < 32; count++) {
    const {id} = await world.openTable(gm);
    requests.unshift(await player.post('/memberships', {tableId: id}));
  }
  await gm.post(`/memberships/${requests.shift().id}/decline`);

  const first = await player.get('/agenda/requests');
  const second = await player.get(`/agenda/requests?after=${first.next}`);

  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(requests));
  expect(second.next).toBeNull();
  expect(first.items[0].table).toEqual({
    id: requests[0].tableId,
    title: 'A Mina Perdida',
    systemId: 'dnd5e',
  });
});

test('a place in line moves up, and the first becomes a request', async () => {
  const {table, player} = await campaign(world, {seats: 1});
  const [first, second] = [await world.signUp(), await world.signUp()];
  const waitlistsOf = async user => (await user.get('/agenda')).waitlists;
  await first.put(`/tables/${table.id}/waitlist`);
  await second.put(`/tables/${table.id}/waitlist`);
  expect(await waitlistsOf(second)).toMatchObject([
    {table: {id: table.id}, position: 2},
  ]);

  await player.post(`/memberships/${player.membership.id}/leave`);

  expect(await waitlistsOf(second)).toMatchObject([{position: 1}]);
  expect(await waitlistsOf(first)).toEqual([]);
  expect((await first.get('/agenda/requests')).items).toHaveLength(1);
});

test('a seat that lapsed is listed as ended, and its address is gone', async () => {
  const {table, player} = await campaign(world, {
    place: HOME,
    priceCents: 3000,
  });
  const withdrawer = await world.signUp();
  const request = await withdrawer.post('/memberships', {tableId: table.id});
  await withdrawer.post(`/memberships/${request.id}/leave`);
  expect((await player.get('/agenda/ended-seats')).items).toEqual([]);

  await world.advance(DAY);

  expect((await player.get('/agenda')).tables).toEqual([]);
  expect((await player.get('/agenda/ended-seats')).items).toEqual([
    {id: player.membership.id, tableId: table.id},
  ]);
  expect((await withdrawer.get('/agenda/ended-seats')).items).toEqual([]);
});

test.each(['player', 'GM'])(
  'a block by the %s hides everything but a session with money held',
  async blocker => {
    const {gm, player, sessions} = await campaign(world, {
      priceCents: 3000,
      paid: true,
    });
    const [free, asked, full] = await Promise.all(
      [4, 4, 1].map(seats => world.openTable(gm, {seats})),
    );
    await world.seat(gm, free, player);
    await player.post('/memberships', {tableId: asked.id});
    await world.seat(gm, full, await world.signUp());
    await player.put(`/tables/${full.id}/waitlist`);
    await world.goTo(sessions[0].startsAt, 4 * HOUR);
    const [blockerId, blockedId] = idsOf(
      blocker === 'GM' ? [gm, player] : [player, gm],
    );

    await world.db
      .insertInto('blocks')
      .values({blockerId, blockedId, createdAt: world.clock.now()})
      .execute();

    const held = [
      {id: sessions[0].id, tableOpens: false, actions: ['confirm', 'dispute']},
    ];
    expect(await player.get('/agenda')).toMatchObject({
      tables: [],
      waitlists: [],
      toConfirm: held,
    });
    expect((await player.get('/agenda/requests')).items).toEqual([]);
    expect((await player.get('/agenda/past')).items).toMatchObject(held);

    await player.post(`/sessions/${sessions[0].id}/confirm`);
    expect((await player.get('/agenda/past')).items).toEqual([]);
  },
);

test('more tables and sessions cost no more queries', async () => {
  const [gm, casual, keen] = await Promise.all(
    [1, 2, 3].map(() => world.signUp()),
  );
  for (const player of [casual, keen, keen, keen, keen]) {
    await world.seat(
      gm,
      await world.openTable(gm, {schedule: {repeat: 'weekly', count: 6}}),
      player,
    );
    await player.post('/memberships', {
      tableId: (await world.openTable(gm)).id,
    });
  }
  await world.advance(8 * DAY);
  const query = jest.spyOn(pg.Client.prototype, 'query');
  const queriesOf = async player => {
    query.mockClear();
    for (const part of ['', '/requests', '/past', '/ended-seats']) {
      await player.get(`/agenda${part}`);
    }
    return query.mock.calls.filter(([{text}]) => /^select .* from /.test(text));
  };

  const {length} = await queriesOf(casual);

  expect(length).toBeGreaterThan(4);
  expect(await queriesOf(keen)).toHaveLength(length);
});
