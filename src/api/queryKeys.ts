import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { waitWhileOnline } from './waitWhileOnline';

/** The names that the server sends on /events when data changes. */
export type Resource =
  'profile' | 'accounts' | 'transactions' | 'categories' | 'rules' | 'planning';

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

/**
 * Refetches the mounted queries that depend on `resources` and marks the others stale.
 * Resolves when the refetches end or the app goes offline.
 */
export async function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  function dependsOnResources({ queryKey }: Query): boolean {
    const dependencies = queryKey[1];
    return (
      Array.isArray(dependencies) &&
      resources.some(resource => dependencies.includes(resource))
    );
  }

  // Invalidation reuses a first fetch in flight, whose reply may predate the change.
  await queryClient.cancelQueries({ predicate: dependsOnResources });
  await waitWhileOnline(
    queryClient.invalidateQueries({ predicate: dependsOnResources }),
  );
}
