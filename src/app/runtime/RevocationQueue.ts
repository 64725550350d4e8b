import { getErrorCode } from '../../api/ApiError';
import type { ApiClient } from '../../api/client';
import type { TokenStorage } from '../../services/tokenStorage';

/**
 * Holds the token of each ended session until the server has revoked it.
 * No method rejects: a keychain failure must not block sign-out or launch.
 */
export class RevocationQueue {
  private tokens: string[] = [];

  constructor(
    private readonly api: ApiClient,
    private readonly tokenStorage: TokenStorage,
  ) {}

  async restoreTokens(): Promise<void> {
    this.tokens = await this.tokenStorage.getUnrevokedTokens().catch(() => []);
  }

  /** Resolves once `token` is stored, without waiting for the server. */
  async addToken(token: string): Promise<void> {
    await this.storeTokens([...this.tokens, token]);
    void this.revokeToken(token);
  }

  async revokeTokens(): Promise<void> {
    await Promise.all(this.tokens.map(token => this.revokeToken(token)));
  }

  private async revokeToken(token: string): Promise<void> {
    const headers = { Authorization: `Bearer ${token}` };
    const isRevoked = await this.api.POST('/auth/sign-out', { headers }).then(
      () => true,
      error => getErrorCode(error) === 'unauthenticated',
    );
    if (isRevoked) {
      await this.storeTokens(this.tokens.filter(other => other !== token));
    }
  }

  private async storeTokens(tokens: string[]): Promise<void> {
    this.tokens = tokens;
    await this.tokenStorage.setUnrevokedTokens(tokens).catch(() => {});
  }
}
