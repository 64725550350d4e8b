import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const networkListeners = new Set<(state: NetInfoState) => void>();
const appStateListeners = new Set<(status: AppStateStatus) => void>();
let networkState = { isConnected: true } as NetInfoState;

/** Starts each test with a connected phone and the app in the foreground. */
export function resetDevice(): void {
  networkState = { isConnected: true } as NetInfoState;
  AppState.currentState = 'active';
  jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
    networkListeners.add(listener);
    listener(networkState);
    return () => networkListeners.delete(listener);
  });
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => {
      if (type === 'change') {
        appStateListeners.add(listener);
      }
      return { remove: () => appStateListeners.delete(listener) };
    });
}

export async function setDeviceConnected(isConnected: boolean): Promise<void> {
  networkState = { isConnected } as NetInfoState;
  await act(async () =>
    networkListeners.forEach(listener => listener(networkState)),
  );
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () =>
    appStateListeners.forEach(listener => listener(status)),
  );
}
