import { waitFor } from '@testing-library/react-native';

import { setDeviceConnected } from '../../../dev/jest/device';
import { launchRuntime, type TestRuntime } from '../../../dev/jest/testRuntime';
import { selectIsOnline } from '../../state/connectivitySlice';

const isOnline = ({ store }: TestRuntime) => selectIsOnline(store.getState());

async function launchWithUnreachableServer(): Promise<TestRuntime> {
  const runtime = await launchRuntime();
  runtime.server.isReachable = false;
  await expect(runtime.api.GET('/profile')).rejects.toThrow();
  return runtime;
}

test('is offline while the device has no network', async () => {
  const runtime = await launchRuntime();

  await setDeviceConnected(false);
  expect(isOnline(runtime)).toBe(false);

  await setDeviceConnected(true);
  expect(isOnline(runtime)).toBe(true);
});

test('is offline when the server is unreachable', async () => {
  const runtime = await launchWithUnreachableServer();

  await waitFor(() => expect(isOnline(runtime)).toBe(false));
});

test('returns online by itself when the server recovers', async () => {
  const runtime = await launchWithUnreachableServer();
  await waitFor(() => expect(isOnline(runtime)).toBe(false));

  runtime.server.reply('GET', '/health', { redis_available: true });
  runtime.server.isReachable = true;

  await waitFor(() => expect(isOnline(runtime)).toBe(true));
});

test('stays online when one request fails but the server is healthy', async () => {
  const { api, server, store } = await launchRuntime();
  server.reply('GET', '/health', { redis_available: true });
  server.reply('GET', '/profile', () =>
    Promise.reject(new TypeError('Connection reset')),
  );
  const onlineValues = new Set<boolean>();
  store.subscribe(() => onlineValues.add(selectIsOnline(store.getState())));

  await expect(api.GET('/profile')).rejects.toThrow();

  await waitFor(() =>
    expect(store.getState().connectivity.serverStatus).toBe('reachable'),
  );
  expect([...onlineValues]).toEqual([true]);
});
