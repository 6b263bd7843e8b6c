const server = require('./server/package.json');

/** @type {import('knip').KnipConfig} */
module.exports = {
  workspaces: {
    '.': {
      entry: [
        'dev/phone/index.js',
        'dev/server/provider/adapter.ts',
        'dev/web/main.tsx',
        'scripts/*.ts',
        'scripts/bundles/metro.config.js',
        '__tests__/**/*.{test,half}.{ts,tsx}',
        'e2e/{ui,screens}/*.{e2e,screens}.ts',
      ],
      vite: 'dev/web/vite.config.mts',
      playwright: 'e2e/playwright.config.ts',
      ignoreDependencies: [
        // The dev entry and the tests must use the server's own copies.
        ...Object.keys(server.dependencies),
        // SVGR loads it by name.
        '@svgr/plugin-jsx',
      ],
    },
    // Its package exports every file, which would hide dead exports.
    core: {includeEntryExports: true},
    server: {ignore: ['assets/**']},
  },
};
