import {defineConfig} from '@playwright/test';
import {findChromium} from './support/browser/chromium';

export default defineConfig({
  globalSetup: './support/browser/serve-preview.ts',
  outputDir: '../test-results',
  forbidOnly: Boolean(process.env.CI),
  testMatch: process.env.SCREENS ? '*.screens.ts' : '*.{e2e,screens}.ts',
  fullyParallel: true,
  // Each has a browser and a server.
  workers: 2,
  timeout: process.env.SCREENS ? 1_200_000 : 400_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  reportSlowTests: null,
  use: {
    actionTimeout: 30_000,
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
});
