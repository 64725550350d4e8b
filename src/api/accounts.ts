import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { unwrap } from './client';
import { createQueryKey, invalidateResources } from './queryKeys';
import type { components } from './schema';

export type Account = components['schemas']['AccountSummary'];
export type AccountList = components['schemas']['AccountList'];
export type Connection = components['schemas']['ConnectionSummary'];

const SYNC_POLL_INTERVAL_MS = 5000;

export function isSyncRunning({ status }: Connection): boolean {
  return status === 'linking' || status === 'syncing';
}

export function listConnectedAccounts(accountList: AccountList): Account[] {
  return accountList.connections.flatMap(connection => connection.accounts);
}

export function listAllAccounts(accountList: AccountList): Account[] {
  return [
    ...listConnectedAccounts(accountList),
    ...accountList.imported_accounts,
  ];
}

export function useAccounts() {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('accounts', ['accounts']),
    queryFn: ({ signal }) => unwrap(api.GET('/accounts', { signal })),
    // The end of a sync must show even if its event is lost.
    refetchInterval: ({ state }) =>
      state.data?.connections.some(isSyncRunning)
        ? SYNC_POLL_INTERVAL_MS
        : false,
  });
}

/** Deletes an imported account and its transactions. */
export function useRemoveAccount() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (accountId: string) =>
      api.DELETE('/accounts/{account_id}', {
        params: { path: { account_id: accountId } },
      }),
    onSuccess: () =>
      invalidateResources(queryClient, ['accounts', 'transactions']),
  });
}

/** Merges an imported account into the connected account `targetId`. */
export function useMergeAccount() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (merge: { accountId: string; targetId: string }) =>
      api.POST('/accounts/{account_id}/merge', {
        params: { path: { account_id: merge.accountId } },
        body: { target_account_id: merge.targetId },
      }),
    onSuccess: () =>
      invalidateResources(queryClient, ['accounts', 'transactions']),
  });
}

export function useDismissMergeNotice() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (accountId: string) =>
      api.DELETE('/accounts/{account_id}/merge-notice', {
        params: { path: { account_id: accountId } },
      }),
    onSuccess: () => invalidateResources(queryClient, ['accounts']),
  });
}
