import {expect} from '@playwright/test';
import {collectErrors} from '../support/browser/console-errors';
import {checkAccess} from '../support/catalogue/check-access';
import {layoutFaults} from '../support/catalogue/layout-faults';
import {test} from '../support/test';

test('the screen checks and the error watch catch a broken page', async ({
  page,
  consoleErrors,
}) => {
  const accessFaults = async options =>
    (await checkAccess(page, options)).faults;
  collectErrors(page.context(), consoleErrors);
  await page.setContent(`
    <html lang="en"><title>Broken</title>
    <button style="width: 30px; height: 44px"></button>
    <div style="overflow: hidden"><p style="width: 150vw; color: #ddd">Wide and faint</p></div>
    <script>console.warn('warned'); console.error('logged'); throw new Error('thrown')</script>`);

  expect(await layoutFaults(page)).toEqual([
    'small target: "BUTTON" is 30 × 44',
    'overflow: "Wide and faint"',
  ]);
  expect(await accessFaults()).toEqual([
    expect.stringContaining('button-name'),
    expect.stringContaining('color-contrast'),
  ]);

  await page.locator('p').evaluate(text => (text.style.color = '#000'));
  expect(await accessFaults({contrastOnly: true})).toEqual([]);
  await page
    .locator('div')
    .evaluate(ground => (ground.style.background = '#222'));
  expect(await accessFaults({contrastOnly: true})).toHaveLength(1);

  expect(consoleErrors.splice(0)).toEqual([
    expect.stringContaining('warned'),
    expect.stringContaining('logged'),
    expect.stringContaining('thrown'),
  ]);
});

test('the layout check tells lost text from text that is shortened, scrolled or covered', async ({
  page,
}) => {
  await page.setContent(`
    <style>div {width: 100px; height: 20px; margin-bottom: 80px}</style>
    <div style="overflow: hidden">Loses its<br>second line</div>
    <div><div style="margin: 0">Runs<br>into</div>the next</div>
    <div style="overflow: auto">Scrolls to its<br>second line</div>
    <div style="overflow: hidden; white-space: nowrap; text-overflow: ellipsis">Ends in three little dots</div>
    <div><b style="position: absolute">A toast</b>over text</div>`);

  expect(await layoutFaults(page)).toEqual([
    'cut off: "second line"',
    'overlap: "the next" and "into"',
  ]);
});
