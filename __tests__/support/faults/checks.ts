import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {queryBuilderOn} from '../../../server/src/db/connection';
import {booksDifferences, brokenInvariants} from '../server/invariants';
import {openSocket} from './phone';
import {until} from './until';

const assertNone = (found, problem) =>
  assert(found.length === 0, `${problem}: ${JSON.stringify(found)}`);

/** The status of /health, or nothing if there is no prompt answer. */
export const healthOf = ({url}) =>
  fetch(`${url}/health`, {signal: AbortSignal.timeout(2000)}).then(
    reply => reply.status,
    () => null,
  );

const checkChat = async ({processes, witnesses: {gm, player, table}}) => {
  const phones = [gm, player].map((user, index) =>
    openSocket(processes[index].url, user),
  );
  try {
    for (const [from, to] of [phones, phones.toReversed()]) {
      const sent = [];
      await until(
        'a message crosses to the other process',
        async () => {
          sent.push(randomUUID());
          await from.send({id: sent.at(-1), tableId: table.id, body: 'Alô?'});
          return sent.some(id => to.heard.includes(id));
        },
        300,
      );
      assert.equal(new Set(to.heard).size, to.heard.length, 'Heard twice');
    }
  } finally {
    phones.forEach(({socket}) => socket.disconnect());
  }
};

/** Both processes are alive and healthy, and hear each other. */
export const checkService = async cluster => {
  for (const one of cluster.processes) {
    assert(one.isAlive(), `A process died: ${one.complaints()}`);
    await until('/health is 200', async () => (await healthOf(one)) === 200);
  }
  await checkChat(cluster);
};

const lostOrDoubled = async ({store}, writes) => {
  const db = queryBuilderOn(store);
  const wrong = [];
  for (const {table, columns} of writes) {
    const {count} = await db
      .selectFrom(table)
      .select(db.fn.countAll().as('count'))
      .where(eb => eb.and(columns))
      .executeTakeFirstOrThrow();
    if (Number(count) !== 1) {
      wrong.push({table, ...columns, count});
    }
  }
  return wrong;
};

const doubledNotices = ({rows}) =>
  rows(`
    select kind, count(*) from notices
    group by user_id, kind, actor_id, table_id, session_id, payment_id, amount_cents
    having count(*) > 1`);

/** Each user is owed a letter with their code, and one for each notice. */
const unmailed = async ({rows, letters}) => {
  const owed = await rows(`
    select email, count(*)::int + 1 as count
    from notices join users on users.id = user_id group by email`);
  return owed.filter(
    ({email, count}) => letters.filter(({to}) => to === email).length < count,
  );
};

export const checkRecords = async (cluster, writes) => {
  assertNone(await lostOrDoubled(cluster, writes), 'Lost or doubled');
  assertNone(await doubledNotices(cluster), 'Notices doubled');
  assertNone(await unmailed(cluster), 'Letters lost');
  assertNone(await brokenInvariants(cluster.store), 'Invariants broken');
  assertNone(await booksDifferences(cluster.store), 'The books differ');
};
