import Clipboard from '@react-native-clipboard/clipboard';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../support/app/render-app';
import {press, type} from '../shell/steps';

const inHours = hours => new Date(Date.now() + hours * 3_600_000).toISOString();

const table = {title: 'A Mina Perdida', systemId: 'dnd5e'};
const session = {id: 's1', startsAt: inHours(72), utcOffsetMin: -180};
const bill = {
  session,
  priceCents: 5000,
  dueAt: inHours(20),
  refundableUntil: inHours(48),
};
const pix = {
  ...{id: 'p1', tableId: 't1', sessionId: 's1', amountCents: 5000},
  ...{method: 'pix', status: 'pending', failure: null, pixCode: '000201'},
  ...{createdAt: inHours(0), expiresAt: inHours(0.5)},
};
const CHECKOUT = 'GET /tables/t1/checkout';

const openCheckout = (checkout, routes = {}) =>
  renderApp({
    screen: 'Checkout',
    params: {tableId: 't1'},
    routes: {[CHECKOUT]: {table, ...checkout}, ...routes},
  });

const refusal = (status, code) =>
  Response.json({code, message: code}, {status});

test('a pending PIX is resumed, and polling alone finds its approval', async () => {
  const {routes} = await openCheckout(
    {bill, payment: pix},
    {'GET /payments/p1': pix},
  );
  await press('Copiar código PIX');
  expect(Clipboard.setString).toHaveBeenCalledWith('000201');

  routes['GET /payments/p1'] = {...pix, status: 'held'};
  expect(await screen.findByText(/Vaga garantida/)).toBeTruthy();
});

test('an unanswered order is repeated under its id, and a new price is shown first', async () => {
  const {routes, calls} = await openCheckout(
    {bill},
    {'POST /payments': refusal(503, 'provider_silent')},
  );
  await press(/50,00 com PIX/);
  await screen.findByText('provider_silent');

  routes['POST /payments'] = refusal(409, 'price_changed');
  routes[CHECKOUT] = {table, bill: {...bill, priceCents: 6000}};
  await press(/50,00 com PIX/);
  await screen.findByText('O preço mudou');

  routes['POST /payments'] = {...pix, amountCents: 6000};
  await press(/60,00 com PIX/);
  await screen.findByText('Aguardando seu PIX');
  const [first, repeat, last] = calls
    .filter(({route}) => route === 'POST /payments')
    .map(({body}) => body);
  expect(first).toMatchObject({id: expect.any(String), amountCents: 5000});
  expect(repeat).toEqual(first);
  expect(last.amountCents).toBe(6000);
  expect(last.id).not.toBe(first.id);
});

test('a card page that fails to load can be opened again', async () => {
  const card = {
    ...pix,
    method: 'card',
    pixCode: undefined,
    cardUrl: 'https://example.com/card/x',
  };
  await openCheckout({bill, payment: card}, {'GET /payments/p1': card});
  fireEvent(await screen.findByTestId('card-page'), 'failure');
  expect(screen.queryByTestId('card-page')).toBeNull();

  await press('Tentar de novo');
  expect(screen.getByTestId('card-page')).toBeTruthy();
});

test('with payments unavailable, it says so and offers no way to pay', async () => {
  await openCheckout({
    obstacle: {
      code: 'payments_unavailable',
      message: 'Pagamentos indisponíveis.',
    },
  });

  expect(await screen.findByText('Pagamentos indisponíveis.')).toBeTruthy();
  expect(screen.queryByRole('button', {name: /Pagar/})).toBeNull();
});

const openHistory = language => {
  const listed = {
    ...pix,
    table,
    session,
    status: 'held',
    refunds: [],
    actions: [],
    disputeStatus: null,
  };
  const refund = {
    id: 'r1',
    amountCents: 5000,
    reason: 'cancelled',
    status: 'under_way',
    createdAt: inHours(0),
  };
  const items = [
    {...listed, id: 'p1', status: 'refunded', refunds: [refund]},
    {...listed, id: 'p2', disputeStatus: 'open'},
    {...listed, id: 'p3', actions: ['dispute']},
  ];
  return renderApp({
    screen: 'PaymentHistory',
    language,
    routes: {'GET /payments': {items, next: null}},
  });
};

test("the history shows a refund's progress, and leads to the case of a disputed payment", async () => {
  const {calls} = await openHistory('en');
  expect(await screen.findByText(/Refund of R\$50.00 under way/)).toBeTruthy();

  await press('Follow the dispute');

  await waitFor(() =>
    expect(calls.map(({route}) => route)).toContain('GET /payments/p2/dispute'),
  );
});

test('a problem reported from the history disputes that payment', async () => {
  const {calls} = await openHistory('pt');

  await press(/problema/);
  fireEvent.press(
    await screen.findByRole('radio', {name: 'Acabou muito antes'}),
  );
  await type('Conte o que aconteceu', 'Durou meia hora');
  await press('Contestar pagamento');

  await waitFor(() =>
    expect(calls.find(({route}) => route === 'POST /disputes').body).toEqual({
      paymentId: 'p3',
      kind: 'cut_short',
      reason: 'Durou meia hora',
    }),
  );
});
