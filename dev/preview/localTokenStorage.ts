import type { TokenStorage } from '../../src/services/tokenStorage';

const TOKEN_KEY = 'preview:token';
const UNREVOKED_KEY = 'preview:unrevokedTokens';

/** Survives a page reload, as the keychain survives an app restart. */
export const localTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  getUnrevokedTokens: async () =>
    JSON.parse(localStorage.getItem(UNREVOKED_KEY) ?? '[]'),
  setUnrevokedTokens: async tokens =>
    localStorage.setItem(UNREVOKED_KEY, JSON.stringify(tokens)),
};
