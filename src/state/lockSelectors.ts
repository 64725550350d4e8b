import { getLockStatus, type LockStatus } from './lockSlice';
import { selectIsSignedIn } from './sessionSlice';
import type { RootState } from './store';

export function selectLockStatus(state: RootState): LockStatus {
  return selectIsSignedIn(state) ? getLockStatus(state.lock) : 'unlocked';
}

/** Returns whether a lock screen replaces the app until the user acts. */
export function selectIsAppBlocked(state: RootState): boolean {
  const status = selectLockStatus(state);
  return status === 'locked' || status === 'setupRequired';
}
