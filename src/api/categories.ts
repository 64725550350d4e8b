import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from './ApiContext';
import { unwrap } from './client';
import { createQueryKey, invalidateResources } from './queryKeys';
import type { components } from './schema';

type Schemas = components['schemas'];
export type Category = Schemas['CategoryResponse'];
export type CategoryKind = Schemas['CategoryKind'];

export const CATEGORY_KINDS = ['expense', 'income'] as const;

const CATEGORIES_QUERY_KEY = createQueryKey('categories', [
  'categories',
  'profile',
]);

export function findCategory(
  categories: readonly Category[] | undefined,
  categoryId: string | null | undefined,
): Category | undefined {
  return categories?.find(category => category.id === categoryId);
}

export function getCachedCategories(
  queryClient: QueryClient,
): Category[] | undefined {
  return queryClient.getQueryData<Category[]>(CATEGORIES_QUERY_KEY);
}

/** Returns every category in display order, archived ones included. */
export function useCategories() {
  const api = useApi();
  return useQuery({
    queryKey: CATEGORIES_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await unwrap(api.GET('/categories', { signal }))).items,
  });
}

/**
 * Returns `query` for a QueryView, with `data` and the categories as its data.
 * It waits for both, so that a categorized row never shows as uncategorized.
 */
export function useQueryWithCategories<Data extends object>(
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'error' | 'isFetching'> & {
    refetch(): Promise<unknown>;
  },
  data: Data | undefined,
) {
  const categoriesQuery = useCategories();
  const categories = categoriesQuery.data;
  return {
    data: useMemo(
      () => data && categories && { ...data, categories },
      [data, categories],
    ),
    dataUpdatedAt: query.dataUpdatedAt,
    error: query.error ?? categoriesQuery.error,
    isFetching: query.isFetching,
    refetch: () => Promise.all([query.refetch(), categoriesQuery.refetch()]),
  };
}

export function useCategoryUsage() {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('categoryUsage', ['transactions', 'categories']),
    queryFn: ({ signal }) => unwrap(api.GET('/categories/usage', { signal })),
  });
}

function useCategoryMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    // A change of categories also changes suggestions and rules.
    onSuccess: () => {
      void invalidateResources(queryClient, [
        'categories',
        'transactions',
        'rules',
      ]);
    },
  });
}

function createParams(categoryId: string) {
  return { path: { category_id: categoryId } };
}

export function useCreateCategory() {
  const api = useApi();
  return useCategoryMutation((body: Schemas['CategoryCreation']) =>
    api.POST('/categories', { body }),
  );
}

export function useUpdateCategory() {
  const api = useApi();
  return useCategoryMutation(
    ({ id, ...body }: Schemas['CategoryUpdate'] & { id: string }) =>
      api.PATCH('/categories/{category_id}', {
        params: createParams(id),
        body,
      }),
  );
}

export function useMergeCategory() {
  const api = useApi();
  return useCategoryMutation((merge: { sourceId: string; targetId: string }) =>
    api.POST('/categories/{category_id}/merge', {
      params: createParams(merge.sourceId),
      body: { target_id: merge.targetId },
    }),
  );
}

export function useDeleteCategory() {
  const api = useApi();
  return useCategoryMutation((id: string) =>
    api.DELETE('/categories/{category_id}', { params: createParams(id) }),
  );
}
