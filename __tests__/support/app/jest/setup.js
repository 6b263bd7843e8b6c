// Each library's own published stand-in for its native half.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-bootsplash', () => ({
  hide: jest.fn().mockResolvedValue(undefined),
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

require('react-native-reanimated').setUpTests();

// Under test, NativeWind leaves React Native's own components unregistered.
require('react-native-css-interop/dist/runtime/components');

// Replies come over real HTTP, and a screen's code is compiled when it first opens.
require('@testing-library/react-native').configure({asyncUtilTimeout: 15_000});
