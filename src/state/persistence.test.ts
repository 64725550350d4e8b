import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore, type MigrationManifest } from 'redux-persist';

import { createSlicePersister } from './persistence';

const counterSlice = createSlice({
  name: 'counter',
  initialState: { count: 0 },
  reducers: { incremented: state => ({ count: state.count + 1 }) },
});

async function launchCounter(version = 1, migrations?: MigrationManifest) {
  const onWriteError = jest.fn();
  const persistSlice = createSlicePersister(onWriteError);
  const store = configureStore({
    reducer: persistSlice('counter', counterSlice.reducer, {
      version,
      migrations,
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false }),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>(
    resolve => {
      const pendingPersistor = persistStore(store, null, () =>
        resolve(pendingPersistor),
      );
    },
  );
  await persistor.flush();
  async function incrementCount() {
    store.dispatch(counterSlice.actions.incremented());
    await persistor.flush();
  }
  return {
    getCount: () => store.getState().count,
    incrementCount,
    onWriteError,
  };
}

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.restoreAllMocks());

test('restores a slice after a restart', async () => {
  await (await launchCounter()).incrementCount();

  expect((await launchCounter()).getCount()).toBe(1);
});

test('migrates a slice stored by an earlier version', async () => {
  await (await launchCounter()).incrementCount();

  const counter = await launchCounter(2, {
    2: state => state && { ...state, count: 100 },
  });

  expect(counter.getCount()).toBe(100);
});

test('leaves stored data untouched after a failed read', async () => {
  await (await launchCounter()).incrementCount();
  jest
    .spyOn(AsyncStorage, 'getItem')
    .mockRejectedValueOnce(new Error('I/O error'));

  await launchCounter();

  expect((await launchCounter()).getCount()).toBe(1);
});

test('reports a failed write', async () => {
  const counter = await launchCounter();
  jest
    .spyOn(AsyncStorage, 'setItem')
    .mockRejectedValueOnce(new Error('Disk full'));
  jest.spyOn(console, 'error').mockImplementation();

  await counter.incrementCount();

  expect(counter.onWriteError).toHaveBeenCalled();
});
