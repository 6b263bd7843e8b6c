import {loadOnce} from '../../dev/server/demo/load-once';
import {worldPerTest} from '../support/server/world';

const world = worldPerTest();

const rowsIn = async table =>
  (await world.store.query(`select from ${table}`)).rowCount;

test('demo data that was interrupted is loaded again from nothing, and then left alone', async () => {
  const half = async () => {
    const [gm, player] = [await world.signUp(), await world.signUp()];
    const table = await world.openTable(gm, {priceCents: 3000});
    await world.seat(gm, table, player);
    await world.pay(player, table.sessions[0]);
    throw new Error('interrupted');
  };
  await expect(loadOnce(world.store, half)).rejects.toThrow('interrupted');
  expect(await rowsIn('transfers')).toBe(2);

  const whole = jest.fn(() => world.signUp());
  await loadOnce(world.store, whole);
  await loadOnce(world.store, whole);

  expect(whole).toHaveBeenCalledTimes(1);
  expect([await rowsIn('users'), await rowsIn('transfers')]).toEqual([1, 0]);
});
