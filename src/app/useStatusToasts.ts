import { useEffect } from 'react';

import { showToast } from '../components';
import { useAppSelector } from '../state/hooks';

/** Tells the user about events that no screen caused. */
export function useStatusToasts(): void {
  const hasSessionExpired = useAppSelector(
    ({ session }) => session.status === 'signedOut' && session.userId !== null,
  );
  const hasWriteFailed = useAppSelector(state => state.storage.hasWriteFailed);

  useEffect(() => {
    if (hasSessionExpired) {
      showToast({ tone: 'info', message: t => t('common.sessionExpired') });
    }
  }, [hasSessionExpired]);

  useEffect(() => {
    if (hasWriteFailed) {
      showToast({
        tone: 'error',
        message: t => t('common.storageWriteFailed'),
      });
    }
  }, [hasWriteFailed]);
}
