import {tableRoom} from '../../../server/src/notices/rooms';
import {connect, urlOf} from '../../support/server/socket';
import {DAY, worldPerTest} from '../../support/server/world';
import {bodiesOf, gather} from './group';

const world = worldPerTest();
const phoneOf = async user => connect(await urlOf(world), user);

const loseRoomEvents = () => {
  const {adapter} = world.ctx.io.of('/');
  for (const name of ['addSockets', 'delSockets', 'disconnectSockets']) {
    const real = adapter[name].bind(adapter);
    jest
      .spyOn(adapter, name)
      .mockImplementation((to, what) => to.flags?.local && real(to, what));
  }
};

test('a socket needs a live token', async () => {
  for (const token of [undefined, 'made-up', {length: 1}]) {
    await expect(phoneOf({token})).rejects.toMatchObject({
      data: {code: 'signed_out'},
    });
  }
});

test("a socket starts in its own tables' rooms and no other", async () => {
  const {gm, ana, table} = await gather(world);
  const phones = [await phoneOf(gm), await phoneOf(ana)];
  await phoneOf(await world.signUp());

  const inRoom = await world.ctx.io.local
    .in(tableRoom(table.id))
    .fetchSockets();

  expect(inRoom.map(({id}) => id)).toEqual(phones.map(({socket}) => socket.id));
});

test('someone who only asked for a seat neither hears, sends nor reads', async () => {
  const {gm, table, history} = await gather(world);
  const asker = await world.signUp();
  await asker.post('/memberships', {tableId: table.id});
  const phone = await phoneOf(asker);

  await (await phoneOf(gm)).say(table, 'secret');

  expect(await phone.say(table, 'hi')).toMatchObject({code: 'not_a_member'});
  expect(phone.heard('message.new')).toEqual([]);
  await expect(asker.get(history)).rejects.toMatchObject({status: 403});
  await expect(
    asker.post(`${history}/read`, {upToNumber: 1}),
  ).rejects.toMatchObject({status: 403});
  expect((await asker.get('/chats')).items).toEqual([]);
});

test('sockets opened before the table and the seat hear, though the join was lost', async () => {
  const [gm, player] = [await world.signUp(), await world.signUp()];
  const [gmPhone, playerPhone] = [await phoneOf(gm), await phoneOf(player)];
  loseRoomEvents();
  const table = await world.openTable(gm);
  await world.seat(gm, table, player);

  const sent = await playerPhone.say(table, 'oi');

  expect(await gmPhone.hears('message.new')).toEqual([sent]);
  expect(playerPhone.heard('message.new')).toEqual([sent]);
});

test.each([
  [
    'left',
    'not_a_member',
    ({ana, seats}) => ana.post(`/memberships/${seats.ana.id}/leave`),
  ],
  [
    'was removed',
    'not_a_member',
    ({gm, seats}) => gm.post(`/memberships/${seats.ana.id}/remove`),
  ],
  ['lapsed', 'not_a_member', () => world.advance(DAY)],
  ['signed out', 'signed_out', ({ana}) => ana.post('/auth/sign-out')],
])(
  'a player who %s hears no more, though the event was lost',
  async (_, code, goAway) => {
    const group = await gather(world, {priceCents: 3000});
    const [gmPhone, anaPhone] = [
      await phoneOf(group.gm),
      await phoneOf(group.ana),
    ];
    await gmPhone.say(group.table, 'before');
    loseRoomEvents();

    await goAway(group);
    await gmPhone.say(group.table, 'after');

    expect(await anaPhone.say(group.table, 'hi')).toMatchObject({code});
    expect(bodiesOf(anaPhone.heard('message.new'))).toEqual(['before']);
  },
);

test('a notice for someone who signed out reaches no socket at all', async () => {
  const {gm, ana, bia, table, seats} = await gather(world);
  const phones = [await phoneOf(ana), await phoneOf(bia)];
  loseRoomEvents();
  await ana.post('/auth/sign-out');

  await gm.post(`/memberships/${seats.ana.id}/remove`);
  await phones[0].hears('seat.ended');

  for (const phone of phones) {
    await phone.say(table, 'anything?');
    expect(phone.heard('notice.new')).not.toContainEqual(
      expect.objectContaining({kind: 'seat_removed'}),
    );
  }
});

test("a blocked person's messages are hidden live, in history and in counts", async () => {
  const {gm, ana, bia, table, history} = await gather(world);
  await world.db
    .insertInto('blocks')
    .values({
      blockerId: ana.id,
      blockedId: bia.id,
      createdAt: world.clock.now(),
    })
    .execute();
  const [anaPhone, biaPhone] = [await phoneOf(ana), await phoneOf(bia)];

  await (await phoneOf(gm)).say(table, 'welcome');
  await biaPhone.say(table, 'rude');

  expect(await anaPhone.hears('message.hidden')).toEqual([
    {tableId: table.id, number: 2},
  ]);
  expect(bodiesOf(anaPhone.heard('message.new'))).toEqual(['welcome']);
  expect(await ana.get(history)).toMatchObject({
    items: [{body: 'welcome'}],
    lastNumber: 2,
    blockedIds: [bia.id],
  });
  expect((await ana.get('/chats')).items).toMatchObject([{unread: 1}]);
  expect((await gm.get(history)).items).toHaveLength(2);
  expect(biaPhone.heard('message.hidden')).toEqual([]);
});

test('an account is refused a twenty-first socket', async () => {
  const [url, user] = [await urlOf(world), await world.signUp()];
  for (let count = 0; count < 20; count++) {
    await connect(url, user);
  }

  await expect(connect(url, user)).rejects.toMatchObject({
    data: {code: 'too_many_requests'},
  });
});
