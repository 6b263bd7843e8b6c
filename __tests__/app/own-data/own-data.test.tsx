import {screen, waitFor} from '@testing-library/react-native';
import {$me, $token} from '~/store/account';
import {renderApp} from '../../support/app/render-app';
import {testUser} from '../../support/app/test-user';
import {press, refusal, type} from '../shell/steps';

const FREE_TO_GO = {
  obstacles: [],
  openTables: 2,
  seats: 0,
  availableCents: 0,
  destination: null,
  needsDestination: false,
};

/** Routes that remember what was saved. */
const account = () => {
  const me = {...testUser};
  const save = ({body}) => Object.assign(me, body);
  return {'GET /me': () => me, 'PUT /me': save, 'PUT /me/preferences': save};
};

test('leaving an edited profile asks first, and saving it does not', async () => {
  await renderApp({screen: 'EditProfile', routes: account()});
  await type('Nome ou apelido', ' Mari  Lua ');
  await press('Voltar');
  await press('Continuar editando');
  await press('Salvar');
  await waitFor(() =>
    expect(screen.queryByLabelText('Nome ou apelido')).not.toBeOnTheScreen(),
  );
  expect($me.get().displayName).toBe('Mari Lua');
});

test('the card is captured 1080 wide in the chosen shape, whatever the text size', async () => {
  const {device} = await renderApp({screen: 'ProfileCard'});
  await press('Stories', 'tab');
  await press('Compartilhar');
  expect(device.capture.mock.calls[0][1]).toEqual({width: 1080, height: 1920});
  expect(device.shareImage).toHaveBeenCalledWith('file:///capture.png');
  expect(
    screen.getByText('Marina Alves', {includeHiddenElements: true}),
  ).toHaveProp('allowFontScaling', false);
});

test('quick presses on two switches are both saved, and a refused one goes back', async () => {
  const {routes} = await renderApp({screen: 'Settings', routes: account()});
  await press(/^Lembretes/, 'switch');
  await press(/^Pagamentos/, 'switch');
  await waitFor(() =>
    expect($me.get().mutedTopics).toEqual(['reminders', 'payments']),
  );

  routes['PUT /me/preferences'] = refusal(429, 'Muitas tentativas');
  await press(/^Lembretes/, 'switch');
  await screen.findByText('Muitas tentativas');
  expect(screen.getByRole('switch', {name: /^Lembretes/})).not.toBeChecked();
});

test('a balance with no destination asks for one before deleting', async () => {
  await renderApp({
    screen: 'DeleteAccount',
    routes: {
      'GET /me/deletion': {
        ...FREE_TO_GO,
        availableCents: 700,
        needsDestination: true,
      },
    },
  });
  await screen.findByRole('button', {name: 'Cadastrar onde receber'});
  expect(screen.queryByText('Excluir minha conta')).toBeNull();
});

test('a deletion that is refused keeps the account on the phone; one that works forgets it', async () => {
  const {routes} = await renderApp({
    screen: 'DeleteAccount',
    routes: {
      'GET /me/deletion': FREE_TO_GO,
      'DELETE /me': refusal(409, 'Ainda há pagamentos retidos.'),
    },
  });
  await screen.findByText(/Suas 2 mesas são encerradas/);
  await press('Excluir minha conta');
  await press('Excluir para sempre');
  await screen.findByText('Ainda há pagamentos retidos.');
  expect($token.get()).not.toBeNull();

  routes['DELETE /me'] = null;
  await press('Excluir minha conta');
  await press('Excluir para sempre');
  await waitFor(() => expect($token.get()).toBeNull());
});
