import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

import type { components } from '../api/schema';
import { queryCacheSaved } from './queryCacheSlice';
import { userDataCleared } from './sessionSlice';

type Schemas = components['schemas'];

export interface TransactionChanges {
  category_id?: string | null;
  note?: string | null;
  review_state?: Schemas['ReviewState'];
  is_transfer?: boolean;
  is_one_time?: boolean;
  restore_automatic_category?: true;
}

export interface EditRequest {
  transactionIds: string[];
  changes: TransactionChanges;
  /** How many rows the edit adds to the Review queue; negative if it removes rows. */
  reviewCountChange?: number;
  /** The rows that the edit returns to the Review queue, which may no longer list them. */
  restoredRows?: Schemas['TransactionResponse'][];
}

export interface Edit extends EditRequest {
  clientId: string;
  /** Epoch milliseconds. It strictly increases, so it is also the edit's sequence number. */
  updatedAt: number;
}

interface EditQueueState {
  /** Oldest first. A sent edit stays until the stored query cache includes it. */
  edits: Edit[];
  /** The `updatedAt` of the last edit that the server applied or refused. */
  sentThrough: number;
  /** The `updatedAt` of the last edit that was merged into the query cache. */
  mergedThrough: number;
}

const initialState: EditQueueState = {
  edits: [],
  sentThrough: 0,
  mergedThrough: 0,
};

function getLastEditTime({ edits, sentThrough }: EditQueueState): number {
  return Math.max(sentThrough, edits.at(-1)?.updatedAt ?? 0);
}

function listUnsentEdits({ edits, sentThrough }: EditQueueState): Edit[] {
  return edits.filter(edit => edit.updatedAt > sentThrough);
}

export const editQueueSlice = createSlice({
  name: 'editQueue',
  initialState,
  reducers: {
    editQueued: {
      prepare: (request: EditRequest) => ({
        payload: { ...request, clientId: createUuid(), updatedAt: Date.now() },
      }),
      reducer(state, { payload: edit }: PayloadAction<Edit>) {
        // The device clock can repeat a value or be set back.
        const updatedAt = Math.max(edit.updatedAt, getLastEditTime(state) + 1);
        state.edits.push({ ...edit, updatedAt });
      },
    },
    editSent(state, { payload: updatedAt }: PayloadAction<number>) {
      state.sentThrough = updatedAt;
    },
    editRefused(state, { payload: updatedAt }: PayloadAction<number>) {
      state.sentThrough = updatedAt;
      state.edits = state.edits.filter(edit => edit.updatedAt !== updatedAt);
    },
    sentEditsMerged(state) {
      state.mergedThrough = state.sentThrough;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(queryCacheSaved, state => {
        const isUnmerged = (edit: Edit) => edit.updatedAt > state.mergedThrough;
        if (!state.edits.every(isUnmerged)) {
          state.edits = state.edits.filter(isUnmerged);
        }
      })
      .addCase(userDataCleared, () => initialState),
  selectors: {
    selectEdits: state => state.edits,
    selectLastEditTime: getLastEditTime,
    selectNextUnsentEdit: state => listUnsentEdits(state)[0],
    selectSentThrough: state => state.sentThrough,
    selectUnsentEditCount: state => listUnsentEdits(state).length,
  },
});

export const { editQueued, editRefused, editSent, sentEditsMerged } =
  editQueueSlice.actions;

export const {
  selectEdits,
  selectLastEditTime,
  selectNextUnsentEdit,
  selectSentThrough,
  selectUnsentEditCount,
} = editQueueSlice.selectors;
