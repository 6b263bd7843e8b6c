import {createScratchDatabase} from '../../../dev/server/database';
import {openDevStore} from '../../../dev/server/dev-store';
import {startMailCatcher} from '../../../dev/server/mail-catcher';
import {diceFrom} from '../simulation/dice';
import {overHttp, seatAtFreeTable} from './phone';
import {startProduction} from './production';
import {startProxy} from './proxy';

/**
 * Two production processes behind a balancer. They reach one scratch database and
 * one mail server through proxies; `store` reaches that database directly.
 */
export const startCluster = async ({seed = 1, onLog = _line => {}} = {}) => {
  const dice = diceFrom(seed);
  const database = await createScratchDatabase(
    process.env.TEMPLATE_DATABASE_URL,
  );
  const store = await openDevStore(database.url);
  const catcher = await startMailCatcher();
  const processes = [];
  const anyUrl = () => dice.pick(processes.filter(one => one.isAlive()))?.url;
  const proxies = await Promise.all(
    [() => database.url, () => catcher.url, anyUrl].map(startProxy),
  );
  const [databaseProxy, mailProxy, balancer] = proxies;
  const publicUrl = new URL(balancer.inFrontOf('http://127.0.0.1')).origin;

  const start = async index => {
    processes[index] = await startProduction(
      {
        DATABASE_URL: databaseProxy.inFrontOf(database.url),
        DATABASE_POOL_SIZE: '8',
        SMTP_URL: mailProxy.inFrontOf(catcher.url),
        PUBLIC_URL: publicUrl,
        PROVIDER_ADAPTER: 'dev/server/provider/adapter.ts',
        FAKE_PROVIDER_DATABASE_URL: database.url,
        ADDRESS_RATE_LIMIT: '1000000',
        ACCOUNT_RATE_LIMIT: '1000000',
      },
      onLog,
    );
  };
  const stop = async () => {
    await Promise.all(processes.map(one => one.end('SIGKILL')));
    await Promise.all([...proxies, catcher].map(part => part.stop()));
    await store.end();
    await database.drop();
  };

  try {
    await Promise.all([0, 1].map(start));
    const server = overHttp(anyUrl);
    const {letters} = catcher;
    return {
      ...{dice, store, processes, databaseProxy, mailProxy},
      ...{publicUrl, server, letters, start, stop},
      rows: async (text, ...values) => (await store.query(text, values)).rows,
      /** A group that the load leaves alone, for probing. */
      witnesses: await seatAtFreeTable(server, letters),
    };
  } catch (error) {
    await stop();
    throw error;
  }
};
