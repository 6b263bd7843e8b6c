import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import {setOutage} from '../../../dev/server/provider/adapter';
import {clientOf} from '../server/client';
import {healthOf} from './checks';
import {openSocket, overHttp} from './phone';
import {until} from './until';

const kill = async ({processes, dice, start}, {times}) => {
  for (let round = 0; round < times; round++) {
    await pause(dice.upTo(1500));
    const index = dice.upTo(2);
    assert(processes[index].isAlive(), processes[index].complaints());
    await processes[index].end('SIGKILL');
    await start(index);
  }
};

/** The worst moment: the provider has paid out, and the process that claimed the payout has not heard. */
const killMidPayout = async ({processes, store, rows, start}) => {
  await setOutage(store, 'mute');
  await until('the provider has paid out unheard', async () => {
    const [payout] = await rows(
      `select from payouts p join dev.orders o on o.id = p.provider_ref where p.status = 'queued'`,
    );
    return payout;
  });
  await Promise.all(processes.map(one => one.end('SIGKILL')));
  await setOutage(store, null);
  await Promise.all([0, 1].map(start));
};

const dropConnections = async ({databaseProxy, dice}, {outageMs}) => {
  const endAt = Date.now() + outageMs;
  while (Date.now() < endAt) {
    await pause(dice.upTo(outageMs / 6));
    databaseProxy.drop();
  }
};

const cutDatabase =
  how =>
  async ({databaseProxy, processes}, {outageMs}) => {
    await pause(outageMs / 10);
    databaseProxy[how]();
    await pause(outageMs);
    const answers = await Promise.all(processes.map(healthOf));
    databaseProxy.restore();
    assert(!answers.includes(200), 'Healthy without a database');
  };

const cutMail = async ({mailProxy, server}, {outageMs}) => {
  mailProxy.refuse();
  await assert.rejects(
    clientOf(server).post('/auth/code', {email: 'ana@example.com'}),
    {code: 'mail_unavailable'},
  );
  await pause(outageMs);
  mailProxy.restore();
};

const cutProvider = async ({store, rows}, {outageMs}) => {
  await pause(outageMs / 10);
  await setOutage(store, 'down');
  await until(
    'a payment waits for the provider',
    async () =>
      (await rows(`select from payments where status = 'pending'`)).length,
  );
  await pause(outageMs);
  await setOutage(store, null);
};

/** A request and a message wait for a lock, which is let go only once the process is stopping. */
const stopNormally = async ({processes, store, rows, witnesses, start}) => {
  const [leaving] = processes;
  const {player, table} = witnesses;
  const phone = openSocket(leaving.url, player);
  await until('a phone connects', () => phone.socket.connected);
  phone.socket.io.reconnection(false);
  const holder = await store.connect();
  await holder.query('begin');
  await holder.query('select from game_tables where id = $1 for update', [
    table.id,
  ]);

  const message = {id: randomUUID(), tableId: table.id, body: 'Até já'};
  const caller = clientOf(
    overHttp(() => leaving.url),
    player.token,
  );
  const inFlight = Promise.allSettled([
    caller.post('/memberships', {tableId: table.id}),
    phone.send(message),
  ]);
  await until('both wait for the lock', async () => {
    const waiting = await rows(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
         and query_start < now() - interval '300 ms'`,
    );
    return waiting.length >= 2;
  });
  const exitCode = leaving.end('SIGTERM');
  await until('it is stopping', async () => (await healthOf(leaving)) !== 200);
  holder.release(true);

  const [seat, stored] = await inFlight;
  assert.equal(seat.value?.status, 'accepted', seat.reason);
  assert.equal(stored.value?.id, message.id, stored.reason);
  assert.equal(await exitCode, 0, leaving.complaints());
  await start(0);
};

/** Each does its harm while the load runs, and then puts things back. */
export const FAULTS = {
  kills: kill,
  'kill-mid-payout': killMidPayout,
  'database-drops': dropConnections,
  'database-refuses': cutDatabase('refuse'),
  'database-silent': cutDatabase('blackHole'),
  'mail-down': cutMail,
  'provider-down': cutProvider,
  stop: stopNormally,
};
