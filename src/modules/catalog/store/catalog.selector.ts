import type { Profile } from '@haulnote/contract/auth/auth.schema';
import type { OccurrenceType } from '@haulnote/contract/deliveries/note.schema';
import type { FormerTrip } from '@haulnote/contract/settlement/former-trip.route';
import type { RootState } from '../../../store/root.reducer';

export const selectProfile = (state: RootState): Profile | null => state.catalog.profile;

export const selectOccurrenceTypes = (state: RootState): OccurrenceType[] =>
  state.catalog.occurrenceTypes;

export const selectFormerTrips = (state: RootState): FormerTrip[] => state.catalog.formerTrips;

export const selectLastSyncAt = (state: RootState): string | null => state.catalog.lastSyncAt;

export const selectTripCode = (state: RootState, tripId: string): string | undefined =>
  state.catalog.summaries?.find(({ id }) => id === tripId)?.code;

export const selectIsTripStored = (state: RootState, tripId: string): boolean =>
  tripId in state.catalog.storedRevisions;
