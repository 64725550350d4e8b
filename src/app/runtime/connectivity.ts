import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { startServerProbe } from '../../api/serverProbe';
import {
  deviceConnectionChanged,
  foregroundChanged,
  selectIsForeground,
  selectIsOnline,
  selectShouldProbeServer,
  serverProbed,
} from '../../state/connectivitySlice';
import {
  combineStops,
  observeStore,
  runWhile,
  type Stop,
} from '../../state/observeStore';
import type { AppStore } from '../../state/store';
import type { Runtime } from './createRuntime';

function observeDeviceConnection(store: AppStore): Stop {
  // By default, NetInfo on iOS polls a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    // Null means that the status is not known yet.
    store.dispatch(deviceConnectionChanged(isConnected !== false));
  });
}

function observeAppState(store: AppStore): Stop {
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'background') {
      store.dispatch(foregroundChanged(false));
    } else if (status === 'active') {
      store.dispatch(foregroundChanged(true));
      // iOS reports no network changes while the app is in the background.
      void NetInfo.refresh();
    }
  });
  return () => subscription.remove();
}

/** Keeps the connectivity slice current and makes React Query follow it. */
export function startConnectivityMonitor({ api, store }: Runtime): Stop {
  // The store is React Query's only source, in place of its default listeners.
  onlineManager.setEventListener(() => undefined);
  focusManager.setEventListener(() => undefined);

  return combineStops([
    observeDeviceConnection(store),
    observeAppState(store),
    observeStore(store, selectIsOnline, isOnline =>
      onlineManager.setOnline(isOnline),
    ),
    observeStore(store, selectIsForeground, isForeground =>
      focusManager.setFocused(isForeground),
    ),
    runWhile(store, selectShouldProbeServer, () =>
      startServerProbe(api, isReachable =>
        store.dispatch(serverProbed(isReachable)),
      ),
    ),
  ]);
}
