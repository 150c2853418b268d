import type { Profile } from '@haulnote/contract/auth/auth.schema';
import type { OccurrenceType } from '@haulnote/contract/deliveries/note.schema';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SliceStorage } from '../../../store/persistence/stored-slice';

/** The small part of the server's data, which is all that a launch has to read. */
export interface CatalogState {
  profile: Profile | null;
  occurrenceTypes: OccurrenceType[];
  /** Null until the first refresh. */
  summaries: TripSummary[] | null;
  /** The revision of each whole trip that is on disk. */
  storedRevisions: Record<string, number>;
  lastSyncAt: string | null;
}

const initialState: CatalogState = {
  profile: null,
  occurrenceTypes: [],
  summaries: null,
  storedRevisions: {},
  lastSyncAt: null,
};

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogReceived: (state, { payload }: PayloadAction<Partial<CatalogState>>) => {
      Object.assign(state, payload);
    },
    tripStored: (state, { payload }: PayloadAction<{ id: string; revision: number }>) => {
      state.storedRevisions[payload.id] = payload.revision;
    },
    tripsUnstored: (state, { payload: ids }: PayloadAction<string[]>) => {
      ids.forEach(id => delete state.storedRevisions[id]);
    },
  },
});

export const { catalogReceived, tripStored, tripsUnstored } = catalogSlice.actions;

/** The revision of a trip stored in an older format. It matches no server's, so the trip is fetched again. */
export const OLDER_FORMAT = -1;

export const catalogStorage: SliceStorage<CatalogState> = {
  isKeptAfterSignOut: false,
  migrations: {},
  afterMigrations: state => ({
    ...state,
    storedRevisions: Object.fromEntries(
      Object.keys(state.storedRevisions).map(id => [id, OLDER_FORMAT]),
    ),
  }),
};
