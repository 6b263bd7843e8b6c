import {randomUUID} from 'node:crypto';
import {connect, urlOf} from '../../support/server/socket';
import {worldPerTest} from '../../support/server/world';
import {bodiesOf, gather, range} from './group';

const world = worldPerTest();
const phoneOf = async (user, language?) =>
  connect(await urlOf(world), user, language);

const fill = (table, author, count) =>
  world.db
    .insertInto('messages')
    .values(
      range(1, count).map(number => ({
        tableId: table.id,
        userId: author.id,
        number,
        body: `d${number}`,
        createdAt: world.clock.now(),
      })),
    )
    .execute();

test('a message is cleaned, and carries nothing private about its author', async () => {
  const {ana, table, history} = await gather(world);

  const sent = await (await phoneOf(ana)).say(table, ' <b>oi</b>\r\ngente ');

  expect(sent).toEqual({
    id: expect.any(String),
    tableId: table.id,
    number: 1,
    userId: ana.id,
    author: {id: ana.id, displayName: 'Ana', avatarUrl: null, isFounder: false},
    body: '<b>oi</b>\ngente',
    createdAt: world.clock.now().toISOString(),
  });
  expect((await ana.get(history)).items).toEqual([sent]);
});

test('malformed events are refused, with or without an acknowledgement', async () => {
  const {ana, table} = await gather(world);
  const {socket, say} = await phoneOf(ana, 'pt');
  const bodies = [
    undefined,
    '',
    ' \n ',
    7,
    ['oi'],
    'a\u0000b',
    '\ud83d',
    Buffer.from('oi'),
  ];
  const payloads = [
    null,
    'oi',
    7,
    [],
    {tableId: "1' or 1=1", body: 'oi'},
  ].concat(bodies.map(body => ({tableId: table.id, body})));

  socket.emit('message.send').emit('deliver', {}).emit('error', 'oi');
  for (const payload of payloads) {
    socket.emit('message.send', payload).emit('message.send', payload, 'ack');
    expect(await socket.emitWithAck('message.send', payload)).toMatchObject({
      code: 'invalid_input',
    });
  }

  expect(await socket.emitWithAck('message.send')).toMatchObject({
    code: 'invalid_input',
  });
  expect(await say({id: randomUUID()}, 'oi')).toEqual({
    code: 'not_found',
    message: 'Isso não existe ou não está mais disponível.',
  });
  expect(await say(table, 'ainda aqui')).toMatchObject({number: 1});
});

test("a socket's messages keep the order they were sent in, and a flood is refused", async () => {
  const {ana, table} = await gather(world);
  const {say} = await phoneOf(ana);

  const answers = await Promise.all(range(1, 300).map(() => say(table, 'd20')));

  expect(answers.map(({number, code}) => number ?? code)).toEqual([
    ...range(1, 60),
    ...Array(240).fill('too_many_requests'),
  ]);
});

test("reusing another person's message id neither shows nor replaces it", async () => {
  const {ana, bia, table} = await gather(world);
  const {id} = await (await phoneOf(ana)).say(table, 'mine');

  const answer = await (await phoneOf(bia)).say(table, 'theirs', id);

  expect(answer).toEqual({code: 'id_taken', message: expect.any(String)});
});

test('chat goes on while a change holds the lock on the table', async () => {
  const {ana, table} = await gather(world);
  const phone = await phoneOf(ana);

  const sent = await world.db.transaction().execute(async db => {
    await db.selectFrom('gameTables').select('id').forNoKeyUpdate().execute();
    return phone.say(table, 'oi');
  });

  expect(sent).toMatchObject({number: 1});
});

test('history and gaps come in pages, newest first', async () => {
  const {gm, ana, table, history} = await gather(world);
  await fill(table, gm, 120);
  const walk = async query => {
    const pages = [await ana.get(`${history}?${query}`)];
    while (pages.at(-1).next) {
      pages.push(
        await ana.get(`${history}?${query}&after=${pages.at(-1).next}`),
      );
    }
    return pages.map(({items}) => items.map(({number}) => number).reverse());
  };

  expect(await walk('')).toEqual([range(71, 120), range(21, 70), range(1, 20)]);
  expect(await walk('since=60')).toEqual([range(71, 120), range(61, 70)]);
  expect(await walk('since=999999999999999')).toEqual([[]]);
});

test('unread counts stop at 100, skip your own, and follow a mark that only advances', async () => {
  const {gm, ana, table, history} = await gather(world);
  await fill(table, gm, 120);
  const unreadAfter = async upToNumber => {
    await ana.post(`${history}/read`, {upToNumber});
    return (await ana.get('/chats')).items[0].unread;
  };

  expect((await gm.get('/chats')).items).toEqual([
    {tableId: table.id, lastNumber: 120, unread: 0},
  ]);
  expect(await unreadAfter(0)).toBe(100);
  expect(await unreadAfter(117)).toBe(3);
  expect(await unreadAfter(5)).toBe(3);
  expect(await unreadAfter(1e12)).toBe(0);
  await (await phoneOf(gm)).say(table, 'one more');
  expect(await unreadAfter(0)).toBe(1);
});

test('a deleted author has no name, and a removed message is gone for everyone', async () => {
  const {gm, ana, table, history} = await gather(world);
  const now = world.clock.now();
  await fill(table, ana, 2);
  await world.db
    .updateTable('users')
    .set({displayName: null, deletedAt: now})
    .where('id', '=', ana.id)
    .execute();
  await world.db
    .updateTable('messages')
    .set({removedAt: now})
    .where('number', '=', 2)
    .execute();

  const {items, lastNumber} = await gm.get(history);

  expect(bodiesOf(items)).toEqual(['d1']);
  expect(items[0].author.displayName).toBeNull();
  expect(lastNumber).toBe(2);
  expect((await gm.get('/chats')).items).toMatchObject([{unread: 1}]);
});
