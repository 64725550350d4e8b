import type { CrashReporter } from '../crashReporter';

const API_KEY = '0123456789abcdef0123456789abcdef';
const PRIVATE_TEXT = 'SYSCO 1250.00';

// Bugsnag's JavaScript layer is the real one; only its native module is replaced.
const nativeClient = {
  configure: jest.fn(() => ({
    apiKey: API_KEY,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    enabledErrorTypes: { unhandledRejections: false },
  })),
  dispatch: jest.fn(),
  getPayloadInfo: () => ({ breadcrumbs: [{ message: PRIVATE_TEXT }] }),
};

/** Bugsnag starts once per module registry. */
function launchReporter(apiKey: string | undefined): CrashReporter {
  jest.resetModules();
  const { NativeModules, TurboModuleRegistry } = require('react-native');
  NativeModules.BugsnagReactNativeEmitter = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeClient);
  return require('./crashReporter').startCrashReporter(apiKey);
}

const getReport = () => nativeClient.dispatch.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'debug').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  Object.assign(globalThis, { RN$Bridgeless: true });
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(() => {});
  jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation();
});

test('does not start Bugsnag without a key', () => {
  launchReporter(undefined).reportCrash(new Error(PRIVATE_TEXT));
  expect(nativeClient.configure).not.toHaveBeenCalled();
  expect(nativeClient.dispatch).not.toHaveBeenCalled();
});

test('reports a crash as unhandled, with its class and stack', () => {
  launchReporter(API_KEY).reportCrash(new TypeError(PRIVATE_TEXT));

  const { errors, unhandled } = getReport();
  expect(unhandled).toBe(true);
  expect(errors[0].errorClass).toBe('TypeError');
  expect(errors[0].stacktrace[0].file).toContain('crashReporter.test');
});

test.each([
  ['a message', new Error(PRIVATE_TEXT)],
  ['a string', PRIVATE_TEXT],
  ['an object', { description: PRIVATE_TEXT }],
  ['a cause', Object.assign(new Error(), { cause: new Error(PRIVATE_TEXT) })],
  [
    'an object cause',
    Object.assign(new Error(), { cause: { note: PRIVATE_TEXT } }),
  ],
  [
    'a stack without frames',
    Object.assign(new Error(), { stack: `Error: first line\n${PRIVATE_TEXT}` }),
  ],
])('an uncaught error leaks nothing from %s', (_name, thrownValue) => {
  launchReporter(API_KEY);
  const [handleError] = jest.mocked(ErrorUtils.setGlobalHandler).mock.calls[0]!;

  handleError(thrownValue, true);

  expect(JSON.stringify(getReport())).not.toContain('SYSCO');
});
