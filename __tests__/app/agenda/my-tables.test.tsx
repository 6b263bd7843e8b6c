import {screen, waitFor} from '@testing-library/react-native';
import {readSaved, savedKeys} from '~/store/vault';
import {renderApp} from '../../support/app/render-app';
import {press, restart, stoppedServerUrl} from '../shell/steps';
import {openedWith} from '../table-detail/opened-with';
import {
  ADDRESS,
  card,
  detail,
  inHours,
  mine,
  place,
  session,
  TABLE_ID,
} from '../table-detail/tables';

const listOf = (...items) => ({items, next: null});

const agenda = changes => ({
  tables: [],
  waitlists: [],
  toConfirm: [],
  ...changes,
});

const seatedAt = (changes = {}) => ({
  ...card,
  place,
  membershipId: 'seat',
  nextPayment: null,
  upcoming: [72, 240].map(hours =>
    session({
      id: `in-${hours}`,
      startsAt: inHours(hours),
      mine: mine(),
      actions: ['skip'],
    }),
  ),
  upcomingCount: 9,
  ...changes,
});

const played = changes => ({
  ...session({
    startsAt: inHours(-5),
    started: true,
    status: 'awaiting_confirmation',
    mine: mine(),
  }),
  table: card,
  tableOpens: true,
  payment: {amountCents: 3000, refunded: false},
  ...changes,
});

const open = (changes = {}, routes = {}) =>
  renderApp({
    screen: 'MyTables',
    language: 'en',
    routes: {
      'GET /agenda': agenda(changes),
      'GET /agenda/requests': listOf(),
      'GET /agenda/past': listOf(),
      'GET /agenda/ended-seats': listOf(),
      ...routes,
    },
  });

const contentsOf = vault =>
  JSON.stringify(savedKeys(vault).map(key => readSaved(vault, key)));

test('with no table, it leads to Discover', async () => {
  await open();
  await press('Discover tables');
  expect(screen.getByRole('tab', {name: 'Discover'})).toBeSelected();
});

test('what needs the player comes first, and a campaign shows one session', async () => {
  const toConfirm = played({actions: ['confirm', 'dispute']});
  const owing = seatedAt({
    id: 'owing',
    title: 'Dívida de Sangue',
    nextPayment: {sessionId: 'in-72', dueAt: inHours(20)},
  });
  await open(
    {
      tables: [seatedAt(), owing],
      toConfirm: [toConfirm],
      waitlists: [{table: card, position: 2}],
    },
    {'GET /agenda/past': listOf(toConfirm)},
  );

  await screen.findByText('Number 2 on the waiting list');
  expect(
    screen
      .getAllByText(/Your turn|Dívida|Confirm it|Upcoming|Past sessions/)
      .map(({props}) => props.children),
  ).toEqual([
    'Your turn',
    'Dívida de Sangue',
    'Confirm it happened',
    'Upcoming sessions',
  ]);
  expect(screen.getAllByRole('button', {name: 'Skip'})).toHaveLength(2);
});

test.each([
  ['with the payment while it can be disputed', ['dispute'], 'payment'],
  ['without it once the money has moved', [], undefined],
])('a problem is reported %s', async (_, actions, paymentId) => {
  await open({}, {'GET /agenda/past': listOf(played({actions}))});
  await press('Report a problem');
  expect(openedWith('ReportProblem')).toEqual({
    sessionId: 'first',
    paymentId,
  });
});

test('a disputed session opens its case', async () => {
  await open(
    {},
    {
      'GET /agenda/past': listOf(
        played({status: 'disputed', mine: mine({disputed: true})}),
      ),
    },
  );
  await press('See the dispute');
  expect(openedWith('DisputeCase')).toEqual({paymentId: 'payment'});
});

test('leaving says first what comes back and what does not', async () => {
  const leave = jest.fn(() => ({}));
  await open(
    {tables: [seatedAt()]},
    {
      'GET /memberships/seat/refund-preview': {
        refundCents: 6000,
        keptCents: 3000,
      },
      'POST /memberships/seat/leave': leave,
    },
  );
  await press('8 more sessions');
  await press('Leave the table');

  await screen.findByText(/You get R\$.?60.00 back/);
  expect(screen.getByText(/You won’t get R\$.?30.00 back/)).toBeOnTheScreen();
  expect(leave).not.toHaveBeenCalled();
  await press('Leave the table');
  await screen.findByText('You left the table');
});

test('after a cold start offline, the address is there, also in a table never opened', async () => {
  await open({tables: [seatedAt()]});
  await screen.findByText(ADDRESS);
  expect(contentsOf('plain')).not.toContain(place.address);

  await restart({apiUrl: await stoppedServerUrl()});
  await press('My tables', 'tab');
  await screen.findByText(/^Last updated /);
  await press(/A Maldição do Farol/);

  await screen.findByText(/appear as soon as the table loads/);
  expect(screen.getByText(ADDRESS)).toBeVisible();
});

test('offline, a table saved before it moved shows the new address', async () => {
  const {routes} = await open(
    {tables: [seatedAt()]},
    {[`GET /tables/${TABLE_ID}`]: detail({place, description: 'Como era'})},
  );
  await press(/A Maldição do Farol/);
  await screen.findByText('Como era');
  routes['GET /agenda'] = agenda({
    tables: [seatedAt({place: {address: 'Beco do Dragão, 7'}})],
  });
  await restart();
  await waitFor(() => expect(contentsOf('secret')).toContain('Beco do Dragão'));

  await restart({apiUrl: await stoppedServerUrl()});
  await press('My tables', 'tab');
  await press(/A Maldição do Farol/);

  await screen.findByText('Como era');
  expect(screen.getByText(/^Beco do Dragão, 7/)).toBeVisible();
  expect(screen.queryByText(ADDRESS)).toBeNull();
});

test('a seat that ended while the app was closed is forgotten from any screen', async () => {
  const kept = seatedAt({
    id: 'kept',
    title: 'Coração de Rubi',
    place: {address: 'Beco do Dragão, 7'},
  });
  const {routes} = await open(
    {tables: [seatedAt(), kept]},
    {[`GET /tables/${TABLE_ID}`]: detail({place, actions: ['chat']})},
  );
  await press(/A Maldição do Farol/);
  await screen.findByText(detail().description);
  expect(contentsOf('secret')).toContain(place.address);

  routes['GET /agenda'] = agenda({tables: [kept]});
  routes['GET /agenda/ended-seats'] = listOf({id: 'seat', tableId: TABLE_ID});
  await restart();

  await waitFor(() => {
    expect(contentsOf('secret')).not.toContain(place.address);
    expect(contentsOf('secret')).toContain(kept.place.address);
  });
});
