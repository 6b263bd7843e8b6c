import {worldPerTest} from '../../support/server/world';
import {PIX, play, sellSeat} from './earnings';

const world = worldPerTest();

/** One player skips in time; the other's money is released on 31 January at 22:00 in São Paulo. */
const januaryOf = async title => {
  await world.goTo('2027-01-29T09:00:00-03:00');
  const gm = await world.signUp({language: 'pt'});
  await gm.put('/wallet', PIX);
  const sale = await sellSeat(world, gm, 120_055, {
    title,
    schedule: {firstDate: '2027-01-31'},
  });
  const skipper = await world.signUp();
  await world.seat(gm, sale.table, skipper);
  await world.pay(skipper, sale.session);
  await skipper.post(`/sessions/${sale.session.id}/skip`);
  await play(world, sale);
  await gm.post('/payouts', {amountCents: 2005});
  await world.advance(0);
  return gm;
};

test("money released on 31 January at 22:00 in São Paulo is in January's statement", async () => {
  const gm = await januaryOf('A Mina Perdida');
  await world.goTo('2027-02-01T00:00:00-03:00');
  for (const outcome of ['done', 'rejected']) {
    world.provider.behaviour.payouts = outcome;
    await gm.post('/payouts', {amountCents: 3000});
    await world.advance(0);
  }

  expect(await gm.get('/statement?month=2027-01')).toMatchObject({
    firstMonth: '2027-01',
    lastMonth: '2027-02',
    lines: [
      {at: '2027-02-01T01:00:00.000Z', session: {title: 'A Mina Perdida'}},
      {payoutMethod: 'pix'},
    ],
    totals: {
      grossCents: 240_110,
      feeCents: 12_005,
      refundCents: 120_055,
      netCents: 108_050,
      payoutCents: 2005,
    },
  });
  expect(await gm.get('/statement')).toMatchObject({
    month: '2027-02',
    lines: [{payoutCents: 3000}],
    totals: {netCents: 0},
  });
  expect(await gm.get('/wallet')).toMatchObject({
    availableCents: 108_050 - 2005 - 3000,
  });
  expect(
    await (await world.signUp()).get('/statement?month=2027-01'),
  ).toMatchObject({lines: []});
  await expect(gm.get('/statement?month=2027-13')).rejects.toMatchObject({
    status: 400,
  });
});

test('the CSV opens in a Brazilian spreadsheet, with titles as text and negative amounts as numbers', async () => {
  const gm = await januaryOf('=1+1 na taverna; "já"');
  const {headers, rawPayload} = await gm.request(
    'GET',
    '/statement.csv?month=2027-01',
  );
  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(rawPayload.toString().split('\r\n')).toEqual([
    '\ufeffData;Descrição;Sessão;Bruto;Taxa;Reembolso;Líquido;Saque',
    `31/01/2027;"'=1+1 na taverna; ""já""";31/01/2027 19:00;2401,10;-120,05;-1200,55;1080,50;0,00`,
    '31/01/2027;Saque por PIX;;0,00;0,00;0,00;0,00;-20,05',
    '',
  ]);
  await expect(world.guest.get('/statement.csv')).rejects.toMatchObject({
    status: 401,
  });
});
