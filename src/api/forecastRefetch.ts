/**
 * After a change, the server computes the forecast in the background and then sends a 'forecast'
 * event. The forecast's queries wait for it, because an earlier request would repeat that work.
 */
import type { Query, QueryClient } from '@tanstack/react-query';

export const FORECAST_QUERY_NAME = 'forecast';
export const RECURRING_ITEMS_QUERY_NAME = 'recurringItems';
export const FORECAST_EVENT_TIMEOUT_MS = 1500;

const timers = new WeakMap<QueryClient, ReturnType<typeof setTimeout>>();

export function isForecastQuery({ queryKey: [name] }: Query): boolean {
  return name === FORECAST_QUERY_NAME || name === RECURRING_ITEMS_QUERY_NAME;
}

/** After the timeout, refetches the mounted forecast queries that are still invalidated. */
export function scheduleForecastRefetch(queryClient: QueryClient): void {
  function refetchForecast(): void {
    timers.delete(queryClient);
    void queryClient.refetchQueries(
      {
        type: 'active',
        predicate: query => isForecastQuery(query) && query.state.isInvalidated,
      },
      { cancelRefetch: false },
    );
  }

  // Restarting the timer would let a series of changes postpone the refetch indefinitely.
  if (!timers.has(queryClient)) {
    timers.set(
      queryClient,
      setTimeout(refetchForecast, FORECAST_EVENT_TIMEOUT_MS),
    );
  }
}

export function cancelForecastRefetch(queryClient: QueryClient): void {
  clearTimeout(timers.get(queryClient));
  timers.delete(queryClient);
}
