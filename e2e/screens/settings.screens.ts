import {openScreen} from '../support/browser/phone';
import {shot} from '../support/catalogue/shot';
import {shotUsualStates} from '../support/catalogue/states';
import {choose, tap} from '../support/hands';
import {pay, seat} from '../support/server/tables';
import {test} from '../support/test';

test('settings and deletion', async ({openApp, newUser, newTable, server}) => {
  const [gm, player] = [await newUser(), await newUser()];
  const table = await newTable(gm, {
    title: 'A Maldição Interminável do Farol de Santa Bárbara do Oeste!',
    priceCents: 200_000,
  });
  const [session] = table.sessions;
  await seat(gm, player, table);
  await pay(player, session);

  const page = await openApp({user: gm, screen: 'Settings'});
  await shot(page, 'settings');
  await tap(page, 'Sair de todos os aparelhos');
  await shot(page, 'sign-out');
  await tap(page, 'Agora não');

  await openScreen(page, 'DeleteAccount');
  await shot(page, 'deletion-blocked');
  await shotUsualStates(page, 'deletion', '/me/deletion');

  await server.advanceTo(session.startsAt, {hours: 4});
  await player.api.post(`/sessions/${session.id}/confirm`);
  const app = await openApp({user: gm, screen: 'DeleteAccount'});
  await shot(app, 'deletion-needs-destination');
  await tap(app, 'Cadastrar onde receber');
  await choose(app, 'Celular');
  await app.getByRole('textbox').fill('11 90000-0001');
  await tap(app, 'Salvar');
  await app.getByRole('button', {name: 'Excluir minha conta'}).waitFor();
  await shot(app, 'deletion');
  await tap(app, 'Excluir minha conta');
  await shot(app, 'deletion-confirm');
});
