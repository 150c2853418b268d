import type { StateFromReducersMapObject } from '@reduxjs/toolkit';
import { catalogSlice, catalogStorage } from '../modules/catalog/store/catalog.slice';
import { tripsSlice } from '../modules/catalog/store/trips.slice';
import { chatSlice, chatStorage } from '../modules/chat/store/chat.slice';
import { pointsSlice, pointsStorage } from '../modules/locations/store/points.slice';
import { streetsSlice, streetsStorage } from '../modules/map/store/streets.slice';
import { noticesSlice, noticesStorage } from '../modules/trips/store/notices.slice';
import { monthsSlice, monthsStorage } from '../modules/timesheets/store/months.slice';
import { draftsSlice } from './drafts/drafts.slice';
import { draftsStorage } from './drafts/drafts.storage';
import { outboxSlice } from './outbox/outbox.slice';
import { outboxStorage } from './outbox/outbox.storage';
import type { SliceStorage } from './persistence/stored-slice';
import { statusSlice } from './status/status.slice';

/** Each is stored under its own key, so that saving one never rewrites another. */
const storedReducers = {
  outbox: outboxSlice.reducer,
  drafts: draftsSlice.reducer,
  points: pointsSlice.reducer,
  catalog: catalogSlice.reducer,
  chat: chatSlice.reducer,
  months: monthsSlice.reducer,
  notices: noticesSlice.reducer,
  streets: streetsSlice.reducer,
};

export const reducers = {
  ...storedReducers,
  trips: tripsSlice.reducer,
  status: statusSlice.reducer,
};

export type StoredKey = keyof typeof storedReducers;

export type RootState = StateFromReducersMapObject<typeof reducers>;

export const SLICE_STORAGE: { [Key in StoredKey]: SliceStorage<RootState[Key]> } = {
  outbox: outboxStorage,
  drafts: draftsStorage,
  points: pointsStorage,
  catalog: catalogStorage,
  chat: chatStorage,
  months: monthsStorage,
  notices: noticesStorage,
  streets: streetsStorage,
};

export const isKeptAfterSignOut = (rowName: string): boolean =>
  rowName in SLICE_STORAGE && SLICE_STORAGE[rowName as StoredKey].isKeptAfterSignOut;
