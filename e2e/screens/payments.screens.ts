import {choose, lingering, sees, tap} from '../support/hands';
import {expect} from '@playwright/test';
import {TEST_CARDS} from '../../dev/server/provider/fake-provider';
import {openScreen, restartApp} from '../support/browser/phone';
import {shot} from '../support/catalogue/shot';
import {shotStates, shotUsualStates} from '../support/catalogue/states';
import {seat} from '../support/server/tables';
import {test} from '../support/test';

const LONGEST = {
  title: 'As Extraordinárias Desventuras da Companhia do Dragão Dorido',
  priceCents: 200_000,
};

const typeCard = async (form, number: string) => {
  for (const [index, typed] of [number, '08/60', '123', 'Ana'].entries()) {
    await form.getByRole('textbox').nth(index).fill(typed);
  }
};

test('checkout', async ({signIn, newUser, newTable, server}) => {
  const gm = await newUser();
  const table = await newTable(gm, LONGEST);
  const player = await signIn();
  const {page} = player;
  await seat(gm, player, table);
  await server.setProvider('silent');

  await openScreen(page, 'Checkout', {tableId: table.id});
  await shotStates(page, 'checkout', /\/checkout/);
  await page.getByRole('radio', {name: 'Cartão'}).waitFor();
  await shot(page, 'method');

  await choose(page, 'Cartão');
  await tap(page, /com cartão/);
  await expect(page.frameLocator('iframe').getByLabel('CVV')).toBeVisible();
  await shot(page, 'card');

  const card = page.frameLocator('iframe');
  await typeCard(card, TEST_CARDS.declined);
  await card.getByRole('button').click();
  await sees(page, 'Cartão recusado');
  await shot(page, 'declined');

  await choose(page, 'PIX');
  await tap(page, /com PIX/);
  await sees(page, 'Aguardando seu PIX');
  await shot(page, 'pix');
  const {items} = await player.api.get('/payments');

  await server.advanceClock({hours: 1});
  await sees(page, 'O código PIX expirou');
  await shot(page, 'expired');

  await server.advanceClock({days: 1});
  await server.api.post('/dev/provider/pay', {paymentId: items[0].id});
  await sees(page, 'Acompanhar reembolso');
  await restartApp(page);
  await openScreen(page, 'Checkout', {tableId: table.id});
  await shot(page, 'lapsed-and-refunded');

  await seat(gm, player, table);
  await server.setProvider('approve');
  await openScreen(page, 'Checkout', {tableId: table.id});
  await lingering(page, async () => {
    await tap(page, /com PIX/);
    await sees(page, 'Vaga garantida');
  });
  await shot(page, 'approved');
});

test('card page', async ({openApp, newUser, newTable, server}) => {
  const [gm, player] = [await newUser(), await newUser()];
  const table = await newTable(gm, LONGEST);
  await seat(gm, player, table);
  await server.setProvider('silent');
  const page = await openApp();
  const send = () => page.getByRole('button').click();
  const openCharge = async () => {
    const sessionId = table.sessions[0].id;
    const payment = await player.api.post('/payments', {
      sessionId,
      method: 'card',
    });
    await page.goto(payment.cardUrl);
    return payment;
  };
  const sendCard = number => typeCard(page, number).then(send);
  // The page speaks the payer's language, whatever the browser asks for.
  const shotOnceItSays = async (text, name, again = async () => {}) => {
    await sees(page, text);
    await shot(page, `card-page-${name}`, {
      showIn: async language => {
        await player.api.put('/me/preferences', {language});
        await page.reload();
        await again();
      },
    });
  };
  const sendNothing = async () => {
    await send();
    await page.locator('#number[aria-invalid=true]').waitFor();
  };

  await openCharge();
  await sendNothing();
  await shotOnceItSays('Digite o número do cartão.', 'problems', sendNothing);
  await sendCard(TEST_CARDS.declined);
  await shotOnceItSays('Cartão recusado', 'declined');

  await openCharge();
  await server.advanceClock({minutes: 31});
  await page.reload();
  await shotOnceItSays('O tempo para pagar acabou', 'expired');

  const {id: paymentId} = await openCharge();
  await sendCard(TEST_CARDS.approved);
  await shotOnceItSays('Aguardando o banco', 'waiting');
  await server.api.post('/dev/provider/pay', {paymentId});
  await shotOnceItSays('Pagamento aprovado', 'approved');
});

test('payment history', async ({signIn, newUser, newTable, server}) => {
  const gm = await newUser();
  const table = await newTable(gm, LONGEST);
  const player = await signIn({screen: 'PaymentHistory'});
  const {page, api} = player;
  await shot(page, 'history-empty');

  await seat(gm, player, table);
  await server.setProvider('silent');
  const charge = ({id}: {id: string}) =>
    api.post('/payments', {sessionId: id, method: 'pix'});
  for (const session of table.sessions) {
    await server.api.post('/dev/provider/pay', {
      paymentId: (await charge(session)).id,
    });
  }
  const [confirmed, ended, cancelled, skipped] = table.sessions;
  await gm.api.post(`/sessions/${cancelled.id}/cancel`, {});
  await server.advanceTo(ended.startsAt, {hours: 4});
  await api.post(`/sessions/${confirmed.id}/confirm`);
  await server.api.post('/dev/provider', {
    outcome: 'silent',
    refunds: 'pending',
  });
  await api.post(`/sessions/${skipped.id}/skip`);
  await server.advanceClock({minutes: 1});
  await server.api.post('/dev/provider', {outcome: 'silent', refunds: 'done'});
  await charge(skipped);

  await openScreen(page, 'PaymentHistory');
  await shotUsualStates(page, 'history', '/payments');
  await sees(page, 'Continuar pagamento');
  await shot(page, 'history');
});
