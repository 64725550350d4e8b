import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { setAppState, setDeviceConnected } from '../../../dev/jest/device';
import {
  createPromptScript,
  renderAppContent,
} from '../../../dev/jest/lockFixtures';
import {
  launchRuntime,
  relaunchRuntime,
  signInUser,
  TEST_PROFILE,
  waitForReplies,
} from '../../../dev/jest/testRuntime';
import { showToast } from '../../components';
import type { PromptResult } from '../../services/biometrics';
import { editQueued, selectUnsentEditCount } from '../../state/editQueueSlice';
import { lockToggled, profileLockUpdated } from '../../state/lockSlice';

const queryHomeTab = () => screen.queryByRole('tab', { name: 'Home' });

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** Relaunches with the lock on, without rendering yet. */
async function launchLocked(...results: PromptResult[]) {
  const { phone, services } = createPromptScript(...results);
  const firstRuntime = await launchRuntime({ services });
  await signInUser(firstRuntime);
  phone.hasCredentials = true;
  firstRuntime.store.dispatch(lockToggled(true));
  firstRuntime.store.dispatch(profileLockUpdated(true));
  return { phone, runtime: await relaunchRuntime(firstRuntime) };
}

async function renderLocked(...results: PromptResult[]) {
  const launch = await launchLocked(...results);
  await renderAppContent(launch.runtime);
  return launch;
}

test('a launch hides the app from screen readers until it is unlocked', async () => {
  await renderLocked('cancelled', 'succeeded');
  expect(queryHomeTab()).toBeNull();

  await pressButton('Try Face ID again');

  expect(queryHomeTab()).toBeOnTheScreen();
});

test('unlocks offline', async () => {
  await setDeviceConnected(false);
  await renderLocked('succeeded');
  expect(queryHomeTab()).toBeOnTheScreen();
});

test('prompts only once the app is active', async () => {
  AppState.currentState = 'inactive';
  const { phone } = await renderLocked();
  expect(phone.showPrompt).not.toHaveBeenCalled();

  await setAppState('active');

  expect(phone.showPrompt).toHaveBeenCalledTimes(1);
});

test("the app's return from a prompt does not prompt again", async () => {
  const { phone } = await renderLocked('cancelled');

  await setAppState('inactive');
  await setAppState('active');

  expect(phone.showPrompt).toHaveBeenCalledTimes(1);
});

test('denied biometrics prompt for the passcode instead', async () => {
  const { phone, runtime } = await launchLocked();
  phone.biometryType = null;

  await renderAppContent(runtime);

  expect(phone.showPrompt.mock.calls).toEqual([
    ['passcode', 'Unlock Cashvane'],
  ]);
});

test('the app is covered while it is in the background', async () => {
  await renderLocked('succeeded');
  await setAppState('background');
  expect(screen.getByTestId('lock-layer')).toBeOnTheScreen();
});

test('a toast is announced only after unlocking', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  await renderLocked('cancelled', 'succeeded');

  act(() => showToast({ message: () => 'Connected Harbor Bank' }));
  expect(announce).not.toHaveBeenCalledWith('Connected Harbor Bank');

  await pressButton('Try Face ID again');
  expect(announce).toHaveBeenCalledWith('Connected Harbor Bank');
});

describe('without usable credentials', () => {
  async function renderWithoutCredentials() {
    const { phone, runtime } = await launchLocked();
    phone.hasCredentials = false;
    await renderAppContent(runtime);
    return runtime;
  }

  test('signing in by email again keeps unsent edits', async () => {
    const runtime = await renderWithoutCredentials();
    runtime.server.replyWithError(
      'POST',
      '/transactions/edits',
      500,
      'internal_error',
    );
    act(() => {
      runtime.store.dispatch(
        editQueued({ transactionIds: ['row-1'], changes: { note: 'Oven' } }),
      );
    });

    await pressButton('Sign in by email');
    await act(() => signInUser(runtime));
    await waitForReplies(runtime);

    expect(selectUnsentEditCount(runtime.store.getState())).toBe(1);
  });

  test('a toast deferred by the lock is dropped with the session', async () => {
    await renderWithoutCredentials();
    act(() => showToast({ message: () => 'Private text' }));

    await pressButton('Sign in by email');

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      'Private text',
    );
  });

  test('the session is kept while offline', async () => {
    await renderWithoutCredentials();
    await setDeviceConnected(false);
    expect(
      screen.getByRole('button', { name: 'Sign in by email' }),
    ).toBeDisabled();
  });

  test("a second user does not get the first user's lock", async () => {
    const runtime = await renderWithoutCredentials();
    await pressButton('Sign in by email');

    await act(() => signInUser(runtime, 'user-2'));
    await waitForReplies(runtime);

    expect(queryHomeTab()).toBeOnTheScreen();
  });
});

describe('on a new phone', () => {
  async function signInOnNewPhone(script = createPromptScript('succeeded')) {
    const runtime = await launchRuntime({ services: script.services });
    await signInUser(runtime, 'user-1', {
      ...TEST_PROFILE,
      lock_enabled: true,
    });
    await renderAppContent(runtime);
    return runtime;
  }

  test('a successful prompt turns the lock on', async () => {
    const { store } = await signInOnNewPhone();
    await pressButton('Turn on the lock');
    expect(store.getState().lock.mode).toBe('on');
  });

  test('an owner without biometrics can continue', async () => {
    const script = createPromptScript();
    script.phone.biometryType = null;
    await signInOnNewPhone(script);

    await pressButton('Not now');

    expect(queryHomeTab()).toBeOnTheScreen();
  });
});
