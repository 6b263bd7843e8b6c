import {checkRecords, checkService} from './checks';
import {FAULTS} from './faults';
import {startLoad} from './load';
import {until} from './until';

const DEADLINES = Object.entries({
  payments: 'check_at',
  refunds: 'check_at',
  payouts: 'check_at',
  notices: 'mail_at',
});

const UNFINISHED = [
  ...DEADLINES.map(
    ([table, at]) => `select from ${table} where ${at} is not null`,
  ),
  'select from game_tables where wake_at <= now()',
].join(' union all ');

/** Ends every claim and asks for a sweep, as a few minutes would. */
const skipTheWait = async ({rows}) => {
  for (const [table, at] of DEADLINES) {
    await rows(
      `update ${table} set ${at} = now() where id in (
         select id from ${table} where ${at} > now() for no key update skip locked)`,
    );
  }
  await rows(`select graphile_worker.add_job('sweep')`);
};

/**
 * Puts the load through one fault and checks what is left. A patient trial waits
 * for claims to run out and for the scheduler's own minute.
 */
export const runTrial = async (cluster, name, size) => {
  const load = await startLoad(cluster, size.lanes);
  await FAULTS[name](cluster, size).catch(error => {
    load.finish().catch(() => {});
    throw error;
  });
  const overAt = Date.now();
  const secondsSince = () => Math.round((Date.now() - overAt) / 1000);
  const skipping =
    !size.isPatient &&
    setInterval(() => skipTheWait(cluster).catch(() => {}), 500).unref();

  try {
    const [{writes, stories, tries, answers}, servingAfter] = await Promise.all(
      [load.finish(), checkService(cluster).then(secondsSince)],
    );
    // Nothing but the scheduler will look at this table.
    await cluster.rows(
      'update game_tables set wake_at = now() where id = $1',
      cluster.witnesses.table.id,
    );
    await until(
      'the scheduler has caught up',
      async () => (await cluster.rows(UNFINISHED)).length === 0,
    );
    const caughtUpAfter = secondsSince();
    await checkRecords(cluster, writes);
    return {
      stories,
      'rows checked': writes.length,
      'calls answered': answers,
      'calls repeated': tries - answers,
      'serving after (s)': servingAfter,
      'caught up after (s)': caughtUpAfter,
    };
  } finally {
    clearInterval(skipping);
  }
};
