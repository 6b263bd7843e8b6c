import type {Page} from '@playwright/test';
import {cutCalls, failCalls, holdCalls, type ApiPath} from '../browser/network';
import {reopenScreen, restartApp} from '../browser/phone';
import {press} from '../browser/presses';
import {untilLoaded} from '../browser/settle';
import {button} from '../hands';
import {shot} from './shot';

/**
 * Shoots a screen while `call` is loading, has failed and finds no network. It
 * restarts the app for that; `open` leads from there to the screen.
 */
export const shotStates = async (
  page: Page,
  name: string,
  call: ApiPath,
  open: () => Promise<unknown> = () => reopenScreen(page),
) => {
  // The newest interception goes first: the call waits, and then fails.
  const stopFailing = await failCalls(page, call);
  const release = await holdCalls(page, call);
  await restartApp(page, {keepCache: false});
  await open();
  await shot(page, `${name}-loading`, {loading: true});

  release();
  await shot(page, `${name}-error`);

  const reconnect = await cutCalls(page, call);
  stopFailing();
  await press(button(page, 'Tentar de novo').first());
  await untilLoaded(page);
  await page.context().setOffline(true);
  await shot(page, `${name}-offline`);

  reconnect();
  await page.context().setOffline(false);
};

/** For a screen whose states are the kit's usual ones. `npm test` checks those on the main screens. */
export const shotUsualStates: typeof shotStates = async (...screen) => {
  if (process.env.SCREENS) {
    await shotStates(...screen);
  }
};
