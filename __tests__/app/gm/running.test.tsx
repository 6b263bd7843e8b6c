import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {$online} from '~/store/connection';
import {renderApp} from '../../support/app/render-app';
import {LOST_REPLY} from '../../support/app/stand-in-api';
import {bodiesOf, press} from '../shell/steps';
import {listOf, player, sessionOf, tableOf} from './fixtures';

const wallet = {heldCents: 4500, availableCents: 9000, paidOutCents: 2000};
const noRequests = listOf([], {total: 0});

const openTable = (table, routes = {}) =>
  renderApp({
    screen: 'ManageTable',
    role: 'gm',
    params: {tableId: 't1'},
    routes: {
      'GET /gm/tables/t1': table,
      'GET /tables/t1/requests': noRequests,
      'GET /tables/t1/settled-sessions': listOf([]),
      ...routes,
    },
  });

const openSession = (session, attendees, routes) =>
  renderApp({
    screen: 'ManageSession',
    role: 'gm',
    language: 'en',
    params: {tableId: 't1', sessionId: 's1'},
    routes: {
      'GET /tables/t1/requests': noRequests,
      'GET /sessions/s1/attendance': {
        table: tableOf(),
        session: sessionOf(1, session),
        following: 1,
        attendees,
      },
      ...routes,
    },
  });

test('the dashboard shows tasks, balance and tables, and outlives a failed part', async () => {
  const {routes} = await renderApp({
    role: 'gm',
    routes: {
      'GET /gm/tables': listOf([tableOf()], {closedCount: 2}),
      'GET /gm/tasks': listOf([
        {kind: 'answer_requests', tableId: 't1', title: 'Outra', count: 2},
      ]),
    },
  });

  expect(await screen.findByText('2 pedidos de vaga')).toBeOnTheScreen();
  expect(screen.getByText('Próxima: 1 vai · 1 a pagar')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Mesas encerradas (2)'}),
  ).toBeCollapsed();

  routes['GET /wallet'] = wallet;
  await press('Tentar de novo');
  expect(await screen.findByText(/90,00/)).toBeOnTheScreen();
});

test('the dashboard says "offline" once, also with its closed tables unfolded', async () => {
  await renderApp({
    role: 'gm',
    routes: {
      'GET /gm/tables': listOf([], {closedCount: 1}),
      'GET /gm/closed-tables': listOf([tableOf()]),
    },
  });
  await press('Mesas encerradas (1)');
  await screen.findByText('A Mina Perdida');

  act(() => $online.set(false));

  expect(screen.getAllByText('Você está offline')).toHaveLength(1);
});

test('a full table shows a request but cannot accept it, and shares its link', async () => {
  const request = {
    id: 'm2',
    player: player('Beto'),
    message: 'Posso jogar?',
    fromWaitlist: true,
    createdAt: '2027-01-01T12:00:00Z',
    score: 40,
    slots: [14],
    sharedSlots: [],
  };
  const {device} = await openTable(tableOf({status: 'full', waiting: 3}), {
    'GET /tables/t1/requests': listOf([request], {total: 1}),
  });

  expect(await screen.findByText('Posso jogar?')).toBeOnTheScreen();
  expect(
    screen.getByText('Não marcou como livre: Sex à noite'),
  ).toBeOnTheScreen();
  expect(screen.getByText('3 pessoas na lista de espera')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Aceitar Beto'})).toBeDisabled();

  await press('Compartilhar link da mesa');
  expect(device.shareLink).toHaveBeenCalledWith({
    title: 'A Mina Perdida',
    url: expect.stringMatching(/^http.*\/t\/t1$/),
  });
});

test('a table cannot be closed until its refund has been read', async () => {
  const {routes, calls} = await openTable(tableOf(), {
    'POST /tables/t1/close': {},
  });

  await press('Encerrar mesa');
  await screen.findByText('Tentar de novo');
  expect(screen.getByRole('button', {name: 'Encerrar mesa'})).toBeDisabled();

  routes['GET /tables/t1/refund-preview'] = {
    refundCents: 15000,
    refundedPlayers: 2,
    keptCents: 0,
  };
  await press('Tentar de novo');
  await screen.findByText(/150,00 voltam para 2 jogadores/);
  await press('Encerrar mesa');

  await screen.findByText('Mesa encerrada');
  expect(bodiesOf(calls, 'POST /tables/t1/close')).toHaveLength(1);
});

test('a session offers only what the server lists, and a second press takes a mark off', async () => {
  const payment = {id: 'p1', amountCents: 5000, status: 'held', disputed: true};
  const {calls} = await openSession(
    {started: true, status: 'disputed', actions: ['confirm']},
    [
      {
        player: player('Ana'),
        status: 'absent',
        seated: true,
        payment,
        actions: ['mark_attendance'],
      },
      {
        player: player('Beto'),
        status: 'unpaid',
        unpaidAtStart: true,
        actions: [],
      },
    ],
    {'PUT /sessions/s1/attendance/ana': null},
  );

  expect(await screen.findByText('Unpaid at the start')).toBeOnTheScreen();
  expect(screen.getByText('No longer at the table')).toBeOnTheScreen();
  expect(screen.getByText('See the dispute')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /^(Refund|Cancel|Move)/}),
  ).toBeNull();

  expect(screen.getAllByText('Absent')).toHaveLength(1);
  expect(screen.getByRole('checkbox', {name: 'Absent'})).toBeChecked();
  await press('Absent', 'checkbox');
  await waitFor(() =>
    expect(bodiesOf(calls, 'PUT /sessions/s1/attendance/ana')).toEqual([
      {status: 'expected'},
    ]),
  );

  await press('Confirm it happened');
  expect(
    await screen.findByText(/45\.00 stays held until the dispute/),
  ).toBeOnTheScreen();
});

test('marking the rest present spares an absence that the list does not show yet', async () => {
  const {calls} = await openSession(
    {started: true},
    ['Ana', 'Beto', 'Caio'].map(name => ({
      player: player(name),
      status: 'paid',
      actions: ['mark_attendance'],
    })),
    {'PUT /sessions/s1/attendance/ana': null},
  );
  const [anaAbsent] = await screen.findAllByRole('checkbox', {name: 'Absent'});

  await fireEventAsync.press(anaAbsent);
  expect(anaAbsent).toBeChecked();
  await press(/^Mark .*2/);

  const marksOf = name =>
    bodiesOf(calls, `PUT /sessions/s1/attendance/${name}`);
  await waitFor(() =>
    expect(['ana', 'beto', 'caio'].flatMap(marksOf)).toEqual([
      {status: 'absent'},
      {status: 'present'},
      {status: 'present'},
    ]),
  );
  // The other two are refused, and their marks go.
  await waitFor(() =>
    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(1),
  );
});

test('a changed mark whose reply is lost shows as the server stored it', async () => {
  const ana = {
    player: player('Ana'),
    status: 'paid',
    actions: ['mark_attendance'],
  };
  await openSession({started: true}, [ana], {
    'PUT /sessions/s1/attendance/ana': ({body}) => {
      ana.status = body.status;
      return body.status === 'absent' ? LOST_REPLY : null;
    },
  });

  await press('Present', 'checkbox');
  await press('Absent', 'checkbox');

  await screen.findAllByText(/offline/);
  await waitFor(() =>
    expect(screen.getByRole('checkbox', {name: 'Absent'})).toBeChecked(),
  );
});
