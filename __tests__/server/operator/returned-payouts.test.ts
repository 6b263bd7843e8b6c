import {REFUSED_PIX_KEY} from '../../../dev/server/provider/fake-provider';
import {brokenInvariants} from '../../support/server/invariants';
import {signInOperator} from '../../support/server/operator';
import {DAY, HOUR, OLGA, OTTO, worldPerTest} from '../../support/server/world';
import {gmWith, PIX, sentCents, TRON} from '../payouts/earnings';

const world = worldPerTest();

const CLOSED = {pixKeyKind: 'email', pixKey: REFUSED_PIX_KEY};
const CORRECTED = {kind: 'cpf', destination: '123.456.789-09'};

const goneGm = async (destination = CLOSED) => {
  const gm = await gmWith(world, 5000, destination);
  await gm.delete('/me');
  await world.advance(HOUR);
  return gm;
};

const resend = (operator, gm, form?) =>
  operator.act('/returned', 'resend_payout', gm.id, form);

const subjectsTo = gm => world.mailTo(gm.email).map(({subject}) => subject);

test.each([
  [CORRECTED, {pixKey: PIX.pixKey}],
  [{kind: 'usdt', destination: TRON.usdtAddress}, {address: TRON.usdtAddress}],
])(
  'a refused last payout goes once to %j, a day later, and then its owner is erased',
  async (form, order) => {
    const gm = await goneGm();
    const staff = [
      await signInOperator(world),
      await signInOperator(world, OTTO),
    ];
    const send = jest.spyOn(world.provider.payouts, 'send');
    expect(subjectsTo(gm)).toContain('Your last payout was refused');
    expect((await staff[0].open('/returned')).text).toMatch(
      new RegExp(
        `Returned payouts 1 .*50.00 · PIX .*${gm.email}.*Conta de destino encerrada`,
      ),
    );

    const pages = await Promise.all(staff.map(one => resend(one, gm, form)));
    expect(pages.map(page => page.status).sort()).toEqual([303, 409]);
    expect((await staff[0].open('/returned')).text).toContain(
      'No returned payouts',
    );
    expect((await staff[0].open('/log')).text).toContain(
      'Payout sent again · R$50.00',
    );
    await world.advance(DAY - HOUR);
    expect(subjectsTo(gm)).toContain('Your last payout has a new destination');
    expect(send).not.toHaveBeenCalled();

    await world.advance(HOUR);
    await world.advance(HOUR);
    expect(send.mock.calls).toMatchObject([[{...order, amountCents: 5000}]]);
    const {rows} = await world.store.query(
      'select email, erase_at, pix_key, usdt_address from users join wallets on gm_id = id where id = $1',
      [gm.id],
    );
    expect(rows).toEqual([
      {email: null, erase_at: null, pix_key: null, usdt_address: null},
    ]);
    expect(await brokenInvariants(world.store)).toEqual([]);
  },
);

test('automatic withdrawal does not send a refused last payout again every day', async () => {
  const gm = await gmWith(world, 5000, CLOSED);
  await gm.put('/wallet', {autoWithdraw: true});
  const send = jest.spyOn(world.provider.payouts, 'send');

  await gm.delete('/me');
  await world.advance(HOUR);
  await world.advance(DAY);

  expect(send).toHaveBeenCalledTimes(1);
});

test('with no new destination it goes to the old one at once', async () => {
  world.provider.behaviour.payouts = 'rejected';
  const gm = await goneGm(PIX);
  world.provider.behaviour.payouts = 'done';

  await resend(await signInOperator(world), gm, {kind: '', destination: ''});
  await world.advance(0);

  expect(await sentCents(world)).toEqual([5000]);
});

test('a mistyped key, or one without its kind, is refused and stays in its field', async () => {
  const gm = await goneGm();
  const olga = await signInOperator(world);

  const mistyped = await resend(olga, gm, {
    kind: 'cpf',
    destination: '123.456.789-00',
  });
  const kindless = await resend(olga, gm, {...CORRECTED, kind: ''});

  expect(mistyped.text).toMatch(
    /Returned payouts 1 .*check digits do not match/,
  );
  expect(mistyped.html).toMatch(
    /value="cpf" selected.*value="123.456.789-00"/s,
  );
  expect(kindless.text).toMatch(
    /Returned payouts 1 .*Choose the kind of PIX key/,
  );
});

test("an operator redirects neither a living GM's balance nor their own", async () => {
  const living = await gmWith(world, 3000);
  const own = await goneGm();
  await world.store.query('update users set email = $1 where id = $2', [
    OLGA,
    own.id,
  ]);
  const olga = await signInOperator(world);

  expect((await resend(olga, living, CORRECTED)).status).toBe(409);
  expect((await resend(olga, own, CORRECTED)).status).toBe(403);
});
