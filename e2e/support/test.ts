import {test as base, type BrowserContext, type Page} from '@playwright/test';
import {collectErrors} from './browser/console-errors';
import {newPhone, startApp, type PhoneOptions} from './browser/phone';
import {startDevServer, type DevServer} from './server/dev-server';
import {createTable} from './server/tables';
import {createUser, type User, type UserOptions} from './server/users';

type WorkerFixtures = {devServer: DevServer};

type Fixtures = {
  server: DevServer;
  /** The game system of users and tables that name none. */
  system: {id: string; name: string};
  /** Whatever is left here when the test ends fails it. */
  consoleErrors: string[];
  newUser: (options?: UserOptions) => Promise<User>;
  newTable: (gm: User, changes?: object) => Promise<any>;
  openApp: (options?: PhoneOptions) => Promise<Page>;
  signIn: (
    options?: UserOptions & PhoneOptions,
  ) => Promise<User & {page: Page}>;
};

export const test = base.extend<Fixtures, WorkerFixtures>({
  // The journeys run the animations. A picture needs only their end.
  contextOptions: ({}, provide, {file}) =>
    provide(file.endsWith('.screens.ts') ? {reducedMotion: 'reduce'} : {}),

  devServer: [
    async ({}, provide) => {
      const server = await startDevServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 180_000},
  ],

  server: async ({devServer}, provide, info) => {
    await devServer.reset();
    await provide(devServer);
    if (info.status !== info.expectedStatus) {
      console.log(devServer.log.slice(-30).join('\n'));
    }
    base
      .expect(
        devServer.log.filter(line => /^\{"level":[56]0/.test(line)),
        'errors in the server',
      )
      .toEqual([]);
  },

  system: async ({server}, provide) => {
    const author = await createUser(server, 0, {profile: false});
    await provide(
      await author.api.post('/systems', {name: 'Lendas do Sertão'}),
    );
  },

  consoleErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    base.expect(errors, 'errors in the browser').toEqual([]);
  },

  newUser: ({server, system}, provide) => {
    let made = 0;
    return provide(({profile, ...options} = {}) =>
      createUser(server, ++made, {
        ...options,
        profile: profile !== false && {systems: [system.id], ...profile},
      }),
    );
  },

  newTable: ({server, system}, provide) =>
    provide((gm, changes) =>
      createTable(server, gm, {systemId: system.id, ...changes}),
    ),

  openApp: async ({browser, server, consoleErrors}, provide) => {
    const phones: BrowserContext[] = [];
    await provide(async (options = {}) => {
      const phone = await newPhone(browser, server.url, options);
      phones.push(phone);
      collectErrors(phone, consoleErrors);
      return startApp(phone, options);
    });
    await Promise.all(phones.map(phone => phone.close()));
  },

  signIn: ({newUser, openApp}, provide) =>
    provide(async options => {
      const user = await newUser(options);
      return {...user, page: await openApp({...options, user})};
    }),
});
