import type {Browser, BrowserContext, Page} from '@playwright/test';
import type {Language} from '@vairolar/core/language';
import type {Point} from '@vairolar/core/rules/geo';
import type {remoteControl} from '../../../dev/web/remote-control';
import type {User} from '../server/users';
import {watchCalls} from './network';

declare const remote: ReturnType<typeof remoteControl>;

type Screen = Parameters<typeof remote.open>[0];

export type PhoneOptions = {
  user?: User;
  role?: 'player' | 'gm';
  screen?: Screen;
  params?: object;
  language?: Language;
  theme?: 'light' | 'dark';
  viewport?: {width: number; height: number};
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

export const restartWithoutCache = (page: Page) =>
  page.evaluate(() => remote.restartWithoutCache());

export const newPhone = (
  browser: Browser,
  apiUrl: string,
  {
    user,
    role = 'player',
    language,
    theme = 'light',
    viewport = SMALL_PHONE,
    geolocation,
  }: PhoneOptions,
) => {
  const {origin} = new URL(process.env.PREVIEW_URL!);
  const localStorage = [{name: 'apiUrl', value: apiUrl}];
  if (user) {
    const {token, me} = user;
    localStorage.push({
      name: 'account',
      value: JSON.stringify({token, me, role}),
    });
  }
  return browser.newContext({
    baseURL: origin,
    viewport,
    colorScheme: theme,
    locale: language === 'en' ? 'en-US' : 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    permissions: [
      'clipboard-read',
      'clipboard-write',
      ...(geolocation ? ['geolocation'] : []),
    ],
    geolocation: geolocation && {
      latitude: geolocation.lat,
      longitude: geolocation.lng,
    },
    storageState: {
      cookies: [],
      origins: [{origin, localStorage}],
    },
  });
};

/** React takes a stack trace of each element, for a debugger that nobody opens. Its warnings stay. */
const skipReactTracing = () => {
  Object.assign(console, {createTask: undefined, timeStamp: undefined});
  const trace = Error('react-stack-top-frame');
  window.Error = new Proxy(Error, {
    apply: (make, _, given) =>
      given[0] === trace.message ? trace : make(...given),
  });
};

export const startApp = async (
  phone: BrowserContext,
  {user, screen, params}: PhoneOptions,
) => {
  const page = await phone.newPage();
  watchCalls(page);
  await page.addInitScript(skipReactTracing);
  await page.goto('/');
  await page.waitForFunction(() => remote.screenNames().length > 0);
  if (screen) {
    await openScreen(page, screen, params);
  }
  if (user) {
    await untilLive(page);
  }
  return page;
};
