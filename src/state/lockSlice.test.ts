import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppStateStatus } from 'react-native';

import type { PromptResult, UnlockMethod } from '../services/biometrics';
import {
  appStateChanged,
  getLockStatus,
  lockSetupSkipped,
  lockSlice,
  lockToggled,
  profileLockUpdated,
  promptFinished,
  promptStarted,
  type LockState,
} from './lockSlice';
import { sessionExpired, signedIn, userDataCleared } from './sessionSlice';

const MINUTE_MS = 60_000;
const OFF = lockSlice.getInitialState();
const LOCKED: LockState = { ...OFF, mode: 'on' };
const UNLOCKED: LockState = { ...LOCKED, challenge: null };

function reduce(state: LockState, ...actions: UnknownAction[]): LockState {
  return actions.reduce(lockSlice.reducer, state);
}

function changeAppState(
  status: AppStateStatus,
  wallTimeMs = 0,
  monotonicTimeMs = wallTimeMs,
) {
  return appStateChanged({ status, time: { wallTimeMs, monotonicTimeMs } });
}

function runPrompt(result: PromptResult, method: UnlockMethod = 'biometrics') {
  return [promptStarted(method), promptFinished(result)];
}

function signIn(isLockEnabled: boolean) {
  return signedIn({ userId: 'user-1', isOnboarded: true, isLockEnabled });
}

describe('in the background', () => {
  test.each([
    ['just under 5 minutes', 5 * MINUTE_MS - 1, 5 * MINUTE_MS - 1, 'unlocked'],
    ['exactly 5 minutes', 5 * MINUTE_MS, 5 * MINUTE_MS, 'locked'],
    ['sleep that stops the monotonic clock', 6 * MINUTE_MS, 0, 'locked'],
    ['the wall clock being set back a little', 1, 6 * MINUTE_MS, 'locked'],
    ['the wall clock going backwards', -1, 0, 'locked'],
  ])('returning after %s', (_name, wallTimeMs, monotonicTimeMs, expected) => {
    const state = reduce(
      UNLOCKED,
      changeAppState('background'),
      changeAppState('active', wallTimeMs, monotonicTimeMs),
    );
    expect(getLockStatus(state)).toBe(expected);
  });

  test('the app stays obscured until it is active', () => {
    const state = reduce(
      UNLOCKED,
      changeAppState('background'),
      changeAppState('inactive'),
    );
    expect(getLockStatus(state)).toBe('obscured');
  });

  test('a second background event does not restart the timeout', () => {
    const state = reduce(
      UNLOCKED,
      changeAppState('background'),
      changeAppState('background', 4 * MINUTE_MS),
      changeAppState('active', 6 * MINUTE_MS),
    );
    expect(getLockStatus(state)).toBe('locked');
  });

  test('inactive time does not count', () => {
    const state = reduce(
      UNLOCKED,
      changeAppState('inactive'),
      changeAppState('active', 6 * MINUTE_MS),
    );
    expect(getLockStatus(state)).toBe('unlocked');
  });

  test('nothing locks while the lock is off', () => {
    const state = reduce(
      OFF,
      changeAppState('background'),
      changeAppState('active', 6 * MINUTE_MS),
    );
    expect(getLockStatus(state)).toBe('unlocked');
  });

  test('a prompt that pauses the activity schedules no other prompt', () => {
    const state = reduce(
      LOCKED,
      promptStarted('biometrics'),
      changeAppState('background'),
      promptFinished('cancelled'),
      changeAppState('active', 2000),
    );
    expect(state.challenge?.scheduledPrompt).toBeNull();
  });

  test('a success that arrives in the background still times out', () => {
    const state = reduce(
      LOCKED,
      promptStarted('biometrics'),
      changeAppState('background'),
      promptFinished('succeeded'),
      changeAppState('active', 6 * MINUTE_MS),
    );
    expect(getLockStatus(state)).toBe('locked');
  });
});

describe('prompts', () => {
  const failedTwice = reduce(
    LOCKED,
    ...runPrompt('failed'),
    ...runPrompt('cancelled'),
  );

  test.each(['biometrics', 'passcode'] as const)('%s unlocks', method => {
    const state = reduce(LOCKED, ...runPrompt('succeeded', method));
    expect(getLockStatus(state)).toBe('unlocked');
  });

  test('a result without a running prompt does not unlock', () => {
    const state = reduce(LOCKED, promptFinished('succeeded'));
    expect(getLockStatus(state)).toBe('locked');
  });

  test('two failures do not offer the passcode', () => {
    expect(failedTwice.challenge?.canUsePasscode).toBe(false);
  });

  test('the third failure offers the passcode without showing it', () => {
    expect(reduce(failedTwice, ...runPrompt('failed')).challenge).toMatchObject(
      { canUsePasscode: true, scheduledPrompt: null },
    );
  });

  test('unavailable biometrics go to the passcode at once', () => {
    expect(reduce(LOCKED, ...runPrompt('unavailable')).challenge).toMatchObject(
      { canUsePasscode: true, scheduledPrompt: 'passcode' },
    );
  });

  test('the next lock counts failures from zero', () => {
    const state = reduce(
      failedTwice,
      ...runPrompt('succeeded'),
      changeAppState('background'),
      changeAppState('active', 6 * MINUTE_MS),
      ...runPrompt('failed'),
    );
    expect(state.challenge?.canUsePasscode).toBe(false);
  });
});

describe('sessions', () => {
  test('a new phone offers the lock that the profile has', () => {
    expect(getLockStatus(reduce(OFF, signIn(true)))).toBe('setupRequired');
  });

  test('signing in again offers the lock that this phone had', () => {
    const state = reduce(LOCKED, sessionExpired(), signIn(false));
    expect(getLockStatus(state)).toBe('setupRequired');
  });

  test('turning the lock off outranks a profile that has not received it', () => {
    const state = reduce(UNLOCKED, lockToggled(false), signIn(true));
    expect(getLockStatus(state)).toBe('unlocked');
  });

  test("another user does not inherit the first user's lock", () => {
    const state = reduce(LOCKED, userDataCleared(), signIn(false));
    expect(getLockStatus(state)).toBe('unlocked');
  });

  test('skipping the setup cannot turn off a lock that is on', () => {
    expect(getLockStatus(reduce(LOCKED, lockSetupSkipped()))).toBe('locked');
  });

  test('a reply to an older setting leaves the newer one pending', () => {
    const state = reduce(OFF, lockToggled(true), profileLockUpdated(false));
    expect(state.isProfilePending).toBe(true);
  });
});
