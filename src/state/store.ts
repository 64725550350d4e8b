import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE } from 'redux-persist';

import { connectivitySlice } from './connectivitySlice';
import { editQueueSlice } from './editQueueSlice';
import { lockSlice } from './lockSlice';
import { createSlicePersister } from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { queryCacheSlice } from './queryCacheSlice';
import { sessionSlice } from './sessionSlice';
import { storageSlice, storageWriteFailed } from './storageSlice';

/** The development checks warn about their own run time. The default is 32 ms. */
const CHECK_WARNING_MS = 1_000;

function createRootReducer(onWriteError: () => void) {
  const persistSlice = createSlicePersister(onWriteError);
  return combineReducers({
    connectivity: connectivitySlice.reducer,
    editQueue: persistSlice('editQueue', editQueueSlice.reducer, {
      version: 1,
    }),
    lock: persistSlice('lock', lockSlice.reducer, {
      version: 1,
      whitelist: ['mode', 'isProfilePending'],
    }),
    preferences: persistSlice('preferences', preferencesSlice.reducer, {
      version: 1,
    }),
    queryCache: persistSlice('queryCache', queryCacheSlice.reducer, {
      version: 1,
      isRefetchable: true,
    }),
    session: persistSlice('session', sessionSlice.reducer, {
      version: 1,
      whitelist: ['userId', 'isOnboarded'],
    }),
    storage: storageSlice.reducer,
  });
}

export function createStore() {
  const store = configureStore({
    reducer: createRootReducer((): void => {
      store.dispatch(storageWriteFailed());
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: { warnAfter: CHECK_WARNING_MS },
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
          warnAfter: CHECK_WARNING_MS,
        },
      }),
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
