import {prune} from '../../../server/src/scheduler/prune';
import {signInOperator} from '../../support/server/operator';
import {campaign} from '../../support/server/scenes';
import {DAY, HOUR, MINUTE, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

const countOf = async table =>
  (await world.store.query(`select from ${table}`)).rowCount;

test('each kind of row is kept for its whole life, and deleted after it', async () => {
  const start = +world.clock.now();
  const {table} = await campaign(world);
  const passer = await world.signUp();
  await passer.post('/swipes', {tableId: table.id, direction: 'left'});
  await world.guest.post('/auth/code', {email: 'ana@example.com'});
  await signInOperator(world);
  const countAfter = async (name, ms) => {
    world.clock.set(start + ms);
    await world.scheduler.sweep('prune');
    return countOf(name);
  };

  for (const [name, life] of Object.entries({
    operator_tokens: 8 * HOUR,
    emailed_codes: DAY,
    swipes: 30 * DAY,
    tokens: 90 * DAY,
    notices: 180 * DAY,
  })) {
    const made = await countOf(name);
    expect(made).toBeGreaterThan(0);
    expect([
      name,
      await countAfter(name, life - MINUTE),
      await countAfter(name, life + MINUTE),
    ]).toEqual([name, made, 0]);
  }
});

test('a token in use outlives the 90 days', async () => {
  const [regular] = [await world.signUp(), await world.signUp()];
  world.clock.set(+world.clock.now() + 60 * DAY);
  await regular.get('/me');
  world.clock.set(+world.clock.now() + 60 * DAY);
  await world.scheduler.sweep('prune');

  expect(await countOf('tokens')).toBe(1);
  expect(await regular.get('/me')).toMatchObject({id: regular.id});
});

test('a backlog goes a thousand rows at a time, and live rate limits stay', async () => {
  await world.store.query(
    `insert into rate_limits select n, 1, $1::bigint - n from generate_series(-2, 2500) as n`,
    [+world.clock.now()],
  );

  expect(await prune(world.ctx)).toBe(1000);
  expect(await world.scheduler.sweep('prune')).toBe(1500);
  expect(await countOf('rate_limits')).toBe(3);
});
