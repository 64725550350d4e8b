import { API_URL, FakeServer } from '../../dev/jest/FakeServer';
import {
  createApiClient,
  FILE_TIMEOUT_MS,
  REQUEST_TIMEOUT_MS,
  unwrap,
} from './client';

function createFixture(token: string | null = 'secret') {
  const callbacks = { onUnauthorized: jest.fn(), onConnectionError: jest.fn() };
  const api = createApiClient({
    apiUrl: API_URL,
    getToken: () => token,
    ...callbacks,
  });
  return { api, server: new FakeServer(), ...callbacks };
}

const neverReply = () => new Promise<never>(() => {});

afterEach(() => jest.useRealTimers());

test('returns the body of a successful call', async () => {
  const { api, server } = createFixture();
  server.reply('GET', '/health', { redis_available: true });

  expect(await unwrap(api.GET('/health'))).toEqual({ redis_available: true });
});

test('sends the session token as a bearer token', async () => {
  const { api, server } = createFixture();
  server.reply('DELETE', '/account', undefined);

  await api.DELETE('/account');

  expect(server.requests[0]?.headers.get('Authorization')).toBe(
    'Bearer secret',
  );
});

test("rejects with the server's error code and status", async () => {
  const { api, server } = createFixture();
  server.replyWithError('GET', '/profile', 429, 'too_many_requests');

  await expect(api.GET('/profile')).rejects.toMatchObject({
    code: 'too_many_requests',
    status: 429,
  });
});

test('reports a 401 for the session token', async () => {
  const { api, server, onUnauthorized } = createFixture();
  server.replyWithError('GET', '/profile', 401, 'unauthenticated');

  await expect(api.GET('/profile')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('does not treat a wrong sign-in code as an expired session', async () => {
  const { api, server, onUnauthorized } = createFixture(null);
  server.replyWithError('POST', '/auth/verify', 401, 'code_invalid');

  const call = api.POST('/auth/verify', {
    body: { email: 'a@example.com', code: '000000' },
  });

  await expect(call).rejects.toMatchObject({ code: 'code_invalid' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('reports an unreachable server as a connection error', async () => {
  const { api, server, onConnectionError } = createFixture();
  server.isReachable = false;

  await expect(api.GET('/profile')).rejects.toMatchObject({ code: 'network' });
  expect(onConnectionError).toHaveBeenCalled();
});

test("treats a proxy's error page as an unreachable server", async () => {
  const { api, server } = createFixture();
  server.reply(
    'GET',
    '/profile',
    () => new Response('<h1>Bad Gateway</h1>', { status: 502 }),
  );

  await expect(api.GET('/profile')).rejects.toMatchObject({ code: 'network' });
});

test('gives a request that carries a file a longer timeout', async () => {
  jest.useFakeTimers();
  const { api, server } = createFixture();
  server.reply('GET', '/transactions/export', neverReply);
  const onError = jest.fn();
  api.GET('/transactions/export').catch(onError);

  await jest.advanceTimersByTimeAsync(FILE_TIMEOUT_MS - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalled();
});

test('times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const { api, server } = createFixture();
  server.reply('GET', '/profile', neverReply);
  const onError = jest.fn();
  api.GET('/profile').catch(onError);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'timeout' }),
  );
});

test('does not report a cancelled call as a connection error', async () => {
  const { api, server, onConnectionError } = createFixture();
  server.reply('GET', '/profile', neverReply);
  const controller = new AbortController();

  const call = api.GET('/profile', { signal: controller.signal });
  controller.abort();

  await expect(call).rejects.toThrow('Aborted');
  expect(onConnectionError).not.toHaveBeenCalled();
});
