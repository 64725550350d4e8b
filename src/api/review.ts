import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  selectEdits,
  selectLastEditTime,
  selectSentThrough,
} from '../state/editQueueSlice';
import { useAppSelector, useAppStore } from '../state/hooks';
import type { AppStore } from '../state/store';
import { useApi } from './ApiContext';
import { useQueryWithCategories } from './categories';
import { unwrap, type ApiClient } from './client';
import { applyEditsToReview, type ReviewSnapshot } from './editOverlay';
import { createQueryKey } from './queryKeys';

export const REVIEW_QUERY_KEY = createQueryKey('review', [
  'transactions',
  'categories',
  'rules',
]);

async function fetchReviewSnapshot(
  api: ApiClient,
  store: AppStore,
  { client, signal }: { client: QueryClient; signal: AbortSignal },
): Promise<ReviewSnapshot> {
  const editedThrough = selectSentThrough(store.getState());
  const reply = await unwrap(api.GET('/review', { signal }));
  const countedThrough = selectLastEditTime(store.getState());
  const cachedSnapshot = client.getQueryData<ReviewSnapshot>(REVIEW_QUERY_KEY);
  // The count of a reply that overlapped an unsent edit may or may not include
  // it. The cached count stays exact, and an empty edit queue triggers a refetch.
  if (cachedSnapshot && countedThrough > editedThrough) {
    return cachedSnapshot;
  }
  return {
    items: reply.items,
    unreviewedCount: reply.unreviewed_count,
    confidentIds: reply.confident_ids,
    editedThrough,
    countedThrough,
  };
}

/** Returns the Review queue with the owner's edits applied, and the categories. */
export function useReviewQueue() {
  const api = useApi();
  const store = useAppStore();
  const edits = useAppSelector(selectEdits);
  const query = useQuery({
    queryKey: REVIEW_QUERY_KEY,
    queryFn: context => fetchReviewSnapshot(api, store, context),
  });
  const queue = useMemo(
    () => query.data && applyEditsToReview(query.data, edits),
    [query.data, edits],
  );
  return useQueryWithCategories(query, queue);
}
