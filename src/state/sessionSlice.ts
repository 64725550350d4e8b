import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** The owner of the data on this phone. It outlives an expired session. */
  userId: string | null;
  isOnboarded: boolean;
  /** True from the end of onboarding until Accounts has opened. */
  shouldOpenAccounts: boolean;
}

const initialState: SessionState = {
  status: 'restoring',
  userId: null,
  isOnboarded: false,
  shouldOpenAccounts: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state, action: PayloadAction<{ isSignedIn: boolean }>) {
      state.status = action.payload.isSignedIn ? 'signedIn' : 'signedOut';
    },
    signedIn(
      state,
      action: PayloadAction<{
        userId: string;
        isOnboarded: boolean;
        isLockEnabled: boolean;
      }>,
    ) {
      state.status = 'signedIn';
      state.userId = action.payload.userId;
      state.isOnboarded = action.payload.isOnboarded;
    },
    onboardingCompleted(state) {
      state.shouldOpenAccounts ||= !state.isOnboarded;
      state.isOnboarded = true;
    },
    accountsOpened(state) {
      state.shouldOpenAccounts = false;
    },
    /** The token is gone, but unsent edits wait for the same user's next sign-in. */
    sessionExpired(state) {
      state.status = 'signedOut';
    },
    /** Every slice that holds a user's data resets on this action. */
    userDataCleared: (): SessionState => ({
      ...initialState,
      status: 'signedOut',
    }),
  },
  selectors: {
    selectIsSignedIn: state => state.status === 'signedIn',
  },
});

export const { selectIsSignedIn } = sessionSlice.selectors;

export const {
  accountsOpened,
  onboardingCompleted,
  sessionExpired,
  sessionRestored,
  signedIn,
  userDataCleared,
} = sessionSlice.actions;
