import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../support/app/render-app';
import {LOST_REPLY} from '../../support/app/stand-in-api';
import {bodiesOf, press, type} from '../shell/steps';

const wallet = {
  heldCents: 4500,
  availableCents: 120_050,
  sendingCents: 0,
  paidOutCents: 0,
  nextRelease: {
    amountCents: 4500,
    waitsOn: 'window',
    expectedAt: '2027-01-18T01:00:00Z',
  },
  unconfirmedCents: 0,
  disputedCents: 0,
  payoutMethod: 'pix',
  pixKeyKind: 'cpf',
  pixKey: '12345678909',
  usdtAddress: null,
  autoWithdraw: false,
  delayedUntil: null,
};

const failed = {
  id: 'p1',
  amountCents: 2000,
  method: 'pix',
  status: 'failed',
  failure: 'Conta encerrada',
  createdAt: '2027-01-10T12:00:00Z',
};

const open = (name, routes = {}) =>
  renderApp({
    screen: name,
    role: 'gm',
    routes: {
      'GET /wallet': wallet,
      'GET /payouts': {items: [failed], next: null},
      ...routes,
    },
  });

test('Payouts shows when held money comes and why a payout failed, and withdraws everything', async () => {
  const {calls} = await open('Payouts', {'POST /payouts': ({body}) => body});
  await screen.findByText(/45,00 previstos para dom\., 17 de jan às 22:00/);
  await screen.findByText('Conta encerrada');
  await press('Sacar');
  await press(/^Tudo/);
  await press('Confirmar saque');
  await screen.findByText(/1\.200,50 solicitado/);
  expect(calls.filter(({route}) => route === 'POST /payouts')).toMatchObject([
    {body: {id: expect.any(String), amountCents: 120_050}},
  ]);
});

test('a withdrawal whose reply is lost keeps its id until the history shows it, and no longer', async () => {
  const {calls, routes} = await open('Payouts', {'POST /payouts': LOST_REPLY});
  const withdraw = async () => {
    await press('Sacar');
    await type('Valor', '50');
    await press('Confirmar saque');
  };
  await withdraw();
  await screen.findAllByText('Você está offline');

  routes['POST /payouts'] = ({body}) => {
    routes['GET /payouts'] = {items: [{...failed, ...body}], next: null};
    return new Response('Bad gateway', {status: 502});
  };
  await press('Confirmar saque');
  await screen.findByText(/50,00 solicitado/);
  await withdraw();

  await waitFor(() => expect(bodiesOf(calls, 'POST /payouts')).toHaveLength(3));
  const [first, again, another] = bodiesOf(calls, 'POST /payouts');
  expect(again.id).toBe(first.id);
  expect(another.id).not.toBe(first.id);
});

test('acceptance 10: saving the USDT address 0x123 shows a validation error', async () => {
  const {calls} = await open('PayoutDestination');
  await press(/USDT/, 'radio');
  fireEvent.changeText(screen.getByLabelText('Endereço da carteira'), '0x123');
  await press('Salvar');
  await screen.findByText(/0x e mais 40 caracteres/);
  expect(calls.map(({route}) => route)).not.toContain('PUT /wallet');
});

test('a first key is not saved until the GM says which kind it is', async () => {
  const {calls} = await open('PayoutDestination', {
    'GET /wallet': {
      ...wallet,
      payoutMethod: null,
      pixKeyKind: null,
      pixKey: null,
    },
    'PUT /wallet': wallet,
  });
  await type('Chave PIX', '11987654374');
  await press('Salvar');
  await screen.findByText('Escolha o tipo da chave PIX.');
  await press('Celular', 'radio');
  await press('Salvar');
  await waitFor(() =>
    expect(bodiesOf(calls, 'PUT /wallet')).toMatchObject([
      {pixKeyKind: 'phone', pixKey: '+5511987654374'},
    ]),
  );
});

test('Statement steps back a month and shares it with one byte order mark', async () => {
  const totals = {
    grossCents: 5000,
    feeCents: 500,
    refundCents: 0,
    netCents: 4500,
    payoutCents: 0,
  };
  const at = '2026-12-20T12:00:00Z';
  const line = {
    ...totals,
    id: 's1',
    at,
    session: {title: 'A Mina Perdida', startsAt: at},
  };
  const {device} = await open('Statement', {
    'GET /statement': ({query: {month = '2027-01'}}) => ({
      month,
      firstMonth: '2026-12',
      lastMonth: '2027-01',
      utcOffsetMin: -180,
      lines: month === '2026-12' ? [line] : [],
      totals,
    }),
    'GET /statement.csv': new Response('\ufeffData;Descrição'),
  });
  await screen.findByText('Mês de descanso longo');
  await press('Mês anterior');
  await screen.findByText('A Mina Perdida');
  await press('Compartilhar planilha');
  await waitFor(() =>
    expect(device.shareDocument).toHaveBeenCalledWith({
      name: 'vai-rolar-2026-12.csv',
      type: 'text/csv',
      text: '\ufeffData;Descrição',
    }),
  );
});
