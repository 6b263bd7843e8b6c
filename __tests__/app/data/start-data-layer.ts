import {$token} from '~/store/account';
import {$online} from '~/store/connection';
import {$languageChoice, startTexts} from '~/store/language';
import {$runtime} from '~/store/runtime';
import {loadSavedAtoms} from '~/store/saved-atom';
import {startStandInApi, type Routes} from '../../support/app/stand-in-api';
import {createTestDevice} from '../../support/app/test-device';

const stops: (() => void)[] = [];
afterEach(() => stops.splice(0).forEach(stop => stop()));

/** The stores and the API client, signed in, with no screen. */
export const startDataLayer = async (routes: Routes = {}) => {
  const {url, calls, stop} = await startStandInApi(routes);
  stops.push(stop);
  const device = createTestDevice();
  const pointAt = (apiUrl: string) => $runtime.set({device, apiUrl});
  pointAt(url);
  loadSavedAtoms();
  $languageChoice.set('en');
  startTexts();
  $token.set('first-token');
  $online.set(true);
  return {url, calls, routes, device, pointAt};
};

/** A route that answers only when told to. */
export const heldReply = () => {
  let answer;
  const reply = new Promise(resolve => (answer = resolve));
  return {route: jest.fn(() => reply), answer};
};
