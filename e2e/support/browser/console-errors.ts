import type {BrowserContext} from '@playwright/test';
import {FORCED_STATUS} from './network';

/** The browser's own lines about a refusal or a cut network. */
const EXPECTED = [
  new RegExp(
    `^Failed to load resource: .* status of (4\\d\\d|${FORCED_STATUS})`,
  ),
  /^(Failed to load resource|WebSocket connection to).* net::ERR_(INTERNET_DISCONNECTED|FAILED)/,
];

export const collectErrors = (context: BrowserContext, errors: string[]) => {
  context.on('weberror', thrown =>
    errors.push(thrown.error().stack || String(thrown.error())),
  );
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !EXPECTED.some(line => line.test(message.text()))
    ) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
};
