import type { QueryClient } from '@tanstack/react-query';
import type { Persistor } from 'redux-persist';

import { unwrap, type ApiClient } from '../../api/client';
import { PROFILE_QUERY_KEY } from '../../api/profile';
import type { Biometrics } from '../../services/biometrics';
import type { FileCache } from '../../services/fileCache';
import type { TokenStorage } from '../../services/tokenStorage';
import {
  sessionExpired,
  sessionRestored,
  signedIn,
  userDataCleared,
} from '../../state/sessionSlice';
import type { AppStore } from '../../state/store';
import type { RevocationQueue } from './RevocationQueue';

interface SessionDependencies {
  api: ApiClient;
  biometrics: Biometrics;
  fileCache: FileCache;
  persistor: Persistor;
  queryClient: QueryClient;
  revocations: RevocationQueue;
  store: AppStore;
  tokenStorage: TokenStorage;
}

function ignoreError(): void {}

/** Owns the session token, which is kept out of Redux so that it is never persisted there. */
export class SessionManager {
  private token: string | null = null;

  constructor(private readonly dependencies: SessionDependencies) {}

  getToken(): string | null {
    return this.token;
  }

  async restoreSession(): Promise<void> {
    const { store, tokenStorage } = this.dependencies;
    if (store.getState().session.userId === null) {
      // The keychain outlives a reset of the app's storage and, on iOS, a reinstall.
      await this.revokeToken(await tokenStorage.getToken().catch(() => null));
      await this.clearKeychain();
    } else {
      this.token = await tokenStorage.getToken();
    }
    store.dispatch(sessionRestored({ isSignedIn: this.token !== null }));
  }

  /** Exchanges an emailed code for a session. Another user's data is cleared first. */
  signIn = async (credentials: {
    email: string;
    code: string;
  }): Promise<void> => {
    const { api, persistor, queryClient, store, tokenStorage } =
      this.dependencies;
    const {
      token,
      user_id: userId,
      profile,
    } = await unwrap(api.POST('/auth/verify', { body: credentials }));

    if (store.getState().session.userId !== userId) {
      await this.clearUserData();
    }
    await tokenStorage.setToken(token);
    this.token = token;
    queryClient.clear();
    queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
    store.dispatch(
      signedIn({
        userId,
        isOnboarded: profile !== null,
        isLockEnabled: profile?.lock_enabled ?? false,
      }),
    );
    await persistor.flush();
  };

  /** Clears this phone at once. Offline, the token is revoked after the next reconnection. */
  signOut = async (): Promise<void> => {
    await Promise.all([this.revokeToken(this.token), this.clearUserData()]);
  };

  /** Rejects, and clears nothing, unless the server deleted the account. */
  deleteAccount = async (): Promise<void> => {
    await this.dependencies.api.DELETE('/account');
    await this.clearUserData();
  };

  /** Returns to sign-in and keeps unsent edits for the same user. */
  endSession = async (): Promise<void> => {
    await Promise.all([this.revokeToken(this.token), this.expireSession()]);
  };

  /** Handles the server's refusal of the current token. */
  expireSession(): Promise<void> {
    return this.discardToken(sessionExpired());
  }

  private async revokeToken(token: string | null): Promise<void> {
    if (token !== null) {
      await this.dependencies.revocations.addToken(token);
    }
  }

  private async clearUserData(): Promise<void> {
    await Promise.all([
      this.discardToken(userDataCleared()),
      // Files that remain are deleted at the next sign-in, which clears user data too.
      this.dependencies.fileCache.deleteFiles().catch(ignoreError),
    ]);
  }

  private async discardToken(
    action: ReturnType<typeof sessionExpired | typeof userDataCleared>,
  ): Promise<void> {
    const { persistor, queryClient, store } = this.dependencies;
    this.token = null;
    store.dispatch(action);
    queryClient.clear();
    // A token left in storage is cleared, or refused by the server, at the next launch.
    await Promise.all([persistor.flush(), this.clearKeychain()]);
  }

  /** The lock's credentials go with the token: each sign-in sets the lock up again. */
  private async clearKeychain(): Promise<void> {
    const { biometrics, tokenStorage } = this.dependencies;
    await tokenStorage.clearToken().catch(ignoreError);
    await biometrics.deleteCredentials().catch(ignoreError);
  }
}
