import type { Profile } from '@haulnote/contract/auth/auth.schema';
import { API_VERSION, FIRST_API_VERSION } from '@haulnote/contract/core/version';
import type { OccurrenceType } from '@haulnote/contract/deliveries/note.schema';
import type { Logbook } from '@haulnote/contract/journey/logbook.schema';
import type { FormerTrip } from '@haulnote/contract/settlement/former-trip.route';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SliceStorage } from '../../../store/persistence/stored-slice';

/** The small part of the server's data, which is all that a launch has to read. */
export interface CatalogState {
  profile: Profile | null;
  occurrenceTypes: OccurrenceType[];
  /** Null until the first refresh. */
  summaries: TripSummary[] | null;
  /** The last days of the driver's logbook, which outlasts the trips in it. Null until it is fetched. */
  logbook: Logbook | null;
  /** The driver's money on trips that went to somebody else. */
  formerTrips: FormerTrip[];
  /** The `asOf` of each whole trip that is on disk. */
  storedRevisions: Record<string, string>;
  /** The driver API of the app that fetched those trips. What it did not know, it stored as `unknown`. */
  apiVersion: number;
  lastSyncAt: string | null;
}

const initialState: CatalogState = {
  profile: null,
  occurrenceTypes: [],
  summaries: null,
  logbook: null,
  formerTrips: [],
  storedRevisions: {},
  apiVersion: FIRST_API_VERSION,
  lastSyncAt: null,
};

/** Stands for the `asOf` of a trip that an older app stored. It matches no server's, so the trip is fetched again. */
export const FROM_OLDER_APP = 'older';

const withTripsFromOlderApp = (state: CatalogState): CatalogState => ({
  ...state,
  storedRevisions: Object.fromEntries(
    Object.keys(state.storedRevisions).map(id => [id, FROM_OLDER_APP]),
  ),
});

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogReceived: (state, { payload }: PayloadAction<Partial<CatalogState>>) => {
      Object.assign(state, payload);
    },
    tripStored: (state, { payload }: PayloadAction<{ id: string; asOf: string }>) => {
      state.storedRevisions[payload.id] = payload.asOf;
    },
    tripsUnstored: (state, { payload: ids }: PayloadAction<string[]>) => {
      ids.forEach(id => delete state.storedRevisions[id]);
    },
    appUpdated: state => ({ ...withTripsFromOlderApp(state), apiVersion: API_VERSION }),
  },
});

export const { appUpdated, catalogReceived, tripStored, tripsUnstored } = catalogSlice.actions;

export const catalogStorage: SliceStorage<CatalogState> = {
  isKeptAfterSignOut: false,
  migrations: {
    2: (older: Omit<CatalogState, 'logbook' | 'formerTrips'>) => ({
      ...older,
      logbook: null,
      formerTrips: [],
    }),
  },
  afterMigrations: withTripsFromOlderApp,
};
