import path from 'node:path';
import {expect, test, type Page} from '@playwright/test';
import {cutCalls, failCalls, holdCalls, type ApiPath} from './network';
import {
  LARGE_PHONE,
  reopenScreen,
  restartWithoutCache,
  setLanguage,
  setTheme,
  SMALL_PHONE,
} from './phone';
import {accessFaults, layoutFaults} from './screen-faults';
import {untilLoaded, untilStill} from './settle';

const TALLEST = 4000;

const inEachTheme = async (
  page: Page,
  visit: (theme: string) => Promise<unknown>,
) => {
  for (const colorScheme of ['dark', 'light'] as const) {
    await setTheme(page, colorScheme);
    await untilStill(page);
    await visit(colorScheme);
  }
};

// Only colours change with the theme, so the dark pass checks nothing else.
const check = (page: Page, name: string) =>
  inEachTheme(page, async theme => {
    const faults =
      theme === 'dark'
        ? await accessFaults(page, {contrastOnly: true})
        : [...(await accessFaults(page)), ...(await layoutFaults(page))];
    expect.soft(faults, `${name}, ${theme}`).toEqual([]);
  });

const save = (page: Page, name: string) => {
  const subject = path.basename(test.info().file).split('.')[0];
  return inEachTheme(page, theme =>
    page.screenshot({path: `screens/${subject}/${name}.${theme}.png`}),
  );
};

const saveWholeScroll = async (page: Page, name: string) => {
  const hidden = await page.evaluate(() =>
    Math.max(
      document.documentElement.scrollHeight - window.innerHeight,
      ...[...document.body.querySelectorAll('*')]
        .filter(element =>
          /auto|scroll/.test(getComputedStyle(element).overflowY),
        )
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
  if (hidden > 0) {
    await page.setViewportSize({
      ...SMALL_PHONE,
      height: Math.min(SMALL_PHONE.height + hidden, TALLEST),
    });
    await save(page, `${name}.pt.tall`);
  }
};

const saveEveryVariant = async (page: Page, name: string) => {
  for (const language of ['en', 'pt'] as const) {
    await setLanguage(page, language);
    for (const size of [LARGE_PHONE, SMALL_PHONE]) {
      await page.setViewportSize(size);
      await save(page, `${name}.${language}.${size.width}`);
    }
  }
};

/**
 * Adds what is on screen to the catalogue: checked under `npm test`, saved under
 * `npm run screens`. It leaves the page small, light and in Portuguese.
 */
export const shot = async (
  page: Page,
  name: string,
  {loading = false} = {},
) => {
  await page.setViewportSize(SMALL_PHONE);
  await untilStill(page);
  if (!loading) {
    await untilLoaded(page);
  }

  if (process.env.SCREENS === 'all') {
    return saveEveryVariant(page, name);
  }
  if (process.env.SCREENS === 'quick') {
    await save(page, `${name}.pt.${SMALL_PHONE.width}`);
    await saveWholeScroll(page, name);
    await page.setViewportSize(SMALL_PHONE);
  }
  await check(page, name);
};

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
  await restartWithoutCache(page);
  await open();
  await shot(page, `${name}-loading`, {loading: true});

  release();
  await shot(page, `${name}-error`);
  stopFailing();

  const reconnect = await cutCalls(page, call);
  await restartWithoutCache(page);
  await open();
  await untilLoaded(page);
  await page.context().setOffline(true);
  await shot(page, `${name}-offline`);

  reconnect();
  await page.context().setOffline(false);
};
