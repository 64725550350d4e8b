import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { TransactionFilters } from '../app/navigation/types';
import {
  editQueued,
  selectEdits,
  selectSentThrough,
  type EditRequest,
} from '../state/editQueueSlice';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
  useIsOnline,
} from '../state/hooks';
import { useApi } from './ApiContext';
import { useQueryWithCategories } from './categories';
import { unwrap } from './client';
import {
  applyEdits,
  needsReview,
  type RowSnapshot,
  type Transaction,
} from './editOverlay';
import { truncatePages } from './querySnapshot';
import {
  createDetailQueryKey,
  createListQueryKey,
  findCachedRow,
  type ListSnapshot,
  type PageSnapshot,
} from './transactionCache';

/** A refetch requests every loaded page, so a longer list is not refetched. */
export const MAX_REFETCH_PAGE_COUNT = 5;

/** Returns a function that adds an edit to the persisted queue. It never waits for the server. */
export function useQueueEdit(): (request: EditRequest) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    request => {
      dispatch(editQueued(request));
    },
    [dispatch],
  );
}

/** Checks the filters that an edit can make a listed row stop matching. */
function matchesEditableFilters(
  row: Transaction,
  { category, uncategorized, flow, review, one_time }: TransactionFilters,
): boolean {
  return (
    (!category || row.category_id === category) &&
    (!uncategorized || row.category_id === null) &&
    (!(category || uncategorized || flow) || !row.is_transfer) &&
    (!review || needsReview(row) === (review === 'unreviewed')) &&
    (one_time ?? row.is_one_time) === row.is_one_time
  );
}

function hasTooManyPages(list: { pages: unknown[] } | undefined): boolean {
  return list !== undefined && list.pages.length > MAX_REFETCH_PAGE_COUNT;
}

export function hasFilters(filters: TransactionFilters): boolean {
  return Object.values(filters).some(value => value !== undefined);
}

function usePages(filters: TransactionFilters, isNearTop: boolean) {
  const api = useApi();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const queryKey = useMemo(
    () => createListQueryKey(hasFilters(filters) ? filters : undefined),
    [filters],
  );
  const query = useInfiniteQuery({
    queryKey,
    initialPageParam: null as string | null,
    async queryFn({ pageParam, signal }): Promise<PageSnapshot> {
      const editedThrough = selectSentThrough(store.getState());
      const params = { query: { ...filters, cursor: pageParam } };
      const page = await unwrap(api.GET('/transactions', { params, signal }));
      return { items: page.items, nextCursor: page.next_cursor, editedThrough };
    },
    getNextPageParam: page => page.nextCursor,
    enabled: ({ state }) => !hasTooManyPages(state.data),
    placeholderData: isOnline ? keepPreviousData : undefined,
  });

  const shouldTrim = isNearTop && isOnline && hasTooManyPages(query.data);
  useEffect(() => {
    if (shouldTrim) {
      queryClient.setQueryData<ListSnapshot>(
        queryKey,
        list => list && truncatePages(list, MAX_REFETCH_PAGE_COUNT),
      );
      void queryClient.invalidateQueries({ queryKey, exact: true });
    }
  }, [queryClient, queryKey, shouldTrim]);

  return query;
}

/**
 * Returns the rows that match `filters`, with the owner's edits applied.
 * While `isNearTop` is true, a list too long to refetch is trimmed and refetched.
 */
export function useTransactionList(
  filters: TransactionFilters,
  isNearTop: boolean,
) {
  const edits = useAppSelector(selectEdits);
  const query = usePages(filters, isNearTop);
  const { fetchNextPage, fetchStatus, isError, isPlaceholderData } = query;
  const pages = query.data?.pages;
  const nextCursor = pages?.at(-1)?.nextCursor ?? null;

  // The request is state, so that it outlasts a refetch or a cancellation.
  const [requestedCursor, setRequestedCursor] = useState<string | null>(null);
  const shouldFetchNextPage =
    nextCursor !== null &&
    nextCursor === requestedCursor &&
    fetchStatus === 'idle' &&
    !isError;
  // It has no dependencies, because a fetch can start and be cancelled between two renders.
  useEffect(() => {
    if (shouldFetchNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  });

  const list = useMemo(() => {
    const rows = pages?.flatMap(page => applyEdits(page, edits).items);
    return (
      rows && {
        // A row whose date changed between two requests is in two pages.
        rows: [...new Map(rows.map(row => [row.id, row])).values()].filter(
          row => isPlaceholderData || matchesEditableFilters(row, filters),
        ),
      }
    );
  }, [pages, edits, filters, isPlaceholderData]);

  return {
    ...useQueryWithCategories(
      {
        dataUpdatedAt: query.dataUpdatedAt,
        error: query.error,
        isFetching: query.isFetching,
        refetch: query.isFetchNextPageError ? fetchNextPage : query.refetch,
      },
      list,
    ),
    isPlaceholderData,
    hasNextPage: nextCursor !== null,
    requestNextPage: () => setRequestedCursor(nextCursor),
  };
}

/** Returns one row with the owner's edits applied, at once if any cached list has it. */
export function useTransaction(id: string) {
  const api = useApi();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const edits = useAppSelector(selectEdits);
  const cachedRow = useMemo(
    () => findCachedRow(queryClient, id),
    [queryClient, id],
  );
  const query = useQuery({
    queryKey: createDetailQueryKey({ id }),
    async queryFn({ signal }): Promise<RowSnapshot> {
      const editedThrough = selectSentThrough(store.getState());
      const row = await unwrap(
        api.GET('/transactions/{transaction_id}', {
          params: { path: { transaction_id: id } },
          signal,
        }),
      );
      return { items: [row], editedThrough };
    },
    initialData: cachedRow?.snapshot,
    initialDataUpdatedAt: cachedRow?.updatedAt,
    staleTime: 0,
    // A copy kept after the screen closes would become older than the lists' copy.
    gcTime: 0,
  });
  const detail = useMemo(() => {
    const transaction = query.data && applyEdits(query.data, edits).items[0];
    return transaction && { transaction };
  }, [query.data, edits]);
  return useQueryWithCategories(query, detail);
}
