import {test as base, type Page} from '@playwright/test';
import {installApp, type PhoneOptions} from './browser/phone';
import {
  phoneDrawer,
  type Motion,
  type PhoneDrawer,
} from './browser/phone-drawer';
import {startDevServer, type DevServer} from './server/dev-server';
import {createTable} from './server/tables';
import {createUser, type User, type UserOptions} from './server/users';

type WorkerFixtures = {
  devServer: DevServer;
  heardErrors: string[];
  phones: PhoneDrawer;
};

type Fixtures = {
  server: DevServer;
  /** The game system of users and tables that name none. */
  system: {id: string; name: string};
  /** Whatever is left here when the test ends fails it. */
  consoleErrors: string[];
  newUser: (options?: UserOptions) => Promise<User>;
  newTable: (gm: User, changes?: object) => Promise<any>;
  /** Animations are off, unless a file about gestures asks for them. */
  motion: Motion;
  openApp: (options?: PhoneOptions) => Promise<Page>;
  signIn: (
    options?: UserOptions & PhoneOptions,
  ) => Promise<User & {page: Page}>;
};

export const test = base.extend<Fixtures, WorkerFixtures>({
  devServer: [
    async ({}, provide) => {
      const server = await startDevServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 180_000},
  ],

  heardErrors: [({}, provide) => provide([]), {scope: 'worker'}],

  phones: [
    ({browser, heardErrors}, provide) =>
      provide(phoneDrawer(browser, heardErrors)),
    {scope: 'worker'},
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

  consoleErrors: async ({heardErrors}, provide) => {
    await provide(heardErrors);
    base.expect(heardErrors.splice(0), 'errors in the browser').toEqual([]);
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

  motion: ['reduce', {option: true}],

  openApp: async (
    {phones, motion, server, consoleErrors: _checked},
    provide,
  ) => {
    const lent: Page[] = [];
    await provide(async (options = {}) => {
      const page = await phones.take(motion);
      lent.unshift(page);
      await installApp(page, server.url, options);
      return page;
    });
    for (const page of lent) {
      await phones.putBack(page, motion);
    }
  },

  signIn: ({newUser, openApp}, provide) =>
    provide(async options => {
      const user = await newUser(options);
      return {...user, page: await openApp({...options, user})};
    }),
});
