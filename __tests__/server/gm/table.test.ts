import pg from 'pg';
import {freeAt} from '../../support/server/forms';
import {DAY, HOUR, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

const openCampaign = async (changes = {}) => {
  const gm = await world.signUp();
  const table = await world.openTable(gm, {
    priceCents: 5000,
    seats: 6,
    schedule: {repeat: 'weekly', count: 4},
    ...changes,
  });
  const join = async displayName => {
    const player = await world.signUp({displayName});
    return {...player, seat: await world.seat(gm, table, player)};
  };
  const attendance = async (session = table.sessions[0]) => {
    const reply = await gm.get(`/sessions/${session.id}/attendance`);
    const named = reply.attendees.map(row => [row.player.displayName, row]);
    return {...reply, attendees: Object.fromEntries(named)};
  };
  return {gm, table, session: table.sessions[0], join, attendance};
};

const pathsOf = table => [
  `/gm/tables/${table.id}`,
  `/tables/${table.id}/requests`,
  `/tables/${table.id}/settled-sessions`,
  `/sessions/${table.sessions[0].id}/attendance`,
  `/gm/overlaps?dates=2027-01-15&time=19:00&durationMin=60&tableId=${table.id}`,
];

test("a stranger, a member and a guest are refused every one of the GM's reads", async () => {
  const {table, join} = await openCampaign();
  for (const [user, status] of [
    [await world.signUp(), 403],
    [await join('Ana'), 403],
    [world.guest, 401],
  ]) {
    for (const path of pathsOf(table)) {
      await expect(user.get(path)).rejects.toMatchObject({status});
    }
  }
});

test('more tables, members, requests and sessions cost no more queries', async () => {
  const {gm, table, session, join} = await openCampaign();
  const grow = async index => {
    await world.pay(await join(`Jogador ${index}`), session);
    await (await world.signUp()).post('/memberships', {tableId: table.id});
    await gm.post(`/sessions/${table.sessions[index].id}/cancel`);
    await world.openTable(gm);
    await gm.post(`/tables/${(await world.openTable(gm)).id}/close`);
  };
  const countQueries = async () => {
    const counts = {};
    const query = jest.spyOn(pg.Client.prototype, 'query');
    for (const path of [
      '/gm/tasks',
      '/gm/tables',
      '/gm/closed-tables',
      ...pathsOf(table),
    ]) {
      query.mockClear();
      await gm.get(path);
      counts[path] = query.mock.calls.filter(([{text}]) =>
        /^select .* from "/.test(text),
      ).length;
    }
    return counts;
  };

  await grow(1);
  const few = await countQueries();
  await grow(2);
  await grow(3);

  expect(await countQueries()).toEqual(few);
  expect(Math.min(...Object.values(few))).toBeGreaterThan(1);
});

describe('requests', () => {
  test("show the player's profile, match and message, and nothing private", async () => {
    const {gm, table} = await openCampaign();
    const player = await world.signUp({availability: freeAt(0)});
    await player.post('/memberships', {tableId: table.id, message: 'Posso?'});

    const {items} = await gm.get(`/tables/${table.id}/requests`);

    expect(items).toMatchObject([
      {
        player: {id: player.id, displayName: 'Ana', level: 'beginner'},
        score: 40,
        sharedSlots: [],
        sharedStyles: ['combat'],
        message: 'Posso?',
        fromWaitlist: false,
      },
    ]);
    expect(JSON.stringify(items)).not.toContain(player.email);
  });

  test('are paged oldest first, and answering some loses none', async () => {
    const {gm, table} = await openCampaign();
    const ids = [];
    for (let made = 0; made < 7; made++) {
      const player = await world.signUp();
      ids.push((await player.post('/memberships', {tableId: table.id})).id);
    }

    const first = await gm.get(`/tables/${table.id}/requests`);
    await gm.post(`/memberships/${first.next}/decline`);
    const second = await gm.get(
      `/tables/${table.id}/requests?after=${first.next}`,
    );

    expect([...first.items, ...second.items].map(({id}) => id)).toEqual(ids);
    expect([first.total, second.total, second.next]).toEqual([7, 6, null]);
  });

  test('say when they come from the waiting list', async () => {
    const {gm, table, join} = await openCampaign({seats: 1});
    const ana = await join('Ana');
    await (await world.signUp()).put(`/tables/${table.id}/waitlist`);
    expect(await gm.get(`/gm/tables/${table.id}`)).toMatchObject({waiting: 1});

    await ana.post(`/memberships/${ana.seat.id}/leave`);

    expect(await gm.get(`/tables/${table.id}/requests`)).toMatchObject({
      items: [{fromWaitlist: true}],
    });
  });
});

test('members show what they have paid, what is due and how often they miss', async () => {
  const {gm, table, session, join} = await openCampaign();
  const ana = await join('Ana');
  await world.pay(ana, session);
  await world.pay(ana, table.sessions[2]);
  await ana.post(`/sessions/${table.sessions[1].id}/skip`);
  await world.goTo(session.startsAt, 4 * HOUR);
  await gm.put(`/sessions/${session.id}/attendance/${ana.id}`, {
    status: 'absent',
  });
  await join('Beto');

  expect((await gm.get(`/gm/tables/${table.id}`)).members).toMatchObject([
    {
      membershipId: ana.seat.id,
      paidAhead: 1,
      skipsNext: true,
      dueAt: '2027-02-04T22:00:00.000Z',
      record: {sessions: 2, skipped: 1, absent: 1},
    },
    {
      player: {displayName: 'Beto'},
      paidAhead: 0,
      dueAt: '2027-01-17T02:00:00.000Z',
      record: {sessions: 0},
    },
  ]);
});

describe('attendance', () => {
  test('follows each player from acceptance to the mark', async () => {
    const {gm, table, session, join, attendance} = await openCampaign();
    await world.goTo(session.startsAt, -10 * HOUR);
    const [ana, , caio, duda] = await Promise.all(
      ['Ana', 'Beto', 'Caio', 'Duda'].map(join),
    );
    await world.pay(ana, session);
    await world.pay(caio, table.sessions[1]);
    await caio.post(`/sessions/${session.id}/skip`);
    await world.pay(duda, session);
    await duda.post(`/memberships/${duda.seat.id}/leave`);

    expect(await attendance()).toMatchObject({
      following: 3,
      session: {coming: 1, unpaid: 1, skipping: 1, heldCents: 9000},
      attendees: {
        Ana: {status: 'paid', seated: true, actions: ['refund']},
        Beto: {status: 'unpaid', unpaidAtStart: false, actions: []},
        Caio: {status: 'skipping', payment: null},
        Duda: {seated: false, payment: {status: 'held', amountCents: 5000}},
      },
    });

    await world.goTo(session.startsAt, HOUR);
    await gm.put(`/sessions/${session.id}/attendance/${ana.id}`, {
      status: 'present',
    });
    expect((await attendance()).attendees).toMatchObject({
      Ana: {status: 'present', actions: ['mark_attendance', 'refund']},
      Beto: {status: 'unpaid', unpaidAtStart: true},
      Caio: {status: 'skipping', unpaidAtStart: false},
      Duda: {seated: false, actions: ['refund']},
    });
  });

  test('of a past session is changed by neither a new member nor a new price', async () => {
    const {gm, table, session, join, attendance} = await openCampaign({
      priceCents: 0,
    });
    await join('Ana');
    await world.goTo(session.startsAt, DAY);
    await join('Beto');
    await gm.put(`/tables/${table.id}`, {...table, priceCents: 4000});

    const {attendees} = await attendance();

    expect(Object.keys(attendees)).toEqual(['Ana']);
    expect(attendees.Ana).toMatchObject({
      status: 'accepted',
      unpaidAtStart: false,
    });
  });

  test('leaves out a player who left in time, and keeps one who lapsed after the start', async () => {
    const {session, join, attendance} = await openCampaign();
    const ana = await join('Ana');
    await world.pay(ana, session);
    await ana.post(`/memberships/${ana.seat.id}/leave`);
    await world.goTo(session.startsAt, -HOUR);
    await join('Beto');
    await world.goTo(session.startsAt, 2 * DAY);

    expect((await attendance()).attendees).toEqual({
      Beto: expect.objectContaining({unpaidAtStart: true, seated: false}),
    });
  });

  test('of a cancelled session shows who was refunded, and offers nothing', async () => {
    const {gm, session, join, attendance} = await openCampaign();
    await world.pay(await join('Ana'), session);
    await join('Beto');
    await gm.post(`/sessions/${session.id}/cancel`);

    expect((await attendance()).attendees).toEqual({
      Ana: expect.objectContaining({status: 'refunded', actions: []}),
    });
  });
});

test('settled sessions are paged, latest first, with what they earned', async () => {
  const {gm, table, session, join} = await openCampaign({
    schedule: {repeat: 'weekly', count: 12},
  });
  const ana = await join('Ana');
  await world.pay(ana, session);
  await world.goTo(session.startsAt, 4 * HOUR);
  await ana.post(`/sessions/${session.id}/confirm`);
  await gm.post(`/tables/${table.id}/close`);

  const path = `/tables/${table.id}/settled-sessions`;
  const first = await gm.get(path);
  const second = await gm.get(`${path}?after=${first.next}`);

  expect([...first.items, ...second.items].map(({id}) => id)).toEqual(
    table.sessions.map(({id}) => id).reverse(),
  );
  expect(second.items.at(-1)).toMatchObject({coming: 1, releasedCents: 4500});
});
