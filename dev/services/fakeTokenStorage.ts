import type { TokenStorage } from '../../src/services/tokenStorage';

export function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  let unrevokedTokens: string[] = [];
  return {
    async getToken() {
      return storedToken;
    },
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
    async getUnrevokedTokens() {
      return unrevokedTokens;
    },
    async setUnrevokedTokens(tokens) {
      unrevokedTokens = tokens;
    },
  };
}
