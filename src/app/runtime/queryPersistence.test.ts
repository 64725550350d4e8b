import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { setAppState, setDeviceConnected } from '../../../dev/jest/device';
import {
  launchRuntime,
  relaunchRuntime,
  signInUser,
} from '../../../dev/jest/testRuntime';
import { createQueryKey } from '../../api/queryKeys';
import { editQueued, selectUnsentEditCount } from '../../state/editQueueSlice';
import { queryCacheSaved } from '../../state/queryCacheSlice';

const HOME_KEY = createQueryKey('home', ['transactions']);
const HOME_DATA = { cash: '12000.00' };

async function launchWithHomeData() {
  const runtime = await launchRuntime();
  await signInUser(runtime);
  runtime.queryClient.setQueryData(HOME_KEY, HOME_DATA);
  return runtime;
}

test('restores fetched data after the app is killed in the foreground', async () => {
  const runtime = await launchWithHomeData();
  await waitFor(() =>
    expect(runtime.store.getState().queryCache.snapshot).not.toEqual([]),
  );

  const { queryClient } = await relaunchRuntime(runtime);

  expect(queryClient.getQueryData(HOME_KEY)).toEqual(HOME_DATA);
});

test('saves at once when the app moves to the background', async () => {
  const runtime = await launchWithHomeData();
  await setAppState('background');

  const { queryClient } = await relaunchRuntime(runtime);

  expect(queryClient.getQueryData(HOME_KEY)).toEqual(HOME_DATA);
});

test('ignores a cache stored for another user', async () => {
  const runtime = await launchWithHomeData();
  await setAppState('background');
  runtime.store.dispatch(
    queryCacheSaved({
      ...runtime.store.getState().queryCache,
      userId: 'user-2',
    }),
  );

  const { queryClient } = await relaunchRuntime(runtime);

  expect(queryClient.getQueryData(HOME_KEY)).toBeUndefined();
});

async function relaunchWithCorruptCache() {
  const runtime = await launchWithHomeData();
  await setDeviceConnected(false);
  runtime.store.dispatch(
    editQueued({ transactionIds: ['row-1'], changes: { note: 'Unsent' } }),
  );
  await runtime.stop();
  await AsyncStorage.setItem('persist:queryCache', '{"snapshot":');
  return launchRuntime(runtime);
}

test('an unreadable cache does not stop the launch or drop unsent edits', async () => {
  const { store } = await relaunchWithCorruptCache();

  expect(selectUnsentEditCount(store.getState())).toBe(1);
});

test('an unreadable cache is replaced by the next save', async () => {
  const runtime = await relaunchWithCorruptCache();
  runtime.queryClient.setQueryData(HOME_KEY, HOME_DATA);
  await setAppState('background');

  const { queryClient } = await relaunchRuntime(runtime);

  expect(queryClient.getQueryData(HOME_KEY)).toEqual(HOME_DATA);
});

test("a second user on the same phone gets none of the first user's data", async () => {
  const runtime = await launchWithHomeData();
  await setAppState('background');

  await signInUser(runtime, 'user-2');

  expect(runtime.queryClient.getQueryData(HOME_KEY)).toBeUndefined();
  expect(runtime.store.getState().queryCache.snapshot.join()).not.toContain(
    HOME_DATA.cash,
  );
});
