import {HOUR, MINUTE, worldPerTest} from '../../support/server/world';
import {movedAtProvider, seatAtPaidTable} from './paid-table';

const world = worldPerTest();

const SENT_BACK = {reason: 'bought_nothing', status: 'done'};

test('a PIX that comes after the seat has lapsed and been taken is refunded', async () => {
  const {gm, player, table, charge, history, checkout, heldCents} =
    await seatAtPaidTable(world, {seats: 1});
  await world.advance(24 * HOUR - 10 * MINUTE);
  const late = await charge();
  await world.advance(10 * MINUTE);
  await world.seat(gm, table, await world.signUp());

  await world.arrive(late);
  await world.advance(MINUTE);

  expect(await history()).toMatchObject([
    {status: 'refunded', refunds: [{...SENT_BACK, amountCents: 5000}]},
  ]);
  expect(await checkout()).toMatchObject({
    obstacle: {code: 'seat_lapsed'},
    payment: {status: 'refunded'},
  });
  expect(await player.notices('refund_unused')).toHaveLength(1);
  expect(await player.get(`/tables/${table.id}`)).toMatchObject({
    openSeats: 0,
    membership: {status: 'left'},
  });
  expect(await heldCents()).toBe(0);
  expect(await movedAtProvider(world, 'refund')).toEqual([5000]);
});

test('the seat stays when a PIX is opened, the card pays, and the PIX expires', async () => {
  const {player, table, charge, history} = await seatAtPaidTable(world);
  await charge();
  await world.arrive(await charge('card'));
  await world.advance(48 * HOUR);

  expect((await player.get(`/tables/${table.id}`)).membership.status).toBe(
    'accepted',
  );
  expect(await history()).toMatchObject([
    {method: 'card', status: 'held', refunds: []},
  ]);
});

test.each([
  ['pix', 'card'],
  ['card', 'pix'],
])(
  'when both are paid, the %s that came first is held and the %s refunded',
  async (first, second) => {
    const {charge, read, heldCents} = await seatAtPaidTable(world);
    const charges = {pix: await charge(), card: await charge('card')};
    await world.arrive(charges[first]);
    await world.arrive(charges[second]);
    await world.advance(MINUTE);

    expect((await read(charges[first])).status).toBe('held');
    expect((await read(charges[second])).status).toBe('refunded');
    expect(await heldCents()).toBe(4500);
    expect(await movedAtProvider(world, 'refund')).toEqual([5000]);
  },
);

test('one code paid twice is held once and refunded once', async () => {
  const {charge, history, heldCents} = await seatAtPaidTable(world);
  const payment = await charge();
  await world.provider.bank.pay(payment.providerRef);
  await world.arrive(payment);
  await world.advance(MINUTE);

  expect(await history()).toMatchObject([
    {status: 'held', refunds: [SENT_BACK]},
  ]);
  expect(await heldCents()).toBe(4500);
});

test.each([4999, 5001])(
  '%i cents for a charge of 5000 all go back, and the session can still be paid',
  async cents => {
    const {player, session, charge, history, heldCents} =
      await seatAtPaidTable(world);
    await world.arrive(await charge(), cents);
    await world.advance(MINUTE);

    expect(await history()).toMatchObject([
      {status: 'refunded', refunds: [{...SENT_BACK, amountCents: cents}]},
    ]);
    expect(await heldCents()).toBe(0);
    expect((await world.pay(player, session)).status).toBe('held');
  },
);

test('money for a cancelled session goes back', async () => {
  const {gm, session, charge, history, heldCents} =
    await seatAtPaidTable(world);
  const payment = await charge();
  await gm.post(`/sessions/${session.id}/cancel`);
  await world.arrive(payment);
  await world.advance(MINUTE);

  expect(await history()).toMatchObject([
    {status: 'refunded', refunds: [SENT_BACK]},
  ]);
  expect(await heldCents()).toBe(0);
});

test('a PIX that lands after its charge expired still buys an unpaid seat', async () => {
  const {charge, read} = await seatAtPaidTable(world);
  const slow = await charge();
  await world.advance(31 * MINUTE);
  const retry = await charge();
  await world.arrive(slow);

  expect(await read(slow)).toMatchObject({status: 'held', failure: null});
  expect(await read(retry)).toMatchObject({
    status: 'failed',
    failure: 'cancelled',
  });
});
