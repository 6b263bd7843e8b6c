import {openScreen} from '../support/browser/phone';
import {shot} from '../support/catalogue/shot';
import {shotStates, shotUsualStates} from '../support/catalogue/states';
import {choose, fill, tap} from '../support/hands';
import {earn, pay} from '../support/server/tables';
import {test} from '../support/test';

const LONGEST_TITLE =
  'A Interminável Maldição do Farol Abandonado de Monte Sombrio';

test('a new GM', async ({signIn}) => {
  const {page} = await signIn({role: 'gm', screen: 'Payouts'});
  await shot(page, 'empty');
  await shotStates(page, 'payouts', '/wallet');
  await openScreen(page, 'PayoutDestination');
  await shot(page, 'destination-pix');
  await shotUsualStates(page, 'destination', '/wallet');
  await openScreen(page, 'Statement');
  await shot(page, 'statement-empty');
  await shotUsualStates(page, 'statement', '/statement');
});

test('a GM with earnings', async ({newUser, newTable, openApp, server}) => {
  const [gm, player] = [await newUser(), await newUser()];
  const table = await newTable(gm, {title: LONGEST_TITLE, priceCents: 200_000});
  await earn(server, gm, player, table);
  await Promise.all(
    table.sessions.slice(1, 3).map(session => pay(player, session)),
  );
  await player.api.post(`/sessions/${table.sessions[2].id}/skip`);
  await gm.api.put('/wallet', {
    payoutMethod: 'usdt',
    usdtAddress: '0xF34D8F12ef3853C8d1E9eb458Fcf1c55D7629eBf',
  });
  for (const payouts of ['rejected', 'done']) {
    await server.api.post('/dev/provider', {outcome: 'approve', payouts});
    await gm.api.post('/payouts', {amountCents: 45_050});
    await server.advanceClock({minutes: 1});
  }

  const page = await openApp({user: gm, role: 'gm', screen: 'Payouts'});
  await tap(page, 'Sacar');
  await tap(page, /^Tudo/);
  await shot(page, 'withdraw');

  await openScreen(page, 'PayoutDestination');
  await shot(page, 'destination-usdt');
  await fill(page, 'Endereço da carteira', '0x123');
  await tap(page, 'Salvar');
  await shot(page, 'destination-refused');
  await choose(page, /PIX/);
  await choose(page, 'CPF');
  await page.getByRole('textbox').fill('12345678909');
  await tap(page, 'Salvar');
  await shot(page, 'destination-code');
  await page.getByRole('textbox').fill(await server.nextCode(gm.email));
  await tap(page, 'Confirmar troca');
  await page.getByRole('button', {name: 'Menu'}).waitFor();
  await openScreen(page, 'Payouts');
  await tap(page, 'Sacar');
  await page.getByRole('textbox').fill('120');
  await tap(page, 'Confirmar saque');
  await shot(page, 'history');

  await openScreen(page, 'Statement');
  await shot(page, 'statement');
});
