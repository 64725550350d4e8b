import type { TokenStorage } from '../../src/services/tokenStorage';

export function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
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
  };
}
