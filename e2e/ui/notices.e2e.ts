import {expect, type Page} from '@playwright/test';
import {openScreen} from '../support/browser/phone';
import {untilLoaded} from '../support/browser/settle';
import {button, lingering, sees, tap} from '../support/hands';
import {dateIn, seat} from '../support/server/tables';
import {test} from '../support/test';

const watchNotifier = (page: Page) => {
  const scheduled = new Map<string, string>();
  const told: string[] = [];
  page.on('console', line => {
    if (line.text().startsWith('notifier ')) {
      const {call, id, when, text} = JSON.parse(
        line.text().slice('notifier '.length),
      );
      if (call === 'schedule') {
        scheduled.set(id, when);
      } else if (call === 'cancel') {
        scheduled.delete(id);
      } else {
        told.push(text);
      }
    }
  });
  return {told, times: () => [...scheduled.values()].sort()};
};

test('notices arrive live, open their screens and drive the Notifier', async ({
  signIn,
  newUser,
  newTable,
  server,
}) => {
  const gm = await newUser();
  const table = await newTable(gm, {schedule: {count: 2}});
  const [first, second] = table.sessions;
  const player = await signIn();
  const {page} = player;
  const notifier = watchNotifier(page);

  await test.step('a toast, a badge and the inbox', async () => {
    await expect(button(page, 'Avisos')).toBeVisible();
    await untilLoaded(page);
    await lingering(page, async () => {
      await seat(gm, player, table);
      await sees(page, 'Pedido aceito!');
    });
    await page.getByText('Pedido aceito!').click();
    await tap(page, 'Voltar');

    await tap(page, 'Avisos, 1 não lido');
    await expect(button(page, /Pedido aceito!/)).toContainText('Novo');
    await tap(page, 'Voltar');
    await tap(page, 'Avisos');
    await expect(button(page, /Pedido aceito!/)).not.toContainText('Novo');
    expect(notifier.told).toEqual([expect.stringContaining(table.title)]);
  });

  await test.step('reminders follow a skip and a move', async () => {
    await expect.poll(notifier.times).toHaveLength(4);
    await player.api.post(`/sessions/${first.id}/skip`);
    const date = await dateIn(server, 12);
    await gm.api.post(`/sessions/${second.id}/move`, {date, time: '15:00'});
    await expect
      .poll(notifier.times)
      .toEqual([
        `${await dateIn(server, 11)}T18:00:00.000Z`,
        `${date}T17:00:00.000Z`,
      ]);
    await expect(button(page, /Sessão remarcada.*Novo/)).toBeVisible();
  });

  await test.step('signing out cancels what was scheduled', async () => {
    await player.api.post('/auth/sign-out', {everywhere: true});
    await expect.poll(notifier.times).toEqual([]);
  });
});

test('the calendar link is copied, works, and stops working when reset', async ({
  signIn,
  newTable,
}) => {
  const gm = await signIn();
  const {page} = gm;
  const table = await newTable(gm);
  const copyLink = async () => {
    await tap(page, 'Copiar link');
    return page.evaluate(() => navigator.clipboard.readText());
  };
  await openScreen(page, 'CalendarFeed');

  const link = await copyLink();
  expect(await (await fetch(link)).text()).toContain(table.sessions[0].id);

  await tap(page, 'Gerar novo link');
  await lingering(page, async () => {
    await tap(page, 'Trocar o link');
    await expect(page.getByText('Link novo pronto')).toBeVisible();
  });

  expect((await fetch(link)).status).toBe(404);
  expect((await fetch(await copyLink())).status).toBe(200);
});
