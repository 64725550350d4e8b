import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { waitWhileOnline } from './waitWhileOnline';

/** The names that the server sends on /events when data changes. */
export type Resource =
  | 'profile'
  | 'accounts'
  | 'transactions'
  | 'categories'
  | 'rules'
  | 'planning'
  | 'forecast';

/**
 * After a change, the server computes these queries in the background and then sends 'forecast'.
 * They wait for that event until the timeout, because an earlier request would repeat the work.
 */
const FORECAST_QUERY_NAMES: unknown[] = ['forecast', 'recurringItems'];
export const FORECAST_EVENT_TIMEOUT_MS = 1500;

const forecastTimers = new WeakMap<
  QueryClient,
  ReturnType<typeof setTimeout>
>();

/**
 * Builds the key of a query that is refetched when any of `resources` changes.
 * `params` must be JSON-serializable, because the key is persisted.
 */
export function createQueryKey(
  name: string,
  resources: readonly Resource[],
  params?: object,
): QueryKey {
  return params === undefined ? [name, resources] : [name, resources, params];
}

export function hasParams(queryKey: QueryKey): boolean {
  return queryKey[2] !== undefined;
}

function isForecastQuery({ queryKey }: Query): boolean {
  return FORECAST_QUERY_NAMES.includes(queryKey[0]);
}

function dependsOnAny(
  { queryKey }: Query,
  resources: readonly Resource[],
): boolean {
  const dependencies = queryKey[1];
  return (
    Array.isArray(dependencies) &&
    resources.some(resource => dependencies.includes(resource))
  );
}

export function cancelForecastRefetch(queryClient: QueryClient): void {
  clearTimeout(forecastTimers.get(queryClient));
}

/** The timer outlives a 'forecast' event, which can be for an earlier change. */
function deferForecastRefetch(
  queryClient: QueryClient,
  resources: readonly Resource[],
): void {
  const predicate = (query: Query) =>
    isForecastQuery(query) && dependsOnAny(query, resources);
  if (queryClient.getQueryCache().findAll({ predicate }).length === 0) {
    return;
  }
  void queryClient.invalidateQueries({ predicate, refetchType: 'none' });
  cancelForecastRefetch(queryClient);
  forecastTimers.set(
    queryClient,
    setTimeout(
      () => invalidateResources(queryClient, ['forecast']),
      FORECAST_EVENT_TIMEOUT_MS,
    ),
  );
}

/**
 * Refetches the mounted queries that depend on `resources` and marks the others stale.
 * Resolves when the refetches end or the app goes offline.
 */
export async function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  const includesForecast = resources.includes('forecast');
  if (!includesForecast) {
    deferForecastRefetch(queryClient, resources);
  }
  const predicate = (query: Query) =>
    isForecastQuery(query) ? includesForecast : dependsOnAny(query, resources);

  // Invalidation reuses a first fetch in flight, whose reply may predate the change.
  await queryClient.cancelQueries({ predicate });
  await waitWhileOnline(queryClient.invalidateQueries({ predicate }));
}
