const fs = require('node:fs');
const { configure } = require('@testing-library/react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// FlashList renders rows only after measuring them, and the test renderer has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

require('react-native-reanimated').setUpTests();

// NativeWind registers neither its components nor its styles when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  JSON.parse(fs.readFileSync('.expo/test-styles.json', 'utf8')),
);

// With an empty Jest cache, the first render also transforms the modules that it loads lazily.
configure({ asyncUtilTimeout: 45_000 });

// React captures a stack trace for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
