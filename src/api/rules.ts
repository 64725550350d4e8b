import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { useQueryWithCategories } from './categories';
import { unwrap } from './client';
import { createQueryKey, invalidateResources } from './queryKeys';
import type { components } from './schema';

export type Rule = components['schemas']['RuleResponse'];

export function useRules() {
  const api = useApi();
  const query = useQuery({
    queryKey: createQueryKey('rules', ['rules']),
    queryFn: ({ signal }) => unwrap(api.GET('/rules', { signal })),
  });
  return useQueryWithCategories(query, query.data);
}

function useRuleMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: () => {
      void invalidateResources(queryClient, ['rules', 'transactions']);
    },
  });
}

export function useUpdateRule() {
  const api = useApi();
  return useRuleMutation((update: { id: string; categoryId: string }) =>
    api.PATCH('/rules/{rule_id}', {
      params: { path: { rule_id: update.id } },
      body: { category_id: update.categoryId },
    }),
  );
}

export function useDeleteRule() {
  const api = useApi();
  return useRuleMutation((id: string) =>
    api.DELETE('/rules/{rule_id}', { params: { path: { rule_id: id } } }),
  );
}
