import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppStateStatus } from 'react-native';

import type { PromptResult, UnlockMethod } from '../services/biometrics';
import { signedIn, userDataCleared } from './sessionSlice';

const BACKGROUND_TIMEOUT_MS = 5 * 60 * 1000;
const MAX_FAILURE_COUNT = 3;

/** The wall clock can be set back, and the monotonic clock stops while the phone sleeps. */
export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/** The progress of one attempt to unlock. */
export interface Challenge {
  /** The prompt to show without a tap, once the app is active. */
  scheduledPrompt: UnlockMethod | null;
  runningPrompt: UnlockMethod | null;
  /** The latest unsuccessful result of each method. */
  results: Partial<Record<UnlockMethod, PromptResult>>;
  biometricFailureCount: number;
  canUsePasscode: boolean;
}

export interface LockState {
  /** 'setupRequired' means that the owner uses the lock, but this session has no credentials yet. */
  mode: 'off' | 'setupRequired' | 'on';
  /** True while the profile has yet to receive `mode`. */
  isProfilePending: boolean;
  /** Null while unlocked. It is not stored, so every launch starts locked. */
  challenge: Challenge | null;
  isAppActive: boolean;
  backgroundStart: ClockReading | null;
}

const NEW_CHALLENGE: Challenge = {
  scheduledPrompt: 'biometrics',
  runningPrompt: null,
  results: {},
  biometricFailureCount: 0,
  canUsePasscode: false,
};

const initialState: LockState = {
  mode: 'off',
  isProfilePending: false,
  challenge: NEW_CHALLENGE,
  isAppActive: false,
  backgroundStart: null,
};

function hasTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallDurationMs = end.wallTimeMs - start.wallTimeMs;
  const monotonicDurationMs = end.monotonicTimeMs - start.monotonicTimeMs;
  return (
    wallDurationMs < 0 ||
    Math.max(wallDurationMs, monotonicDurationMs) >= BACKGROUND_TIMEOUT_MS
  );
}

function recordFailure(
  challenge: Challenge,
  method: UnlockMethod,
  result: PromptResult,
): void {
  challenge.runningPrompt = null;
  challenge.results[method] = result;
  if (method === 'passcode') {
    return;
  }
  // A cancellation counts: a Face ID prompt that does not match usually ends as one.
  challenge.biometricFailureCount += 1;
  challenge.canUsePasscode ||=
    result === 'unavailable' ||
    challenge.biometricFailureCount >= MAX_FAILURE_COUNT;
  if (result === 'unavailable') {
    challenge.scheduledPrompt = 'passcode';
  }
}

/** The lock's state machine. Clocks, prompts and AppState reach it only as actions. */
export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appStateChanged(
      state,
      action: PayloadAction<{ status: AppStateStatus; time: ClockReading }>,
    ) {
      const { status, time } = action.payload;
      state.isAppActive = status === 'active';
      // iOS is only 'inactive' during a system prompt, which starts no timeout.
      if (status === 'background') {
        state.backgroundStart ??= time;
      } else if (status === 'active' && state.backgroundStart) {
        const isPrompting = Boolean(state.challenge?.runningPrompt);
        if (hasTimedOut(state.backgroundStart, time) && !isPrompting) {
          state.challenge = NEW_CHALLENGE;
        }
        state.backgroundStart = null;
      }
    },
    promptStarted({ challenge }, action: PayloadAction<UnlockMethod>) {
      if (challenge) {
        challenge.scheduledPrompt = null;
        challenge.runningPrompt = action.payload;
      }
    },
    promptFinished(state, { payload: result }: PayloadAction<PromptResult>) {
      if (!state.challenge?.runningPrompt) {
        return;
      }
      if (result === 'succeeded') {
        state.challenge = null;
      } else {
        recordFailure(state.challenge, state.challenge.runningPrompt, result);
      }
    },
    /** Follows a successful prompt. */
    lockToggled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.mode = isEnabled ? 'on' : 'off';
      state.isProfilePending = true;
      state.challenge = null;
    },
    /** Leaves the profile as it is, so the next sign-in offers the lock again. */
    lockSetupSkipped(state) {
      if (state.mode === 'setupRequired') {
        state.mode = 'off';
        state.isProfilePending = false;
      }
    },
    profileLockUpdated(state, { payload: isEnabled }: PayloadAction<boolean>) {
      if (isEnabled === (state.mode !== 'off')) {
        state.isProfilePending = false;
      }
    },
  },
  extraReducers: builder =>
    builder
      // An emailed code proves the owner's identity when no credential on this phone can.
      .addCase(signedIn, (state, { payload: { isLockEnabled } }) => {
        const usesLock =
          state.mode !== 'off' || (isLockEnabled && !state.isProfilePending);
        state.mode = usesLock ? 'setupRequired' : 'off';
        state.challenge = null;
      })
      .addCase(userDataCleared, state => {
        state.mode = 'off';
        state.isProfilePending = false;
      }),
});

export const {
  appStateChanged,
  lockSetupSkipped,
  lockToggled,
  profileLockUpdated,
  promptFinished,
  promptStarted,
} = lockSlice.actions;

export type LockStatus = 'unlocked' | 'obscured' | 'locked' | 'setupRequired';

/** 'obscured' lasts while the app is in the background, so that no figure shows before the timeout is checked. */
export function getLockStatus(lock: LockState): LockStatus {
  if (lock.mode !== 'on') {
    return lock.mode === 'off' ? 'unlocked' : 'setupRequired';
  }
  if (lock.challenge) {
    return 'locked';
  }
  return lock.backgroundStart ? 'obscured' : 'unlocked';
}
