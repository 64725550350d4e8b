/** Secure storage for session tokens. Methods reject if storage fails. */
export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
  /** The tokens of ended sessions that the server has yet to revoke. */
  getUnrevokedTokens(): Promise<string[]>;
  setUnrevokedTokens(tokens: string[]): Promise<void>;
}
