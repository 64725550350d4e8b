import type { QueryClient } from '@tanstack/react-query';
import { persistStore, type Persistor } from 'redux-persist';

import { createApiClient, type ApiClient } from '../../api/client';
import { createQueryClient } from '../../api/queryClient';
import type { Services } from '../../services/types';
import { connectionFailed } from '../../state/connectivitySlice';
import { createStore, type AppStore } from '../../state/store';
import type { AppConfig } from '../config';
import { restoreQueryCache } from './queryPersistence';
import { RevocationQueue } from './RevocationQueue';
import { SessionManager } from './SessionManager';

/** The long-lived objects behind the UI, created once per launch. */
export interface Runtime {
  api: ApiClient;
  config: AppConfig;
  persistor: Persistor;
  queryClient: QueryClient;
  revocations: RevocationQueue;
  session: SessionManager;
  store: AppStore;
}

async function rehydrateStore(store: AppStore): Promise<Persistor> {
  const persistor = await new Promise<Persistor>(resolve => {
    const pendingPersistor = persistStore(store, null, () =>
      resolve(pendingPersistor),
    );
  });
  if (store.getState().storage.hasReadFailed) {
    // Rehydration schedules writes, which must not land after a reset of storage.
    await persistor.flush();
    throw new Error('A persisted slice could not be read.');
  }
  return persistor;
}

/**
 * Restores the stored state, session and cache, without waiting for the server.
 * Rejects if storage cannot be read: starting from defaults would turn the
 * lock off and drop unsent edits.
 */
export async function createRuntime(
  services: Services,
  config: AppConfig,
): Promise<Runtime> {
  const store = createStore();
  const persistor = await rehydrateStore(store);
  const queryClient = createQueryClient();
  const api = createApiClient({
    apiUrl: config.apiUrl,
    getToken: () => session.getToken(),
    onUnauthorized: () => session.expireSession(),
    onConnectionError: () => store.dispatch(connectionFailed()),
  });
  const revocations = new RevocationQueue(api, services.tokenStorage);
  const session: SessionManager = new SessionManager({
    api,
    biometrics: services.biometrics,
    fileCache: services.fileCache,
    persistor,
    queryClient,
    revocations,
    store,
    tokenStorage: services.tokenStorage,
  });
  await revocations.restoreTokens();
  await session.restoreSession();
  restoreQueryCache(store, queryClient);
  return { api, config, persistor, queryClient, revocations, session, store };
}
