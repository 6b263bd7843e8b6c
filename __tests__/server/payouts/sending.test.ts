import {sendPayout} from '../../../server/src/flows/payouts/send-payout';
import {usdtFor} from '../../../server/src/money/payout-order';
import {DAY, HOUR, worldPerTest} from '../../support/server/world';
import {
  changeDestination,
  gmWith,
  payoutsOf,
  PIX,
  sentCents,
  TRON,
} from './earnings';

const world = worldPerTest();
const UNKNOWN = {outcome: 'unknown'};

const spyOn = call => jest.spyOn(world.provider.payouts, call);

const withdrawing = async (destination: object = PIX) => {
  const gm = await gmWith(world, 10_000, destination);
  await gm.post('/payouts', {amountCents: 10_000});
  return gm;
};

test('USDT is rounded down to whole millionths, exactly at any size', () => {
  expect(usdtFor(2000, 3_000_000)).toBe(6_666_666);
  expect(usdtFor(54_321_000_000, 5_432_100)).toBe(100_000_000_000_000);
});

test('USDT is quoted when it is sent, and waits while there is no quote', async () => {
  const gm = await withdrawing(TRON);
  spyOn('quote')
    .mockResolvedValueOnce(UNKNOWN)
    .mockResolvedValue({outcome: 'done', rateMillionths: 6_000_000});
  await world.advance(0);
  expect(await payoutsOf(gm)).toMatchObject([
    {status: 'queued', rateMillionths: null},
  ]);
  await world.advance(HOUR);
  expect(await payoutsOf(gm)).toMatchObject([
    {
      status: 'sent',
      network: 'trc20',
      rateMillionths: 6_000_000,
      usdtMillionths: 16_666_666,
    },
  ]);
});

test('a retry repeats the very same order, though the rate and the destination have changed', async () => {
  const gm = await withdrawing(TRON);
  const send = spyOn('send').mockRejectedValueOnce(
    new Error('connection reset'),
  );
  await world.advance(0);
  spyOn('quote').mockResolvedValue({
    outcome: 'done',
    rateMillionths: 9_000_000,
  });
  await changeDestination(world, gm, PIX);
  await world.advance(DAY);

  const [[first], [second]] = send.mock.calls;
  expect(first).toMatchObject({
    address: TRON.usdtAddress,
    usdtMillionths: 18_409_086,
  });
  expect(second).toEqual(first);
  const {rows} = await world.store.query(
    `select key from transfers where to_account = 'outside'`,
  );
  expect(rows).toEqual([{key: `payout:${first.payoutId}`}]);
});

test('a pending payout is not sent again, and comes back only when it is rejected', async () => {
  const gm = await withdrawing();
  const send = spyOn('send');
  world.provider.behaviour.payouts = 'pending';
  await world.advance(0);
  await world.advance(2 * DAY);
  expect(await gm.get('/wallet')).toMatchObject({
    availableCents: 0,
    sendingCents: 10_000,
  });

  await world.provider.bank.settleOrders('rejected');
  await world.advance(HOUR);
  expect(send).toHaveBeenCalledTimes(1);
  expect(await payoutsOf(gm)).toMatchObject([
    {status: 'failed', failure: 'Conta de destino encerrada'},
  ]);
  expect(await gm.get('/wallet')).toMatchObject({
    availableCents: 10_000,
    sendingCents: 0,
    paidOutCents: 0,
  });
  expect(await gm.notices('payout_failed')).toHaveLength(1);
});

test('a rejected repeat of an order that went through gives nothing back', async () => {
  const gm = await withdrawing();
  const {send} = world.provider.payouts;
  spyOn('send')
    .mockImplementationOnce(order => send(order).then(() => UNKNOWN))
    .mockResolvedValue({outcome: 'rejected', reason: 'This id has been used'});
  spyOn('get').mockResolvedValueOnce({outcome: 'missing'});
  await world.advance(0);
  await world.advance(HOUR);
  expect(await gm.get('/wallet')).toMatchObject({
    availableCents: 0,
    paidOutCents: 10_000,
  });
});

test('a refused quote fails the payout without sending it', async () => {
  const gm = await withdrawing(TRON);
  spyOn('quote').mockResolvedValue({
    outcome: 'rejected',
    reason: 'Network not offered',
  });
  await world.advance(0);
  expect(await sentCents(world)).toEqual([]);
  expect(await gm.get('/wallet')).toMatchObject({availableCents: 10_000});
});

test('two processes with different quotes send one amount and book it once', async () => {
  const gm = await withdrawing(TRON);
  const [{id}] = await payoutsOf(gm);
  const send = spyOn('send');
  spyOn('quote').mockResolvedValueOnce({
    outcome: 'done',
    rateMillionths: 5_000_000,
  });
  await Promise.all([sendPayout(world.ctx, id), sendPayout(world.ctx, id)]);
  const [{usdtMillionths}] = await payoutsOf(gm);
  expect(
    new Set(send.mock.calls.map(([order]) => order.usdtMillionths)),
  ).toEqual(new Set([usdtMillionths]));
  expect(await gm.get('/wallet')).toMatchObject({
    sendingCents: 0,
    paidOutCents: 10_000,
  });
});
