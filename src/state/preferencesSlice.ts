import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n';
import type { Appearance } from '../theme';
import { signedIn } from './sessionSlice';

interface PreferencesState {
  appearance: Appearance;
  /** Null follows the device. */
  language: Language | null;
  /** True while the profile has yet to receive `language`. */
  isLanguagePending: boolean;
  /** The time zone that this phone last sent to the profile. */
  reportedTimeZone: string | null;
}

const initialState: PreferencesState = {
  appearance: 'system',
  language: null,
  isLanguagePending: false,
  reportedTimeZone: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChosen(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
    languageChosen(state, action: PayloadAction<Language>) {
      state.language = action.payload;
      state.isLanguagePending = true;
    },
    /** The profile's language applies unless a newer choice is pending. */
    profileLanguageReceived(state, action: PayloadAction<Language>) {
      if (!state.isLanguagePending || state.language === action.payload) {
        state.language = action.payload;
        state.isLanguagePending = false;
      }
    },
    timeZoneReported(state, action: PayloadAction<string>) {
      state.reportedTimeZone = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, state => {
      state.reportedTimeZone = null;
    }),
});

export const {
  appearanceChosen,
  languageChosen,
  profileLanguageReceived,
  timeZoneReported,
} = preferencesSlice.actions;
