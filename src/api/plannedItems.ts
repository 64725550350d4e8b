import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { useApi } from './ApiContext';
import { unwrap } from './client';
import { invalidateResources } from './queryKeys';
import type { components } from './schema';

export type PlannedItem = components['schemas']['PlannedItemResponse'];
export type PlannedItemInput = components['schemas']['PlannedItemInput'];

/**
 * Updates the item `itemId`, or creates an item without it. The client id
 * changes only after a success, so a retry after a lost reply adds no duplicate.
 */
export function useSavePlannedItem(itemId: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  const clientId = useRef(createUuid());
  return useMutation({
    mutationFn: (body: PlannedItemInput) =>
      unwrap(
        itemId === undefined
          ? api.POST('/planned-items', {
              body: { ...body, client_id: clientId.current },
            })
          : api.PUT('/planned-items/{item_id}', {
              params: { path: { item_id: itemId } },
              body,
            }),
      ),
    onSuccess: () => {
      clientId.current = createUuid();
      void invalidateResources(queryClient, ['planning']);
    },
  });
}

export function useDeletePlannedItem() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (itemId: string) =>
      unwrap(
        api.DELETE('/planned-items/{item_id}', {
          params: { path: { item_id: itemId } },
        }),
      ),
    onSuccess: () => {
      void invalidateResources(queryClient, ['planning']);
    },
  });
}
