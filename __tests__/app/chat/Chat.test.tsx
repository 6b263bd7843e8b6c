import Clipboard from '@react-native-clipboard/clipboard';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {$socket} from '~/api/socket';
import {refreshQueries} from '~/store/connection';
import {$tallies, unreadIn} from '~/store/messages/unread-messages';
import {readSaved, savedKeys} from '~/store/vault';
import {renderApp} from '../../support/app/render-app';
import {serverEmits} from '../../support/app/server-event';
import {testUser} from '../../support/app/test-user';
import {heldReply} from '../data/start-data-layer';
import {press} from '../shell/steps';
import {messageAt, pageOf, TABLE_ID} from './messages';

const HISTORY = `GET /tables/${TABLE_ID}/messages`;
const chatsWith = counts => ({
  items: [{tableId: TABLE_ID, ...counts}],
  next: null,
});

const openChat = async history => {
  const app = await renderApp({
    screen: 'Chat',
    params: {tableId: TABLE_ID},
    routes: {
      [HISTORY]: history,
      'GET /chats': chatsWith({lastNumber: 0, unread: 0}),
    },
  });
  await screen.findByLabelText('Mensagem');
  return app;
};

const type = text =>
  fireEvent.changeText(screen.getByLabelText('Mensagem'), text);
const savedIn = vault =>
  JSON.stringify(savedKeys(vault).map(key => readSaved(vault, key)));

test('a deleted author is named so, and a long press copies the text', async () => {
  const author = {id: 'gone', displayName: null, avatarUrl: null};
  await openChat({
    ...pageOf(1),
    items: [messageAt(1, {userId: 'gone', author})],
  });
  expect(screen.getByText('Usuário excluído')).toBeOnTheScreen();

  fireEvent(screen.getByText('Fala 1'), 'longPress');
  fireEvent.press(await screen.findByText('Copiar texto'));

  expect(Clipboard.setString).toHaveBeenCalledWith('Fala 1');
});

test('10,000 messages mount no more rows than 100', async () => {
  const rowsFor = async size => {
    await openChat(pageOf(size, {size}));
    await screen.findByText(`Fala ${size}`);
    // The list draws the rows around the visible ones a moment later.
    let rows = 0;
    while (rows !== screen.getAllByTestId('message').length) {
      rows = screen.getAllByTestId('message').length;
      await act(() => new Promise(resolve => setTimeout(resolve, 300)));
    }
    await screen.unmountAsync();
    return rows;
  };

  const few = await rowsFor(100);

  expect(few).toBeLessThan(40);
  expect(await rowsFor(10_000)).toBeLessThanOrEqual(few);
});

test('a message past a gap fetches only what was missed', async () => {
  const {routes, calls} = await openChat(pageOf(2));
  routes[HISTORY] = ({query}) => pageOf(60, query);

  await serverEmits('message.new', messageAt(60));

  expect(await screen.findByText('Fala 3')).toBeOnTheScreen();
  expect(calls.filter(({route}) => route === HISTORY).at(-1).query).toEqual({
    after: '11',
    since: '2',
  });
});

test('a refused message shows why, and is resent under the same id', async () => {
  await openChat(pageOf(0));
  const emit = jest
    .spyOn($socket.get(), 'emitWithAck')
    .mockResolvedValueOnce({code: 'too_many_requests', message: 'Calma!'})
    .mockImplementation(async (_, sent) =>
      messageAt(1, {...sent, userId: testUser.id}),
    );

  type(' Bora? ');
  fireEvent.press(screen.getByLabelText('Enviar'));
  await screen.findByText('Calma!');
  fireEvent.press(screen.getByLabelText('Reenviar'));

  expect(await screen.findAllByLabelText('Você: Bora?, 12:00')).toHaveLength(1);
  expect(screen.queryByLabelText('Reenviar')).toBeNull();
  expect(emit.mock.calls[1]).toEqual(emit.mock.calls[0]);
});

test('a message that fails after its writer has left is toasted, with a way back to it', async () => {
  await openChat(pageOf(0));
  const acknowledgement = heldReply();
  jest
    .spyOn($socket.get(), 'emitWithAck')
    .mockImplementation(acknowledgement.route);

  type('Não vou poder ir');
  await press('Enviar');
  await press('Voltar');
  acknowledgement.answer(Promise.reject(new Error('timed out')));

  fireEvent.press(await screen.findByText('Sua mensagem não foi enviada'));

  expect(await screen.findByLabelText('Reenviar')).toBeOnTheScreen();
});

test('the counter counts emoji as one, and text past the limit is kept but not sent', async () => {
  await openChat(pageOf(0));

  type('🐉'.repeat(2000));
  expect(screen.getByLabelText('Enviar')).toBeEnabled();
  type('🐉'.repeat(2001));

  expect(screen.getByText('2001/2000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Enviar')).toBeDisabled();
});

test('a chat is kept only in the secret store, until the server stops listing it', async () => {
  const {routes} = await openChat(pageOf(1));
  type('Rascunho');
  expect(savedIn('secret')).toMatch(/Fala 1.*Rascunho/);
  expect(savedIn('plain')).not.toMatch(/Fala|Rascunho/);

  routes['GET /chats'] = {items: [], next: null};
  routes[HISTORY] = new Response(null, {status: 500});
  await act(async () => refreshQueries());

  await waitFor(() => expect(savedIn('secret')).not.toMatch(/Fala|Rascunho/));
});

test("the unread count adds others' new messages to the server's, once each", async () => {
  await renderApp({
    routes: {'GET /chats': chatsWith({lastNumber: 5, unread: 2})},
  });
  const unread = () => unreadIn($tallies.get()[TABLE_ID]);
  await waitFor(() => expect(unread()).toBe(2));

  for (const number of [5, 7, 6, 7]) {
    await serverEmits('message.new', messageAt(number));
  }
  await serverEmits('message.new', messageAt(8, {userId: testUser.id}));

  expect(unread()).toBe(4);
});
