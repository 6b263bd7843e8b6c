const swc = require('@swc/jest');
const babel = require('babel-jest');

const NEEDS_BABEL =
  /['"]worklet['"]|from 'react-native-reanimated'|codegenNativeComponent<|\bjest\.mock\(/;

const swcByEnding = options => {
  const swcFor = parser =>
    swc.createTransformer({
      ...options,
      jsc: {
        parser,
        target: 'es2022',
        transform: {
          useDefineForClassFields: false,
          react: {
            runtime: 'automatic',
            importSource: 'react-native-css-interop',
          },
        },
      },
    });
  const flow = swcFor({
    syntax: 'flow',
    jsx: true,
    components: true,
    enums: true,
  });
  return {
    js: flow,
    mjs: flow,
    ts: swcFor({syntax: 'typescript'}),
    tsx: swcFor({syntax: 'typescript', tsx: true}),
  };
};

const forOurCode = {...swcByEnding(), babel: babel.createTransformer()};

// As under Metro, an import loads when it is first used, so most of a library is never compiled or run.
const forLibraries = {
  ...swcByEnding({
    sourceMaps: false,
    module: {lazy: {patterns: ['.']}, strictMode: false},
  }),
  babel: babel.createTransformer({
    configFile: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        {
          lazyImportExportTransform: true,
          unstable_transformProfile: 'hermes-stable',
        },
      ],
      'nativewind/babel',
    ],
  }),
};

const transformerFor = (source, file) => {
  const choices = file.includes('/node_modules/') ? forLibraries : forOurCode;
  return choices[NEEDS_BABEL.test(source) ? 'babel' : file.split('.').at(-1)];
};

/** Babel is slow, so it gets only the files that need one of its plugins. */
module.exports = {
  getCacheKey: (...file) => transformerFor(...file).getCacheKey(...file),
  process: (...file) => transformerFor(...file).process(...file),
};
