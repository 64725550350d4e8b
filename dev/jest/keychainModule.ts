import { NativeModules } from 'react-native';

/** Stands in for react-native-keychain's native module. Import it before the library. */
export const keychainModule = {
  getGenericPasswordForOptions: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
};

export function createKeychainError(code: string): Error {
  return Object.assign(new Error('Localized by the system'), { code });
}

NativeModules.RNKeychainManager = keychainModule;
