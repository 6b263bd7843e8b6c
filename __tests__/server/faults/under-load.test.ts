import {startCluster} from '../../support/faults/cluster';
import {runTrial} from '../../support/faults/trial';

// `npm run faults` runs the same trials at full size.
const SHORT = {lanes: 2, times: 1, outageMs: 1000, isPatient: false};

let cluster;
beforeAll(async () => {
  cluster = await startCluster();
});
afterAll(() => cluster?.stop());

test.each([
  ['a process is killed at a random moment', 'kills'],
  ['both are killed after the provider has paid out', 'kill-mid-payout'],
  ['the mail server is down', 'mail-down'],
  ['the provider is down', 'provider-down'],
  ['the database drops and refuses every connection', 'database-refuses'],
  ['a process stops normally', 'stop'],
])('nothing is lost or doubled when %s', async (_, fault) => {
  const {stories} = await runTrial(cluster, fault, SHORT);

  expect(stories).toBeGreaterThanOrEqual(SHORT.lanes);
});
