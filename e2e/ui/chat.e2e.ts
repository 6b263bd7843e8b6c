import {expect, type Page} from '@playwright/test';
import {layCable} from '../support/browser/cable';
import {cutCalls} from '../support/browser/network';
import {openScreen, restartApp} from '../support/browser/phone';
import {untilLoaded} from '../support/browser/settle';
import {button, field, fill, longPress, tap} from '../support/hands';
import {say} from '../support/server/chat';
import {seat} from '../support/server/tables';
import {sendMessage} from '../support/steps';
import {test} from '../support/test';

const bubble = (page: Page, body: string) =>
  page.getByRole('button', {name: `: ${body},`});

/** From the top down. Recycled rows are in no order in the document. */
const bodiesOn = (page: Page) =>
  page.getByTestId('message').evaluateAll(rows =>
    rows
      .sort(
        (one, other) =>
          one.getBoundingClientRect().y - other.getBoundingClientRect().y,
      )
      .map(row => row.querySelector('[aria-label*=": "]')!.ariaLabel!)
      .map(label => label.replace(/^.*?: |, [^,]*$/g, '')),
  );

const savedOn = (page: Page) =>
  page.evaluate(() => JSON.stringify(localStorage));

test('two people chat live, through a cut network, until a seat ends', async ({
  signIn,
  newTable,
  server,
}) => {
  const gm = await signIn({name: 'Mestre Ivo'});
  const player = await signIn({name: 'Bia Tavares'});
  const {page} = player;
  const table = await newTable(gm);
  const membership = await seat(gm, player, table);
  const cable = await layCable(page, server);
  await openScreen(gm.page, 'Chat', {tableId: table.id});
  await openScreen(page, 'Chat', {tableId: table.id});

  await test.step('messages cross both ways, and a long press copies', async () => {
    await sendMessage(gm.page, 'A senha é mellon');
    await expect(bubble(page, 'A senha é mellon')).toContainText('Mestre Ivo');
    await sendMessage(page, 'Anotado');
    await expect(bubble(gm.page, 'Anotado')).toBeVisible();
    await expect(field(page, 'Mensagem')).toHaveValue('');

    await longPress(bubble(page, 'A senha é mellon'));
    await tap(page, 'Copiar texto');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      'A senha é mellon',
    );
  });

  await test.step('the network dies with an acknowledgement on its way', async () => {
    await untilLoaded(page);
    cable.loseReplies();
    await sendMessage(page, 'Levo os dados');
    await expect(bubble(gm.page, 'Levo os dados')).toBeVisible();
    await cable.cut();
    await expect(button(page, 'Reenviar')).toBeVisible();
  });

  await test.step('sending offline is refused and keeps the text', async () => {
    await expect(
      page.getByText('Você está offline').filter({visible: true}),
    ).toBeVisible();
    await sendMessage(page, 'Caiu aqui');
    await expect(page.getByText('Seu texto está guardado')).toBeVisible();
    await expect(field(page, 'Mensagem')).toHaveValue('Caiu aqui');
  });

  await test.step('three sent meanwhile appear in order, and nothing twice', async () => {
    for (const body of ['Um', 'Dois', 'Três']) {
      await sendMessage(gm.page, body);
    }
    await expect(bubble(page, 'Um')).toHaveCount(0);
    await cable.mend();
    await expect(bubble(page, 'Três')).toBeVisible();
    await expect(button(page, 'Reenviar')).toHaveCount(0);
    await tap(page, 'Enviar');
    for (const phone of [gm.page, page]) {
      await expect
        .poll(() => bodiesOn(phone))
        .toEqual([
          'A senha é mellon',
          'Anotado',
          'Levo os dados',
          'Um',
          'Dois',
          'Três',
          'Caiu aqui',
        ]);
    }
  });

  await test.step('the chat and a draft survive a restart with no server', async () => {
    await fill(page, 'Mensagem', 'Rascunho secreto');
    const reconnect = await cutCalls(page, /messages$/);
    await restartApp(page);
    await openScreen(page, 'Chat', {tableId: table.id});
    await expect(bubble(page, 'Três')).toBeVisible();
    await expect(field(page, 'Mensagem')).toHaveValue('Rascunho secreto');
    reconnect();
  });

  await test.step('a removed player is shown the door and the phone forgets', async () => {
    expect(await savedOn(page)).toContain('mellon');
    await gm.api.post(`/memberships/${membership.id}/remove`);
    await expect(page.getByText('Você não está mais nesta mesa')).toBeVisible();
    await expect(page.getByTestId('message')).toHaveCount(0);
    await expect.poll(() => savedOn(page)).not.toMatch(/mellon|Rascunho/);
  });
});

test('a long chat opens at its end, pages back on scroll and counts what is new', async ({
  signIn,
  newUser,
  newTable,
  server,
}) => {
  const gm = await signIn();
  const {page} = gm;
  const table = await newTable(gm);
  const players = [await newUser(), await newUser(), await newUser()];
  for (const [turn, player] of players.entries()) {
    await seat(gm, player, table);
    const lines = Array.from(
      {length: 50},
      (_, index) => `Fala ${turn * 50 + index + 1}`,
    );
    await say(server, table, player, ...lines);
  }
  const unread = async () => (await gm.api.get('/chats')).items[0].unread;

  await openScreen(page, 'Chat', {tableId: table.id});
  await expect(bubble(page, 'Fala 150')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  await page.mouse.move(180, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -900);
    await expect(bubble(page, 'Fala 1')).toBeInViewport({timeout: 100});
  }).toPass({intervals: [50], timeout: 30_000});
  expect(await page.getByTestId('message').count()).toBeLessThan(50);

  await say(server, table, players[0], 'Iniciativa!');
  const toEnd = button(page, 'Ir para o fim, 1 mensagem nova');
  await expect(toEnd).toBeVisible();
  await expect(bubble(page, 'Fala 1')).toBeInViewport();
  expect(await unread()).toBe(1);

  await toEnd.click();
  await expect(bubble(page, 'Iniciativa!')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  await say(server, table, players[1], 'Tirei 20', 'De novo', 'Mais um');
  await expect(bubble(page, 'Mais um')).toBeInViewport({ratio: 1});

  // As a keyboard would.
  await page.setViewportSize({width: 360, height: 340});
  await expect(bubble(page, 'Mais um')).toBeInViewport({ratio: 1});
});
