import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SliceStorage } from '../../../store/persistence/stored-slice';

/** The notices that the driver has seen, for each trip that they have looked at. */
const initialState: { seenIds: Record<string, string[]> } = { seenIds: {} };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticesSeen: ({ seenIds }, { payload }: PayloadAction<{ tripId: string; ids: string[] }>) => {
      seenIds[payload.tripId] = [...new Set([...(seenIds[payload.tripId] ?? []), ...payload.ids])];
    },
    otherTripsForgotten: ({ seenIds }, { payload: keptIds }: PayloadAction<string[]>) => {
      for (const id of Object.keys(seenIds)) if (!keptIds.includes(id)) delete seenIds[id];
    },
  },
});

export const { noticesSeen, otherTripsForgotten } = noticesSlice.actions;

export const noticesStorage: SliceStorage<typeof initialState> = {
  isKeptAfterSignOut: true,
  migrations: {},
};
