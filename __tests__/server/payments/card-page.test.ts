import {symbols} from 'pino';
import {TEST_CARDS} from '../../../dev/server/provider/fake-provider';
import {HOUR, MINUTE, worldPerTest} from '../../support/server/world';
import {cardPageOf, seatAtPaidTable, TYPED_CARD} from './paid-table';

const world = worldPerTest();

const atCardPage = async (changes?) => {
  const seat = await seatAtPaidTable(world, changes);
  const payment = await seat.charge('card');
  const payByCard = jest.spyOn(world.provider.payments, 'payByCard');
  return {...seat, payment, payByCard, page: cardPageOf(world, payment)};
};

const wait = ms => world.clock.set(+world.clock.now() + ms);

test('a card reaches the provider once, however often it is sent, and is then approved', async () => {
  const {page, payment, payByCard, heldCents} = await atCardPage();
  const replies = await Promise.all([page.send(), page.send(), page.send()]);
  wait(MINUTE);
  await page.send();

  expect(replies.map(reply => reply.statusCode)).toEqual([303, 303, 303]);
  expect(payByCard.mock.calls).toEqual([
    [
      payment.providerRef,
      {...TYPED_CARD, expiry: undefined, expiryMonth: 8, expiryYear: 2031},
    ],
  ]);
  expect(await page.heading()).toBe('Waiting for the bank');

  await world.provider.bank.pay(payment.providerRef);
  wait(5000);
  expect(await page.heading()).toBe('Payment approved');
  expect(await heldCents()).toBe(4500);
});

test('an approval counts only once the look-up shows the money', async () => {
  const {page, payByCard, heldCents} = await atCardPage();
  payByCard.mockResolvedValueOnce({outcome: 'done'});
  await page.send();

  expect(await page.heading()).toBe('Waiting for the bank');
  expect(await heldCents()).toBe(0);
});

test('a declined card ends that charge, and a retry gets a new page', async () => {
  const {page, payment, payByCard, read, charge} = await atCardPage();
  await page.send({number: TEST_CARDS.declined});
  wait(MINUTE);
  await page.send();

  expect(await page.heading()).toBe('Card declined');
  expect(payByCard).toHaveBeenCalledTimes(1);
  expect(await read(payment)).toMatchObject({
    status: 'failed',
    failure: 'declined',
  });
  expect(await cardPageOf(world, await charge('card')).heading()).toBe(
    'Pay by card',
  );
});

test('after a time-out the card can be sent again, under the same charge', async () => {
  const {
    page,
    payment: {providerRef},
    payByCard,
  } = await atCardPage();
  payByCard.mockRejectedValueOnce(new Error('socket hang up'));
  await page.send();
  expect(await page.heading()).toBe('Waiting for the bank');

  wait(MINUTE);
  expect(await page.heading()).toBe('Pay by card');
  await page.send();
  expect(payByCard.mock.calls.map(([id]) => id)).toEqual([
    providerRef,
    providerRef,
  ]);
});

test('bad fields get their problems, and go no further', async () => {
  const {page, payByCard} = await atCardPage();
  const {statusCode, body} = await page.send({
    expiry: '12/26',
    securityCode: '1',
  });

  expect(statusCode).toBe(400);
  expect(body).toMatch(/id="expiry-problem"[^>]*>This card has expired/);
  expect(body).toMatch(/id="securityCode-problem"[^>]*>It has 3 or 4 digits/);
  expect(payByCard).not.toHaveBeenCalled();
});

test('a replaced or expired link takes no card, and is soon gone', async () => {
  const {page, payByCard, charge} = await atCardPage();
  await charge('pix');
  await page.send();
  expect(await page.heading()).toBe('This charge was cancelled');

  const next = cardPageOf(world, await charge('card'));
  wait(30 * MINUTE);
  await next.send();
  expect(await next.heading()).toBe('The time to pay ran out');
  expect(payByCard).not.toHaveBeenCalled();

  wait(HOUR);
  expect((await next.open()).statusCode).toBe(404);
  expect((await world.guest.request('GET', '/card/%00')).statusCode).toBe(404);
});

test('one payer cannot try card after card', async () => {
  const {payByCard, charge} = await atCardPage();
  const statuses = [];
  while (statuses.length < 16) {
    const page = cardPageOf(world, await charge('card'));
    statuses.push((await page.send({number: TEST_CARDS.declined})).statusCode);
  }

  expect(statuses.slice(-2)).toEqual([303, 429]);
  expect(payByCard).toHaveBeenCalledTimes(15);
});

test("the page is in the payer's language, keeps text as text and allows no other origin", async () => {
  const {page, player} = await atCardPage({title: '<b>Mesa</b> & cia'});
  await world.db
    .updateTable('users')
    .set({language: 'pt'})
    .where('id', '=', player.id)
    .execute();
  const {body, headers} = await page.open();

  expect(body).toContain('Pagar R$\u00a050,00');
  expect(body).toContain('&lt;b&gt;Mesa&lt;/b&gt; &amp; cia');
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
  const directives = headers['content-security-policy'].split(';');
  expect(directives).toContain("default-src 'none'");
  expect(
    directives.filter(line => !/^[a-z-]+ '(self|none)'$/.test(line)),
  ).toEqual([]);
});

test('nothing of a card is in any page, table or log', async () => {
  const {page, payment, payByCard} = await atCardPage();
  const {log} = world.ctx;
  const lines = jest
    .spyOn(log[symbols.streamSym], 'write')
    .mockReturnValue(true);
  payByCard.mockImplementationOnce(async (_, card) => {
    throw new Error(`Bad request: ${JSON.stringify(card)}`);
  });

  log.level = 'debug';
  const replies = [await page.send({expiry: ''}), await page.send()];
  wait(MINUTE);
  replies.push(await page.open(), await page.send());
  await world.arrive(payment);
  replies.push(await page.open());
  log.level = 'error';

  const {rows} = await world.store.query(
    `select query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '')
     from pg_tables where schemaname in ('public', 'dev')`,
  );
  const pages = replies.map(({headers, body}) => [headers, body]);
  const [logged, stored, shown] = [lines.mock.calls, rows, pages].map(all =>
    JSON.stringify(all),
  );
  expect(logged).toContain('provider call failed');
  expect(logged).toContain('/card/:link');
  expect(logged).not.toContain(new URL(payment.cardUrl).pathname);
  expect(stored).toContain(payment.providerRef);
  const {number, securityCode, holder} = TYPED_CARD;
  expect(logged + stored + shown).not.toMatch(
    new RegExp(`${number}|["=>]${securityCode}\\b|${holder}`),
  );
});
