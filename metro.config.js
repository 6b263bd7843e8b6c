const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const defaults = getDefaultConfig(__dirname);
const apiUrl = process.env.API_URL ?? '';

// Socket.IO would take a path for a namespace, and a final slash would break our links.
const requireApiUrl = () => {
  if (!/^https:\/\/[^\s/?#]+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release needs the server's https address, with no path or final slash, but API_URL is ${apiUrl ? `"${apiUrl}"` : 'not set'}. ` +
        'Build with API_URL=https://api.example.com (see docs/phones.md)',
    );
  }
};

const config = mergeConfig(defaults, {
  // Babel writes the address and this folder into the code, and all checkouts share one cache.
  cacheVersion: `${apiUrl} ${__dirname}`,
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
    getTransformOptions: (entries, options, getDependencies) => {
      if (!options.dev) {
        requireApiUrl();
      }
      return defaults.transformer.getTransformOptions(
        entries,
        options,
        getDependencies,
      );
    },
  },
  resolver: {
    assetExts: defaults.resolver.assetExts.filter(ending => ending !== 'svg'),
    sourceExts: [...defaults.resolver.sourceExts, 'svg'],
  },
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
