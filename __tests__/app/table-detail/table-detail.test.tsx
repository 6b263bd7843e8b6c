import {screen, within} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {renderApp} from '../../support/app/render-app';
import {press, type} from '../shell/steps';
import {openedWith} from './opened-with';
import {
  ADDRESS,
  detail,
  inHours,
  mine,
  place,
  session,
  TABLE_ID,
} from './tables';

const GET_TABLE = `GET /tables/${TABLE_ID}`;

const open = (changes = {}, routes = {}) =>
  renderApp({
    screen: 'TableDetail',
    params: {tableId: TABLE_ID},
    language: 'en',
    routes: {[GET_TABLE]: detail(changes), ...routes},
  });

const seated = {
  place,
  membership: {id: 'seat', status: 'accepted'},
  actions: ['leave', 'chat'],
};

test('acceptance 9: a full table is marked full and "Request seat" is disabled', async () => {
  await open({status: 'full', openSeats: 0, actions: ['join_waitlist']});

  expect(await screen.findByText('Full')).toBeVisible();
  expect(screen.getByText('4 of 4 seats taken')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Request seat'})).toBeDisabled();
  expect(
    screen.getByRole('button', {name: 'Join the waiting list'}),
  ).toBeEnabled();
});

test('"Pay and join" files a request with its message, and charges nothing', async () => {
  const {routes, calls} = await open();
  routes['POST /memberships'] = ({body}) => {
    const membership = {...body, id: 'request', status: 'requested'};
    routes[GET_TABLE] = detail({membership, actions: ['withdraw']});
    return membership;
  };

  await press('Pay and join');
  expect(
    screen.getByText(/Payment opens when the GM accepts/),
  ).toBeOnTheScreen();
  await type('Message to the GM (optional)', 'a'.repeat(301));
  await press('Send request');
  expect(await screen.findByRole('alert')).toHaveTextContent(/300/);
  await type('Message to the GM (optional)', ' Levo os dados ');
  await press('Send request');

  await screen.findByRole('button', {name: 'Cancel request'});
  expect(calls.filter(({route}) => route.startsWith('POST'))).toMatchObject([
    {
      route: 'POST /memberships',
      body: {tableId: TABLE_ID, message: 'Levo os dados'},
    },
  ]);
});

test('an accepted player sees the address and how long is left to pay', async () => {
  const dueAt = inHours(23.5);
  await open({
    ...seated,
    actions: ['pay', ...seated.actions],
    nextPayment: {sessionId: 'first', dueAt},
    sessions: [
      session({mine: mine({standing: 'unpaid', dueAt}), actions: ['pay']}),
    ],
  });

  expect(await screen.findByText(ADDRESS)).toBeVisible();
  await press('Pay · due in 23 hours');

  expect(openedWith('Checkout')).toEqual({
    tableId: TABLE_ID,
    sessionId: 'first',
  });
});

test("a member opens the link in an online table's note", async () => {
  await open({
    ...seated,
    format: 'online',
    place: undefined,
    linkNote: 'Sala: https://example.com/farol. Senha: d20',
  });

  await press('https://example.com/farol', 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/farol');
});

test.each([
  [0, 0],
  [3000, 1],
])(
  'a closed table priced %i speaks of refunds %i times',
  async (priceCents, times) => {
    await open({status: 'closed', actions: [], priceCents});
    await screen.findByText('Table closed');
    expect(screen.queryAllByText(/are refunded/)).toHaveLength(times);
  },
);

test('a skip waits for a second look when its refund ran out during the first', async () => {
  const preview = 'GET /sessions/first/refund-preview';
  const skip = jest.fn(() => session());
  const {routes} = await open(
    {...seated, sessions: [session({mine: mine(), actions: ['skip']})]},
    {
      [preview]: {refundCents: 3000, keptCents: 0, seatLapsesAt: inHours(0)},
      'POST /sessions/first/skip': skip,
    },
  );
  await press('Skip');
  await screen.findByText(/You get R\$.?30.00 back/);
  expect(screen.getByText('You lose your seat at once')).toBeOnTheScreen();

  routes[preview] = {refundCents: 0, keptCents: 3000};
  await press('Skip the session');
  await screen.findByText(/You won’t get R\$.?30.00 back/);
  expect(skip).not.toHaveBeenCalled();

  await press('Skip the session');
  await screen.findByText('Session skipped');
  expect(skip).toHaveBeenCalledTimes(1);
});

test("a session shows the viewer's time, the table's, and its quorum", async () => {
  await open({
    sessions: [
      session({
        startsAt: '2027-01-16T01:00:00Z',
        utcOffsetMin: -300,
        quorum: {players: 2, minPlayers: 3},
      }),
    ],
  });

  const row = within(await screen.findByLabelText('Fri, 15 Jan at 20:00'));
  expect(row.getByText('22:00 in the table’s time zone')).toBeVisible();
  expect(row.getByText('2 in, needs 3')).toBeVisible();
});

test.each([
  [/payment did not arrive/, {membership: {status: 'left', reason: 'lapsed'}}],
  [/was not accepted/, {membership: {status: 'declined'}}],
  ['Table closed', {status: 'closed', actions: []}],
  ['No session scheduled', {sessions: [], nextSessionAt: null, actions: []}],
  ['Table unavailable', {actions: []}],
  ['Manage table', {place, actions: ['chat', 'manage', 'edit']}],
])('the viewer is told where they stand: %s', async (text, changes) => {
  await open(changes);
  expect(await screen.findByText(text)).toBeVisible();
});

test("it shares the table's public link, and opens the GM's profile", async () => {
  const {device} = await open();

  await press('Share table');
  await press(/^Mestre Ivo/);

  expect(device.shareLink).toHaveBeenCalledWith({
    title: 'A Maldição do Farol',
    url: expect.stringMatching(`^http://.+/t/${TABLE_ID}$`),
  });
  expect(openedWith('PersonProfile')).toEqual({userId: 'ivo'});
});
