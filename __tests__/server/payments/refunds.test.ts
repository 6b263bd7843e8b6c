import {DAY, HOUR, MINUTE, worldPerTest} from '../../support/server/world';
import {
  loseNextAnswer,
  movedAtProvider,
  openDispute,
  seatAtPaidTable,
} from './paid-table';

const world = worldPerTest();

const paidSeat = async () => {
  const seat = await seatAtPaidTable(world);
  const payment = await seat.charge();
  const endToEndId = await world.arrive(payment);
  return {
    ...seat,
    payment,
    favour: (by = seat.gm) => by.post(`/payments/${payment.id}/refund`),
    chargeBack: async () => {
      await world.provider.bank.chargeBack(endToEndId);
      await world.sendWebhook(payment.providerRef);
      await world.sendWebhook(payment.providerRef);
      await world.advance(MINUTE);
    },
  };
};

const balanceOf = async account => {
  const {rows} = await world.store.query(
    `select coalesce(sum(case when to_account = $1 then cents else -cents end), 0)::int as cents
     from transfers where $1 in (from_account, to_account)`,
    [account],
  );
  return rows[0].cents;
};

test('when one refund of four is refused, three are done and one reads as under way', async () => {
  const {gm, player, table, session} = await paidSeat();
  const players = [player];
  while (players.length < 4) {
    players.push(await world.signUp());
    await world.seat(gm, table, players.at(-1));
    await world.pay(players.at(-1), session);
  }
  jest
    .spyOn(world.provider.payments, 'refund')
    .mockResolvedValueOnce({outcome: 'rejected', reason: 'Conta encerrada'});

  await gm.post(`/sessions/${session.id}/cancel`);
  await world.advance(MINUTE);

  const lists = await Promise.all(players.map(payer => payer.get('/payments')));
  expect(lists.map(({items}) => items[0].refunds[0].status).sort()).toEqual([
    'done',
    'done',
    'done',
    'under_way',
  ]);
  expect(await movedAtProvider(world, 'refund')).toEqual([5000, 5000, 5000]);
  expect(
    await world.db
      .selectFrom('refunds')
      .select('failure')
      .where('status', '=', 'stuck')
      .execute(),
  ).toEqual([{failure: 'Conta encerrada'}]);
  expect(await balanceOf('refunds_due')).toBe(5000);
});

test('a refund is tracked until the provider says that it is done', async () => {
  const {favour, history} = await paidSeat();
  world.provider.behaviour.refunds = 'pending';
  await favour();
  await world.advance(HOUR);
  expect((await history())[0].refunds).toMatchObject([
    {status: 'under_way', doneAt: null},
  ]);

  await world.provider.bank.settleOrders('done');
  await world.advance(HOUR);
  expect((await history())[0].refunds).toMatchObject([{status: 'done'}]);
});

test('a refund that timed out, and whose id is then refused as used, is made once', async () => {
  const {favour, history} = await paidSeat();
  const refund = loseNextAnswer(world, 'refund');
  await favour();
  await world.advance(0);
  jest
    .spyOn(world.provider.payments, 'getRefund')
    .mockResolvedValueOnce({outcome: 'missing'});
  await world.advance(HOUR);

  const [[first], [second]] = refund.mock.calls;
  expect(second).toEqual(first);
  expect((await history())[0].refunds).toMatchObject([{status: 'done'}]);
  expect(await movedAtProvider(world, 'refund')).toEqual([5000]);
});

describe('a chargeback', () => {
  test('before release counts as the refund, and none is ordered', async () => {
    const {chargeBack, history, heldCents} = await paidSeat();
    const refund = jest.spyOn(world.provider.payments, 'refund');
    await chargeBack();

    expect(await history()).toMatchObject([
      {status: 'refunded', refunds: [{reason: 'chargeback', status: 'done'}]},
    ]);
    expect(refund).not.toHaveBeenCalled();
    expect(await heldCents()).toBe(0);
    expect([await balanceOf('loss'), await balanceOf('outside')]).toEqual([
      0, 0,
    ]);
  });

  test("after release is the platform's loss", async () => {
    const {gm, chargeBack, release} = await paidSeat();
    await release();
    await chargeBack();

    expect((await gm.get('/wallet')).availableCents).toBe(4500);
    expect([await balanceOf('loss'), await balanceOf('outside')]).toEqual([
      -5000, 0,
    ]);
  });
});

describe('a refund as a favour', () => {
  test('returns the fee too, once, and the player owes nothing for the session', async () => {
    const {player, table, session, favour, charge, heldCents} =
      await paidSeat();
    expect(await Promise.all([favour(), favour()])).toMatchObject([
      {status: 'refunded'},
      {status: 'refunded'},
    ]);
    await world.advance(2 * DAY);
    await expect(charge()).rejects.toMatchObject({code: 'nothing_to_pay'});
    await world.goTo(session.startsAt, HOUR);

    expect(await movedAtProvider(world, 'refund')).toEqual([5000]);
    expect(await heldCents()).toBe(0);
    expect(await player.notices('refund_started')).toHaveLength(1);
    expect(await player.get(`/tables/${table.id}`)).toMatchObject({
      membership: {status: 'accepted'},
      sessions: [{mine: {standing: 'free'}}],
    });
  });

  test("is the GM's alone to give", async () => {
    const {player, favour, heldCents} = await paidSeat();
    await expect(favour(player)).rejects.toMatchObject({status: 403});
    await expect(favour(await world.signUp())).rejects.toMatchObject({
      status: 404,
    });
    expect(await heldCents()).toBe(4500);
  });

  test('is refused for a payment in dispute', async () => {
    const {payment, session, favour} = await paidSeat();
    await world.goTo(session.startsAt, 4 * HOUR);
    await openDispute(world, payment);
    await expect(favour()).rejects.toMatchObject({code: 'in_dispute'});
  });

  test('is refused before the money is held, and after its release', async () => {
    const {gm, charge} = await seatAtPaidTable(world);
    await expect(
      gm.post(`/payments/${(await charge()).id}/refund`),
    ).rejects.toMatchObject({code: 'not_held'});

    const {favour, release} = await paidSeat();
    await release();
    await expect(favour()).rejects.toMatchObject({code: 'not_held'});
  });
});
