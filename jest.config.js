const appSupport = '<rootDir>/__tests__/support/app/jest';

const transformOnly = packages => [`/node_modules/(?!(${packages.join('|')}))`];

const esmOnlyPackages = ['@noble/', '@scure/', 'uuid/'];

// Looking a global up through jest's sandbox is slow, and these are in every hot loop.
const sandboxInjectedGlobals = ['Array', 'Math', 'Object', 'String', 'Symbol'];

const nodeProject = name => ({
  displayName: name,
  roots: ['<rootDir>/__tests__'],
  testMatch: [`<rootDir>/__tests__/${name}/**/*.test.ts`],
  testEnvironment: 'node',
  sandboxInjectedGlobals,
  transform: {'\\.(ts|m?js)$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  transformIgnorePatterns: transformOnly(esmOnlyPackages),
});

/** @type {import('jest').Config} */
module.exports = {
  // Each worker holds a few pools, and PostgreSQL allows 100 connections.
  maxWorkers: 2,
  // Only to end a hang: a busy machine must not fail a test.
  testTimeout: 300_000,
  projects: [
    nodeProject('core'),
    {
      ...nodeProject('server'),
      globalSetup: '<rootDir>/__tests__/support/server/global-setup.ts',
      globalTeardown: '<rootDir>/__tests__/support/server/global-teardown.ts',
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/__tests__'],
      testMatch: ['<rootDir>/__tests__/app/**/*.test.{ts,tsx}'],
      sandboxInjectedGlobals,
      resolver: `${appSupport}/resolver.js`,
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: [
        `${appSupport}/setup.js`,
        `${appSupport}/console.js`,
      ],
      transform: {
        '\\.css$': `${appSupport}/css-transform.js`,
        '\\.svg$': `${appSupport}/svg-transform.js`,
        '\\.(m?js|tsx?)$': `${appSupport}/code-transform.js`,
      },
      transformIgnorePatterns: transformOnly([
        ...esmOnlyPackages,
        '@?react-native',
        '@react-navigation/',
        '@gorhom/',
        '@shopify/',
        '@phosphor-icons/',
        '@?nanostores/',
        'react-freeze/',
        'standard-navigation/',
      ]),
    },
  ],
};
