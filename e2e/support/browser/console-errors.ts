import type {BrowserContext, ConsoleMessage} from '@playwright/test';
import {wentThroughCutCable} from './cable';
import {FORCED_STATUS} from './network';

/** The browser's own lines about a refusal or a cut network, and the notice that motion is off. */
const EXPECTED = [
  new RegExp(
    `^Failed to load resource: .* status of (4\\d\\d|${FORCED_STATUS})`,
  ),
  /^(Failed to load resource|WebSocket connection to).* net::ERR_INTERNET_DISCONNECTED/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** A call that was under way when its test cut the cable. */
const isCutCall = (message: ConsoleMessage) =>
  message.text().startsWith('Failed to load resource: net::') &&
  wentThroughCutCable(message.location().url);

/** A call or a form may be refused. A style, a font or an image may not. */
const MAY_BE_REFUSED = ['xhr', 'fetch', 'document'];

export const collectErrors = (context: BrowserContext, errors: string[]) => {
  context.on('weberror', thrown =>
    errors.push(thrown.error().stack || String(thrown.error())),
  );
  context.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !EXPECTED.some(line => line.test(message.text())) &&
      !isCutCall(message)
    ) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  context.on('response', response => {
    if (
      response.status() >= 400 &&
      !MAY_BE_REFUSED.includes(response.request().resourceType())
    ) {
      errors.push(`${response.status()} for ${response.url()}`);
    }
  });
};
