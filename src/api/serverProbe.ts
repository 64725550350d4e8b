import { isConnectionError } from './ApiError';
import { getBackoffDelay } from './backoff';
import type { ApiClient } from './client';

/** Requests /health until the server replies. Returns a function that stops probing. */
export function startServerProbe(
  api: ApiClient,
  onResult: (isReachable: boolean) => void,
): () => void {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function probeServer(failureCount: number): Promise<void> {
    const isReachable = await api
      .GET('/health', { signal: controller.signal })
      .then(
        () => true,
        error => !isConnectionError(error),
      );
    if (controller.signal.aborted) {
      return;
    }
    if (!isReachable) {
      timer = setTimeout(
        () => probeServer(failureCount + 1),
        getBackoffDelay(failureCount),
      );
    }
    onResult(isReachable);
  }

  void probeServer(0);
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}
