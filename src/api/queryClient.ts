import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './ApiError';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Unmounted screens keep their data for offline use.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      mutations: {
        // Offline, a mutation fails at once instead of running at some later time.
        networkMode: 'always',
        gcTime: 0,
      },
    },
  });
}
