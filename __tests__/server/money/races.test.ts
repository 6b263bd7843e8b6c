import {
  booksDifferences,
  brokenInvariants,
} from '../../support/server/invariants';
import {after, campaign, statusOf} from '../../support/server/scenes';
import {DAY, MINUTE, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

const ROUNDS = [0, 1, 2, 3];

/** Starts each on a connection of its own, taking turns at going first. */
const race = (round, ...runners) =>
  Promise.allSettled(
    (round % 2 ? runners.reverse() : runners).map(run => run()),
  );

const expectSoundBooks = async () => {
  await world.advance(5 * MINUTE);
  expect([
    ...(await brokenInvariants(world.store)),
    ...(await booksDifferences(world.store)),
  ]).toEqual([]);
};

test('of several acceptances for the last seat, exactly one succeeds', async () => {
  const {gm, table} = await campaign(world, {seats: 1, players: 0});
  const requests = await Promise.all(
    Array.from({length: 6}, async () =>
      (await world.signUp()).post('/memberships', {tableId: table.id}),
    ),
  );
  const results = await race(
    0,
    ...requests.map(
      ({id}) =>
        () =>
          gm.post(`/memberships/${id}/accept`),
    ),
  );

  expect(
    results.map(result => result.value?.status ?? result.reason.code).sort(),
  ).toEqual(['accepted', ...Array(5).fill('table_full')]);
  await expectSoundBooks();
});

test.each(ROUNDS)(
  'a payment racing its lapse keeps the seat or comes back (%i)',
  async round => {
    const {player, sessions, seenBy} = await campaign(world, {
      priceCents: 5000,
    });
    await world.advance(DAY - MINUTE);
    const payment = await player.post('/payments', {
      sessionId: sessions[0].id,
      method: 'pix',
    });
    world.clock.set(after(world.clock.now(), MINUTE));
    const lapse = () =>
      world.scheduler.sweep('charges').then(world.scheduler.runDue);
    const pay = () =>
      new Promise(resolve => setTimeout(resolve, round * 10)).then(() =>
        world.arrive(payment),
      );
    await race(round, pay, lapse);

    const ending = [
      (await seenBy(player)).membership.status,
      await statusOf(player, payment),
    ];
    expect([
      ['accepted', 'held'],
      ['left', 'refunded'],
    ]).toContainEqual(ending);
    await expectSoundBooks();
  },
);

test.each(ROUNDS)(
  'a payment racing a cancellation is refunded once (%i)',
  async round => {
    const {gm, player, sessions} = await campaign(world, {priceCents: 5000});
    const payment = await player.post('/payments', {
      sessionId: sessions[0].id,
      method: 'pix',
    });
    await world.provider.bank.pay(payment.providerRef);
    const webhook = () => world.sendWebhook(payment.providerRef);
    await race(round, webhook, webhook, () =>
      gm.post(`/sessions/${sessions[0].id}/cancel`),
    );

    expect(await statusOf(player, payment)).toBe('refunded');
    await expectSoundBooks();
    expect(
      await world.db
        .selectFrom('refunds')
        .select(['amountCents', 'status'])
        .execute(),
    ).toEqual([{amountCents: 5000, status: 'done'}]);
  },
);
