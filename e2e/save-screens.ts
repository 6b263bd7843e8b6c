import {spawnSync} from 'node:child_process';

// npm run screens -- [--quick] [subject…] [Playwright's own options]
const given = process.argv.slice(2);

const {status} = spawnSync(
  'playwright',
  ['test', ...given.filter(word => word !== '--quick'), '--config=e2e'],
  {
    stdio: 'inherit',
    env: {...process.env, SCREENS: given.includes('--quick') ? 'quick' : 'all'},
  },
);
process.exitCode = status ?? 1;
