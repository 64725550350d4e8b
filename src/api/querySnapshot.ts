import type {
  InfiniteData,
  Query,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

import { hasParams } from './queryKeys';

/**
 * Android cannot read a stored value over 2 MB. After UTF-8 encoding and
 * redux-persist's two levels of JSON escaping, a character takes up to 4 bytes.
 */
export const MAX_SNAPSHOT_LENGTH = 450_000;
export const MAX_SNAPSHOT_QUERY_COUNT = 100;
export const MAX_SNAPSHOT_PAGE_COUNT = 3;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function truncatePages<Page, PageParam>(
  { pages, pageParams }: InfiniteData<Page, PageParam>,
  pageCount: number,
): InfiniteData<Page, PageParam> {
  return {
    pages: pages.slice(0, pageCount),
    pageParams: pageParams.slice(0, pageCount),
  };
}

function serializeQuery({ queryKey, state }: Query): string {
  const storedQuery: StoredQuery = {
    queryKey,
    data: isInfiniteData(state.data)
      ? truncatePages(state.data, MAX_SNAPSHOT_PAGE_COUNT)
      : state.data,
    updatedAt: state.dataUpdatedAt,
  };
  return JSON.stringify(storedQuery);
}

/** Orders queries without params first, so that searches never evict a screen's main data. */
function compareByPriority(first: Query, second: Query): number {
  return (
    Number(hasParams(first.queryKey)) - Number(hasParams(second.queryKey)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Serializes the highest-priority queries that fit within the limits. */
export function createQuerySnapshot(queryClient: QueryClient): string[] {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: query => query.state.data !== undefined })
    .sort(compareByPriority)
    .slice(0, MAX_SNAPSHOT_QUERY_COUNT);

  const snapshot: string[] = [];
  let remainingLength = MAX_SNAPSHOT_LENGTH;
  for (const query of queries) {
    const entry = serializeQuery(query);
    if (entry.length <= remainingLength) {
      snapshot.push(entry);
      remainingLength -= entry.length;
    }
  }
  return snapshot;
}

/** Loads `snapshot` as stale data: it draws at once and is refetched when mounted. */
export function restoreQuerySnapshot(
  queryClient: QueryClient,
  snapshot: readonly string[],
): void {
  for (const entry of snapshot) {
    const { queryKey, data, updatedAt }: StoredQuery = JSON.parse(entry);
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  void queryClient.invalidateQueries({ refetchType: 'none' });
}
