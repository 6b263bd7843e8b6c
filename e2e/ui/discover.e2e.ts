import {expect} from '@playwright/test';
import {holdCalls} from '../support/browser/network';
import {dismissToast, restartApp, setLanguage} from '../support/browser/phone';
import {untilLoaded, untilStill} from '../support/browser/settle';
import {button, drag, hold, lingering, openTab, tap} from '../support/hands';
import {swipe, topCard} from '../support/steps';
import {test} from '../support/test';

const EVENINGS = Array.from({length: 21}, (_, slot) => slot % 3 === 2);
const NO_MORE = 'No more tables, widen your filters';

test.use({motion: 'no-preference'});

test('acceptance 2: an evening combat player sees 100 on an evening combat table', async ({
  signIn,
  newUser,
  newTable,
}) => {
  await newTable(await newUser(), {styles: ['combat']});
  const {page} = await signIn({
    profile: {styles: ['combat'], availability: EVENINGS},
  });

  await expect(topCard(page).getByText('100', {exact: true})).toBeVisible();
  await expect(topCard(page)).toHaveAccessibleName(
    /Em comum: \S+ à noite\. Em comum: Combate/,
  );
});

test('acceptance 3: swiping the only table left empties the deck for good', async ({
  signIn,
  newUser,
  newTable,
}) => {
  await newTable(await newUser());
  const {page, api} = await signIn();
  await setLanguage(page, 'en');

  await swipe(page, 'left');
  await expect(page.getByText(NO_MORE, {exact: true})).toBeVisible();
  await expect.poll(async () => (await api.get('/deck')).items).toEqual([]);

  await restartApp(page);
  await expect(page.getByText(NO_MORE, {exact: true})).toBeVisible();
  await untilLoaded(page);
  await expect(topCard(page)).toHaveCount(0);
});

test('a player drags, passes, takes it back, requests and opens a table', async ({
  signIn,
  newUser,
  newTable,
}) => {
  const gm = await newUser();
  const first = await newTable(gm, {title: 'Primeira'});
  await newTable(gm, {title: 'Segunda'});
  await newTable(gm, {title: 'Terceira'});
  const {page, api} = await signIn();
  const card = topCard(page);
  const leftEdge = async () => Math.round((await card.boundingBox())!.x);

  await test.step('a short drag springs back and opens nothing', async () => {
    await expect(card).toContainText('Primeira');
    await untilStill(page);
    const atRest = await leftEdge();
    await hold(card, 70);
    await expect.poll(leftEdge).toBeGreaterThan(atRest + 20);
    await expect(page.getByText('Segunda')).toBeVisible();
    await page.mouse.move(200, 230, {steps: 5});
    await page.mouse.up();
    await expect.poll(leftEdge).toBe(atRest);
    await expect(card).toContainText('Primeira');
  });

  await test.step('the next card comes while the server says nothing', async () => {
    const release = await holdCalls(page, /./);
    await swipe(page, 'left');
    await expect(card).toContainText('Segunda');
    await tap(page, 'Voltar à mesa que passei');
    await expect(card).toContainText('Primeira');
    release();
  });

  await test.step('a right swipe asks for the seat', async () => {
    await lingering(page, async () => {
      await drag(card, 170, 30);
      await expect(page.getByText('Pedido de vaga enviado')).toBeVisible();
    });
    await dismissToast(page);
    const {membership} = await api.get(`/tables/${first.id}`);
    expect(membership.status).toBe('requested');
  });

  await test.step('a table requested in its detail leaves the deck', async () => {
    await untilStill(page);
    await card.click();
    await expect(button(page, 'Voltar')).toBeVisible();
    await tap(page, 'Pedir vaga');
    await tap(page.getByRole('dialog'), /pedi/i);
    await expect(page.getByRole('dialog')).toBeHidden();
    await tap(page, 'Voltar');
    await expect(card).toContainText('Terceira');
  });
});

test('pages load ahead, and every table comes once', async ({
  signIn,
  newUser,
  newTable,
}) => {
  const gms = [await newUser(), await newUser()];
  const titles = Array.from(
    {length: 24},
    (_, index) => `Aventura ${index + 10}`,
  );
  for (const [index, title] of titles.entries()) {
    await newTable(gms[index % 2], {title});
  }
  const {page} = await signIn();

  for (const title of titles) {
    await expect(topCard(page)).toContainText(title);
    await tap(page, 'Passar');
  }
  await expect(page.getByText('Acabaram as mesas')).toBeVisible();
});

test('filters narrow the deck, outlast a restart and give way to a widening', async ({
  signIn,
  newUser,
  newTable,
}) => {
  const gm = await newUser();
  await newTable(gm, {
    title: 'No Sítio',
    priceCents: 5000,
    place: {
      address: 'Sítio Exemplo, s/n',
      district: null,
      lat: -23.85,
      lng: -46.7,
    },
  });
  await newTable(gm, {title: 'Pela Internet'});
  const {page} = await signIn({geolocation: {lat: -23.55, lng: -46.7}});

  await expect(topCard(page)).toContainText(/No Sítio.*São Paulo3[34]\skm/);

  await tap(page, 'Filtros');
  await openTab(page, /^10\skm/);
  await tap(page, 'Ver mesas');
  await expect(topCard(page)).toContainText('Pela Internet');

  await tap(page, 'Filtros, 1 ativo');
  await page.getByLabel('Preço mínimo').fill('R$ 20,50');
  await page.getByLabel('Preço máximo').fill('10');
  await tap(page, 'Ver mesas');
  await expect(page.getByText('O máximo não pode ser menor')).toBeVisible();
  await page.getByLabel('Preço máximo').fill('');
  await tap(page, 'Ver mesas');
  await expect(page.getByText('Acabaram as mesas')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Filtros, 2 ativos')).toBeVisible();
  await tap(page, /Qualquer preço\s*1 mesa/);
  await expect(topCard(page)).toContainText('Pela Internet');
  await expect(button(page, 'Filtros, 1 ativo')).toBeVisible();
});
