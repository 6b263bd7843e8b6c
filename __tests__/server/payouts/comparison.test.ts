import {SWEEPS} from '../../../server/src/scheduler/sweeps';
import {DAY, HOUR, MINUTE, worldPerTest} from '../../support/server/world';
import {gmWith, sellSeat} from './earnings';

const world = worldPerTest();

const spyOn = call => jest.spyOn(world.provider.payments, call);
const differences = () =>
  world.db
    .selectFrom('statementDifferences')
    .select(['key', 'providerCents', 'ledgerCents'])
    .orderBy('key')
    .execute();
const sale = async () => sellSeat(world, await world.signUp(), 5000);

test('arrivals with fees, refunds, chargebacks and payouts all agree with the provider', async () => {
  const gm = await gmWith(world, 5000);
  await gm.post('/payouts', {amountCents: 5000});
  const {payment} = await sale();
  await world.arrive(payment);
  const {arrivals} = await world.provider.bank.readCharge(payment.providerRef);
  await world.provider.bank.chargeBack(arrivals[0].endToEndId);
  await world.sendWebhook(payment.providerRef);
  await world.advance(0);
  await world.advance(DAY);

  const {rows} = await world.store.query(
    `select distinct split_part(key, ':', 1) as kind from statement_movements order by 1`,
  );
  expect(rows.map(({kind}) => kind)).toEqual([
    'arrival',
    'chargeback',
    'payout',
    'refund',
  ]);
  expect(await differences()).toEqual([]);
});

test('a day is read once by all processes, once more for late lines, and never again', async () => {
  await sale();
  const list = spyOn('listMovements');
  const readsOfThe8th = () =>
    list.mock.calls.filter(
      ([from]) => from.toISOString() === '2027-01-08T03:00:00.000Z',
    ).length;
  world.clock.set('2027-01-09T01:00:00-03:00');
  await Promise.all([SWEEPS.movements(world.ctx), SWEEPS.movements(world.ctx)]);
  await world.advance(12 * HOUR);
  expect(readsOfThe8th()).toBe(1);
  await world.advance(DAY);
  await world.advance(DAY);
  expect(readsOfThe8th()).toBe(2);
});

test('it waits while the provider is down, then catches up on every missed day', async () => {
  await sale();
  const list = spyOn('listMovements').mockResolvedValue({outcome: 'unknown'});
  for (const id of ['a', 'b', 'c']) {
    await world.provider.bank.placeOrder('payout', id, 700, 'done');
    await world.advance(DAY);
  }
  expect(await differences()).toEqual([]);
  list.mockRestore();
  await world.advance(5 * MINUTE);
  expect(await differences()).toEqual(
    ['a', 'b', 'c'].map(id => ({
      key: `payout:${id}`,
      providerCents: 700,
      ledgerCents: 0,
    })),
  );
});

test('money whose webhook never came is looked up and refunded before it counts as a difference', async () => {
  const {payment, player} = await sale();
  await world.provider.bank.pay(payment.providerRef);
  spyOn('getCharge').mockResolvedValueOnce({outcome: 'unknown'});
  await world.advance(DAY);
  expect(await differences()).toEqual([]);
  await world.advance(5 * MINUTE);
  expect(await player.notices('refund_unused')).toHaveLength(1);
  expect(await differences()).toEqual([]);
});

test('a charge that cannot be looked up reaches the operator, and clears once it is booked', async () => {
  const {payment} = await sale();
  const id = await world.provider.bank.pay(payment.providerRef);
  const lookUp = spyOn('getCharge').mockResolvedValue({outcome: 'unknown'});
  await world.advance(DAY);
  await world.advance(6 * HOUR);
  expect(await differences()).toEqual([
    {key: `arrival:${id}`, providerCents: 5000, ledgerCents: 0},
  ]);
  lookUp.mockRestore();
  await world.advance(DAY);
  expect(await differences()).toEqual([]);
});

test.each([
  ['before', '2027-01-09T00:01:00-03:00', '2027-01-08T23:59:00-03:00'],
  ['after', '2027-01-08T23:59:00-03:00', '2027-01-09T00:01:00-03:00'],
])(
  'a movement that only the provider dates %s midnight is no difference',
  async (_, bookedAt, movedAt) => {
    await world.advance(0);
    await world.goTo(bookedAt);
    await sale();
    await world.store.query('update dev.movements set at = $1', [movedAt]);
    for (const wait of [2 * HOUR, DAY, DAY]) {
      await world.advance(wait);
      expect(await differences()).toEqual([]);
    }
  },
);

test.each([
  ['a cent off', 'update dev.movements set amount_cents = 4999', 4999],
  ['missing', `update dev.movements set at = at - interval '1 year'`, 0],
])(
  'a line that is %s stays a difference until the provider corrects it',
  async (_, slip, providerCents) => {
    await sale();
    const paidAt = world.clock.now();
    await world.store.query(slip);
    await world.advance(DAY);
    await world.advance(2 * DAY);
    expect(await differences()).toMatchObject([
      {providerCents, ledgerCents: 5000},
    ]);
    await world.store.query(
      'update dev.movements set amount_cents = 5000, at = $1',
      [paidAt],
    );
    await world.advance(DAY);
    expect(await differences()).toEqual([]);
  },
);

test('a payout that the provider made twice is a difference', async () => {
  const gm = await gmWith(world, 5000);
  await gm.post('/payouts', {amountCents: 5000});
  await world.advance(0);
  spyOn('listMovements').mockImplementation(async (from, to) => {
    const lines = await world.provider.bank.statement(from, to);
    return {
      outcome: 'done',
      movements: [...lines, ...lines.filter(({kind}) => kind === 'payout')],
    };
  });
  await world.advance(DAY);
  expect(await differences()).toMatchObject([
    {providerCents: 10_000, ledgerCents: 5000},
  ]);
});
