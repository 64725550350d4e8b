import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/jest/FakeServer';
import { renderScreen } from '../../../dev/jest/renderScreen';
import { addUser } from '../../../dev/jest/testRuntime';
import { CodeEntryScreen } from './CodeEntryScreen';

const EMAIL = 'owner@example.com';

async function renderCodeEntry() {
  const server = new FakeServer().reply('POST', '/auth/code', undefined);
  addUser(server);
  return renderScreen(CodeEntryScreen, {
    server,
    isSignedIn: false,
    params: { email: EMAIL },
  });
}

function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
}

afterEach(() => {
  jest.useRealTimers();
});

it('signs in as soon as a pasted code is complete', async () => {
  const { server, store } = await renderCodeEntry();
  enterCode('123 456');
  await waitFor(() => expect(store.getState().session.status).toBe('signedIn'));
  expect(server.getRequests('POST', '/auth/verify')).toMatchObject([
    { body: { email: EMAIL, code: '123456' } },
  ]);
});

it('clears a wrong code and says so', async () => {
  const { server } = await renderCodeEntry();
  server.replyWithError('POST', '/auth/verify', 401, 'code_invalid');
  enterCode('123456');
  expect(await screen.findByText(/code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it.each([
  [401, 'code_expired', /has expired/],
  [429, 'too_many_attempts', /Too many wrong tries/],
] as const)(
  'offers a new code at once after %d %s',
  async (status, code, message) => {
    const { server } = await renderCodeEntry();
    server.replyWithError('POST', '/auth/verify', status, code);
    enterCode('123456');
    await screen.findByText(message);
    expect(
      screen.getByRole('button', { name: 'Send a new code' }),
    ).toBeEnabled();
  },
);

it('keeps the code when the server is unreachable', async () => {
  const { server } = await renderCodeEntry();
  server.isReachable = false;
  enterCode('123456');
  expect(await screen.findByText(/Can’t reach Cashvane/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

it('resends after the countdown and then counts down again', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { server } = await renderCodeEntry();
  expect(screen.queryByText('Send a new code')).toBeNull();

  act(() => jest.advanceTimersByTime(31_000));
  fireEvent.press(screen.getByText('Send a new code'));

  expect(await screen.findByText(/Send a new code in/)).toBeOnTheScreen();
  expect(server.getRequests('POST', '/auth/code')).toHaveLength(1);
});
