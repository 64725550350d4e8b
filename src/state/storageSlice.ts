import { createSlice } from '@reduxjs/toolkit';

import { isFailedRehydration } from './persistence';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { hasReadFailed: false, hasWriteFailed: false },
  reducers: {
    storageWriteFailed(state) {
      state.hasWriteFailed = true;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isFailedRehydration, state => {
      state.hasReadFailed = true;
    }),
});

export const { storageWriteFailed } = storageSlice.actions;
