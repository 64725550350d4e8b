import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { invalidateResources } from './queryKeys';
import { useRefresh } from './useRefresh';

/** Returns a pull-to-refresh handler that starts a sync of every bank, then refetches. */
export function useBankRefresh(): () => Promise<void> {
  const api = useApi();
  const refetchResources = useRefresh(['accounts', 'transactions', 'forecast']);
  return async () => {
    await api.POST('/connections/refresh');
    await refetchResources();
  };
}

export function useRefreshConnection() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (connectionId: string) =>
      api.POST('/connections/{connection_id}/refresh', {
        params: { path: { connection_id: connectionId } },
      }),
    onSuccess: () => invalidateResources(queryClient, ['accounts']),
  });
}

/** Deletes a connection with its accounts and transactions. */
export function useRemoveConnection() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (connectionId: string) =>
      api.DELETE('/connections/{connection_id}', {
        params: { path: { connection_id: connectionId } },
      }),
    onSuccess: () =>
      invalidateResources(queryClient, ['accounts', 'transactions']),
  });
}
