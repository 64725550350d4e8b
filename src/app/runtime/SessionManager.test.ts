import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeferred } from '../../../dev/jest/createDeferred';
import { setAppState } from '../../../dev/jest/device';
import { createErrorResponse } from '../../../dev/jest/FakeServer';
import {
  launchRuntime,
  relaunchRuntime,
  signInUser,
  TEST_PROFILE,
  type TestRuntime,
} from '../../../dev/jest/testRuntime';
import { userDataCleared } from '../../state/sessionSlice';

async function launchSignedIn(): Promise<TestRuntime> {
  const runtime = await launchRuntime();
  await signInUser(runtime, 'user-1');
  return runtime;
}

async function readStorage(): Promise<string> {
  return JSON.stringify(
    await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
  );
}

async function receiveUnauthorized({
  api,
  server,
}: TestRuntime): Promise<void> {
  server.replyWithError('GET', '/categories', 401, 'unauthenticated');
  await expect(api.GET('/categories')).rejects.toThrow();
}

const getSession = (runtime: TestRuntime) => runtime.store.getState().session;

afterEach(() => jest.restoreAllMocks());

test('restores the session after a restart without a request', async () => {
  const runtime = await launchSignedIn();
  runtime.server.isReachable = false;

  expect(getSession(await relaunchRuntime(runtime))).toMatchObject({
    status: 'signedIn',
    userId: 'user-1',
    isOnboarded: true,
  });
});

test('keeps the token out of unencrypted storage', async () => {
  const runtime = await launchSignedIn();

  expect(await runtime.services.tokenStorage.getToken()).toBe(
    'token-of-user-1',
  );
  expect(await readStorage()).not.toContain('token-of-user-1');
});

test('discards a keychain token that survived a reinstall', async () => {
  const runtime = await launchSignedIn();
  await runtime.stop();
  await AsyncStorage.clear();

  expect(getSession(await launchRuntime(runtime)).status).toBe('signedOut');
  expect(await runtime.services.tokenStorage.getToken()).toBeNull();
});

test('refuses to start from defaults when storage cannot be read', async () => {
  const runtime = await launchSignedIn();
  await runtime.stop();
  jest
    .spyOn(AsyncStorage, 'getItem')
    .mockRejectedValueOnce(new Error('I/O error'));

  await expect(launchRuntime(runtime)).rejects.toThrow('could not be read');
});

test('a 401 signs out and remembers whose edits are on the phone', async () => {
  const runtime = await launchSignedIn();

  await receiveUnauthorized(runtime);

  expect(getSession(await relaunchRuntime(runtime))).toMatchObject({
    status: 'signedOut',
    userId: 'user-1',
  });
});

test("a late 401 for an earlier session's token keeps the current session", async () => {
  const runtime = await launchSignedIn();
  const reply = createDeferred();
  runtime.server.reply('GET', '/categories', () =>
    reply.promise.then(() => createErrorResponse(401, 'unauthenticated')),
  );
  const call = runtime.api.GET('/categories');
  await signInUser(runtime, 'user-2');

  reply.resolve();

  await expect(call).rejects.toThrow();
  expect(getSession(runtime)).toMatchObject({
    status: 'signedIn',
    userId: 'user-2',
  });
});

test("a late reply to an earlier user's request is rejected", async () => {
  const runtime = await launchSignedIn();
  const reply = createDeferred();
  runtime.server.reply('PATCH', '/profile', () =>
    reply.promise.then(() => TEST_PROFILE),
  );
  const call = runtime.api.PATCH('/profile', { body: { language: 'en' } });
  await signInUser(runtime, 'user-2');

  reply.resolve();

  await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([
  ['keeps the data for the same user', 'user-1', false],
  ['clears the data for another user', 'user-2', true],
])(
  'signing in after an expired session %s',
  async (_name, userId, expectedIsCleared) => {
    const runtime = await launchSignedIn();
    await receiveUnauthorized(runtime);
    const dispatch = jest.spyOn(runtime.store, 'dispatch');

    await signInUser(runtime, userId);

    expect(
      dispatch.mock.calls.some(([action]) => userDataCleared.match(action)),
    ).toBe(expectedIsCleared);
  },
);

test("signing out offline clears the user's data and the session token", async () => {
  const runtime = await launchSignedIn();
  await setAppState('background');
  expect(await readStorage()).toContain(TEST_PROFILE.business_name);
  runtime.server.isReachable = false;

  await runtime.session.signOut();

  expect(await readStorage()).not.toMatch(/Juniper|user-1/);
  expect(await runtime.services.tokenStorage.getToken()).toBeNull();
  expect(runtime.queryClient.getQueryCache().getAll()).toEqual([]);
});

test('deleting the account clears the phone', async () => {
  const runtime = await launchSignedIn();
  runtime.server.reply('DELETE', '/account', undefined);

  await runtime.session.deleteAccount();

  expect(getSession(runtime)).toMatchObject({
    status: 'signedOut',
    userId: null,
  });
});

test('a failed account deletion keeps the session', async () => {
  const runtime = await launchSignedIn();
  runtime.server.replyWithError(
    'DELETE',
    '/account',
    503,
    'service_unavailable',
  );

  await expect(runtime.session.deleteAccount()).rejects.toThrow();

  expect(getSession(runtime).status).toBe('signedIn');
});

test('signing out deletes the copies of statements and exports', async () => {
  const { services, session } = await launchSignedIn();
  const deleteFiles = jest.spyOn(services.fileCache, 'deleteFiles');

  await session.signOut();

  expect(deleteFiles).toHaveBeenCalled();
});
