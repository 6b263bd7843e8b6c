import {expect, type Browser, type Page} from '@playwright/test';
import {skipReactTracing} from '../../../dev/skip-react-tracing';
import {collectErrors} from './console-errors';
import {countCallsInFlight, watchCalls} from './network';
import {SMALL_PHONE, stopApp, untilStarted} from './phone';
import {watchPresses} from './presses';

export type PhoneDrawer = ReturnType<typeof phoneDrawer>;

/** The app reads this setting once, as it loads. */
export type Motion = 'reduce' | 'no-preference';

/**
 * Lends pages with the app loaded and stopped. Loading its code and warming it up costs
 * more than most tests do, so a page serves one test after another.
 */
export const phoneDrawer = (browser: Browser, errors: string[]) => {
  const spare: Record<Motion, Page[]> = {reduce: [], 'no-preference': []};

  const openPhone = async (reducedMotion: Motion) => {
    const phone = await browser.newContext({
      baseURL: process.env.PREVIEW_URL,
      viewport: SMALL_PHONE,
      locale: 'pt-BR',
      timezoneId: 'America/Sao_Paulo',
      reducedMotion,
    });
    collectErrors(phone, errors);
    const page = await phone.newPage();
    watchCalls(page);
    await watchPresses(page);
    await page.addInitScript(skipReactTracing);
    await page.goto('/');
    await untilStarted(page);
    await stopApp(page);
    return page;
  };

  const putBack = async (page: Page, motion: Motion) => {
    const phone = page.context();
    if (phone.pages().some(tab => tab.url() !== process.env.PREVIEW_URL)) {
      return phone.close();
    }
    await stopApp(page);
    await page.unrouteAll({behavior: 'ignoreErrors'});
    await phone.setOffline(false);
    await phone.clearPermissions();
    await page.setViewportSize(SMALL_PHONE);
    await page.emulateMedia({colorScheme: 'light'});
    await expect.poll(() => countCallsInFlight(page)).toBe(0);
    spare[motion].push(page);
  };

  return {
    take: (motion: Motion) => spare[motion].pop() ?? openPhone(motion),
    putBack,
  };
};
