import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import {
  createMigrate,
  getStoredState,
  persistReducer,
  REHYDRATE,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
  type Storage,
} from 'redux-persist';

interface PersistOptions<State> {
  /** Increase it, and add a migration with the same number, when the stored shape changes. */
  version: number;
  migrations?: MigrationManifest;
  /** The fields to store. The default is all of them. */
  whitelist?: (keyof State & string)[];
  /** Starts from the initial state if the stored value is unreadable. Only for data that the server has too. */
  isRefetchable?: boolean;
}

/** Matches a stored value that could not be read, parsed or migrated. */
export function isFailedRehydration(action: UnknownAction): boolean {
  return action.type === REHYDRATE && action.err !== undefined;
}

function readStateIfPossible<State>(config: PersistConfig<State>) {
  return getStoredState(config).catch(
    () => undefined,
  ) as Promise<PersistedState>;
}

/** Returns a function that persists a slice under its own storage key. */
export function createSlicePersister(onWriteError: () => void) {
  return function persistSlice<State>(
    key: string,
    reducer: Reducer<State>,
    {
      version,
      migrations = {},
      whitelist,
      isRefetchable,
    }: PersistOptions<State>,
  ): Reducer<State> {
    // After a failed read, redux-persist would store the initial state over the data.
    let hasReadFailed = false;
    const storage: Storage = {
      getItem: storageKey => AsyncStorage.getItem(storageKey),
      removeItem: storageKey => AsyncStorage.removeItem(storageKey),
      async setItem(storageKey, value) {
        if (!hasReadFailed) {
          await AsyncStorage.setItem(storageKey, value);
        }
      },
    };
    const persistedReducer = persistReducer(
      {
        key,
        storage,
        version,
        whitelist,
        migrate: createMigrate(migrations),
        getStoredState: isRefetchable ? readStateIfPossible : undefined,
        // The default treats a read slower than 5 seconds as failed.
        timeout: 0,
        writeFailHandler: onWriteError,
      },
      reducer,
    ) as Reducer;

    return (state, action) => {
      if (isFailedRehydration(action) && action.key === key) {
        hasReadFailed = true;
      }
      return persistedReducer(state, action);
    };
  };
}
