import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../dev/jest/createDeferred';
import { setAppState } from '../../../dev/jest/device';
import { FakeWebSocket } from '../../../dev/jest/FakeWebSocket';
import {
  launchRuntime,
  signInUser,
  type TestRuntime,
} from '../../../dev/jest/testRuntime';
import { FORECAST_EVENT_TIMEOUT_MS } from '../../api/forecastRefetch';
import { createQueryKey } from '../../api/queryKeys';

const HOME_KEY = createQueryKey('home', ['accounts', 'transactions']);

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await launchRuntime();
  await signInUser(runtime);
});

function observeHome(queryFn: () => Promise<string>): void {
  new QueryObserver(runtime.queryClient, {
    queryKey: HOME_KEY,
    staleTime: Infinity,
    queryFn,
  }).subscribe(() => {});
}

const waitForHomeData = (expected: string) =>
  waitFor(() =>
    expect(runtime.queryClient.getQueryData(HOME_KEY)).toBe(expected),
  );

test('authenticates with its first message, keeping the token out of the URL', () => {
  const socket = FakeWebSocket.getLatest();

  socket.acceptConnection();

  expect(socket.url).toBe('wss://api.test/events');
  expect(socket.sentMessages).toEqual([{ token: 'token-of-user-1' }]);
});

test('refetches a query when one of its resources changes', async () => {
  observeHome(jest.fn().mockResolvedValueOnce('old').mockResolvedValue('new'));
  await waitForHomeData('old');

  runtime.server.sendEvent(['transactions']);

  await waitForHomeData('new');
});

test('leaves a query alone when another resource changes', async () => {
  const fetchHome = jest.fn().mockResolvedValue('old');
  observeHome(fetchHome);
  await waitForHomeData('old');

  runtime.server.sendEvent(['rules']);

  await waitForHomeData('old');
  expect(fetchHome).toHaveBeenCalledTimes(1);
});

test('restarts a first fetch that was in flight during the change', async () => {
  observeHome(
    jest
      .fn()
      .mockReturnValueOnce(new Promise(() => {}))
      .mockResolvedValue('new'),
  );

  runtime.server.sendEvent(['accounts']);

  await waitForHomeData('new');
});

describe('the forecast', () => {
  const FORECAST_KEY = createQueryKey('forecast', ['transactions']);
  const fetchForecast = jest.fn();

  beforeEach(async () => {
    jest.useFakeTimers();
    fetchForecast.mockReset().mockResolvedValue('forecast');
    new QueryObserver(runtime.queryClient, {
      queryKey: FORECAST_KEY,
      staleTime: Infinity,
      queryFn: fetchForecast,
    }).subscribe(() => {});
    await jest.advanceTimersByTimeAsync(0);
    fetchForecast.mockClear();
  });

  afterEach(() => jest.useRealTimers());

  test('is stale but not refetched while the server computes it', async () => {
    runtime.server.sendEvent(['transactions']);

    await jest.advanceTimersByTimeAsync(FORECAST_EVENT_TIMEOUT_MS - 1);

    expect(runtime.queryClient.getQueryState(FORECAST_KEY)?.isInvalidated).toBe(
      true,
    );
    expect(fetchForecast).not.toHaveBeenCalled();
  });

  test('is refetched when the server has computed it', async () => {
    runtime.server.sendEvent(['transactions']);

    runtime.server.sendEvent(['forecast']);

    await jest.advanceTimersByTimeAsync(0);
    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('is refetched once after the timeout when no forecast event arrives', async () => {
    runtime.server.sendEvent(['transactions']);
    runtime.server.sendEvent(['transactions']);

    await jest.advanceTimersByTimeAsync(FORECAST_EVENT_TIMEOUT_MS);

    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('is not refetched again at the timeout', async () => {
    runtime.server.sendEvent(['transactions']);
    runtime.server.sendEvent(['forecast']);

    await jest.advanceTimersByTimeAsync(FORECAST_EVENT_TIMEOUT_MS);

    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('is refetched at the timeout although changes continue', async () => {
    runtime.server.sendEvent(['transactions']);
    await jest.advanceTimersByTimeAsync(FORECAST_EVENT_TIMEOUT_MS - 1);
    runtime.server.sendEvent(['transactions']);

    await jest.advanceTimersByTimeAsync(1);

    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('ignores a reply that was requested before the change', async () => {
    const reply = createDeferred();
    fetchForecast.mockReturnValueOnce(reply.promise.then(() => 'outdated'));
    runtime.server.sendEvent(['forecast']);
    await jest.advanceTimersByTimeAsync(0);

    runtime.server.sendEvent(['transactions']);
    reply.resolve();

    await jest.advanceTimersByTimeAsync(0);
    expect(runtime.queryClient.getQueryData(FORECAST_KEY)).toBe('forecast');
  });
});

test('reconnects after the socket drops', async () => {
  FakeWebSocket.getLatest().close(1006);

  await waitFor(() => expect(FakeWebSocket.instances).toHaveLength(2));
});

test('signs out when the socket drops because the session was revoked', async () => {
  runtime.server.replyWithError('GET', '/profile', 401, 'unauthenticated');

  FakeWebSocket.getLatest().close(1008);

  await waitFor(() =>
    expect(runtime.store.getState().session.status).toBe('signedOut'),
  );
});

test('disconnects in the background and reconnects in the foreground', async () => {
  await setAppState('background');
  expect(FakeWebSocket.getLatest().isClosed).toBe(true);

  await setAppState('active');
  expect(FakeWebSocket.getLatest().isClosed).toBe(false);
});

test('disconnects on sign-out', async () => {
  await runtime.session.signOut();

  expect(FakeWebSocket.getLatest().isClosed).toBe(true);
});
