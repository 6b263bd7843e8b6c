import {worldPerTest} from '../../support/server/world';

const world = worldPerTest({handed: {payments: undefined, payouts: undefined}});

test('with no provider, free tables work and paying answers "payments unavailable"', async () => {
  const [gm, player] = [await world.signUp(), await world.signUp()];
  const table = await world.openTable(gm);
  expect((await world.seat(gm, table, player)).status).toBe('accepted');

  // As if the table had been priced while there was a provider.
  await world.db.updateTable('gameTables').set({priceCents: 5000}).execute();
  const unavailable = {
    code: 'payments_unavailable',
    message: expect.stringContaining('Payments unavailable'),
  };
  expect((await player.get(`/tables/${table.id}/checkout`)).obstacle).toEqual(
    unavailable,
  );
  await expect(
    player.post('/payments', {sessionId: table.sessions[0].id, method: 'pix'}),
  ).rejects.toMatchObject(unavailable);
  await expect(
    world.guest.post('/webhooks/payments', {}),
  ).rejects.toMatchObject(unavailable);
  expect(await world.db.selectFrom('payments').select('id').execute()).toEqual(
    [],
  );
});
