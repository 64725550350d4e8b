import { useQuery } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { unwrap } from './client';
import { createQueryKey } from './queryKeys';

/** The currencies that have exchange rates. */
export function useCurrencies() {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('currencies', []),
    queryFn: ({ signal }) => unwrap(api.GET('/currencies', { signal })),
  });
}
