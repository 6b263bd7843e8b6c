import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {startServerProcess} from '../../support/server/server-process';
import {connect, urlOf} from '../../support/server/socket';
import {DAY, openWorld} from '../../support/server/world';
import {bodiesOf, gather, numbersOf, range} from './group';

let world, here, there;

beforeAll(async () => {
  world = await openWorld();
  world.clock.set(Date.now());
  here = await urlOf(world);
  there = await startServerProcess(world);
});

afterAll(async () => {
  await there?.stop();
  await world.close();
});

/** The GM is on this process, which also takes every HTTP call. Ana is on the other. */
const gatherApart = async () => {
  const firstDate = new Date(Date.now() + 7 * DAY).toISOString().slice(0, 10);
  const group = await gather(world, {schedule: {firstDate}});
  const gmPhone = await connect(here, group.gm);
  return {...group, gmPhone, anaPhone: await connect(there.url, group.ana)};
};

test('2,000 dragon emoji cross whole, and 2,001 are refused', async () => {
  const {table, gmPhone, anaPhone} = await gatherApart();
  const dragons = '🐉'.repeat(2000);

  const sent = await gmPhone.say(table, dragons);

  expect(sent.body).toBe(dragons);
  expect(await anaPhone.hears('message.new')).toEqual([sent]);
  expect(await anaPhone.say(table, `${dragons}🐉`)).toMatchObject({
    code: 'invalid_input',
    fields: {body: 'Use at most 2000 characters.'},
  });
});

test('a burst from both processes is numbered without gaps and reaches both once', async () => {
  const {table, gmPhone, anaPhone} = await gatherApart();
  const phones = [gmPhone, anaPhone];

  const sent = await Promise.all(
    range(1, 40).map(index => phones[index % 2].say(table, `d${index}`)),
  );

  expect(numbersOf(sent)).toEqual(range(1, 40));
  for (const phone of phones) {
    expect(numbersOf(await phone.hears('message.new', 40))).toEqual(
      range(1, 40),
    );
  }
});

test('a leaver on the other process stops hearing, sending and reading', async () => {
  const {ana, bia, table, seats, history, gmPhone, anaPhone} =
    await gatherApart();
  const biaPhone = await connect(there.url, bia);
  await gmPhone.say(table, 'before');
  await anaPhone.hears('message.new');

  await ana.post(`/memberships/${seats.ana.id}/leave`);
  await gmPhone.say(table, 'after');
  await biaPhone.hears('message.new', 2);

  expect(await anaPhone.say(table, 'hi')).toMatchObject({code: 'not_a_member'});
  expect(bodiesOf(anaPhone.heard('message.new'))).toEqual(['before']);
  expect(await anaPhone.hears('seat.ended')).toEqual([{tableId: table.id}]);
  await expect(ana.get(history)).rejects.toMatchObject({status: 403});
});

test('a message whose acknowledgement was lost is one message after resends to both', async () => {
  const {ana, table, history, gmPhone, anaPhone} = await gatherApart();
  const id = randomUUID();
  anaPhone.socket.emit('message.send', {tableId: table.id, body: 'once', id});
  const [first] = await gmPhone.hears('message.new');

  const anaAgain = await connect(here, ana);
  const resent = await Promise.all(
    [anaPhone, anaAgain].map(phone => phone.say(table, 'once', id)),
  );
  await gmPhone.say(table, 'next');

  expect(resent).toEqual([first, first]);
  expect(bodiesOf(gmPhone.heard('message.new'))).toEqual(['once', 'next']);
  expect(numbersOf((await ana.get(history)).items)).toEqual([1, 2]);
});

test('three messages sent while away are fetched as a gap, in order', async () => {
  const {ana, table, history, gmPhone, anaPhone} = await gatherApart();
  const {number} = await anaPhone.say(table, 'brb');
  anaPhone.socket.disconnect();
  for (const body of ['one', 'two', 'three']) {
    await gmPhone.say(table, body);
  }

  const gap = await ana.get(`${history}?since=${number}`);

  expect(bodiesOf(gap.items)).toEqual(['three', 'two', 'one']);
  expect(gap).toMatchObject({next: null, lastNumber: 4});
});

test('both processes share one rate limit for a user', async () => {
  const {ana, table, gmPhone, anaPhone} = await gatherApart();
  const phones = [anaPhone, await connect(here, ana)];

  const answers = await Promise.all(
    range(1, 64).map(index => phones[index % 2].say(table, 'spam')),
  );

  expect(answers.flatMap(({code}) => code ?? [])).toEqual(
    Array(4).fill('too_many_requests'),
  );
  expect(await gmPhone.say(table, 'calma')).toMatchObject({number: 61});
});

test('signing out hangs up on the other process', async () => {
  const {ana, anaPhone} = await gatherApart();
  const hungUp = once(anaPhone.socket, 'disconnect');

  await ana.post('/auth/sign-out');

  expect((await hungUp)[0]).toBe('io server disconnect');
});
