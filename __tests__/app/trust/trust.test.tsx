import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/app/render-app';
import {callsTo, press, type} from '../shell/steps';

const person = (id, displayName) => ({
  id,
  displayName,
  avatarUrl: null,
  isFounder: false,
});
const list = (...items) => ({items, next: null});
const createdAt = '2027-01-08T12:00:00Z';
const IVO = person('ivo', 'Mestre Ivo');
const BIA = person('bia', 'Bia');
const QUESTIONS = {...list(), title: 'O Farol', gm: IVO, unanswered: 0};

test('a profile shows the record and reviews, and blocks only at the cost it showed', async () => {
  const seat = {id: 't1', title: 'O Farol', outcome: 'leave'};
  const {calls, routes} = await renderApp({
    screen: 'PersonProfile',
    params: {userId: 'ivo'},
    routes: {
      'GET /users/ivo': {
        ...IVO,
        level: 'veteran',
        gameSystems: [{id: 'fate', name: 'Fate'}],
        styles: ['roleplay'],
        createdAt,
        isGm: true,
        gmRecord: {kept: 18, total: 20},
        playerRecord: null,
        rating: {average: 4, count: 1},
        tables: [],
        blocked: false,
      },
      'GET /users/ivo/reviews': list({
        id: 'r1',
        author: BIA,
        stars: 4,
        body: 'Bom ritmo',
        createdAt,
      }),
      'GET /me/blocks/ivo/preview': list({
        ...seat,
        refundCents: 3000,
        keptCents: 0,
      }),
      'PUT /me/blocks/ivo': {},
    },
  });
  await screen.findByText('Mestrou 18 das últimas 20 sessões');
  await screen.findByText('4,0 · 1 avaliação');
  await screen.findByText('Bom ritmo');

  await press('Denunciar ou bloquear Mestre Ivo');
  await press('Bloquear Mestre Ivo');
  await screen.findByText(/Você recebe R\$\s30,00 de volta/);
  routes['GET /me/blocks/ivo/preview'] = list({
    ...seat,
    refundCents: 0,
    keptCents: 3000,
  });
  await press('Bloquear');
  await screen.findByText(/Você perde os R\$\s30,00/);
  expect(callsTo(calls, 'PUT /me/blocks/ivo')).toEqual([]);

  await press('Bloquear');
  await screen.findByText('Você bloqueou Mestre Ivo');
  expect(callsTo(calls, 'PUT /me/blocks/ivo')).toHaveLength(1);
});

test('a review needs its stars', async () => {
  const {calls} = await renderApp({
    screen: 'RateGm',
    params: {tableId: 't1'},
    routes: {
      'GET /tables/t1/review': {gm: IVO, review: null},
      'POST /tables/t1/review': {id: 'r1'},
    },
  });
  await press('Publicar avaliação');
  await screen.findByText('Escolha de 1 a 5 estrelas.');
  await press('5 estrelas', 'radio');
  await press('Publicar avaliação');

  await screen.findByText('Avaliação publicada. Valeu!');
  expect(callsTo(calls, 'POST /tables/t1/review')).toMatchObject([
    {body: {stars: 5}},
  ]);
});

test('a question that failed is kept, and sent again under the same id', async () => {
  const route = 'POST /tables/t1/questions';
  const {calls, routes} = await renderApp({
    screen: 'Questions',
    params: {tableId: 't1'},
    routes: {
      'GET /tables/t1/questions': {...QUESTIONS, actions: ['ask']},
      [route]: Response.json({}, {status: 500}),
    },
  });
  await press('Perguntar ao mestre');
  await type('Sua pergunta', 'Precisa de ficha?');
  await press('Enviar pergunta');
  await screen.findByText(/^Algo deu errado/);
  routes[route] = {id: 'q1'};
  await press('Enviar pergunta');

  await screen.findByText('Pergunta enviada');
  const [first, second] = callsTo(calls, route);
  expect(first.body).toEqual({
    id: expect.any(String),
    body: 'Precisa de ficha?',
  });
  expect(second.body).toEqual(first.body);
});

test('an answer is private unless the GM chooses to show it', async () => {
  const question = {
    id: 'q1',
    body: 'Tem gato?',
    answer: null,
    published: false,
    asker: BIA,
    createdAt,
  };
  const {calls} = await renderApp({
    screen: 'Questions',
    params: {tableId: 't1'},
    routes: {
      'GET /tables/t1/questions': {
        ...QUESTIONS,
        ...list(question),
        actions: ['answer'],
      },
      'PUT /questions/q1/answer': {},
    },
  });
  await press('Responder');
  await type('Sua resposta', 'Dois.');
  await press('Responder em particular');

  await screen.findByText('Resposta enviada em particular');
  expect(callsTo(calls, 'PUT /questions/q1/answer')).toMatchObject([
    {body: {answer: 'Dois.', published: false}},
  ]);
});

test('unblocking asks first, and empties the list', async () => {
  const {calls, routes} = await renderApp({
    screen: 'BlockedPeople',
    language: 'en',
    routes: {'GET /me/blocks': list(BIA), 'DELETE /me/blocks/bia': {}},
  });
  await press('Unblock Bia');
  routes['GET /me/blocks'] = list();
  await press('Unblock');

  await screen.findByText('Peace in the tavern');
  expect(callsTo(calls, 'DELETE /me/blocks/bia')).toHaveLength(1);
});

test('a sent report offers to block whoever answers for it', async () => {
  const {calls} = await renderApp({
    screen: 'FileReport',
    params: {
      subject: 'table',
      subjectId: '7b0e4c1e-52a4-4f0b-9d57-0c6f3f1f2a02',
    },
    routes: {
      'POST /reports': {id: 'r1', blockable: IVO},
      'GET /me/blocks/ivo/preview': list(),
      'PUT /me/blocks/ivo': {},
    },
  });
  await press('Spam', 'radio');
  await press('Enviar denúncia');
  await press('Bloquear Mestre Ivo');
  await press('Bloquear');

  await screen.findByText('Você bloqueou Mestre Ivo');
  expect(callsTo(calls, 'PUT /me/blocks/ivo')).toHaveLength(1);
  expect(screen.queryByText('Denúncia enviada')).toBeNull();
});
