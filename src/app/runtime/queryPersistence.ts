import type { QueryClient } from '@tanstack/react-query';

import {
  createQuerySnapshot,
  restoreQuerySnapshot,
} from '../../api/querySnapshot';
import { selectIsForeground } from '../../state/connectivitySlice';
import { observeStore, type Stop } from '../../state/observeStore';
import { queryCacheSaved } from '../../state/queryCacheSlice';
import type { AppStore } from '../../state/store';
import type { Runtime } from './createRuntime';

const SAVE_DELAY_MS = 1_000;

/** Restores the cache only for the signed-in user who stored it. */
export function restoreQueryCache(
  store: AppStore,
  queryClient: QueryClient,
): void {
  const { queryCache, session } = store.getState();
  if (session.status === 'signedIn' && queryCache.userId === session.userId) {
    restoreQuerySnapshot(queryClient, queryCache.snapshot);
  }
}

/** Saves the cache shortly after it changes, and at once when the app leaves the foreground. */
export function startQueryPersistence({
  persistor,
  queryClient,
  store,
}: Runtime): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveQueryCache(): void {
    clearTimeout(timer);
    timer = undefined;
    store.dispatch(
      queryCacheSaved({
        userId: store.getState().session.userId,
        snapshot: createQuerySnapshot(queryClient),
      }),
    );
  }

  const stopCacheSubscription = queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'removed' ||
      (event.type === 'updated' && event.action.type === 'success')
    ) {
      timer ??= setTimeout(saveQueryCache, SAVE_DELAY_MS);
    }
  });
  const stopForegroundObserver = observeStore(
    store,
    selectIsForeground,
    isForeground => {
      if (!isForeground) {
        saveQueryCache();
        void persistor.flush();
      }
    },
  );

  return () => {
    clearTimeout(timer);
    stopCacheSubscription();
    stopForegroundObserver();
  };
}
