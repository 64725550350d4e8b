import { useQueryClient } from '@tanstack/react-query';

import { invalidateResources, type Resource } from './queryKeys';

/** Returns a pull-to-refresh handler. */
export function useRefresh(
  resources: readonly Resource[],
): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateResources(queryClient, resources);
}
