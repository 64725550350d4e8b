import { openEventStream } from '../../api/eventStream';
import { cancelForecastRefetch } from '../../api/forecastRefetch';
import { invalidateResources } from '../../api/queryKeys';
import type { Stop } from '../../state/observeStore';
import type { Runtime } from './createRuntime';

/** Refetches the queries whose resources the server reports as changed. */
export function startLiveUpdates({
  api,
  config,
  queryClient,
  session,
}: Runtime): Stop {
  const token = session.getToken();
  if (token === null) {
    throw new Error('startLiveUpdates requires a session token.');
  }
  const closeEventStream = openEventStream({
    apiUrl: config.apiUrl,
    token,
    onResourcesChanged: resources =>
      invalidateResources(queryClient, resources),
    // The client's own handlers detect an ended session or an unreachable server.
    onDisconnected: () => api.GET('/profile').catch(() => {}),
  });
  return () => {
    closeEventStream();
    // The forecast stays stale, so it is refetched on returning to the foreground or online.
    cancelForecastRefetch(queryClient);
  };
}
