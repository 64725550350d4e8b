import { onlineManager, useQueryClient } from '@tanstack/react-query';

import { invalidateResources, type Resource } from './queryKeys';

/**
 * Returns a pull-to-refresh handler. Unlike a query's `refetch`, which stays
 * pending while offline, it also resolves when the connection is lost.
 */
export function useRefresh(
  resources: readonly Resource[],
): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    new Promise(resolve => {
      const unsubscribe = onlineManager.subscribe(finishRefresh);
      function finishRefresh() {
        unsubscribe();
        resolve();
      }
      void invalidateResources(queryClient, resources).then(finishRefresh);
    });
}
