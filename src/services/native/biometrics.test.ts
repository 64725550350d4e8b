import {
  createKeychainError,
  keychainModule,
} from '../../../dev/jest/keychainModule';
import { nativeBiometrics } from './biometrics';

const TEXT = { title: '解鎖 Cashvane', cancel: '取消' };
const {
  getGenericPasswordForOptions: readItem,
  getSupportedBiometryType,
  resetGenericPasswordForOptions: resetItem,
  setGenericPasswordForOptions: writeItem,
} = keychainModule;

const authenticate = () => nativeBiometrics.authenticate('biometrics', TEXT);

beforeEach(() => {
  jest.resetAllMocks();
  getSupportedBiometryType.mockResolvedValue('FaceID');
  readItem.mockResolvedValue({ username: 'lock', password: 'lock' });
  writeItem.mockResolvedValue({ storage: 'keychain' });
});

test.each([
  ['FaceID', 'faceId'],
  ['TouchID', 'touchId'],
  ['Fingerprint', 'generic'],
  ['Face', 'generic'],
  [null, null],
])('reports the sensor %s as %s', async (sensor, expected) => {
  getSupportedBiometryType.mockResolvedValue(sensor);
  expect(await nativeBiometrics.getBiometryType()).toBe(expected);
});

describe('authenticate', () => {
  test('succeeds on returned credentials', async () => {
    expect(await authenticate()).toBe('succeeded');
  });

  test('does not unlock on a missing item, which shows no prompt', async () => {
    readItem.mockResolvedValue(false);
    expect(await authenticate()).toBe('unavailable');
  });

  test.each([
    ['E_AUTH_ERROR', 'failed'],
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_INTERACTION_NOT_ALLOWED', 'cancelled'],
    ['E_BIOMETRIC_TIMEOUT', 'cancelled'],
    ['E_AUTH_INVALIDATED', 'unavailable'],
    ['E_BIOMETRIC_LOCKOUT', 'unavailable'],
    ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'unavailable'],
    ['E_BIOMETRIC_NOT_ENROLLED', 'unavailable'],
    ['E_PASSCODE_NOT_SET', 'unavailable'],
    ['E_INTERNAL_ERROR', 'unavailable'],
  ])('maps %s to %s', async (code, expected) => {
    readItem.mockRejectedValue(createKeychainError(code));
    expect(await authenticate()).toBe(expected);
  });

  test('recognizes an iOS lockout, which is reported as a mismatch', async () => {
    readItem.mockImplementation(async () => {
      getSupportedBiometryType.mockResolvedValue(null);
      throw createKeychainError('E_AUTH_ERROR');
    });
    expect(await authenticate()).toBe('unavailable');
  });

  test('shows no biometric prompt when permission is denied', async () => {
    getSupportedBiometryType.mockResolvedValue(null);
    expect(await authenticate()).toBe('unavailable');
    expect(readItem).not.toHaveBeenCalled();
  });

  test('accepts the passcode when permission is denied', async () => {
    getSupportedBiometryType.mockResolvedValue(null);
    expect(await nativeBiometrics.authenticate('passcode', TEXT)).toBe(
      'succeeded',
    );
  });

  test.each([
    ['biometrics', 0, 'BiometryAny'],
    ['passcode', 1, 'DevicePasscode'],
  ] as const)(
    'reads the %s item with the policy that wrote it',
    async (method, writeIndex, accessControl) => {
      await nativeBiometrics.createCredentials(TEXT);
      const [writeOptions] = writeItem.mock.calls[writeIndex];

      await nativeBiometrics.authenticate(method, TEXT);

      expect(writeOptions.accessControl).toBe(accessControl);
      expect(readItem).toHaveBeenCalledWith({
        service: writeOptions.service,
        accessControl,
        authenticationPrompt: TEXT,
      });
    },
  );
});

describe('createCredentials', () => {
  test('resets both items before the first write', async () => {
    writeItem.mockRejectedValue(createKeychainError('E_AUTH_CANCELED'));
    await nativeBiometrics.createCredentials(TEXT);
    expect(resetItem).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['keychain', 'succeeded'],
    ['KeystoreAESGCM', 'succeeded'],
    ['KeystoreAESGCM_NoAuth', 'unavailable'],
  ])('storage %s gives %s', async (storage, expected) => {
    writeItem.mockResolvedValue({ storage });
    expect(await nativeBiometrics.createCredentials(TEXT)).toBe(expected);
  });

  test("stops when Android's write prompt is cancelled", async () => {
    writeItem.mockRejectedValue(createKeychainError('E_AUTH_CANCELED'));
    expect(await nativeBiometrics.createCredentials(TEXT)).toBe('cancelled');
    expect(writeItem).toHaveBeenCalledTimes(1);
  });
});
