import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { DeviceEventEmitter, Linking } from 'react-native';

import { nativeAuthBrowser, REDIRECT_TIMEOUT_MS } from './authBrowser';

jest.mock('@swan-io/react-native-browser', () => ({
  closeBrowser: jest.fn(),
  openBrowser: jest.fn(),
}));

const REDIRECT_URL = 'cashvane://bank-link?code=abc&state=xyz';

const openSession = () =>
  nativeAuthBrowser.openAuthSession('https://bank.example/authorize');
const emitUrl = (url: string) => DeviceEventEmitter.emit('url', { url });
const emitClose = () =>
  jest.mocked(openBrowser).mock.lastCall?.[1]?.onClose?.();

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(type, listener),
    );
});

test('returns the redirect and closes the browser', async () => {
  const session = openSession();
  emitUrl(REDIRECT_URL);
  expect(await session).toEqual({ type: 'redirect', url: REDIRECT_URL });
  expect(closeBrowser).toHaveBeenCalled();
});

test('is cancelled when the browser closes without a redirect', async () => {
  const session = openSession();
  emitClose();
  jest.advanceTimersByTime(REDIRECT_TIMEOUT_MS);
  expect(await session).toEqual({ type: 'cancelled' });
});

test('returns a redirect that Android delivers after the close', async () => {
  const session = openSession();
  emitClose();
  await jest.advanceTimersByTimeAsync(REDIRECT_TIMEOUT_MS - 1);
  emitUrl(REDIRECT_URL);
  expect(await session).toEqual({ type: 'redirect', url: REDIRECT_URL });
});

test.each([
  'other://bank-link?code=abc',
  'cashvane://bank-link.example?code=abc',
  'cashvane://bank-link/other?code=abc',
  'https://example.com/?next=cashvane://bank-link',
])('keeps waiting after %s', async url => {
  const session = openSession();
  emitUrl(url);
  emitUrl(REDIRECT_URL);
  expect(await session).toEqual({ type: 'redirect', url: REDIRECT_URL });
});

test('rejects and stops listening when the browser cannot open', async () => {
  jest.mocked(openBrowser).mockRejectedValue(new Error('no_current_activity'));
  await expect(openSession()).rejects.toThrow('no_current_activity');
  expect(DeviceEventEmitter.listenerCount('url')).toBe(0);
});
