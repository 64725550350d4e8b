import { AppState, Keyboard, type AppStateStatus } from 'react-native';

import { pauseToasts, resumeToasts } from '../../components/overlays/toast';
import { selectIsAppBlocked } from '../../state/lockSelectors';
import { appStateChanged } from '../../state/lockSlice';
import { combineStops, runWhile, type Stop } from '../../state/observeStore';
import { selectIsSignedIn } from '../../state/sessionSlice';
import type { AppStore } from '../../state/store';

// React Native defines this global, but its types omit it.
declare const performance: { now(): number };

function reportAppState(store: AppStore): Stop {
  function dispatchStatus(status: AppStateStatus): void {
    const time = { wallTimeMs: Date.now(), monotonicTimeMs: performance.now() };
    store.dispatch(appStateChanged({ status, time }));
  }

  dispatchStatus(AppState.currentState);
  const subscription = AppState.addEventListener('change', dispatchStatus);
  return () => subscription.remove();
}

/** Keeps the keyboard and toast announcements, which no view can cover, off the lock screen. */
function suspendSystemOutput(store: AppStore): Stop {
  Keyboard.dismiss();
  pauseToasts();
  return () => {
    // The task also stops when the session ends or the app unmounts.
    const state = store.getState();
    const isUnlocked = selectIsSignedIn(state) && !selectIsAppBlocked(state);
    resumeToasts({ showsDeferredToast: isUnlocked });
  };
}

export function startLockTasks(store: AppStore): Stop {
  return combineStops([
    reportAppState(store),
    runWhile(store, selectIsAppBlocked, () => suspendSystemOutput(store)),
  ]);
}
