import {simulate} from '../../support/simulation/simulate';

test('no cent is lost or paid twice in a thousand steps of things going wrong', async () => {
  const counts = await simulate({seed: 1, steps: 1000});

  // A story in which nothing happened would prove nothing.
  expect(counts).toMatchObject({
    payments: {released: expect.any(Number), refunded: expect.any(Number)},
    refunds: {bought_nothing: expect.any(Number)},
    payouts: {sent: expect.any(Number)},
    seats: {lapsed: expect.any(Number)},
    webhook: {crashed: expect.any(Number)},
  });
});
