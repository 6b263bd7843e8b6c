import type {Locator, Page} from '@playwright/test';

declare const window: Window & {unfinishedPress?: Element | null};

export const watchPresses = (page: Page) =>
  page.addInitScript(() => {
    const listen = (name: string, heed: (target: Element) => void) =>
      addEventListener(name, event => heed(event.target as Element), true);

    listen('pointerdown', target => {
      window.unfinishedPress = target.closest(
        '[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]',
      );
    });
    listen('click', target => {
      if (window.unfinishedPress?.contains(target)) {
        window.unfinishedPress = null;
      }
    });
  });

/** A reply can move a control between the finger's landing and its lifting. A person would press again. */
export const press = async (control: Locator) => {
  do {
    await control.click();
  } while (
    await control.page().evaluate(() => Boolean(window.unfinishedPress))
  );
};
