import type { NewPoint } from '@haulnote/contract/locations/location.schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SliceStorage } from '../../../store/persistence/stored-slice';

export interface QueuedPoint extends NewPoint {
  tripId: string;
}

interface PointsState {
  /** The points that the server does not hold yet, in the order of taking. */
  queue: QueuedPoint[];
  /** The driver has been told that the company tracks trips. */
  knowsOfTracking?: boolean;
}

const initialState: PointsState = { queue: [] };

const keyOf = ({ tripId, at }: QueuedPoint): string => tripId + at;

export const pointsSlice = createSlice({
  name: 'points',
  initialState,
  reducers: {
    pointQueued: (state, { payload }: PayloadAction<QueuedPoint>) => {
      state.queue.push(payload);
    },
    trackingDisclosed: state => {
      state.knowsOfTracking = true;
    },
    trackingTurnedOff: state => {
      state.knowsOfTracking = false;
    },
    pointsSettled: (state, { payload }: PayloadAction<QueuedPoint[]>) => {
      const settled = new Set(payload.map(keyOf));
      state.queue = state.queue.filter(point => !settled.has(keyOf(point)));
    },
  },
});

export const { pointQueued, pointsSettled, trackingDisclosed, trackingTurnedOff } =
  pointsSlice.actions;

export const pointsStorage: SliceStorage<typeof initialState> = {
  isKeptAfterSignOut: true,
  migrations: {},
};
