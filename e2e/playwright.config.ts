import {defineConfig} from '@playwright/test';
import {findChromium} from './support/browser/chromium';

export default defineConfig({
  globalSetup: './support/browser/serve-preview.ts',
  outputDir: '../test-results',
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser, a server and its database connections.
  workers: 2,
  // A test that passes only when repeated is still listed, as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  reportSlowTests: null,
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-gpu',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
      ],
    },
  },
  projects: [
    {name: 'ui', testDir: 'ui', testMatch: '*.e2e.ts'},
    {
      name: 'screens',
      testDir: 'screens',
      testMatch: '*.screens.ts',
      timeout: 400_000,
      // The journeys run the animations. A picture needs only their end.
      use: {contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
});
