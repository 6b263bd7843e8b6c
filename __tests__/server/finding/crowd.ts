import {bareTables} from '../../../bench/support/bare-tables';
import {idOf, insertRows, range} from '../../../bench/data/loader';
import {loadListings, loadTables} from '../../../bench/data/tables';
import {loadSystems} from '../../../bench/data/tastes';
import {loadDemand, loadUsers, tokenOf} from '../../../bench/data/users';
import {clientOf} from '../../support/server/client';
import {DAY} from '../../support/server/world';

export const CROWD_SIZE = 2000;

/** The benchmark's users and tables, with fewer systems and many ties in place and age. */
export const loadCrowd = async world => {
  const data = {seed: 7, size: CROWD_SIZE, pool: world.store};
  const restore = await bareTables(world.store);
  for (const load of [loadSystems, loadUsers, loadDemand, loadTables]) {
    await load(data);
  }
  await world.store.query(`
    update game_tables set created_at = date_trunc('month', created_at),
      system_id = case when system_id in ('tormenta20', 'vampire') then system_id else 'dnd5e' end;
    update game_tables set pin_lat = -23.5 + round(pin_lat / 4) / 50, pin_lng = -46.4 + round(pin_lng / 4) / 50
    where format = 'in_person' and id < '50000000-0000-0000-0000-000000000000'`);
  await loadListings(data);
  await restore();
};

export const userOf = (world, number) => ({
  ...clientOf(world.app, tokenOf(number)),
  id: idOf('user', number),
});

/** Passes on about `share` of all tables, at times up to 33 days ago, and blocks both ways. */
export const giveHistory = async (world, user, share, random) => {
  const now = world.clock.now();
  await insertRows(
    world.store,
    'swipes',
    range(CROWD_SIZE)
      .filter(() => random() < share)
      .map(table => ({
        user_id: user.id,
        table_id: idOf('table', table),
        direction: 'left',
        created_at: new Date(now - Math.floor(random() * 34) * DAY),
      })),
  );
  const gms = range(CROWD_SIZE / 4, 100).filter(() => random() < 0.05);
  await insertRows(
    world.store,
    'blocks',
    gms.map(gm => ({
      blocker_id: gm % 2 ? user.id : idOf('user', gm),
      blocked_id: gm % 2 ? idOf('user', gm) : user.id,
      created_at: now,
    })),
  );
};

export const withQuery = (path, query) =>
  `${path}?${new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined))}`;

export const ranksIn = tables => tables.map(({id, score}) => `${score} ${id}`);

export const readPages = async (user, query, maxPages = Infinity) => {
  const tables = [];
  let after;
  for (let page = 0; page < maxPages && after !== null; page++) {
    const reply = await user.get(withQuery('/deck', {...query, after}));
    tables.push(...reply.items);
    after = reply.next;
  }
  return tables;
};
