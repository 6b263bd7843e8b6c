import {transact} from '../../../server/src/db/transaction';
import {tell} from '../../../server/src/notices/tell';
import {connect, urlOf} from '../../support/server/socket';
import {worldPerTest} from '../../support/server/world';
import {gather} from '../chat/group';

const world = worldPerTest();

const timesFor = async user =>
  (await user.get('/me/reminders')).items.map(({at}) => at);

test('a notice arrives live just as the inbox shows it', async () => {
  const [gm, player] = [await world.signUp(), await world.signUp()];
  const table = await world.openTable(gm);
  const phone = await connect(await urlOf(world), gm);

  await player.post('/memberships', {tableId: table.id});

  const live = await phone.hears('notice.new');
  expect(live).toMatchObject([
    {kind: 'request_received', screen: 'manage_table', tableId: table.id},
  ]);
  expect(live).toEqual(await gm.notices());
});

test('the inbox is paged, and only its owner marks it read, up to a notice', async () => {
  const [reader, other] = [await world.signUp(), await world.signUp()];
  await transact(world.ctx, work =>
    tell(work, Array(35).fill(reader.id), 'table_closed'),
  );
  const first = await reader.get('/notices');
  const second = await reader.get(`/notices?after=${first.next}`);
  expect([first.items.length, second.items.length, second.next]).toEqual([
    30,
    5,
    null,
  ]);

  await other.post('/notices/read', {upToId: first.items[0].id});
  await reader.post('/notices/read', {upToId: first.items[2].id});

  const {items, unread} = await reader.get('/notices');
  expect([first.unread, unread]).toEqual([35, 2]);
  expect(items.findIndex(notice => notice.read)).toBe(2);
});

test('the reminders listed for a phone are the ones that the scheduler then sends', async () => {
  const {ana} = await gather(world, {schedule: {repeat: 'weekly', count: 2}});
  const {items} = await ana.get('/me/reminders');
  expect(items).toHaveLength(4);

  for (const {at, kind, sessionId} of items) {
    await world.goTo(at, -1);
    await world.goTo(at);
    expect((await ana.notices())[0]).toMatchObject({
      kind,
      sessionId,
      createdAt: at,
    });
    expect(await timesFor(ana)).not.toContain(at);
  }
});

test('listed reminders follow a skip, a move, a leave and a mute', async () => {
  const {gm, ana, table, seats} = await gather(world);
  const session = `/sessions/${table.sessions[0].id}`;
  const movedTimes = ['2027-01-16T18:00:00.000Z', '2027-01-17T17:00:00.000Z'];

  await ana.post(`${session}/skip`);
  expect(await timesFor(ana)).toEqual([]);

  await gm.post(`${session}/move`, {date: '2027-01-17', time: '15:00'});
  expect(await timesFor(ana)).toEqual(movedTimes);

  await ana.post(`/memberships/${seats.ana.id}/leave`);
  expect(await timesFor(ana)).toEqual([]);
  expect(await timesFor(gm)).toEqual(movedTimes);

  await gm.put('/me/preferences', {mutedTopics: ['reminders']});
  expect(await timesFor(gm)).toEqual([]);
});
