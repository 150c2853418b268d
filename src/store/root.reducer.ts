import type { StateFromReducersMapObject } from '@reduxjs/toolkit';
import { chatSlice } from '../modules/chat/store/chat.slice';
import { pointsSlice } from '../modules/location/store/points.slice';
import { draftsSlice } from './drafts/drafts.slice';
import { outboxSlice } from './outbox/outbox.slice';
import { statusSlice } from './status/status.slice';
import { catalogSlice } from './trips/catalog.slice';
import { tripsSlice } from './trips/trips.slice';

/** The driver's own work. It outlives a sign-out. */
export const workReducers = {
  outbox: outboxSlice.reducer,
  drafts: draftsSlice.reducer,
  points: pointsSlice.reducer,
};

/** Each is stored under its own key, so that saving one never rewrites another. */
export const storedReducers = {
  ...workReducers,
  catalog: catalogSlice.reducer,
  chat: chatSlice.reducer,
};

export const reducers = {
  ...storedReducers,
  trips: tripsSlice.reducer,
  status: statusSlice.reducer,
};

export type StoredKey = keyof typeof storedReducers;

export type RootState = StateFromReducersMapObject<typeof reducers>;
