import Clipboard from '@react-native-clipboard/clipboard';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {actionToOpen} from '~/screens/Notices/open-notice';
import {forgetAccount} from '~/store/account';
import {refreshQueries} from '~/store/connection';
import {renderApp} from '../../support/app/render-app';
import {serverEmits} from '../../support/app/server-event';
import {testUser} from '../../support/app/test-user';

const HOUR = 3_600_000;

const NOTICE = {
  id: 'n1',
  kind: 'reminder_1h',
  topic: 'reminders',
  title: 'Está quase na hora',
  body: 'A Mina Perdida começa às 19:00.',
  screen: 'table',
  tableId: 't1',
  sessionId: 's1',
  paymentId: 'p1',
  read: false,
  createdAt: '2026-01-08T21:00:00.000Z',
};

const listOf = (...items) => ({items, next: null});

const reminderIn = hours => ({
  sessionId: 's1',
  kind: 'reminder_1h',
  at: new Date(Date.now() + hours * HOUR).toISOString(),
});

const renderWithNotifier = async (reminders, me = {}) => {
  const scheduled = new Set();
  const notifier = {
    schedule: jest.fn(
      async (_, when) =>
        scheduled.add(when.toISOString()) && when.toISOString(),
    ),
    cancel: jest.fn(async id => scheduled.delete(id)),
    notifyNow: jest.fn(async () => {}),
  };
  const {routes} = await renderApp({
    me,
    notifier,
    routes: {'GET /me/reminders': listOf(...reminders)},
  });
  const untilScheduled = (...wanted) =>
    waitFor(() => expect([...scheduled]).toEqual(wanted.map(({at}) => at)));
  await untilScheduled(...reminders);
  return {notifier, routes, untilScheduled};
};

test('opening the inbox reads its notices, which stay marked as new meanwhile', async () => {
  let read = false;
  const {calls} = await renderApp({
    screen: 'Inbox',
    routes: {
      'GET /notices': () => ({
        ...listOf({...NOTICE, read, title: read ? 'Lido' : 'Por ler'}),
        unread: read ? 0 : 1,
      }),
      'POST /notices/read': () => {
        read = true;
      },
    },
  });

  await screen.findByText('Lido');

  expect(screen.getByText(/^Novo · /)).toBeOnTheScreen();
  expect(calls).toContainEqual({
    route: 'POST /notices/read',
    query: {},
    body: {upToId: 'n1'},
  });
});

test('a notice sent before the socket first connects is not missed', async () => {
  const inboxOf = (...items) => ({...listOf(...items), unread: 0});
  const earlier = {...NOTICE, id: 'n0', title: 'Antes', read: true};
  const {routes} = await renderApp({
    screen: 'Inbox',
    routes: {'GET /notices': inboxOf(earlier)},
  });
  await screen.findByText('Antes');

  routes['GET /notices'] = inboxOf({...NOTICE, read: true}, earlier);
  await serverEmits('connect', {});

  expect(await screen.findByText(NOTICE.title)).toBeOnTheScreen();
});

test.each([
  ['table', 'TableDetail', {tableId: 't1'}],
  ['manage_table', 'ManageTable', {tableId: 't1'}],
  ['manage_session', 'ManageSession', {tableId: 't1', sessionId: 's1'}],
  ['checkout', 'Checkout', {tableId: 't1', sessionId: 's1'}],
  ['questions', 'Questions', {tableId: 't1'}],
  ['dispute', 'DisputeCase', {paymentId: 'p1'}],
  ['payments', 'PaymentHistory', undefined],
  ['my_tables', 'Home', {segment: 'MyTables'}],
  ['payouts', 'Home', {segment: 'Payouts'}],
  ['from_a_newer_server', 'Inbox', undefined],
])('a notice for %s opens %s', (target, name, params) => {
  expect(actionToOpen({...NOTICE, screen: target}).payload).toEqual({
    name,
    params,
  });
});

test('a live notice is toasted, and rings unless its topic is muted', async () => {
  const {notifier} = await renderWithNotifier([], {mutedTopics: ['payments']});

  await serverEmits('notice.new', {...NOTICE, topic: 'payments', body: 'Pago'});
  expect(await screen.findByText('Pago')).toBeOnTheScreen();
  await serverEmits('notice.new', NOTICE);

  expect(await screen.findByText(NOTICE.body)).toBeOnTheScreen();
  expect(notifier.notifyNow.mock.calls).toEqual([[testUser.id, NOTICE.body]]);
});

test("scheduled reminders follow the server's list, and end at sign-out", async () => {
  const [kept, dropped, added] = [2, 3, 4].map(reminderIn);
  const {notifier, routes, untilScheduled} = await renderWithNotifier([
    kept,
    dropped,
  ]);

  routes['GET /me/reminders'] = listOf(kept, added);
  await act(async () => refreshQueries());
  await untilScheduled(kept, added);
  await act(async () => forgetAccount());
  await untilScheduled();

  expect(notifier.schedule).toHaveBeenCalledTimes(3);
});

test('closing the app cancels no reminder', async () => {
  const {notifier} = await renderWithNotifier([reminderIn(2)]);

  await screen.unmountAsync();

  expect(notifier.cancel).not.toHaveBeenCalled();
});

test('a reminder that the phone has rung does not ring again with its notice', async () => {
  const {notifier} = await renderWithNotifier([reminderIn(1)]);
  const later = Date.now() + HOUR;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(later);

  await serverEmits('notice.new', NOTICE);
  clock.mockRestore();

  expect(notifier.notifyNow).not.toHaveBeenCalled();
});

test("the calendar feed's link can be copied", async () => {
  const url = 'https://api.example.com/calendar/1/2.ics';
  await renderApp({
    screen: 'CalendarFeed',
    language: 'en',
    routes: {'GET /me/calendar': {url}},
  });

  fireEvent.press(await screen.findByText('Copy link'));

  expect(Clipboard.setString).toHaveBeenCalledWith(url);
  expect(screen.getByText('How to subscribe')).toBeOnTheScreen();
});
