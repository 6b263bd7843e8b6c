import {HOUR, worldPerTest} from '../../support/server/world';
import {openDispute, seatAtPaidTable} from './paid-table';

const world = worldPerTest();

test('abandoned charges are left out, and a pending one can be resumed', async () => {
  const {gm, session, charge, history} = await seatAtPaidTable(world);
  await charge();
  await charge('card');
  await world.advance(HOUR);
  const {id} = await charge();

  expect(await history()).toMatchObject([
    {
      id,
      table: {title: 'A Mina Perdida'},
      session: {id: session.id, startsAt: session.startsAt},
      actions: ['pay'],
    },
  ]);
  expect(await gm.get('/payments')).toEqual({items: [], next: null});
});

test('a problem can be reported from the end of the session until the release', async () => {
  const {player, session, history, release} = await seatAtPaidTable(world);
  await world.pay(player, session);
  await world.goTo(session.startsAt, 2 * HOUR);
  expect(await history()).toMatchObject([{status: 'held', actions: []}]);

  await world.goTo(session.startsAt, 3 * HOUR);
  expect(await history()).toMatchObject([
    {status: 'held', actions: ['dispute']},
  ]);

  await release();
  expect(await history()).toMatchObject([{status: 'released', actions: []}]);
});

test('a player who was removed and blocked still sees the payment and its dispute', async () => {
  const {gm, player, session, membership, history} =
    await seatAtPaidTable(world);
  const payment = await world.pay(player, session);
  await world.goTo(session.startsAt, 4 * HOUR);
  await gm.post(`/memberships/${membership.id}/remove`);
  await world.db
    .insertInto('blocks')
    .values({
      blockerId: gm.id,
      blockedId: player.id,
      createdAt: world.clock.now(),
    })
    .execute();
  expect(await history()).toMatchObject([
    {
      table: {title: 'A Mina Perdida'},
      disputeStatus: null,
      actions: ['dispute'],
    },
  ]);

  await openDispute(world, payment);
  expect(await history()).toMatchObject([{disputeStatus: 'open', actions: []}]);
});

test('pages run from the newest, with none lost or repeated', async () => {
  const {player, charge} = await seatAtPaidTable(world);
  const ids = [];
  while (ids.length < 32) {
    const payment = await charge();
    await world.arrive(payment, 1);
    ids.unshift(payment.id);
  }

  const first = await player.get('/payments');
  const second = await player.get(`/payments?after=${first.next}`);
  expect([...first.items, ...second.items].map(({id}) => id)).toEqual(ids);
  expect(second).toMatchObject({items: {length: 2}, next: null});
});
