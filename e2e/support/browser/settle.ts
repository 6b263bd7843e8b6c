import {expect, type Page} from '@playwright/test';
import {countCallsInFlight} from './network';

/** Waits for screens, fonts, images and animations, but not for one that never ends. */
export const untilStill = (page: Page) =>
  page.evaluate(async () => {
    const QUIET_FRAMES = 5;
    let framesLeft = 120;
    let quiet = 0;
    const observer = new MutationObserver(() => (quiet = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (
      document.querySelector('[data-testid=screen-to-come]') ||
      (quiet < QUIET_FRAMES && framesLeft-- > 0)
    ) {
      await new Promise(requestAnimationFrame);
      const isLoaded =
        document.fonts.status === 'loaded' &&
        [...document.images].every(image => image.complete);
      quiet = isLoaded ? quiet + 1 : 0;
    }
    observer.disconnect();
  });

export const untilLoaded = (page: Page) =>
  expect
    .poll(
      async () =>
        (await page.getByTestId('shimmer').filter({visible: true}).count()) +
        countCallsInFlight(page),
      {message: 'no skeleton shows and no call is waiting', intervals: [50]},
    )
    .toBe(0);
