import type {Locator, Page} from '@playwright/test';
import {untilStill} from './settle';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

/** The cards under it and on their way out are hidden from screen readers. */
export const topCard = (page: Page) => button(page, /Match (de|score) \d+/);

/** Drags from inside `target` and leaves the mouse button down. */
export const hold = async (target: Locator, right: number, down = 0) => {
  const page = target.page();
  await target.waitFor();
  await untilStill(page);
  const box = (await target.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 3];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + right, y + down, {steps: 8});
};

export const drag = async (target: Locator, right: number, down = 0) => {
  await hold(target, right, down);
  await target.page().mouse.up();
};

export const swipe = (page: Page, direction: 'left' | 'right') =>
  drag(topCard(page), direction === 'right' ? 170 : -170);
