import {randomUUID} from 'node:crypto';
import {transact} from '../../../server/src/db/transaction';
import {
  eraseDestination,
  queueLastPayout,
} from '../../../server/src/steps/payouts/close-wallet';
import {raceBehind} from '../../support/server/races';
import {DAY, HOUR, worldPerTest} from '../../support/server/world';
import {
  gmWith,
  payoutsOf,
  PIX,
  play,
  sellSeat,
  sentCents,
  suspend,
} from './earnings';

const world = worldPerTest();

const race = async (...calls) =>
  (
    await raceBehind(
      world,
      'select from wallets for no key update',
      calls.map(start => () => Promise.allSettled([start()])),
    )
  ).flat();

test('a withdrawal leaves the balance when queued, and counts as paid out when sent', async () => {
  const gm = await gmWith(world, 10_000);
  const payout = await gm.post('/payouts', {amountCents: 2000});
  expect(payout).toMatchObject({
    status: 'queued',
    method: 'pix',
    destinationHint: '•••8909',
  });
  expect(await gm.get('/wallet')).toMatchObject({
    availableCents: 8000,
    sendingCents: 2000,
    paidOutCents: 0,
  });

  await world.advance(0);
  expect(await payoutsOf(gm)).toMatchObject([
    {id: payout.id, status: 'sent', externalRef: expect.any(String)},
  ]);
  expect(await gm.get('/wallet')).toMatchObject({
    availableCents: 8000,
    sendingCents: 0,
    paidOutCents: 2000,
  });
  expect(await gm.notices('payout_sent')).toHaveLength(1);
  expect(await payoutsOf(await world.signUp())).toEqual([]);
});

test('a withdrawal needs a destination, at least R$20 and at most the balance', async () => {
  const gm = await gmWith(world, 5000, {});
  const refusalOf = amountCents =>
    gm.post('/payouts', {amountCents}).catch(refusal => ({...refusal}));
  expect(await refusalOf(2000)).toMatchObject({
    status: 409,
    code: 'no_destination',
  });
  await gm.put('/wallet', PIX);
  expect(await refusalOf(1999)).toMatchObject({
    status: 400,
    fields: {amountCents: expect.stringContaining('R$20.00')},
  });
  expect(await refusalOf(5001)).toMatchObject({
    status: 409,
    fields: {amountCents: expect.stringContaining('R$50.00')},
  });
  for (const odd of [2000.5, 1e30, '2000', undefined]) {
    expect(await refusalOf(odd)).toMatchObject({status: 400});
  }
  expect(await gm.get('/wallet')).toMatchObject({availableCents: 5000});
});

test('of two racing withdrawals of the whole balance, one wins and the other is told why not', async () => {
  const gm = await gmWith(world, 10_000);
  const withdraw = () => gm.post('/payouts', {amountCents: 10_000});
  const results = await race(withdraw, withdraw);
  expect(
    results.map(({value, reason}) => value?.status ?? reason.code).sort(),
  ).toEqual(['above_balance', 'queued']);
  await world.advance(0);
  expect(await sentCents(world)).toEqual([10_000]);
});

test('repeating an id changes nothing, even at the same moment, and nobody else can use it', async () => {
  const gm = await gmWith(world, 10_000);
  const body = {id: randomUUID(), amountCents: 3000};
  const withdraw = () => gm.post('/payouts', body);
  expect(await race(withdraw, withdraw)).toMatchObject([
    {value: body},
    {value: body},
  ]);
  await world.advance(0);
  expect(await withdraw()).toMatchObject({status: 'sent'});
  expect(await gm.get('/wallet')).toMatchObject({availableCents: 7000});
  await expect(
    (await world.signUp()).post('/payouts', body),
  ).rejects.toMatchObject({code: 'id_taken'});
});

test('manual and daily payouts run together, and the provider pays but times out: one transfer', async () => {
  const gm = await gmWith(world, 10_000, {...PIX, autoWithdraw: true});
  const {send} = world.provider.payouts;
  jest
    .spyOn(world.provider.payouts, 'send')
    .mockImplementation(order =>
      send(order).then(() => ({outcome: 'unknown'})),
    );
  await Promise.allSettled([
    gm.post('/payouts', {amountCents: 10_000}),
    world.scheduler.sweep('withdrawals'),
  ]);
  await world.advance(0);
  expect(await payoutsOf(gm)).toMatchObject([{status: 'queued'}]);

  await world.advance(DAY);
  expect(await sentCents(world)).toEqual([10_000]);
  expect(await gm.get('/wallet')).toMatchObject({
    availableCents: 0,
    sendingCents: 0,
    paidOutCents: 10_000,
  });
});

test('automatic withdrawal pays from R$20, at most once a São Paulo date', async () => {
  const gm = await world.signUp({isFounder: true});
  await gm.put('/wallet', {...PIX, autoWithdraw: true});
  const sales = [];
  for (const [time, cents] of [
    ['08:00', 1999],
    ['12:00', 1000],
    ['19:00', 2000],
  ]) {
    sales.push(
      await sellSeat(world, gm, cents, {
        schedule: {firstDate: '2027-01-09', time},
      }),
    );
  }
  await play(world, sales[0]);
  await world.advance(0);
  expect(await sentCents(world)).toEqual([]);
  await play(world, sales[1]);
  await world.advance(0);
  await play(world, sales[2]);
  await gm.put('/wallet', {autoWithdraw: false});
  await gm.put('/wallet', {autoWithdraw: true});
  await world.goTo('2027-01-09T23:59:00-03:00');
  expect(await sentCents(world)).toEqual([2999]);
  await world.goTo('2027-01-10T00:00:00-03:00');
  expect(await sentCents(world)).toEqual([2999, 2000]);
});

test("a suspended GM's payouts wait until the suspension is lifted", async () => {
  const gm = await gmWith(world, 5000, {...PIX, autoWithdraw: true});
  await gm.post('/payouts', {amountCents: 2000});
  await suspend(world, gm, world.clock.now());
  await world.advance(2 * DAY);
  expect(await sentCents(world)).toEqual([]);
  await suspend(world, gm, null);
  await world.advance(HOUR);
  expect((await sentCents(world)).sort()).toEqual([2000, 3000]);
});

test('a last payout has no minimum, and the destination can be erased once it is sent', async () => {
  const gm = await gmWith(world, 150);
  const erase = () =>
    transact(world.ctx, work => eraseDestination(work, gm.id));
  await transact(world.ctx, work => queueLastPayout(work, gm.id));
  expect(await erase()).toBe(false);
  await world.advance(0);
  expect(await sentCents(world)).toEqual([150]);
  expect(await erase()).toBe(true);
  const {rows} = await world.store.query(
    'select pix_key, destination, destination_hint from wallets join payouts using (gm_id)',
  );
  expect(rows).toEqual([
    {pix_key: null, destination: null, destination_hint: null},
  ]);
});
