import {once} from 'node:events';
import {createServer} from 'node:net';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import App from '~/App';
import {runtime} from '~/store/runtime';

export const press = async (name: string | RegExp, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, {name, disabled: false}));

export const type = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** Only what the device has stored is left. */
export const restart = async (changes = {}) => {
  await screen.unmountAsync();
  await renderAsync(<App {...runtime()} {...changes} />);
};

/** It hangs up on everyone. A port that was merely freed could go to another test's server. */
export const stoppedServerUrl = async () => {
  const server = createServer(caller => caller.destroy()).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
};

export const callsTo = (calls, route: string) =>
  calls.filter(call => call.route === route);

export const bodiesOf = (calls, route: string) =>
  callsTo(calls, route).map(call => call.body);

export const refusal = (status: number, message: string, fields?: object) =>
  Response.json({code: 'refused', message, fields}, {status});
