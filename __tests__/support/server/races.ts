import {setTimeout as pause} from 'node:timers/promises';

const WAITING = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Holds the statement's lock until all the contenders wait, each on its own connection and in this order. */
export const raceBehind = async ({store}, lock, contenders) => {
  const gate = await store.connect();
  await gate.query(`begin; ${lock}`);
  const running = [];
  for (const start of contenders) {
    running.push(start());
    while ((await store.query(WAITING)).rowCount < running.length) {
      await pause(5);
    }
  }
  await gate.query('commit');
  gate.release();
  return Promise.all(running);
};

export const raceAt = (world, table, contenders) =>
  raceBehind(
    world,
    `select from game_tables where id = '${table.id}' for no key update`,
    contenders,
  );
