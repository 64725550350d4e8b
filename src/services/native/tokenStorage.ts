import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStorage } from '../tokenStorage';

const SESSION_SERVICE = 'com.cashvane.app.session';
const UNREVOKED_SERVICE = 'com.cashvane.app.session.unrevoked';
const USERNAME = 'session';

/** Rejects while the keychain is unavailable, so that only a missing item means signed out. */
async function readItem(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeItem(service: string, value: string): Promise<void> {
  const result = await setGenericPassword(USERNAME, value, {
    service,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`setGenericPassword did not store ${service}.`);
  }
}

export const nativeTokenStorage: TokenStorage = {
  getToken: () => readItem(SESSION_SERVICE),

  setToken: token => writeItem(SESSION_SERVICE, token),

  async clearToken() {
    await resetGenericPassword({ service: SESSION_SERVICE });
  },

  async getUnrevokedTokens() {
    return JSON.parse((await readItem(UNREVOKED_SERVICE)) ?? '[]');
  },

  setUnrevokedTokens: tokens =>
    writeItem(UNREVOKED_SERVICE, JSON.stringify(tokens)),
};
