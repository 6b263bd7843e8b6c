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

// A phone's renderer finds no handle for a view that the test renderer made, and sheets need one.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => {
  const handles = new WeakMap();
  let lastHandle = 0;
  return {
    findNodeHandle: view => {
      if (!view || typeof view === 'number') {
        return view ?? null;
      }
      if (!handles.has(view)) {
        handles.set(view, ++lastHandle);
      }
      return handles.get(view);
    },
    dispatchCommand: jest.fn(),
    sendAccessibilityEvent: jest.fn(),
  };
});

require('../../../../dev/skip-react-tracing').skipReactTracing();
// React takes the time for each component, and jest's stand-in would keep every call.
global.performance.now = () => Date.now();

require('react-native-reanimated').setUpTests();

// The preset's phone has its text at twice the size.
beforeEach(() => {
  const {Dimensions} = require('react-native');
  Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1}});
});

// Under test, NativeWind leaves React Native's own components unregistered.
require('react-native-css-interop/dist/runtime/components');

// Replies come over real HTTP and timers are real, so updates cannot all land inside act().
// The library's own clean-up would tell React again that they must.
global.IS_REACT_ACT_ENVIRONMENT = false;
require('@testing-library/react-native/dont-cleanup-after-each');
const {cleanupAsync, configure} = require('@testing-library/react-native');
afterEach(cleanupAsync);

// A screen's code is compiled when it first opens.
configure({asyncUtilTimeout: 60_000});
