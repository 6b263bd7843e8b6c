import {fork} from 'node:child_process';
import {once} from 'node:events';
import {screen, waitFor} from '@testing-library/react-native';
import {t} from 'i18next';
import Shimmer from '~/native/Shimmer';
import {SEGMENT_SCREENS} from '~/screens/Home/segments';
import {INNER_SCREENS} from '~/screens/lazy-screens';
import {countReadsUnderWay} from '../../support/app/reads-under-way';
import {renderApp} from '../../support/app/render-app';

const GM_SCREENS = [
  'GmTables',
  'TableForm',
  'ManageTable',
  'ManageSession',
  'AddSessions',
  'MoveSession',
  'Payouts',
  'PayoutDestination',
  'Statement',
];

/** A browser draws these, and a phone does not. */
const textsOutsideText = () =>
  screen.UNSAFE_root.findAllByType('View').flatMap(({children}) =>
    children.filter(child => typeof child === 'string'),
  );

let server;
let world;

beforeAll(async () => {
  // Hermes has none, so i18next falls back on a rule of its own.
  delete Intl.PluralRules;

  server = fork(require.resolve('./played-world'), {
    execArgv: ['--import', 'tsx'],
  });
  [world] = await once(server, 'message');
  expect(world.failure).toBeUndefined();
});

afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});

// Signing in and onboarding come before these, and have their own tests.
test.each(Object.keys({...SEGMENT_SCREENS, ...INNER_SCREENS}))(
  "%s draws the real server's replies with a phone's styles",
  async name => {
    const errors = jest.spyOn(console, 'error').mockClear();
    const role = GM_SCREENS.includes(name) ? 'gm' : 'player';
    await renderApp({
      ...world.accounts[role],
      apiUrl: world.apiUrl,
      role,
      screen: name,
      params: world.params,
      device: {Shimmer},
    });

    await waitFor(() =>
      expect(
        countReadsUnderWay() +
          screen.queryAllByTestId('screen-to-come').length +
          screen.queryAllByLabelText(t('loading')).length,
      ).toBe(0),
    );
    expect(screen.getAllByText(/\w/).length).toBeGreaterThan(1);
    expect(screen.queryByText(t('problems.crashed'))).toBeNull();
    expect(screen.queryByText(t('problems.notLoaded'))).toBeNull();
    expect(screen.queryByText(t('problems.offline'))).toBeNull();
    expect(textsOutsideText()).toEqual([]);
    expect(errors.mock.calls).toEqual([]);
  },
);
