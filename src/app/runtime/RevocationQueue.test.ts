import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { setAppState, setDeviceConnected } from '../../../dev/jest/device';
import { FakeServer } from '../../../dev/jest/FakeServer';
import {
  launchRuntime,
  relaunchRuntime,
  signInUser,
  type TestRuntime,
} from '../../../dev/jest/testRuntime';

async function launchSignedIn(): Promise<TestRuntime> {
  const server = new FakeServer().reply('POST', '/auth/sign-out', undefined);
  const runtime = await launchRuntime({ server });
  await signInUser(runtime, 'user-1');
  return runtime;
}

async function signOutOffline(): Promise<TestRuntime> {
  const runtime = await launchSignedIn();
  runtime.server.isReachable = false;
  await setDeviceConnected(false);
  await runtime.session.signOut();
  return runtime;
}

async function signOutDuringOutage(): Promise<TestRuntime> {
  const runtime = await launchSignedIn();
  const { server, session } = runtime;
  server.replyWithError('POST', '/auth/sign-out', 503, 'service_unavailable');
  await session.signOut();
  await waitForRevocationCount(runtime, 1);
  return runtime;
}

async function returnToForeground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

function waitForRevocationCount({ server }: TestRuntime, count: number) {
  return waitFor(() =>
    expect(
      server
        .getRequests('POST', '/auth/sign-out')
        .map(request => request.headers.get('Authorization')),
    ).toEqual(Array(count).fill('Bearer token-of-user-1')),
  );
}

function waitForEmptyQueue({ services }: TestRuntime) {
  return waitFor(async () =>
    expect(await services.tokenStorage.getUnrevokedTokens()).toEqual([]),
  );
}

test('signing out revokes the token on the server', async () => {
  const runtime = await launchSignedIn();

  await runtime.session.signOut();

  await waitForRevocationCount(runtime, 1);
  await waitForEmptyQueue(runtime);
});

test('an offline sign-out is revoked on reconnection', async () => {
  const runtime = await signOutOffline();

  runtime.server.isReachable = true;
  await setDeviceConnected(true);

  await waitForRevocationCount(runtime, 1);
});

test('an offline sign-out is revoked after a restart', async () => {
  const runtime = await relaunchRuntime(await signOutOffline());

  runtime.server.isReachable = true;
  await setDeviceConnected(true);

  await waitForRevocationCount(runtime, 1);
});

test("a retry revokes the earlier token, not the next user's", async () => {
  const runtime = await signOutDuringOutage();
  await signInUser(runtime, 'user-2');

  await returnToForeground();

  await waitForRevocationCount(runtime, 2);
});

test("a 401 for the earlier token keeps the next user's session", async () => {
  const runtime = await signOutDuringOutage();
  await signInUser(runtime, 'user-2');
  runtime.server.replyWithError(
    'POST',
    '/auth/sign-out',
    401,
    'unauthenticated',
  );

  await returnToForeground();

  await waitForEmptyQueue(runtime);
  expect(runtime.store.getState().session.status).toBe('signedIn');
});

test('a token that survived a reinstall is revoked', async () => {
  const runtime = await launchSignedIn();
  await runtime.stop();
  await AsyncStorage.clear();

  await waitForEmptyQueue(await launchRuntime(runtime));

  const [request] = runtime.server.getRequests('POST', '/auth/sign-out');
  expect(request?.headers.get('Authorization')).toBe('Bearer token-of-user-1');
});
