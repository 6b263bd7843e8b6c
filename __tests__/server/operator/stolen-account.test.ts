import {signInOperator} from '../../support/server/operator';
import {DAY, HOUR, worldPerTest} from '../../support/server/world';
import {changeDestination, gmWith, PIX, TRON} from '../payouts/earnings';

const world = worldPerTest();

const OWNERS_KEY = {kind: 'cpf', destination: PIX.pixKey};

const robbedGm = async () => {
  const gm = await gmWith(world, 5000);
  await changeDestination(world, gm, TRON);
  const olga = await signInOperator(world);
  return {
    gm,
    olga,
    send: jest.spyOn(world.provider.payouts, 'send'),
    redirect: () =>
      olga.act(`/users/${gm.id}`, 'redirect_payout', gm.id, OWNERS_KEY),
  };
};

test('when a thief changes the destination and deletes the account, an operator finds it and sends the money home', async () => {
  const {gm, olga, send, redirect} = await robbedGm();
  await gm.delete('/me');
  await world.advance(HOUR);

  expect(world.mailTo(gm.email).at(-1).subject).toBe(
    'Your payout destination changed',
  );
  expect((await olga.open(`/users?q=${gm.email}`)).html).toContain(gm.id);
  expect((await olga.open(`/users/${gm.id}`)).text).toContain(
    'R$50.00 has not left yet',
  );
  expect((await redirect()).status).toBe(303);
  expect((await redirect()).text).toContain('already goes to that destination');

  await world.advance(DAY - HOUR);
  expect(send).not.toHaveBeenCalled();
  await world.advance(HOUR);
  expect(send.mock.calls).toMatchObject([
    [{pixKey: PIX.pixKey, amountCents: 5000}],
  ]);
});

test('a GM who was suspended during the delay has a day after reinstatement to undo the change', async () => {
  const {gm, olga, send, redirect} = await robbedGm();
  await gm.post('/payouts', {amountCents: 5000});
  expect((await redirect()).status).toBe(409);
  await olga.manage(gm, 'suspend');
  await world.advance(2 * DAY);

  await (await signInOperator(world)).manage(gm, 'reinstate');
  await world.advance(DAY - HOUR);
  await changeDestination(world, await world.signIn(gm.email), PIX);
  await world.advance(DAY);

  expect(send.mock.calls).toMatchObject([[{pixKey: PIX.pixKey}]]);
});
