import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import type {Page} from '@playwright/test';
import type {DevServer} from '../server/dev-server';
import {restartApp, untilLive} from './phone';

const cutUrls = new Set<string>();

export const wentThroughCutCable = (address: string) =>
  [...cutUrls].some(url => address.startsWith(`${url}/`));

/** Restarts the app behind a relay that can be cut, open sockets and all. */
export const layCable = async (page: Page, server: DevServer) => {
  const phoneEnds = new Set<Socket>();
  let isCut = false;
  let losesReplies = false;
  const relay = createServer(phone => {
    if (isCut) {
      return phone.destroy();
    }
    const api = connect(Number(new URL(server.url).port), '127.0.0.1');
    phoneEnds.add(phone);
    phone.on('error', () => {}).on('close', () => api.destroy());
    api.on('error', () => {}).on('close', () => phone.end());
    phone.pipe(api);
    api.on('data', bytes => losesReplies || phone.write(bytes));
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');

  const url = `http://localhost:${(relay.address() as AddressInfo).port}`;
  await page.evaluate(apiUrl => localStorage.setItem('apiUrl', apiUrl), url);
  await restartApp(page);
  await untilLive(page);

  return {
    loseReplies: () => (losesReplies = true),
    cut: async () => {
      cutUrls.add(url);
      await page.context().setOffline(true);
      isCut = true;
      phoneEnds.forEach(phone => phone.destroy());
    },
    mend: () => {
      isCut = losesReplies = false;
      return page.context().setOffline(false);
    },
  };
};
