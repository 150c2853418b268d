import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The server's copy of each whole trip that has been read so far. The outbox never changes it. */
const initialState: Record<string, Trip> = {};

export const tripsSlice = createSlice({
  name: 'trips',
  initialState,
  reducers: {
    // Frozen at the top, so that Immer does not walk a 500-stop trip.
    tripLoaded: (state, { payload }: PayloadAction<Trip>) => {
      state[payload.id] = Object.freeze(payload);
    },
  },
});

export const { tripLoaded } = tripsSlice.actions;
