import {
  createKeychainError,
  keychainModule,
} from '../../../dev/jest/keychainModule';
import { nativeTokenStorage } from './tokenStorage';

const readItem = keychainModule.getGenericPasswordForOptions;
const writeItem = keychainModule.setGenericPasswordForOptions;

afterEach(() => jest.resetAllMocks());

test('returns the stored token', async () => {
  readItem.mockResolvedValue({ username: 'session', password: 'token-1' });
  expect(await nativeTokenStorage.getToken()).toBe('token-1');
});

test('returns null when there is no item', async () => {
  readItem.mockResolvedValue(false);
  expect(await nativeTokenStorage.getToken()).toBeNull();
});

test('rejects while the iOS keychain is unavailable', async () => {
  const error = createKeychainError('E_AUTH_INTERACTION_NOT_ALLOWED');
  readItem.mockRejectedValue(error);
  await expect(nativeTokenStorage.getToken()).rejects.toBe(error);
});

test('stores the token on this device only, readable without a prompt', async () => {
  writeItem.mockResolvedValue({ storage: 'keychain' });

  await nativeTokenStorage.setToken('token-1');

  const [options, , password] = writeItem.mock.lastCall;
  expect(password).toBe('token-1');
  expect(options.accessible).toBe('AccessibleWhenUnlockedThisDeviceOnly');
  expect(options).not.toHaveProperty('accessControl');
});

test('rejects when the token was not stored', async () => {
  writeItem.mockResolvedValue(false);
  await expect(nativeTokenStorage.setToken('token-1')).rejects.toThrow();
});

test('clears the item that it wrote', async () => {
  writeItem.mockResolvedValue({ storage: 'keychain' });
  await nativeTokenStorage.setToken('token-1');

  await nativeTokenStorage.clearToken();

  expect(keychainModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: writeItem.mock.lastCall[0].service,
  });
});

test('keeps unrevoked tokens apart from the session token', async () => {
  const passwords = new Map<string, string>();
  writeItem.mockImplementation(async ({ service }, _username, password) =>
    passwords.set(service, password),
  );
  readItem.mockImplementation(
    async ({ service }) =>
      passwords.has(service) && { password: passwords.get(service) },
  );

  await nativeTokenStorage.setUnrevokedTokens(['token-1', 'token-2']);

  expect(await nativeTokenStorage.getToken()).toBeNull();
  expect(await nativeTokenStorage.getUnrevokedTokens()).toEqual([
    'token-1',
    'token-2',
  ]);
});
