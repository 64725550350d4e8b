import { useQuery } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { unwrap } from './client';
import { createQueryKey } from './queryKeys';
import type { components } from './schema';

export type CreditCard = components['schemas']['CreditCard'];
export type CreditCardsReport = components['schemas']['CreditCardsReport'];

export function useCreditCards() {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('creditCards', [
      'accounts',
      'transactions',
      'categories',
      'profile',
    ]),
    queryFn: ({ signal }) => unwrap(api.GET('/credit-cards', { signal })),
  });
}
