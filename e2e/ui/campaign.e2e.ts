import {expect} from '@playwright/test';
import {openScreen} from '../support/browser/phone';
import {button, confirmSheet, pick, sees, tap} from '../support/hands';
import {pay, seat} from '../support/server/tables';
import {payByPix, sendMessage, sessionRow} from '../support/steps';
import {test} from '../support/test';

test('a four-week paid campaign, with chat, a skip, a move and a missed payment', async ({
  signIn,
  newTable,
  server,
}) => {
  const gm = await signIn({name: 'Mestre Ivo', role: 'gm'});
  const ana = await signIn({name: 'Ana'});
  const beto = await signIn({name: 'Beto'});
  const table = await newTable(gm, {priceCents: 5000});
  const tableId = table.id;
  const [first, second, third, fourth] = table.sessions;

  const openTable = ({page}) => openScreen(page, 'TableDetail', {tableId});
  const manage = ({id}) =>
    openScreen(gm.page, 'ManageSession', {tableId, sessionId: id});
  const play = session => server.advanceTo(session.startsAt, {hours: 5});
  const confirmAsPlayer = async ({page}) => {
    await openScreen(page, 'MyTables');
    await tap(page, 'Confirmar que rolou');
    await expect(button(page, 'Confirmar que rolou')).toBeHidden();
  };

  await test.step('week 1: both pay, chat and confirm the session', async () => {
    await Promise.all(
      [ana, beto].map(async player => {
        await seat(gm, player, table);
        await openScreen(player.page, 'MyTables');
        await tap(player.page, 'Pagar sessão');
        await payByPix(player.page);
      }),
    );
    await openScreen(gm.page, 'Chat', {tableId});
    await sendMessage(gm.page, 'Tragam as fichas!');
    await tap(ana.page, 'Abrir chat · 1 nova');
    await sees(ana.page, 'Tragam as fichas!');
    await sendMessage(ana.page, 'Vou de barda');
    await sees(gm.page, 'Vou de barda');
    await expect(button(beto.page, 'Abrir chat · 2 novas')).toBeVisible();

    await play(first);
    await Promise.all([ana, beto].map(confirmAsPlayer));
    expect(await gm.api.get('/wallet')).toMatchObject({availableCents: 9000});
  });

  await test.step('week 2: Ana skips in time and gets her money back', async () => {
    await Promise.all([ana, beto].map(player => pay(player, second)));
    await openTable(ana);
    await tap(sessionRow(ana.page, second), 'Pular');
    await sees(ana.page, /Você recebe R\$\s50,00 de volta/);
    await confirmSheet(ana.page, 'Pular sessão');
    await sees(sessionRow(ana.page, second), 'Você vai pular');

    await play(second);
    await manage(second);
    await tap(gm.page, 'Confirmar que rolou');
    await confirmSheet(gm.page, 'Sim, rolou');
  });

  await test.step('week 3: the GM moves the session, and Beto does not pay', async () => {
    await manage(third);
    await tap(gm.page, /^Remarcar sessão/);
    await pick(gm.page, /^Horário/, '20:30');
    await tap(gm.page, 'Remarcar 1 sessão');
    await sees(sessionRow(beto.page, third), /^Pagar até .* 20:30/);
    await tap(sessionRow(ana.page, third), 'Pagar sessão');
    await Promise.all([payByPix(ana.page), pay(ana, fourth)]);

    await server.advanceTo(third.startsAt, {hours: -20});
    await openTable(beto);
    await sees(beto.page, 'o pagamento não chegou no prazo');
    await expect(beto.page.getByText(table.linkNote)).toHaveCount(0);
    await play(third);
    await confirmAsPlayer(ana);
  });

  await test.step('week 4: the GM has been paid for five seats', async () => {
    await play(fourth);
    await confirmAsPlayer(ana);
    await expect(ana.page.getByText(/^Pago: R\$\s50,00/)).toHaveCount(3);
    await openScreen(gm.page, 'GmTables');
    await sees(gm.page, /Disponível\D*225,00/);
    await sees(gm.page, /Retido\s*R\$\s0,00/);
  });
});
