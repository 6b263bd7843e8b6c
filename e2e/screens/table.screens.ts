import {openScreen} from '../support/browser/phone';
import {press} from '../support/browser/presses';
import {shot} from '../support/catalogue/shot';
import {shotStates} from '../support/catalogue/states';
import {button, confirmSheet, tap} from '../support/hands';
import {pay, seat} from '../support/server/tables';
import {test} from '../support/test';

const RIO_BRANCO = '1200401';

const WORDY_TABLE = {
  title: 'As Crônicas Esquecidas do Império Submerso de Tal’Dorei Nova',
  description:
    'A maré baixou pela primeira vez em mil anos, e as torres voltaram a aparecer.\n\nCampanha de exploração e intriga, do nível 1 ao 8. Ajudo a montar a ficha.',
  systemId: 'vampire',
  styles: ['roleplay', 'combat', 'investigation'],
  place: {
    address:
      'Avenida Brigadeiro Luís Antônio, 4.899, bloco C, apartamento 1.204',
    district: 'Jardim Paulista',
  },
  priceCents: 200_000,
  seats: 10,
  minPlayers: 3,
  venue: 'home',
  beginnersWelcome: true,
  contentNotes: 'Afogamento, horror corporal e lugares apertados.',
  safetyTools: ['session_zero', 'x_card'],
  bring: 'Lápis, dados e algo para dividir no lanche.',
  schedule: {count: 8},
};

test('a table, to someone without a seat', async ({
  signIn,
  newUser,
  newTable,
}) => {
  const gm = await newUser({name: 'Maria Aparecida de Albuquerque'});
  const {page, api} = await signIn({profile: {cityId: RIO_BRANCO}});
  const open = ({id}) => openScreen(page, 'TableDetail', {tableId: id});

  const wordy = await newTable(gm, WORDY_TABLE);
  await open(wordy);
  await shot(page, 'paid');
  await tap(page, 'Pagar e entrar');
  await page.getByRole('textbox').fill('Nunca joguei, mas já li o livro todo!');
  await shot(page, 'request');
  await tap(page, 'Enviar pedido');
  await shot(page, 'requested');
  await tap(page, 'Cancelar pedido');
  await shot(page, 'withdraw');
  await confirmSheet(page, 'Agora não');

  const full = await newTable(gm, {seats: 1, minPlayers: 1});
  const request = await api.post('/memberships', {tableId: full.id});
  await gm.api.post(`/memberships/${request.id}/decline`);
  await seat(gm, await newUser(), full);
  await open(full);
  await shot(page, 'full');
  await tap(page, 'Entrar na lista de espera');
  await shot(page, 'waiting');
  await tap(page, 'Sair da lista');
  await shot(page, 'stop-waiting');
  await confirmSheet(page, 'Agora não');

  const over = await newTable(gm, {schedule: {repeat: 'none'}});
  await gm.api.post(`/sessions/${over.sessions[0].id}/cancel`);
  await open(over);
  await shot(page, 'no-sessions');
  await gm.api.post(`/tables/${over.id}/close`);
  await open(over);
  await shot(page, 'closed');
  await shotStates(page, 'table', `/tables/${over.id}`);
  await open(request);
  await shot(page, 'gone');
});

test('a table, to its group', async ({openApp, newUser, newTable, server}) => {
  const gm = await newUser({name: 'Mestre Ivo'});
  const player = await newUser();
  const table = await newTable(gm, {format: 'in_person', priceCents: 3000});
  await seat(gm, player, table);
  const page = await openApp({user: player});
  const open = ({id}) => openScreen(page, 'TableDetail', {tableId: id});

  await open(table);
  await shot(page, 'to-pay');

  await pay(player, table.sessions[0]);
  await open(table);
  await shot(page, 'member');
  await press(button(page, 'Pular').first());
  await shot(page, 'skip');

  await server.advanceTo(table.sessions[0].startsAt, {hours: -5});
  await open(table);
  await tap(page, 'Sair da mesa');
  await shot(page, 'leave-late');

  await open(await newTable(player));
  await shot(page, 'own');
});
