import {expect, type Page} from '@playwright/test';
import {cutCalls} from '../support/browser/network';
import {openScreen} from '../support/browser/phone';
import {untilLoaded} from '../support/browser/settle';
import {button, lingering, openTab} from '../support/hands';
import {seat} from '../support/server/tables';
import {swipe, topCard} from '../support/steps';
import {test} from '../support/test';

const MANAUS = {cityId: '1302603', lat: -3.1, lng: -60.02};

const watchAnsweredSwipes = (page: Page) => {
  const swipes: [tableId: string, direction: string][] = [];
  page.on('response', response => {
    const request = response.request();
    if (request.method() === 'POST' && request.url().endsWith('/swipes')) {
      const {tableId, direction} = request.postDataJSON();
      swipes.push([tableId, direction]);
    }
  });
  return swipes;
};

test('swipes made offline outlast a restart and go out once, in order, past a refusal', async ({
  signIn,
  newUser,
  newTable,
}) => {
  const gm = await newUser();
  const filling = await newTable(gm, {
    title: 'Última Vaga',
    seats: 1,
    place: MANAUS,
  });
  const passed = await newTable(gm, {title: 'Dispensada'});
  const wanted = await newTable(gm, {title: 'Desejada'});
  await newTable(gm, {title: 'Sobrando'});
  const {page, api} = await signIn({screen: 'TableMap', geolocation: MANAUS});
  const answered = watchAnsweredSwipes(page);
  const mapRow = button(page, /Última Vaga.*km/);
  await expect(mapRow).toBeVisible();
  await openTab(page, 'Descobrir');
  await expect(topCard(page)).toContainText('Última Vaga');
  await untilLoaded(page);

  await page.context().setOffline(true);
  for (const direction of ['right', 'left', 'right'] as const) {
    await swipe(page, direction);
  }
  await expect(page.getByText('Você está offline').first()).toBeVisible();
  await expect(page.getByText('3 escolhas na fila')).toBeVisible();

  // The preview's own code has to load again, so only the API stays out of reach.
  const reconnect = await cutCalls(page, /./);
  await page.context().setOffline(false);
  await page.reload();
  await expect(topCard(page)).toContainText('Sobrando');
  await page.context().setOffline(true);
  await expect(
    page.getByText(/Última atualização há.*3 escolhas na fila/),
  ).toBeVisible();
  await openTab(page, 'Mapa');
  await expect(mapRow).toBeVisible();
  await expect(page.getByText(/Última atualização há/)).toBeVisible();

  await seat(gm, await newUser(), filling);
  await openScreen(page, 'Settings');
  reconnect();
  await page.context().setOffline(false);

  await expect(
    page.getByText('Não deu para pedir vaga em Última Vaga'),
  ).toBeVisible();
  await expect
    .poll(() => answered)
    .toEqual([
      [filling.id, 'right'],
      [passed.id, 'left'],
      [wanted.id, 'right'],
    ]);
  const {membership} = await api.get(`/tables/${wanted.id}`);
  expect(membership.status).toBe('requested');
});

test('a right swipe whose reply is lost is replayed as one request and one alert', async ({
  signIn,
  newUser,
  newTable,
}) => {
  const gm = await newUser();
  await newTable(gm);
  const {page} = await signIn();
  await page.route(
    '**/swipes',
    async route => {
      await route.fetch();
      await route.abort('internetdisconnected');
    },
    {times: 1},
  );

  await lingering(page, async () => {
    await swipe(page, 'right');
    await expect(page.getByText('Pedido de vaga enviado')).toBeVisible();
  });
  expect((await gm.api.get('/notices')).items).toHaveLength(1);
});
