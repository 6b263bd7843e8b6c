import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/app/render-app';
import {bodiesOf, press, type} from '../shell/steps';

const person = (id, displayName) => ({
  id,
  displayName,
  avatarUrl: null,
  isFounder: false,
});

const DISPUTE = {
  id: 'd1',
  paymentId: 'p1',
  kind: 'cut_short',
  reason: 'Durou meia hora',
  status: 'open',
  createdAt: '2027-01-16T02:00:00Z',
  answer: null,
  answeredAt: null,
  decision: null,
  decidedAt: null,
  amountCents: 5000,
  payer: person('u1', 'Ana'),
  gm: person('u2', 'Mestre Ivo'),
  table: {title: 'A Mina Perdida', systemId: 'dnd5e'},
  session: {startsAt: '2027-01-15T22:00:00Z', utcOffsetMin: -180},
  viewerIs: 'payer',
  actions: [],
};

const SUBJECT_ID = '3f0e4a52-6a55-4b0c-9f0a-1d2e3f4a5b6c';

test('a problem with a held payment opens a dispute and shows its case', async () => {
  const {calls} = await renderApp({
    screen: 'ReportProblem',
    params: {tableId: 't1', sessionId: 's1', paymentId: 'p1'},
    routes: {'POST /disputes': DISPUTE, 'GET /payments/p1/dispute': DISPUTE},
  });
  await screen.findByText('Seu pagamento fica congelado');

  await press('Acabou muito antes', 'radio');
  await type('Conte o que aconteceu', ' Durou meia hora ');
  await press('Contestar pagamento');

  await screen.findByText('Ainda não respondeu');
  expect(bodiesOf(calls, 'POST /disputes')).toEqual([
    {paymentId: 'p1', kind: 'cut_short', reason: 'Durou meia hora'},
  ]);
});

test('a problem without a payment reports the session', async () => {
  const {calls} = await renderApp({
    screen: 'ReportProblem',
    params: {tableId: 't1', sessionId: 's1'},
    routes: {'POST /reports': {id: 'r1'}},
  });

  await press('Má conduta na mesa', 'radio');
  await type('Conte o que aconteceu', 'Gritaria');
  await press('Enviar relato');

  await screen.findByText('Relato enviado à equipe');
  expect(bodiesOf(calls, 'POST /reports')).toEqual([
    {
      subject: 'session',
      subjectId: 's1',
      kind: 'misconduct',
      reason: 'Gritaria',
    },
  ]);
});

test("a GM's refused answer stays in its field", async () => {
  await renderApp({
    screen: 'DisputeCase',
    params: {paymentId: 'p1'},
    routes: {
      'GET /payments/p1/dispute': {
        ...DISPUTE,
        viewerIs: 'gm',
        actions: ['answer'],
      },
      'POST /payments/p1/dispute/answer': Response.json(
        {code: 'too_many_requests', message: 'Espere um pouco.'},
        {status: 429},
      ),
    },
  });

  await type('Sua versão', 'Jogamos três horas');
  await press('Enviar resposta');

  await screen.findByText('Espere um pouco.');
  expect(screen.getByDisplayValue('Jogamos três horas')).toBeTruthy();
});

test('a report needs a kind, but no text', async () => {
  const {calls} = await renderApp({
    screen: 'FileReport',
    params: {subject: 'message', subjectId: SUBJECT_ID},
    language: 'en',
    routes: {'POST /reports': {id: 'r1'}},
  });
  await press('Send report');
  await screen.findByText('Choose an option.');

  await press('Spam', 'radio');
  await press('Send report');

  await screen.findByText('Report sent');
  expect(bodiesOf(calls, 'POST /reports')).toEqual([
    {subject: 'message', subjectId: SUBJECT_ID, kind: 'spam', reason: ''},
  ]);
});
