import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { sessionExpired, userDataCleared } from './sessionSlice';

interface QueryCacheState {
  userId: string | null;
  snapshot: string[];
}

const initialState: QueryCacheState = {
  userId: null,
  snapshot: [],
};

export const queryCacheSlice = createSlice({
  name: 'queryCache',
  initialState,
  reducers: {
    queryCacheSaved: (_state, action: PayloadAction<QueryCacheState>) =>
      action.payload,
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(sessionExpired, userDataCleared),
      () => initialState,
    ),
});

export const { queryCacheSaved } = queryCacheSlice.actions;
