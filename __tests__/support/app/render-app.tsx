import {act, renderAsync, screen} from '@testing-library/react-native';
import App from '~/App';
import {SEGMENT_SCREENS} from '~/screens/Home/segments';
import {$me, $role, $token, type Role} from '~/store/account';
import {$languageChoice} from '~/store/language';
import {$runtime, type Runtime} from '~/store/runtime';
import type {Device} from '~/types/device';
import type {Routes as Screens, Segment} from '~/types/routes';
import {startStandInApi, type Routes} from './stand-in-api';
import {createTestDevice} from './test-device';
import {testUser} from './test-user';

type Options = {
  /** Answers for the stand-in server. Not used when `apiUrl` names a real one. */
  routes?: Routes;
  apiUrl?: string;
  /** Changes to the signed-in user, or null to start signed out. */
  me?: object | null;
  token?: string;
  role?: Role;
  language?: 'pt' | 'en';
  screen?: keyof Screens | Segment;
  params?: object;
  device?: Partial<Device>;
  notifier?: Runtime['notifier'];
};

const stops: (() => void)[] = [];
afterEach(() => stops.splice(0).forEach(stop => stop()));

const openScreen = async (name: string, params?: object) => {
  const [home] = screen.UNSAFE_root.findAll(
    ({props}) => props.route?.name === 'Home' && props.navigation,
  );
  await act(async () =>
    name in SEGMENT_SCREENS
      ? home.props.navigation.setParams({segment: name})
      : home.props.navigation.navigate(name, params),
  );
};

/** Renders the whole app as a phone would, signed in unless told otherwise. */
export const renderApp = async (options: Options = {}) => {
  const me = options.me === null ? null : {...testUser, ...options.me};
  const routes: Routes = {'GET /health': {}, 'GET /me': me, ...options.routes};
  const {url, calls, stop} = await startStandInApi(routes);
  stops.push(stop);

  const device = createTestDevice(options.device);
  const runtime = {
    device,
    apiUrl: options.apiUrl ?? url,
    notifier: options.notifier,
  };

  // Saved to the device, where the app finds them as it starts.
  $runtime.set(runtime);
  $languageChoice.set(options.language ?? 'pt');
  if (me) {
    $me.set(me);
    $role.set(options.role ?? 'player');
    $token.set(options.token ?? 'test-token');
  }

  await renderAsync(<App {...runtime} />);
  if (options.screen) {
    await openScreen(options.screen, options.params);
  }
  return {device, calls, routes};
};
