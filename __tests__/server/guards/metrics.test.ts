import {devSettings} from '../../../dev/server/dev-settings';
import {transact} from '../../../server/src/db/transaction';
import {startAnnouncements} from '../../../server/src/flows/alerts/announce-table';
import {tell} from '../../../server/src/notices/tell';
import {buildServer} from '../../../server/src/server';
import {dispute, endedSession} from '../../support/server/operator';
import {DAY, MINUTE, worldPerTest} from '../../support/server/world';
import {gather} from '../chat/group';

// Nothing listens on it here: the entry point does that.
const world = worldPerTest({env: {METRICS_PORT: '9464', LOG_LEVEL: 'silent'}});

const scrape = async () => {
  const {body} = await world.metrics.inject('/metrics');
  return Object.fromEntries(
    [...body.matchAll(/^vairolar_(.+) (\S+)$/gm)].map(([, name, value]) => [
      name,
      Number(value),
    ]),
  );
};

test('metrics are off unless a port is set, stay on loopback, and are no public route', async () => {
  const {clock, mail} = world;
  const settings = devSettings({DATABASE_URL: world.settings.DATABASE_URL});
  const {app, metrics} = buildServer({settings, clock, mail});
  await app.inject('/health');
  await app.close();

  expect(metrics).toBeUndefined();
  expect(world.settings.METRICS_HOST).toBe('127.0.0.1');
  await expect(world.guest.get('/metrics')).rejects.toMatchObject({
    status: 404,
  });
});

test('latency is counted by route, never by the ids in a path', async () => {
  const gm = await world.signUp();
  const {id} = await world.openTable(gm);
  await gm.get(`/gm/tables/${id}`);
  await gm.get(`/gm/tables/${id}`);
  const figures = await scrape();

  expect(figures).toMatchObject({
    'request_duration_seconds_count{method="GET",route="/gm/tables/:id",status="2xx"}': 2,
  });
  expect(Object.keys(figures).join()).not.toContain(id);
});

test('lag grows while nothing sweeps, and ends with the sweep', async () => {
  await world.openTable(await world.signUp());
  const {wakeAt} = await world.db
    .selectFrom('gameTables')
    .select('wakeAt')
    .executeTakeFirst();
  const lag = async () => (await scrape())['sweep_lag_seconds{sweep="tables"}'];
  expect(await lag()).toBe(0);

  world.clock.set(+wakeAt + 5 * MINUTE);
  expect(await lag()).toBe(300);

  await world.scheduler.runDue();
  expect(await lag()).toBe(0);
});

test('stuck money shows with its amount and its age', async () => {
  const {gm, players} = await endedSession(world, 3);
  world.provider.behaviour.refunds = 'rejected';
  await gm.post(`/payments/${players[0].payment.id}/refund`);
  await dispute(players[1]);
  await dispute(players[2]);
  await world.advance(DAY);

  expect(await scrape()).toMatchObject({
    'unfinished_money_cents{kind="refunds"}': 5000,
    'unfinished_money_age_seconds{kind="refunds"}': 86_400,
    'unfinished_money_cents{kind="disputes"}': 10_000,
    'unfinished_money_cents{kind="payouts"}': 0,
    'unfinished_money_age_seconds{kind="payouts"}': 0,
    'operator_queue_length{queue="refunds"}': 1,
  });
});

test('a mail outage shows as lag, though each letter keeps being tried', async () => {
  const {ana, table} = await gather(world);
  await transact(world.ctx, work =>
    tell(work, [ana.id], 'table_alert', {tableId: table.id}),
  );
  const lags = async () => {
    const figures = await scrape();
    return ['mail', 'bulk_mail'].map(
      name => figures[`sweep_lag_seconds{sweep="${name}"}`],
    );
  };
  const cut = jest
    .spyOn(world.mail, 'send')
    .mockRejectedValue(new Error('down'));
  await world.advance(10 * MINUTE);
  expect(await lags()).toEqual([600, 600]);

  cut.mockRestore();
  await world.advance(10 * MINUTE);
  expect(await lags()).toEqual([0, 0]);
});

test('an announcement lags until its last player has been told', async () => {
  await world.openTable(await world.signUp());
  const lag = async () =>
    (await scrape())['sweep_lag_seconds{sweep="announcements"}'];
  world.clock.set(+world.clock.now() + DAY);
  await startAnnouncements(world.ctx);
  world.clock.set(+world.clock.now() + MINUTE);
  expect(await lag()).toBe(60);

  await world.scheduler.runDue();
  expect(await lag()).toBe(0);
});

test('a statement that cannot be read lags from the close of its day, however often it is tried', async () => {
  jest
    .spyOn(world.provider.payments, 'listMovements')
    .mockResolvedValue({outcome: 'unknown'});
  await world.advance(0);
  await world.advance(3 * DAY);

  expect(
    (await scrape())['sweep_lag_seconds{sweep="movements"}'],
  ).toBeGreaterThan((2 * DAY) / 1000);
});
