import {expect} from '@playwright/test';
import {cutCalls} from '../support/browser/network';
import {openScreen} from '../support/browser/phone';
import {
  button,
  choose,
  confirmSheet,
  longPress,
  sees,
  tap,
  toggle,
} from '../support/hands';
import {say} from '../support/server/chat';
import {pay, seat} from '../support/server/tables';
import {test} from '../support/test';

test('a question goes from Table detail to the dashboard, and its answer to the table', async ({
  signIn,
  newTable,
  newUser,
}) => {
  const gm = await signIn({name: 'Mestre Ivo', role: 'gm'});
  const table = await newTable(gm);
  const {page} = await signIn({
    name: 'Bia',
    screen: 'TableDetail',
    params: {tableId: table.id},
  });

  await tap(page, 'Perguntar ao mestre');
  await page.getByLabel('Sua pergunta').fill('Preciso de ficha pronta?');
  await confirmSheet(page, 'Enviar pergunta');
  await sees(page, 'Esperando a resposta do mestre');

  await tap(gm.page, /^1 pergunta sem resposta/);
  await tap(gm.page, 'Responder');
  await gm.page.getByLabel('Sua resposta').fill('Não, eu levo as fichas.');
  await toggle(gm.page, /^Publicar para todos/);
  await confirmSheet(gm.page, 'Responder e publicar');

  await sees(page, 'Não, eu levo as fichas.');
  const seen = await (await newUser()).api.get(`/tables/${table.id}/questions`);
  expect(seen.items).toMatchObject([{body: 'Preciso de ficha pronta?'}]);
  expect(JSON.stringify(seen)).not.toContain('Bia');
});

test("a review goes from My tables to the table and the GM's profile", async ({
  signIn,
  newUser,
  newTable,
  server,
}) => {
  const gm = await newUser({name: 'Mestre Ivo'});
  const table = await newTable(gm);
  const [session] = table.sessions;
  const player = await signIn({screen: 'Inbox'});
  const {page} = player;
  await seat(gm, player, table);
  await server.advanceTo(session.startsAt, {hours: 4});

  await openScreen(page, 'MyTables');
  await tap(page, /^Confirmar/);
  await tap(page, /^Avaliar Mestre Ivo/);
  await page.getByLabel('Conte como foi').fill('Explicou tudo com calma.');
  await tap(page, 'Publicar avaliação');
  await sees(page, 'Escolha de 1 a 5 estrelas.');
  await choose(page, '4 estrelas');
  await tap(page, 'Publicar avaliação');
  await expect(page.getByRole('tab', {name: 'Minhas mesas'})).toBeVisible();
  await expect(button(page, /^Avaliar/)).toHaveCount(0);

  await openScreen(page, 'TableDetail', {tableId: table.id});
  await tap(page, /4,0 · 1 avaliação/);
  await sees(page, 'Explicou tudo com calma.');
});

test("a player blocks another from the chat, then their GM, and the GM's tables go even offline", async ({
  openApp,
  newUser,
  newTable,
  server,
}) => {
  const gm = await newUser({name: 'Mestre Ivo'});
  const table = await newTable(gm, {priceCents: 3000});
  await newTable(gm, {title: 'A Cripta do Barão'});
  const [player, rude] = [await newUser(), await newUser({name: 'Caio'})];
  await seat(gm, player, table);
  await seat(gm, rude, table);
  const payment = await pay(player, table.sessions[0]);
  await say(server, table, gm, 'Boas-vindas!');
  await say(server, table, rude, 'Novato só atrapalha');
  const page = await openApp({user: player});
  const confirmBlock = async () => {
    await tap(page, 'Bloquear');
    await expect(page.getByRole('dialog', {includeHidden: true})).toHaveCount(
      0,
    );
  };
  await sees(page, 'A Cripta do Barão');
  await openScreen(page, 'MyTables');

  await openScreen(page, 'Chat', {tableId: table.id});
  await longPress(page.getByText('Novato só atrapalha'));
  await tap(page, 'Bloquear Caio');
  await sees(page, 'Vocês seguem na mesma mesa');
  await confirmBlock();
  await expect(page.getByText('Novato só atrapalha')).toHaveCount(0);
  await sees(page, 'Boas-vindas!');

  await openScreen(page, 'TableDetail', {tableId: table.id});
  await tap(page, 'Bloquear Mestre Ivo');
  await sees(page, /Você recebe R\$\s30,00 de volta/);
  await confirmBlock();
  await expect(page.getByRole('heading', {name: table.title})).toHaveCount(0);
  await expect
    .poll(() => player.api.get(`/payments/${payment.id}`))
    .toMatchObject({status: 'refunded'});

  const reconnect = await cutCalls(page, '/deck');
  await openScreen(page, 'Discover');
  await sees(page, 'Você está offline');
  await expect(page.getByText('A Cripta do Barão')).toHaveCount(0);
  reconnect();

  await openScreen(page, 'BlockedPeople');
  await tap(page, 'Desbloquear Mestre Ivo');
  await confirmSheet(page, 'Desbloquear');
  await expect(button(page, /^Desbloquear/)).toHaveCount(1);
  await openScreen(page, 'Discover');
  await sees(page, /A Cripta do Barão|A Maldição do Farol/);
});
