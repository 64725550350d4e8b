import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStorage } from '../tokenStorage';

const SERVICE = 'com.cashvane.app.session';
const USERNAME = 'session';

export const nativeTokenStorage: TokenStorage = {
  /** Rejects while the keychain is unavailable, so that only a missing item means signed out. */
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword did not store ${SERVICE}.`);
    }
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
