import {HOME} from '../../support/server/forms';
import {DAY, worldPerTest} from '../../support/server/world';
import {gather} from '../chat/group';

const world = worldPerTest();
const WEEKLY = {schedule: {repeat: 'weekly', count: 3}};

const fetchFeed = url => world.guest.request('GET', new URL(url).pathname);

const feedOf = async user => {
  const {url} = await user.get('/me/calendar');
  return (await fetchFeed(url)).body.replaceAll('\r\n ', '');
};

const eventsOf = async user =>
  (await feedOf(user))
    .split('\r\nBEGIN:VEVENT')
    .slice(1)
    .map(event =>
      Object.fromEntries(
        [...event.matchAll(/^([A-Z]+)[^:]*:(.*)$/gm)].map(line =>
          line.slice(1),
        ),
      ),
    );

const idsIn = async user => (await eventsOf(user)).map(event => event.UID);

test('a session moved twice, then cancelled, keeps its UID as its SEQUENCE rises', async () => {
  const {gm, ana, table} = await gather(world);
  const UID = table.sessions[0].id;
  const seen = await eventsOf(ana);

  for (const date of ['2027-01-16', '2027-01-17']) {
    await gm.post(`/sessions/${UID}/move`, {date, time: '15:00'});
    seen.push(...(await eventsOf(ana)));
  }
  await gm.post(`/sessions/${UID}/cancel`);
  seen.push(...(await eventsOf(ana)));

  expect(seen).toMatchObject([
    {
      UID,
      SEQUENCE: '0',
      STATUS: 'CONFIRMED',
      DTSTART: '20270115T220000Z',
      DTEND: '20270116T010000Z',
    },
    {UID, SEQUENCE: '1', STATUS: 'CONFIRMED', DTSTART: '20270116T180000Z'},
    {UID, SEQUENCE: '2', STATUS: 'CONFIRMED', DTSTART: '20270117T180000Z'},
    {
      UID,
      SEQUENCE: '3',
      STATUS: 'CANCELLED',
      SUMMARY: 'Cancelled: A Mina Perdida',
    },
  ]);
});

test('the feed has both roles and links to the table, with no address or link note', async () => {
  const {ana, table} = await gather(world, {place: HOME});
  const own = await world.openTable(ana, {schedule: {firstDate: '2027-01-20'}});

  expect(await eventsOf(ana)).toMatchObject([
    {
      URL: `http://localhost/t/${table.id}`,
      DESCRIPTION: expect.stringContaining('You play D&D 5e'),
    },
    {
      URL: `http://localhost/t/${own.id}`,
      DESCRIPTION: expect.stringContaining('You run D&D 5e'),
    },
  ]);
  expect(await feedOf(ana)).not.toMatch(/Masmorras|sala-secreta|-23\.5/);
});

test("a table's title stays text", async () => {
  const {gm} = await gather(world, {
    title: `a;b,c\\n\r\nSTATUS:CANCELLED ${'🐉'.repeat(30)}`,
  });

  expect(await eventsOf(gm)).toMatchObject([
    {
      SUMMARY: `a\\;b\\,c\\\\n STATUS:CANCELLED ${'🐉'.repeat(30)}`,
      STATUS: 'CONFIRMED',
    },
  ]);
});

test('skipped sessions, those after leaving and mere requests are left out', async () => {
  const {ana, bia, table, seats} = await gather(world, WEEKLY);
  const [first, second, third] = table.sessions;
  const asker = await world.signUp();
  await asker.post('/memberships', {tableId: table.id});

  await bia.post(`/sessions/${second.id}/skip`);
  await world.goTo(first.startsAt, DAY);
  await ana.post(`/memberships/${seats.ana.id}/leave`);

  expect(await idsIn(bia)).toEqual([first.id, third.id]);
  expect(await idsIn(ana)).toEqual([first.id]);
  expect(await idsIn(asker)).toEqual([]);
});

test("a closed table's sessions stay in its players' feeds as cancelled", async () => {
  const {gm, ana, table} = await gather(world, WEEKLY);

  await gm.post(`/tables/${table.id}/close`);

  expect(await eventsOf(ana)).toMatchObject(
    Array(3).fill({STATUS: 'CANCELLED', SEQUENCE: '1'}),
  );
});

test('only the latest link of its own user opens a feed', async () => {
  const {ana, bia} = await gather(world);
  const first = await ana.get('/me/calendar');
  const second = await ana.post('/me/calendar/reset');
  const {url} = await ana.post('/me/calendar/reset');

  expect(await ana.get('/me/calendar')).toEqual({url});
  expect((await fetchFeed(url)).headers['content-type']).toBe(
    'text/calendar; charset=utf-8',
  );
  for (const wrong of [
    first.url,
    second.url,
    url.replace(ana.id, bia.id),
    url.replace(/.\.ics/, 'é.ics'),
  ]) {
    expect((await fetchFeed(wrong)).statusCode).toBe(404);
  }
});
