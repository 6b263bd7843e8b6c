import path from 'node:path';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';
import svgr from 'vite-plugin-svgr';
import {worklets} from './worklets-plugin.mts';

const project = path.resolve(import.meta.dirname, '../..');
const cache = path.join(project, '.cache');

// Libraries ship their browser halves as `.web.js` files.
const plain = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [...plain.map(ending => `.web${ending}`), ...plain];

// React Native libraries publish JSX in `.js` files, and import types as values.
const libraryOptions = {
  moduleTypes: {'.js': 'jsx'},
  shimMissingExports: true,
} as const;

const define = {__DEV__: 'true', global: 'globalThis'};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(cache, 'vite'),
  clearScreen: false,
  define,
  plugins: [
    worklets(path.join(cache, 'worklets')),
    svgr({include: '**/*.svg', svgrOptions: {native: true}}),
  ],
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
    tsconfigPaths: true,
  },
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {
    postcss: {plugins: [tailwindcss(path.join(project, 'tailwind.config.js'))]},
  },
  optimizeDeps: {
    include: [
      'react-native-svg',
      'react/jsx-runtime',
      'nativewind/jsx-dev-runtime',
    ],
    rolldownOptions: {
      ...libraryOptions,
      resolve: {extensions},
      transform: {define},
      plugins: [worklets(path.join(cache, 'worklets'))],
    },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    // One file, as on a phone, so that screens still open offline.
    rolldownOptions: {...libraryOptions, output: {codeSplitting: false}},
  },
});
