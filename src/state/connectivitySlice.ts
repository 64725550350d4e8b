import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectivityState {
  isDeviceConnected: boolean;
  isForeground: boolean;
  /** 'unconfirmed' means that a request failed and the health probe has not finished. */
  serverStatus: 'reachable' | 'unconfirmed' | 'unreachable';
}

const initialState: ConnectivityState = {
  isDeviceConnected: true,
  isForeground: true,
  serverStatus: 'reachable',
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    deviceConnectionChanged(state, action: PayloadAction<boolean>) {
      state.isDeviceConnected = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    connectionFailed(state) {
      if (state.serverStatus === 'reachable') {
        state.serverStatus = 'unconfirmed';
      }
    },
    serverProbed(state, action: PayloadAction<boolean>) {
      state.serverStatus = action.payload ? 'reachable' : 'unreachable';
    },
  },
  selectors: {
    selectIsForeground: state => state.isForeground,
    selectIsOnline: state =>
      state.isDeviceConnected && state.serverStatus !== 'unreachable',
    selectShouldProbeServer: state =>
      state.isDeviceConnected &&
      state.isForeground &&
      state.serverStatus !== 'reachable',
  },
});

export const {
  connectionFailed,
  deviceConnectionChanged,
  foregroundChanged,
  serverProbed,
} = connectivitySlice.actions;

export const { selectIsForeground, selectIsOnline, selectShouldProbeServer } =
  connectivitySlice.selectors;
