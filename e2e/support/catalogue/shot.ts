import path from 'node:path';
import {expect, test, type Page} from '@playwright/test';
import type {Language} from '@vairolar/core/language';
import {
  dismissToast,
  LARGE_PHONE,
  setLanguage,
  setTextScale,
  setTheme,
  SMALL_PHONE,
  themeOf,
} from '../browser/phone';
import {untilLoaded, untilStill} from '../browser/settle';
import {checkAccess} from './check-access';
import {layoutFaults} from './layout-faults';

const TALLEST = 4000;

const checkLargeText = async (page: Page, name: string) => {
  await setTextScale(page, 2);
  await untilStill(page);
  expect.soft(await layoutFaults(page), `${name}, large text`).toEqual([]);
  await setTextScale(page, 1);
};

// Only colours change with the theme, so the other one is checked for nothing else.
const checkOtherTheme = async (page: Page, name: string) => {
  const other = (await themeOf(page)) === 'dark' ? 'light' : 'dark';
  await setTheme(page, other);
  await untilStill(page);
  const {faults} = await checkAccess(page, {contrastOnly: true});
  expect.soft(faults, `${name}, ${other}`).toEqual([]);
};

const check = async (page: Page, name: string) => {
  const {faults, hasNewLooks} = await checkAccess(page);
  expect.soft([...faults, ...(await layoutFaults(page))], name).toEqual([]);
  if (hasNewLooks) {
    await checkOtherTheme(page, name);
  }
  await checkLargeText(page, name);
};

const savePicture = async (page: Page, name: string) => {
  const subject = path.basename(test.info().file).split('.')[0];
  await page.screenshot({path: `screens/${subject}/${name}.png`});
};

const saveThemes = async (page: Page, name: string) => {
  for (const theme of ['dark', 'light'] as const) {
    await setTheme(page, theme);
    await untilStill(page);
    await savePicture(page, `${name}.${theme}`);
  }
};

const hiddenHeight = (page: Page) =>
  page.evaluate(() =>
    Math.max(
      document.documentElement.scrollHeight - window.innerHeight,
      ...[...document.body.querySelectorAll('*')]
        .filter(element =>
          /auto|scroll/.test(getComputedStyle(element).overflowY),
        )
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );

const saveWholeScroll = async (page: Page, name: string) => {
  const hidden = await hiddenHeight(page);
  if (hidden > 0) {
    await page.setViewportSize({
      ...SMALL_PHONE,
      height: Math.min(SMALL_PHONE.height + hidden, TALLEST),
    });
    await untilStill(page);
    await savePicture(page, name);
    await page.setViewportSize(SMALL_PHONE);
  }
};

const saveLargeText = async (page: Page, name: string) => {
  await setTextScale(page, 2);
  await untilStill(page);
  await savePicture(page, `${name}.large-text`);
  await saveWholeScroll(page, `${name}.large-text.whole`);
  await setTextScale(page, 1);
};

const saveVariants = async (
  page: Page,
  name: string,
  showIn: (language: Language) => Promise<unknown>,
) => {
  const isQuick = process.env.SCREENS === 'quick';
  await saveThemes(page, `${name}.pt.${SMALL_PHONE.width}`);
  await saveWholeScroll(page, `${name}.whole`);
  await saveLargeText(page, name);
  if (isQuick) {
    return;
  }
  await page.setViewportSize(LARGE_PHONE);
  await saveThemes(page, `${name}.pt.${LARGE_PHONE.width}`);
  await showIn('en');
  for (const size of [LARGE_PHONE, SMALL_PHONE]) {
    await page.setViewportSize(size);
    await saveThemes(page, `${name}.en.${size.width}`);
  }
  await showIn('pt');
};

/**
 * Adds what is on screen to the catalogue: always checked, and saved under
 * `npm run screens`. It leaves the page small and in Portuguese. A page that a reload
 * cannot show in another language passes `showIn`.
 */
export const shot = async (
  page: Page,
  name: string,
  {
    loading = false,
    toast = false,
    showIn = (language: Language) => setLanguage(page, language),
  } = {},
) => {
  await page.setViewportSize(SMALL_PHONE);
  await untilStill(page);
  if (!loading) {
    await untilLoaded(page);
  }
  if (!toast) {
    await dismissToast(page);
  }
  await untilStill(page);

  await check(page, name);
  if (process.env.SCREENS) {
    await saveVariants(page, name, showIn);
  }
};
