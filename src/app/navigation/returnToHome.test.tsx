import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/jest/FakeServer';
import { renderAppContent } from '../../../dev/jest/lockFixtures';
import { buildHomeReport } from '../../../dev/jest/reportFixtures';
import {
  launchRuntime,
  signInUser,
  waitForReplies,
  type TestRuntime,
} from '../../../dev/jest/testRuntime';

const HOUR_MS = 60 * 60_000;

afterEach(() => jest.restoreAllMocks());

/** Opens Home with a live WebSocket, then advances the clock past every stale time. */
async function renderIdleHome(): Promise<TestRuntime> {
  const server = new FakeServer().reply('GET', '/home', buildHomeReport());
  const runtime = await launchRuntime({ server });
  await signInUser(runtime);
  await renderAppContent(runtime);
  server.sendEvent(['profile', 'accounts', 'transactions', 'categories']);
  await screen.findByText('Cash on hand');
  await waitForReplies(runtime);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HOUR_MS);
  return runtime;
}

test.each([
  ['another tab', 'Profile', 'Home'],
  ['a pushed screen', 'Cash on hand', 'Back'],
])(
  'returning to Home from %s makes no request',
  async (_, openLabel, returnLabel) => {
    const runtime = await renderIdleHome();
    await act(async () => fireEvent.press(screen.getByText(openLabel)));
    await waitForReplies(runtime);
    expect(screen.queryByText('Cash on hand')).toBeNull();
    const requestCount = runtime.server.requests.length;

    await act(async () => fireEvent.press(screen.getByLabelText(returnLabel)));

    await waitForReplies(runtime);
    expect(screen.getByText('$12,000.50')).toBeOnTheScreen();
    expect(runtime.server.requests.slice(requestCount)).toEqual([]);
  },
);
