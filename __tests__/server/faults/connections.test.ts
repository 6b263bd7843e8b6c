import {once} from 'node:events';
import {createServer} from 'node:http';
import net from 'node:net';
import {Server} from 'socket.io';
import {openPool, queryBuilderOn} from '../../../server/src/db/connection';
import {dropSilentConnections} from '../../../server/src/db/drop-silent';
import {createLog} from '../../../server/src/log';
import {relayThrough} from '../../../server/src/routes/socket/relay';
import {SWEEPS} from '../../../server/src/scheduler/sweeps';
import {buildServer} from '../../../server/src/server';
import {openSocket} from '../../support/faults/phone';
import {startProxy} from '../../support/faults/proxy';
import {until} from '../../support/faults/until';
import {clientOf} from '../../support/server/client';
import {urlOf} from '../../support/server/socket';
import {worldPerTest} from '../../support/server/world';

const world = worldPerTest({env: {LOG_LEVEL: 'silent'}});
const log = createLog('silent');

let proxy, DATABASE_URL;
beforeEach(async () => {
  proxy = await startProxy(() => world.settings.DATABASE_URL);
  DATABASE_URL = proxy.inFrontOf(world.settings.DATABASE_URL);
});
afterEach(() => proxy.stop());

const impatientPool = size =>
  dropSilentConnections(openPool(DATABASE_URL, size, log), 1500);

test('a query that is never answered fails, and the next gets a new connection', async () => {
  const db = queryBuilderOn(impatientPool(1));
  const ask = () => db.selectFrom('users').select('id').execute();
  await ask();

  proxy.blackHole();
  proxy.restore();

  await expect(ask()).rejects.toThrow('The database did not answer');
  expect(await ask()).toEqual([]);
  await db.destroy();
});

test('a listener that has gone silent is replaced, and its place in the pool is freed', async () => {
  const pool = impatientPool(2);
  const afterGap = jest.fn();
  const io = new Server(createServer(), {
    adapter: relayThrough(pool, log, afterGap),
  });
  await until('both connections are open', () => pool.idleCount === 1);

  proxy.blackHole();
  proxy.restore();
  await until('it listens again', () => afterGap.mock.calls.length);
  await io.close();
  await pool.end();

  expect(afterGap).toHaveBeenCalledTimes(1);
  expect(pool.totalCount).toBe(0);
});

test('phones come back by themselves once the database does', async () => {
  const user = await world.signUp();
  const server = buildServer({
    settings: {...world.settings, DATABASE_URL, LOG_LEVEL: 'silent'},
    clock: world.clock,
    mail: world.mail,
  });
  const url = await urlOf(server);
  const {socket: early} = openSocket(url, user);
  await once(early, 'connect');
  // This is the app's cue to fetch what it missed.
  const reconnected = once(early.io, 'reconnect');

  proxy.refuse();
  const {socket: late} = openSocket(url, user);
  await once(late.io, 'close');
  proxy.restore();

  expect(late.active).toBe(true);
  await Promise.all([reconnected, once(late, 'connect')]);
  [early, late].forEach(socket => socket.disconnect());
  await server.app.close();
});

test('the scheduler comes back after the database fails as a job ends', async () => {
  await world.scheduler.start();

  await world.store.query(`
    create sequence dev.tries;
    create function dev.fail_once() returns trigger language plpgsql as $$ begin
      if nextval('dev.tries') = 1 then raise 'A failure staged by a test'; end if;
      return old;
    end $$;
    create trigger fail_once before delete on graphile_worker._private_jobs
      for each row execute function dev.fail_once()`);
  const endings = async () => {
    const {rows} = await world.store.query('select * from dev.tries');
    return rows[0].is_called ? Number(rows[0].last_value) : 0;
  };

  for (const count of [1, 2]) {
    await world.store.query(`select graphile_worker.add_job('sweep')`);
    await until('the job ends', async () => (await endings()) >= count);
  }
  await world.scheduler.stop();

  expect(await endings()).toBeGreaterThan(1);
});

test('sweeps that are all stuck hold a third of the pool, and requests are answered', async () => {
  const user = await world.signUp();
  const {app, scheduler} = buildServer({
    settings: {...world.settings, DATABASE_POOL_SIZE: 6},
    clock: world.clock,
    mail: world.mail,
  });
  const holder = await world.store.connect();
  await holder.query(
    'begin; lock payments, game_tables, refunds, statement_days, notices, emailed_codes',
  );
  const stuck = async () =>
    (
      await world.store.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      )
    ).rowCount;

  const sweeping = Promise.all(Object.keys(SWEEPS).map(scheduler.sweep));
  await until('sweeps wait for the lock', async () => (await stuck()) >= 2);
  const me = await clientOf(app, user.token).get('/me');
  const held = await stuck();
  holder.release(true);
  await sweeping;
  await app.close();

  expect([me.id, held]).toEqual([user.id, 2]);
});

test('a stop waits for no silent connection, of a caller or to the database', async () => {
  const server = buildServer({
    settings: {...world.settings, DATABASE_URL},
    clock: world.clock,
    mail: world.mail,
  });
  const {port} = new URL(await urlOf(server));
  await server.scheduler.start();
  await server.scheduler.runDue();
  // A sweep that the minute's turn began would rightly be waited for.
  await server.scheduler.finishSweeps();
  const [unused, phone] = [0, 1].map(() =>
    net.connect({port: +port, host: '127.0.0.1', allowHalfOpen: true}),
  );
  phone.write(
    [
      'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1',
      'Host: localhost',
      'Connection: Upgrade',
      'Upgrade: websocket',
      'Sec-WebSocket-Version: 13',
      'Sec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\r\n\r\n',
    ].join('\r\n'),
  );
  expect(String(await once(phone, 'data'))).toContain('101 Switching');
  const warn = jest.spyOn(server.ctx.log, 'warn');

  proxy.blackHole();
  await server.app.close();

  // Had it waited for any, the pool would have given a connection up meanwhile.
  expect(warn).not.toHaveBeenCalled();
  expect(server.ctx.pool.totalCount).toBeGreaterThan(0);
  [unused, phone].forEach(socket => socket.destroy());
});
