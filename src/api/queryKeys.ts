import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { isForecastQuery, scheduleForecastRefetch } from './forecastRefetch';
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

/**
 * Refetches the mounted queries that depend on `resources` and marks the others stale.
 * A forecast that is already shown waits for the 'forecast' resource; see forecastRefetch.ts.
 * Resolves when the refetches end or the app goes offline.
 */
export async function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  const isForecastReady = resources.includes('forecast');
  const isAffected = (query: Query) =>
    dependsOnAny(query, resources) ||
    (isForecastReady && isForecastQuery(query));
  const isDeferred = (query: Query) =>
    !isForecastReady &&
    isForecastQuery(query) &&
    query.state.data !== undefined;

  // Invalidation reuses a first fetch in flight, whose reply may predate the change.
  await queryClient.cancelQueries({ predicate: isAffected });
  void queryClient.invalidateQueries({
    predicate: isAffected,
    refetchType: 'none',
  });
  const mountedQueries = queryClient
    .getQueryCache()
    .findAll({ type: 'active', predicate: isAffected });
  if (mountedQueries.some(isDeferred)) {
    scheduleForecastRefetch(queryClient);
  }
  await waitWhileOnline(
    queryClient.refetchQueries({
      type: 'active',
      predicate: query => isAffected(query) && !isDeferred(query),
    }),
  );
}
