import {createWriteStream} from 'node:fs';
import {devNull} from 'node:os';
import {parseArgs} from 'node:util';
import {startCluster} from './cluster';
import {FAULTS} from './faults';
import {runTrial} from './trial';

const FULL_SIZE = {lanes: 4, times: 50, outageMs: 30_000, isPatient: true};

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    seed: {type: 'string', default: '1'},
    log: {type: 'string', default: devNull},
  },
});

const run = async () => {
  const known = Object.keys(FAULTS);
  if (positionals.some(name => !known.includes(name))) {
    throw new Error(`The faults are: ${known.join(', ')}`);
  }
  const log = createWriteStream(values.log);
  const cluster = await startCluster({
    seed: Number(values.seed),
    onLog: line => log.write(`${line}\n`),
  });
  process.once('SIGINT', () => cluster.stop().finally(() => process.exit(1)));
  const figures = {};
  try {
    for (const name of positionals.length > 0 ? positionals : known) {
      console.log(`${name}…`);
      figures[name] = await runTrial(cluster, name, FULL_SIZE);
    }
    console.log('Nothing was lost or doubled, and every invariant held.');
  } finally {
    console.table(figures);
    await cluster.stop();
  }
};

run().catch(error => {
  console.error(error);
  process.exit(1);
});
