import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { unwrap } from './client';
import {
  FORECAST_QUERY_NAME,
  RECURRING_ITEMS_QUERY_NAME,
} from './forecastRefetch';
import {
  createQueryKey,
  invalidateResources,
  type Resource,
} from './queryKeys';
import type { components } from './schema';

export type ForecastReport = components['schemas']['ForecastReport'];
export type CashProjection = components['schemas']['CashProjection'];
export type UpcomingItem = components['schemas']['UpcomingItem'];
export type RecurringItemsReport =
  components['schemas']['RecurringItemsReport'];
export type RecurringItem = components['schemas']['RecurringItemResponse'];

const FORECAST_RESOURCES: readonly Resource[] = [
  'accounts',
  'transactions',
  'profile',
  'planning',
];

const RECURRING_ITEMS_QUERY_KEY = createQueryKey(
  RECURRING_ITEMS_QUERY_NAME,
  FORECAST_RESOURCES,
);

export function useForecast() {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey(FORECAST_QUERY_NAME, FORECAST_RESOURCES),
    queryFn: ({ signal }) => unwrap(api.GET('/forecast', { signal })),
  });
}

export function useRecurringItems() {
  const api = useApi();
  return useQuery({
    queryKey: RECURRING_ITEMS_QUERY_KEY,
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/recurring-items', {
          params: { query: { include_long_intervals: true } },
          signal,
        }),
      ),
  });
}

interface DismissalChange {
  key: string;
  isDismissed: boolean;
}

export function useSetDismissal() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ key, isDismissed }: DismissalChange) => {
      const path = '/recurring-items/{item_key}/dismissal';
      const options = { params: { path: { item_key: key } } };
      return unwrap(
        isDismissed ? api.PUT(path, options) : api.DELETE(path, options),
      );
    },
    onSuccess: (_, { key, isDismissed }) => {
      queryClient.setQueryData<RecurringItemsReport>(
        RECURRING_ITEMS_QUERY_KEY,
        report =>
          report && {
            ...report,
            items: report.items.map(item =>
              item.key === key ? { ...item, is_dismissed: isDismissed } : item,
            ),
          },
      );
    },
    onSettled: () => {
      void invalidateResources(queryClient, ['planning']);
    },
  });
}
