const INITIAL_DELAY_MS = 1_000;
export const MAX_BACKOFF_DELAY_MS = 15_000;

/** Returns an exponential delay with jitter, so that clients do not retry together. */
export function getBackoffDelay(failureCount: number): number {
  const delay = Math.min(
    INITIAL_DELAY_MS * 2 ** failureCount,
    MAX_BACKOFF_DELAY_MS,
  );
  return delay * (0.5 + Math.random() / 2);
}
