import {setTimeout as pause} from 'node:timers/promises';
import type pg from 'pg';
import {openDevStore} from '../dev-store';
import {createFakeProvider, webhookAbout} from './fake-provider';

/** Down, it does nothing. Mute, it carries out refunds and payouts and never says so. */
type Outage = 'down' | 'mute';

const ORDERS = ['refund', 'send'];
// Time for a process to die between the provider's deed and its own record of it.
const ANSWER_TRAVEL_MS = 100;

const OUTAGES = `
  select pg_advisory_xact_lock(hashtext('dev schema'));
  create table if not exists dev.outages (number serial, kind text);
`;

/** Holds for every process that has loaded the adapter. Null ends it. */
export const setOutage = (store: pg.Pool, kind: Outage | null) =>
  store.query('insert into dev.outages (kind) values ($1)', [kind]);

const overNetwork = <Port extends object>(port: Port, store: pg.Pool) =>
  Object.fromEntries(
    Object.entries(port).map(([name, call]) => [
      name,
      async (...args: unknown[]) => {
        const {rows} = await store.query<{kind: Outage | null}>(
          'select kind from dev.outages order by number desc limit 1',
        );
        if (rows[0]?.kind === 'down') {
          throw new Error('The provider is down');
        }
        const answer = await call(...args);
        return rows[0]?.kind === 'mute' && ORDERS.includes(name)
          ? new Promise(() => {})
          : pause(ANSWER_TRAVEL_MS, answer);
      },
    ]),
  ) as Port;

/**
 * The fake provider as a PROVIDER_ADAPTER. Its books are at FAKE_PROVIDER_DATABASE_URL,
 * so that they stay in reach while the server's own way to the database is cut.
 */
export default async () => {
  const {FAKE_PROVIDER_DATABASE_URL, PUBLIC_URL} = process.env;
  if (!FAKE_PROVIDER_DATABASE_URL) {
    throw new Error('FAKE_PROVIDER_DATABASE_URL is not set');
  }
  const store = await openDevStore(FAKE_PROVIDER_DATABASE_URL);
  await store.query(OUTAGES);
  const {payments, payouts} = createFakeProvider(
    store,
    {now: () => new Date()},
    chargeId =>
      fetch(`${PUBLIC_URL}/webhooks/payments`, {
        method: 'POST',
        ...webhookAbout(chargeId),
      }).catch(() => {}),
  );
  return {
    payments: overNetwork(payments, store),
    payouts: overNetwork(payouts, store),
  };
};
