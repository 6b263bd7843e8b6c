import {webhookAbout} from '../../../dev/server/provider/fake-provider';
import {HOUR, MINUTE, worldPerTest} from '../../support/server/world';
import {seatAtPaidTable} from './paid-table';

const world = worldPerTest();

const paidWithoutWebhook = async () => {
  const seat = await seatAtPaidTable(world);
  const payment = await seat.charge();
  await world.provider.bank.pay(payment.providerRef);
  return {...seat, payment, chargeId: payment.providerRef};
};

test('one approval delivered many times, even at once, is credited once', async () => {
  const {player, chargeId, history, heldCents} = await paidWithoutWebhook();
  const replies = await Promise.all(
    [1, 2, 3].map(() => world.sendWebhook(chargeId)),
  );
  await world.sendWebhook(chargeId, chargeId);

  expect(replies.map(reply => reply.statusCode)).toEqual([200, 200, 200]);
  expect(await heldCents()).toBe(4500);
  expect(await history()).toMatchObject([{status: 'held', refunds: []}]);
  expect(await player.notices('payment_held')).toHaveLength(1);
});

test('a batch books each charge that it names, and ignores one that is not ours', async () => {
  const [one, other] = [await paidWithoutWebhook(), await paidWithoutWebhook()];
  await world.sendWebhook(one.chargeId, 'f'.repeat(32), other.chargeId);

  expect([await one.heldCents(), await other.heldCents()]).toEqual([
    4500, 4500,
  ]);
});

test('a genuine webhook about an unpaid charge pays nothing', async () => {
  const {charge, read} = await seatAtPaidTable(world);
  const payment = await charge();
  await world.sendWebhook(payment.providerRef);

  expect((await read(payment)).status).toBe('pending');
});

test('a forged webhook is refused, and prompts no look-up', async () => {
  const {chargeId, heldCents} = await paidWithoutWebhook();
  const reply = await world.guest.request(
    'POST',
    '/webhooks/payments',
    webhookAbout(chargeId).body,
    webhookAbout('another').headers,
  );

  expect(reply.statusCode).toBe(401);
  expect(await heldCents()).toBe(0);
});

test('with no webhook, the scheduler finds the money', async () => {
  const {heldCents} = await paidWithoutWebhook();
  await world.advance(MINUTE);

  expect(await heldCents()).toBe(4500);
});

test('polling asks the provider, but only once every few seconds', async () => {
  const {charge, read} = await seatAtPaidTable(world);
  const payment = await charge();
  const lookUp = jest.spyOn(world.provider.payments, 'getCharge');
  const wait = seconds => world.clock.set(+world.clock.now() + seconds * 1000);

  wait(5);
  await Promise.all([1, 2, 3, 4].map(() => read(payment)));
  expect(lookUp).toHaveBeenCalledTimes(1);

  await world.provider.bank.pay(payment.providerRef);
  wait(1);
  expect((await read(payment)).status).toBe('pending');
  wait(4);
  expect((await read(payment)).status).toBe('held');
  wait(5);
  await read(payment);
  expect(lookUp).toHaveBeenCalledTimes(2);
});

test('no seat lapses until the provider has answered once more', async () => {
  const {player, table, charge, heldCents} = await seatAtPaidTable(world);
  const seat = async () =>
    (await player.get(`/tables/${table.id}`)).membership.status;
  await world.advance(24 * HOUR - 10_000);
  await world.provider.bank.pay((await charge()).providerRef);
  const lookUp = jest
    .spyOn(world.provider.payments, 'getCharge')
    .mockResolvedValue({outcome: 'unknown'});

  await world.advance(HOUR);
  expect(await seat()).toBe('accepted');

  lookUp.mockRestore();
  await world.advance(5 * MINUTE);
  expect(await seat()).toBe('accepted');
  expect(await heldCents()).toBe(4500);
});
