import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {$signIn} from '~/store/account';
import {renderApp} from '../../support/app/render-app';
import {testUser} from '../../support/app/test-user';
import {press, refusal, restart, stoppedServerUrl, type} from './steps';

const TABLE_ID = '3f6c2a9e-0b1d-4c57-8a42-5d9e7f1b2c30';

const routes = {
  'POST /auth/code': null,
  'POST /auth/verify': ({body}) =>
    body.code === '012345'
      ? {token: 'new-token', firstTime: false, user: testUser}
      : refusal(400, 'Código errado.'),
  'GET /me': testUser,
};

const askForCode = async () => {
  await type('E-mail', ' Marina@Example.com ');
  await press('Continuar');
  await screen.findByText('Digite o código');
};

test('a pasted code signs in, and the token goes to the encrypted store alone', async () => {
  const {calls, device} = await renderApp({me: null, routes});
  await askForCode();
  await type('Código', '012 345');

  expect(await screen.findByRole('tab', {name: 'Descobrir'})).toBeSelected();
  expect(calls[1].body).toEqual({email: 'marina@example.com', code: '012345'});
  expect(device.storage.secret.get('token')).toContain('new-token');
  expect(device.storage.plain.get('token')).toBeNull();
});

test('a bad address and a wrong code are each explained under their field', async () => {
  const {calls} = await renderApp({me: null, routes});
  await type('E-mail', 'mestre@example');
  await press('Continuar');
  expect(screen.getByRole('alert')).toHaveTextContent(/final do domínio/);
  expect(calls).toEqual([]);

  await askForCode();
  await type('Código', '999999');
  expect(await screen.findByRole('alert')).toHaveTextContent('Código errado.');
});

test('after too many codes, the last one can still be typed', async () => {
  const tooMany = Response.json(
    {code: 'too_many_codes', message: 'Use o último.'},
    {status: 429},
  );
  await renderApp({me: null, routes: {...routes, 'POST /auth/code': tooMany}});
  await askForCode();
  expect(screen.getByText('Use o último.')).toBeOnTheScreen();
  await type('Código', '012345');

  expect(await screen.findByRole('tab', {name: 'Descobrir'})).toBeSelected();
});

test('an app killed while its user reads the mail reopens on the code screen', async () => {
  await renderApp({me: null, routes});
  await askForCode();
  await restart();
  expect(await screen.findByLabelText('Código')).toBeOnTheScreen();

  await press('Usar outro e-mail');
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(
    'marina@example.com',
  );
});

test('a new code can be asked for after a wait, and the first is still sent as typed', async () => {
  const {calls} = await renderApp({me: null, routes});
  await askForCode();
  expect(screen.getByRole('button', {name: /Reenviar em/})).toBeDisabled();

  await act(async () => $signIn.set({...$signIn.get(), codeSentAt: 1}));
  await press('Reenviar código');
  await screen.findByText('Mandamos outro código');
  await type('Código', '012345');

  await screen.findByRole('tab', {name: 'Descobrir'});
  expect(calls.filter(({route}) => route === 'POST /auth/code')).toHaveLength(
    2,
  );
});

test('an unreachable server shows "You\'re offline" and keeps what was typed', async () => {
  await renderApp({me: null, language: 'en', apiUrl: await stoppedServerUrl()});
  await type('E-mail', 'marina@example.com');
  await press('Continue');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'marina@example.com',
  );
});

test('a token that has ended leads back to sign-in', async () => {
  await renderApp({routes: {'GET /me': refusal(401, 'Entre de novo.')}});
  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

test.each([
  `vairolar://t/${TABLE_ID}`,
  `https://example.com/t/${TABLE_ID}?from=chat`,
])('%s opens its table after a restart and sign-in', async link => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(link);
  await renderApp({me: null, routes});
  await askForCode();
  await restart();
  await type('Código', '012345');

  await screen.findByRole('heading', {name: 'Mesa'});
  const [{props}] = screen.UNSAFE_root.findAll(
    node => node.props.route?.name === 'TableDetail',
  );
  expect(props.route.params).toEqual({tableId: TABLE_ID});
});
