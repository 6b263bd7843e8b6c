import {expect, type Page} from '@playwright/test';
import {TEST_CARDS} from '../../dev/server/provider/fake-provider';
import {openScreen, restartApp} from '../support/browser/phone';
import {choose, tap} from '../support/hands';
import {seat} from '../support/server/tables';
import {expectApproval} from '../support/steps';
import {test} from '../support/test';

const copyPixCode = async (page: Page) => {
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await tap(page, 'Copiar código PIX');
  return page.evaluate(() => navigator.clipboard.readText());
};

test('a PIX is resumed after a restart, expires, and is paid at the second try', async ({
  signIn,
  newUser,
  newTable,
  server,
}) => {
  const gm = await newUser();
  const table = await newTable(gm, {priceCents: 5000});
  const player = await signIn();
  const {page} = player;
  const latestPayment = async () =>
    (await player.api.get('/payments')).items[0];
  await seat(gm, player, table);
  await server.setProvider('silent');

  await openScreen(page, 'Checkout', {tableId: table.id});
  await expect(page.getByRole('radio', {name: 'PIX'})).toBeChecked();
  await tap(page, 'Pagar R$ 50,00 com PIX');
  const code = await copyPixCode(page);
  const first = await latestPayment();
  expect(code).toBe(first.pixCode);
  await expect(page.getByRole('img', {name: 'QR code do PIX'})).toBeVisible();

  await server.advanceClock({minutes: 20});
  await restartApp(page);
  await openScreen(page, 'Checkout', {tableId: table.id});
  expect(await copyPixCode(page)).toBe(code);
  await expect(page.getByRole('timer')).toHaveText(/^Expira em \d:\d\d$/);

  await server.advanceClock({minutes: 11});
  await expect(page.getByText('O código PIX expirou')).toBeVisible();
  await gm.api.put(`/tables/${table.id}`, {...table, priceCents: 6000});
  await expect(
    page.getByText('custava R$ 50,00 e agora custa R$ 60,00'),
  ).toBeVisible();
  await tap(page, 'Pagar R$ 60,00 com PIX');
  const newCode = await copyPixCode(page);
  const second = await latestPayment();
  expect([newCode, newCode === code]).toEqual([second.pixCode, false]);

  await server.api.post('/dev/provider/pay', {paymentId: second.id});
  await expectApproval(page);

  await server.api.post('/dev/provider/pay', {paymentId: first.id});
  await openScreen(page, 'PaymentHistory');
  await expect(page.getByText('Pago · retido')).toBeVisible();
  await expect(page.getByText('Reembolso de R$ 50,00')).toBeVisible();
  expect(await gm.api.get('/wallet')).toMatchObject({heldCents: 5400});
});

test('a card is mistyped, then declined, then approved', async ({
  signIn,
  newUser,
  newTable,
}) => {
  const gm = await newUser();
  const table = await newTable(gm, {priceCents: 5000});
  const player = await signIn();
  const {page} = player;
  await seat(gm, player, table);
  const cardPage = page.frameLocator('iframe');
  const number = cardPage.getByLabel('Número do cartão');
  const expiry = cardPage.getByLabel('Validade');
  const sendCard = async (digits: string, month: string) => {
    await number.pressSequentially(digits);
    await expiry.pressSequentially(month);
    await cardPage.getByLabel('CVV').fill('123');
    await cardPage.getByLabel('Nome impresso').fill('Ana C Queiroz');
    await cardPage.getByRole('button', {name: 'Pagar R$ 50,00'}).click();
  };

  await openScreen(page, 'Checkout', {tableId: table.id});
  await choose(page, 'Cartão de crédito');
  await tap(page, 'Pagar R$ 50,00 com cartão');
  await sendCard(TEST_CARDS.declined, '820');
  await expect(expiry).toHaveAccessibleDescription('Este cartão está vencido.');
  await expect(expiry).toHaveValue('08/20');
  await expect(number).toHaveValue('4000 0000 0000 0002');

  await expiry.fill('08/60');
  await expiry.press('Enter');
  await expect(page.getByText('Cartão recusado')).toBeVisible();
  expect(await gm.api.get('/wallet')).toMatchObject({heldCents: 0});

  await tap(page, 'Pagar R$ 50,00 com cartão');
  await sendCard(TEST_CARDS.approved, '0860');
  await expectApproval(page);
  expect(await gm.api.get('/wallet')).toMatchObject({heldCents: 4500});
});
