import type {Page} from '@playwright/test';
import {TEST_LOGINS} from '../../dev/server/dev-settings';
import {collectErrors} from './browser/console-errors';
import {watchCalls} from './browser/network';
import type {DevServer} from './server/dev-server';
import {test as base} from './test';

export const LAPTOP = {width: 1280, height: 800};

/** Adds `desk`: a laptop's browser at the operator's sign-in page. */
export const test = base.extend<{desk: Page}>({
  desk: async ({browser, server, consoleErrors}, provide) => {
    const laptop = await browser.newContext({
      baseURL: server.url,
      viewport: LAPTOP,
      locale: 'pt-BR',
    });
    collectErrors(laptop, consoleErrors);
    const page = await laptop.newPage();
    watchCalls(page);
    await page.goto('/operator');
    await provide(page);
    await laptop.close();
  },
});

export const signOperatorIn = async (desk: Page, server: DevServer) => {
  await desk.getByLabel('E-mail').fill(TEST_LOGINS.Operator);
  await desk.getByRole('button', {name: 'Enviar código'}).click();
  await desk
    .getByLabel('Código')
    .fill(await server.nextCode(TEST_LOGINS.Operator));
  await desk.getByRole('button', {name: 'Entrar'}).click();
  await desk.waitForURL('/operator');
};
