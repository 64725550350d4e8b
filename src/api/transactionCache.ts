/** Reads and updates every cached query that holds transaction rows. */

import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

import type { Edit } from '../state/editQueueSlice';
import {
  applyEdits,
  applyEditsToReview,
  type ReviewSnapshot,
  type RowSnapshot,
} from './editOverlay';
import { createQueryKey } from './queryKeys';
import { REVIEW_QUERY_KEY } from './review';

export interface PageSnapshot extends RowSnapshot {
  nextCursor: string | null;
}

export type ListSnapshot = InfiniteData<PageSnapshot, string | null>;

const ROW_RESOURCES = ['transactions', 'categories', 'rules'] as const;

export function createListQueryKey(filters?: object): QueryKey {
  return createQueryKey('transactions', ROW_RESOURCES, filters);
}

export function createDetailQueryKey(params?: { id: string }): QueryKey {
  return createQueryKey('transaction', ROW_RESOURCES, params);
}

/** Returns the cached queries whose key starts with `keyPrefix`. */
function listCachedQueries<Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: keyPrefix })
    .flatMap(({ queryKey, state }) => {
      const data = queryClient.getQueryData<Data>(queryKey);
      return data ? [{ queryKey, data, updatedAt: state.dataUpdatedAt }] : [];
    });
}

/** Returns the most recently fetched copy of a row from the lists and the Review queue. */
export function findCachedRow(
  queryClient: QueryClient,
  transactionId: string,
): { snapshot: RowSnapshot; updatedAt: number } | undefined {
  const pages = listCachedQueries<ListSnapshot>(
    queryClient,
    createListQueryKey(),
  ).flatMap(({ data, updatedAt }) =>
    data.pages.map(page => ({ data: page, updatedAt })),
  );
  return [
    ...pages,
    ...listCachedQueries<ReviewSnapshot>(queryClient, REVIEW_QUERY_KEY),
  ]
    .map(({ data: { items, editedThrough }, updatedAt }) => ({
      snapshot: {
        items: items.filter(row => row.id === transactionId),
        editedThrough,
      },
      updatedAt,
    }))
    .filter(({ snapshot }) => snapshot.items.length > 0)
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/** Writes `edits` into the cached rows, keeping each query's update time. */
export function mergeEditsIntoCache(
  queryClient: QueryClient,
  edits: readonly Edit[],
): void {
  function updateQueries<Data>(
    keyPrefix: QueryKey,
    updateData: (data: Data) => Data,
  ): void {
    const queries = listCachedQueries<Data>(queryClient, keyPrefix);
    for (const { queryKey, data, updatedAt } of queries) {
      queryClient.setQueryData(queryKey, updateData(data), { updatedAt });
    }
  }

  updateQueries<ListSnapshot>(createListQueryKey(), list => ({
    ...list,
    pages: list.pages.map(page => applyEdits(page, edits)),
  }));
  updateQueries<RowSnapshot>(createDetailQueryKey(), snapshot =>
    applyEdits(snapshot, edits),
  );
  updateQueries<ReviewSnapshot>(REVIEW_QUERY_KEY, snapshot =>
    applyEditsToReview(snapshot, edits),
  );
}
