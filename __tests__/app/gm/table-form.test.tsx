import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../support/app/render-app';
import {bodiesOf, press, type} from '../shell/steps';
import {testUser} from '../../support/app/test-user';
import {tableOf} from './fixtures';

const open = (name, params?, routes = {}) =>
  renderApp({
    screen: name,
    role: 'gm',
    params,
    routes: {
      'GET /tables/t1': tableOf(),
      'GET /gm/overlaps': {utcOffsetMin: -180, overlaps: []},
      ...routes,
    },
  });

const pick = async (name, value) => {
  fireEvent.press(await screen.findByLabelText(name));
  fireEvent(screen.getByTestId('date-time-picker'), 'pick', value);
};

const sent = async (calls, route, times = 1) => {
  await waitFor(() => expect(bodiesOf(calls, route)).toHaveLength(times));
  return bodiesOf(calls, route).at(-1);
};

test('with no map a table is still sent; a failed save keeps it secret, and repeats its id only unchanged', async () => {
  const {calls, device} = await open('TableForm', undefined, {
    'POST /tables': new Response(null, {status: 500}),
  });
  const save = async times => {
    const button = screen.getByLabelText('Abrir mesa');
    fireEvent.press(button);
    const body = await sent(calls, 'POST /tables', times);
    await waitFor(() => expect(button).toBeEnabled());
    return body;
  };
  await type('Nome da mesa', 'O Covil');
  await press('Presencial', 'radio');
  await type('Endereço', 'Sítio Exemplo, s/n');
  fireEvent(screen.getByTestId('map'), 'failure');
  await press('Usar o centro de São Paulo');
  await type(/^Preço/, 'R$ 1.200');
  await pick(/^Primeiro dia/, '2099-01-09');

  const first = await save(1);
  expect(first).toMatchObject({
    systemId: 'tormenta20',
    priceCents: 120000,
    place: {address: 'Sítio Exemplo, s/n', lat: testUser.city.lat},
    schedule: {firstDate: '2099-01-09', repeat: 'weekly', count: 4},
  });
  expect(device.storage.secret.get('draft:new-table:')).toContain('Sítio');
  expect(device.storage.plain.get('draft:new-table:')).toBeNull();

  expect((await save(2)).id).toBe(first.id);
  await type('Nome da mesa', 'Outro Covil');
  expect((await save(3)).id).not.toBe(first.id);
});

test('an edit says what a first price means, and keeps what is folded away', async () => {
  const labels = {
    minPlayers: 2,
    unlisted: true,
    safetyTools: ['x_card'],
    bring: 'Dados',
  };
  const {calls} = await open(
    'TableForm',
    {tableId: 't1'},
    {
      'GET /tables/t1': tableOf({priceCents: 0, ...labels}),
      'PUT /tables/t1': {},
    },
  );

  await type(/^Preço/, '50');
  expect(screen.getByText(/Você recebe R\$\s45,00/)).toBeOnTheScreen();
  expect(screen.getByText(/têm 24 h para pagar/)).toBeOnTheScreen();
  await press('Salvar');

  expect(await sent(calls, 'PUT /tables/t1')).toMatchObject({
    priceCents: 5000,
    ...labels,
  });
  expect(await screen.findByText('Mesa atualizada')).toBeOnTheScreen();
});

test('new sessions carry on from the last, and a refusal stands under its field', async () => {
  const fields = {'schedule.count': 'Sessões demais.'};
  const {calls} = await open(
    'AddSessions',
    {tableId: 't1'},
    {
      'POST /tables/t1/sessions': Response.json(
        {code: 'too_many_sessions', message: 'Não deu.', fields},
        {status: 409},
      ),
    },
  );

  await press('Marcar 4 sessões');

  expect(await sent(calls, 'POST /tables/t1/sessions')).toEqual({
    schedule: {
      firstDate: '2099-01-23',
      time: '19:00',
      durationMin: 180,
      repeat: 'weekly',
      count: 4,
    },
  });
  expect(await screen.findByText('Sessões demais.')).toBeOnTheScreen();
});

test('a move shows where the following sessions land', async () => {
  const {calls} = await open(
    'MoveSession',
    {tableId: 't1', sessionId: 's1'},
    {'POST /sessions/s1/move': {}},
  );
  expect(
    await screen.findByRole('button', {name: 'Remarcar 1 sessão'}),
  ).toBeDisabled();

  await pick(/^Novo dia/, '2099-01-11');
  await press('Esta e a seguinte', 'radio');
  expect(screen.getByText('Dom, 18 de jan')).toBeOnTheScreen();
  await press('Remarcar 2 sessões');

  expect(await sent(calls, 'POST /sessions/s1/move')).toEqual({
    fromDate: '2099-01-09',
    date: '2099-01-11',
    time: '19:00',
    durationMin: 180,
    scope: 'following',
  });
  expect(await screen.findByText('2 sessões remarcadas')).toBeOnTheScreen();
});

test('a copy that is saved after its form was left takes the GM nowhere', async () => {
  let answer;
  const {calls} = await open(
    'TableForm',
    {copyOfId: 't1'},
    {
      'POST /tables': () => new Promise(resolve => (answer = resolve)),
    },
  );
  await pick(/^Primeiro dia/, '2099-03-06');
  fireEvent.press(screen.getByLabelText('Abrir mesa'));
  expect(await sent(calls, 'POST /tables')).toMatchObject({
    title: 'A Mina Perdida',
    priceCents: 5000,
  });

  fireEvent.press(screen.getByLabelText('Voltar'));
  answer({id: 't2'});

  await screen.findByText(/^Mesa aberta/);
  expect(screen.getByLabelText('Nova mesa')).toBeOnTheScreen();
});
