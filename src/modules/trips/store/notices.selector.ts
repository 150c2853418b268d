import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../../store/root.reducer';
import { selectTrip } from '../../catalog';
import { newsOf, type StopNews } from '../notices/stop-news.rule';

/** What the driver has not yet seen of a trip's changes. */
export const selectTripNews = createSelector(
  [selectTrip, (state: RootState, tripId: string) => state.notices.seenIds[tripId]],
  (trip, seenIds): StopNews[] => (trip ? newsOf(trip, seenIds) : []),
);

export const selectStopNews = (
  state: RootState,
  { id, tripId }: { id: string; tripId: string | null },
): StopNews | undefined =>
  selectTripNews(state, tripId ?? '').find(({ deliveryId }) => deliveryId === id);
