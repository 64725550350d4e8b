// Testing Library registers its own cleanup when it is imported. That one yields to the event loop
// first, which lets a finished test's timers and replies update its tree outside act().
afterEach(() => cleanupAsync());

const { cleanupAsync, configure } = require('@testing-library/react-native');
const { ScrollView } = require('react-native');
const {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} = require('react-native-reanimated');

// Hermes lacks these APIs, so code that uses one must fail under Node too.
const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
for (const name of INTL_APIS_MISSING_IN_HERMES) {
  delete Intl[name];
}

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Metro bundles the source. The worklets of the CommonJS build capture all of react-native.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock has no native view, so findNodeHandle() would return null to a bottom sheet.
ScrollView.prototype._nativeTag = 1;

configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 10_000 });
