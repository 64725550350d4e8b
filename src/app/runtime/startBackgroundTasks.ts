import {
  selectIsForeground,
  selectIsOnline,
} from '../../state/connectivitySlice';
import {
  combineStops,
  observeStore,
  runWhile,
  type Stop,
} from '../../state/observeStore';
import { selectIsSignedIn } from '../../state/sessionSlice';
import type { RootState } from '../../state/store';
import { applyLanguage } from './applyLanguage';
import { startConnectivityMonitor } from './connectivity';
import type { Runtime } from './createRuntime';
import { startEditPersistence, startEditReplay } from './editReplay';
import { startLiveUpdates } from './liveUpdates';
import { startLockTasks } from './lockTasks';
import { startQueryPersistence } from './queryPersistence';

function selectCanSendEdits(state: RootState): boolean {
  return selectIsSignedIn(state) && selectIsOnline(state);
}

function selectIsOnlineInForeground(state: RootState): boolean {
  return selectIsOnline(state) && selectIsForeground(state);
}

function selectCanReceiveEvents(state: RootState): boolean {
  return selectIsSignedIn(state) && selectIsOnlineInForeground(state);
}

export function startBackgroundTasks(runtime: Runtime): Stop {
  const { revocations, store } = runtime;
  return combineStops([
    observeStore(store, state => state.preferences.language, applyLanguage),
    startLockTasks(store),
    startConnectivityMonitor(runtime),
    observeStore(
      store,
      selectIsOnlineInForeground,
      canSend => canSend && revocations.revokeTokens(),
    ),
    runWhile(store, selectIsSignedIn, () => startQueryPersistence(runtime)),
    startEditPersistence(runtime),
    runWhile(store, selectCanSendEdits, () => startEditReplay(runtime)),
    runWhile(store, selectCanReceiveEvents, () => startLiveUpdates(runtime)),
  ]);
}
