import type {Page} from '@playwright/test';
import type {Language} from '@vairolar/core/language';
import type {Point} from '@vairolar/core/rules/geo';
import type {remoteControl} from '../../../dev/web/remote-control';
import type {User} from '../server/users';

declare const remote: ReturnType<typeof remoteControl>;

type Screen = Parameters<typeof remote.open>[0];

export type PhoneOptions = {
  user?: User;
  role?: 'player' | 'gm';
  screen?: Screen;
  params?: object;
  /** Without one, the phone refuses to give its location. */
  geolocation?: Point;
};

export const SMALL_PHONE = {width: 360, height: 640};
export const LARGE_PHONE = {width: 412, height: 915};

const lastOpened = new WeakMap<Page, [Screen, object?]>();

/** Opens a route or a home segment afresh, with the home screen behind it. */
export const openScreen = async (
  page: Page,
  screen: Screen,
  params?: object,
) => {
  lastOpened.set(page, [screen, params]);
  await page.waitForFunction(() => remote.screenNames().includes('Home'));
  await page.evaluate(to => remote.open(to.screen, to.params), {
    screen,
    params,
  });
};

export const untilStarted = (page: Page) =>
  page.waitForFunction(() => remote.screenNames().length > 0);

/** From then on, the page hears of what others do. */
export const untilLive = (page: Page) =>
  page.waitForFunction(() => remote.isLive());

export const reopenScreen = (page: Page) =>
  openScreen(page, ...(lastOpened.get(page) ?? ['Home']));

const showsApp = (page: Page) =>
  page.url().startsWith(process.env.PREVIEW_URL!);

export const themeOf = (page: Page) =>
  page.evaluate(() =>
    matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
  );

export const setTheme = async (page: Page, colorScheme: 'light' | 'dark') => {
  await page.emulateMedia({colorScheme});
  if (showsApp(page)) {
    await page.waitForFunction(
      dark => remote.isDark() === dark,
      colorScheme === 'dark',
    );
  }
};

export const setLanguage = async (page: Page, language: Language) => {
  if (showsApp(page)) {
    await page.evaluate(chosen => remote.chooseLanguage(chosen), language);
  } else {
    // A page of the server's. The browser's locale would override a plain header.
    await page.route(
      page.url(),
      async route => {
        const headers = {
          ...route.request().headers(),
          'accept-language': language,
        };
        await route.fulfill({response: await route.fetch({headers})});
      },
      {times: 1},
    );
    await page.reload();
  }
};

export const setTextScale = (page: Page, scale: number) =>
  showsApp(page)
    ? page.evaluate(chosen => remote.scaleText(chosen), scale)
    : page.evaluate(chosen => {
        document.documentElement.style.fontSize = `${chosen}em`;
      }, scale);

export const dismissToast = async (page: Page) => {
  if (showsApp(page)) {
    await page.evaluate(() => remote.dismissToast());
  }
};

export const stopApp = (page: Page) => page.evaluate(() => remote.stop());

const startApp = async (page: Page) => {
  await page.evaluate(() => remote.start());
  await untilStarted(page);
};

/** Far cheaper than a reload, but modules keep their state, so it cannot prove that an atom is saved. */
export const restartApp = async (page: Page, {keepCache = true} = {}) => {
  await stopApp(page);
  if (!keepCache) {
    await page.evaluate(() => remote.clearCache());
  }
  await startApp(page);
};

/** Starts the stopped app as on a new phone. */
export const installApp = async (
  page: Page,
  apiUrl: string,
  {user, role = 'player', screen, params, geolocation}: PhoneOptions,
) => {
  const phone = page.context();
  lastOpened.delete(page);
  await phone.grantPermissions([
    'clipboard-read',
    'clipboard-write',
    ...(geolocation ? ['geolocation'] : []),
  ]);
  if (geolocation) {
    await phone.setGeolocation({
      latitude: geolocation.lat,
      longitude: geolocation.lng,
    });
  }
  await page.evaluate(
    given => {
      remote.clearData();
      localStorage.setItem('apiUrl', given.apiUrl);
      if (given.account) {
        remote.signIn(given.account);
      }
    },
    {apiUrl, account: user && {token: user.token, me: user.me, role}},
  );
  await startApp(page);
  if (screen) {
    await openScreen(page, screen, params);
  }
  if (user) {
    await untilLive(page);
  }
};
