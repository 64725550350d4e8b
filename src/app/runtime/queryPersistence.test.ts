import { waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../dev/jest/device';
import {
  launchRuntime,
  relaunchRuntime,
  signInUser,
} from '../../../dev/jest/testRuntime';
import { createQueryKey } from '../../api/queryKeys';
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

test.each([
  ['another user', { userId: 'user-2' }],
  ['an app version with other API types', { schemaHash: 'other' }],
])('ignores a cache stored by %s', async (_name, changes) => {
  const runtime = await launchWithHomeData();
  await setAppState('background');
  runtime.store.dispatch(
    queryCacheSaved({ ...runtime.store.getState().queryCache, ...changes }),
  );

  const { queryClient } = await relaunchRuntime(runtime);

  expect(queryClient.getQueryData(HOME_KEY)).toBeUndefined();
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
