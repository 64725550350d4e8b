import { onlineManager } from '@tanstack/react-query';

/**
 * Settles as `refetch` does, or resolves with undefined once the app goes offline.
 * React Query pauses a refetch for as long as the app is offline.
 */
export function waitWhileOnline<Result>(
  refetch: Promise<Result>,
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const unsubscribe = onlineManager.subscribe(isOnline => {
      if (!isOnline) {
        resolve(undefined);
      }
    });
    refetch.then(resolve, reject).finally(unsubscribe);
  });
}
