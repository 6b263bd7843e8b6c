const resolveWorklets = require('react-native-worklets/jest/resolver');
const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

// Node has no XMLHttpRequest, so these clients reach a server by their Node builds.
const NETWORK_CLIENTS = /^(axios|(socket|engine)\.io-client)$/;

/** Resolves as Metro does: a package's `react-native` entry comes first. */
module.exports = (request, options) =>
  NETWORK_CLIENTS.test(request)
    ? options.defaultResolver(request, {
        ...options,
        conditions: ['node', 'require', 'default'],
      })
    : resolveWorklets(request.replace(/^~(?=\/)/, `${options.rootDir}/src`), {
        ...options,
        defaultResolver: (path, narrowed) =>
          resolveReactNative(path, {
            ...narrowed,
            defaultResolver: options.defaultResolver,
            packageFilter: manifest =>
              typeof manifest['react-native'] === 'string'
                ? {...manifest, main: manifest['react-native']}
                : manifest,
          }),
      });
