import {expect, type Locator, type Page} from '@playwright/test';
import {press} from './browser/presses';
import {untilStill} from './browser/settle';

type Area = Page | Locator;
type Name = string | RegExp;

export const button = (area: Area, name: Name) =>
  area.getByRole('button', {name, exact: true});

export const field = (area: Area, name: Name) =>
  area.getByRole('textbox', {name});

export const shown = (area: Area, text: Name) =>
  area.getByText(text).filter({visible: true});

export const tap = (area: Area, name: Name) => press(button(area, name));

export const fill = (area: Area, name: Name, text: string) =>
  field(area, name).fill(text);

export const tick = (area: Area, name: Name) =>
  press(area.getByRole('checkbox', {name}));

export const choose = (area: Area, name: Name) =>
  press(area.getByRole('radio', {name}));

export const openTab = (area: Area, name: Name) =>
  press(area.getByRole('tab', {name}));

export const toggle = (area: Area, name?: Name) =>
  press(area.getByRole('switch', {name}));

export const sees = (area: Area, text: Name) =>
  expect(shown(area, text).first()).toBeVisible();

/** Presses a sheet's button, and waits for the sheet to leave. */
export const confirmSheet = async (page: Page, name: Name) => {
  await tap(page.getByRole('dialog'), name);
  await expect(page.getByRole('dialog', {includeHidden: true})).toHaveCount(0);
};

/** Sets a date or a time in the system's picker. */
export const pick = async (page: Page, name: Name, value: string) => {
  await tap(page, name);
  await page.locator('dialog input').fill(value);
  await tap(page, 'OK');
};

/** Lets go only when the sheet that it opens is there. */
export const longPress = async (target: Locator) => {
  const page = target.page();
  await target.waitFor();
  await untilStill(page);
  await target.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
};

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

/** What `steps` bring up for a few seconds, such as a toast, stays for as long as the test needs it. */
export const lingering = async (page: Page, steps: () => Promise<unknown>) => {
  const restore = await page.evaluateHandle(() => {
    const wait = window.setTimeout;
    window.setTimeout = (run, ms, ...given) =>
      wait(run, ms > 2000 && ms <= 5000 ? 86_400_000 : ms, ...given);
    return () => (window.setTimeout = wait);
  });
  await steps();
  await untilStill(page);
  await restore.evaluate(run => {
    run();
  });
};
