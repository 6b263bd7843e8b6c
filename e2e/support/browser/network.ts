import type {Page, Request, Route} from '@playwright/test';

/** The whole path of an API call, such as `/deck`, or a pattern for it. */
export type ApiPath = string | RegExp;

/** A 5xx that the real server never sends, so its own still fail a test. */
export const FORCED_STATUS = 507;

const callsInFlight = new WeakMap<Page, Set<Request>>();

const isApiCall = (request: Request) =>
  request.resourceType() === 'xhr' && !request.url().includes('/socket.io/');

export const watchCalls = (page: Page) => {
  const calls = new Set<Request>();
  callsInFlight.set(page, calls);
  page.on('request', request => isApiCall(request) && calls.add(request));
  page.on('requestfinished', request => calls.delete(request));
  page.on('requestfailed', request => calls.delete(request));
  page.on('domcontentloaded', () => calls.clear());
};

export const countCallsInFlight = (page: Page) =>
  callsInFlight.get(page)?.size ?? 0;

const intercept = async (
  page: Page,
  path: ApiPath,
  answer: (route: Route) => Promise<void>,
) => {
  let isOn = true;
  await page.route(
    ({pathname}) =>
      typeof path === 'string' ? pathname === path : path.test(pathname),
    route =>
      isOn && isApiCall(route.request()) ? answer(route) : route.fallback(),
  );
  return () => {
    isOn = false;
  };
};

/** Keeps these calls waiting. Like the next two, it answers a function that ends it. */
export const holdCalls = async (page: Page, path: ApiPath) => {
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await intercept(page, path, route => released.then(() => route.fallback()));
  return release;
};

export const failCalls = (page: Page, path: ApiPath) =>
  intercept(page, path, route =>
    route.fulfill({
      status: FORCED_STATUS,
      headers: {'Access-Control-Allow-Origin': '*'},
    }),
  );

export const cutCalls = (page: Page, path: ApiPath) =>
  intercept(page, path, route => route.abort('internetdisconnected'));
