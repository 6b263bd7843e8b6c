module.exports = {
  assets: ['./src/assets/fonts'],
  dependencies: {
    // Only debug builds use notifee. Android's autolinking writes one package
    // list for every variant, so android/settings.gradle links it instead.
    '@notifee/react-native': {
      platforms: {android: null, ios: {configurations: ['Debug']}},
    },
  },
};
