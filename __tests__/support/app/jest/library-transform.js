const swc = require('@swc/jest');
const babel = require('babel-jest');

const NEEDS_BABEL =
  /['"]worklet['"]|from 'react-native-reanimated'|codegenNativeComponent<|\bjest\.mock\(/;

const swcFor = parser =>
  swc.createTransformer({
    sourceMaps: false,
    jsc: {
      parser,
      target: 'es2022',
      transform: {
        useDefineForClassFields: false,
        react: {runtime: 'automatic', importSource: 'react-native-css-interop'},
      },
    },
    module: {lazy: {patterns: ['.']}, strictMode: false},
  });

const flow = swcFor({syntax: 'flow', jsx: true, components: true, enums: true});
const byEnding = {
  ts: swcFor({syntax: 'typescript'}),
  tsx: swcFor({syntax: 'typescript', tsx: true}),
};

const withPlugins = babel.createTransformer({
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
});

const transformerFor = (source, file) =>
  NEEDS_BABEL.test(source)
    ? withPlugins
    : (byEnding[file.split('.').at(-1)] ?? flow);

/**
 * Babel is slow, so it gets only the files that need one of its plugins. As under Metro, an
 * import loads when it is first used, and most of a library is never compiled or run.
 */
module.exports = {
  getCacheKey: (...file) => transformerFor(...file).getCacheKey(...file),
  process: (...file) => transformerFor(...file).process(...file),
};
