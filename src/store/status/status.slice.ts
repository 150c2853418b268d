import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureKind } from '../../core/failure';

/** What the sync is doing right now. It is never stored. */
export interface StatusState {
  sendingIds: string[];
  /** Why the latest refresh failed, if it did. */
  refreshFailure: FailureKind | null;
}

const initialState: StatusState = { sendingIds: [], refreshFailure: null };

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged: (state, { payload }: PayloadAction<Partial<StatusState>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { statusChanged } = statusSlice.actions;
