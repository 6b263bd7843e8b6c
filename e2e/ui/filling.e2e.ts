import {expect} from '@playwright/test';
import {openScreen} from '../support/browser/phone';
import {choose, fill, tap, tick} from '../support/hands';
import {seat} from '../support/server/tables';
import {test} from '../support/test';

const freeAt = slot => ({
  profile: {availability: Array(21).fill(false).with(slot, true)},
});

test('a GM opens a table where the grid shows players, and one who saved an alert is told', async ({
  signIn,
  newUser,
  server,
}) => {
  const player = await signIn(freeAt(17));
  await tap(player.page, 'Me avise de mesas novas');
  await player.page.getByRole('button', {name: 'Alerta ativo'}).waitFor();
  const [other] = await Promise.all(
    [17, 17, 17, 17, 17, 17, 2, 2].map(slot => newUser(freeAt(slot))),
  );

  const gm = await signIn({role: 'gm', screen: 'TableForm'});
  const cell = name => gm.page.getByRole('radio', {name});
  await fill(gm.page, 'Nome da mesa', 'O Sino Rachado');
  await fill(gm.page, /link/i, 'https://example.com/sala');
  await expect(cell('Segunda à noite: menos de 5')).toBeVisible();
  await choose(gm.page, 'Sábado à noite: 7 jogadores');
  await tap(gm.page, 'Abrir mesa');
  const deck = async () => (await other.api.get('/deck')).items;
  await expect.poll(deck).toMatchObject([{score: 100, slots: [17]}]);

  await server.advanceClock({minutes: 1});
  await tap(player.page, 'Avisos, 1 não lido');
  await player.page
    .getByRole('button', {name: /O Sino Rachado/})
    .first()
    .click();
  await expect(
    player.page.getByRole('heading', {name: 'O Sino Rachado'}),
  ).toBeVisible();

  const table = await gm.api.get(`/tables/${(await deck())[0].id}`);
  await seat(gm, other, table);
  await openScreen(gm.page, 'MoveSession', {
    tableId: table.id,
    sessionId: table.sessions[1].id,
  });
  await expect(cell('Sábado à noite: 1 de 1 do grupo')).toBeChecked();
});

test('the link to an unlisted table leads to it through sign-in and onboarding', async ({
  openApp,
  newUser,
  newTable,
  server,
}) => {
  const table = await newTable(await newUser(), {unlisted: true});
  const page = await openApp();

  await page.goto(`${server.url}/t/${table.id}`);
  const link = await page
    .getByRole('link', {name: 'Abrir no Vai Rolar'})
    .getAttribute('href');
  // The preview is started by its own address, as a phone's app is by its scheme.
  await page.goto(link.replace('vairolar://', '/'));

  const email = 'convidada@example.com';
  await fill(page, 'E-mail', email);
  await tap(page, 'Continuar');
  await fill(page, 'Código', await server.nextCode(email));
  await fill(page, 'Nome ou apelido', 'Iara');
  await tap(page, /^Cidade/);
  await fill(page, 'Buscar cidade', 'recife');
  await tap(page, /^Recife, PE/);
  await choose(page, 'Iniciante');
  await tap(page, 'Continuar');
  await tick(page, 'Tormenta20');
  await tick(page, 'Combate');
  await tap(page, 'Continuar');
  await tick(page, 'Sábado à noite');
  await tap(page, 'Continuar');

  await expect(page.getByRole('heading', {name: table.title})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Pedir vaga'})).toBeEnabled();
});
