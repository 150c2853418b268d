import type { Trip, TripSummary } from '@haulnote/contract/trips/trip.schema';
import { createSelector } from '@reduxjs/toolkit';
import type { OutboxItem } from '../../../store/outbox/outbox.interface';
import { selectOutboxItems } from '../../../store/outbox/outbox.selector';
import type { RootState } from '../../../store/root.reducer';
import { summaryWithOutbox, tripWithOutbox } from '../outbox-overlay.rule';
import { selectOccurrenceTypes } from './catalog.selector';

const ofTrip = (items: readonly OutboxItem[], tripId: string): OutboxItem[] =>
  items.filter(({ trip }) => trip?.id === tripId);

/** The trips in memory, as the driver should see them: with the outbox laid over them. */
export const selectTrips = createSelector(
  [
    (state: RootState) => state.trips,
    selectOutboxItems,
    (state: RootState) => state.catalog.profile?.driver.id ?? '',
    selectOccurrenceTypes,
  ],
  (trips, items, driverId, occurrenceTypes): Record<string, Trip> =>
    Object.fromEntries(
      Object.values(trips).map(trip => [
        trip.id,
        tripWithOutbox(trip, ofTrip(items, trip.id), { driverId, occurrenceTypes }),
      ]),
    ),
);

export const selectTrip = (state: RootState, tripId: string): Trip | undefined =>
  selectTrips(state)[tripId];

/** The driver's trips with the outbox laid over them. Null until the first refresh. */
export const selectTripSummaries = createSelector(
  [(state: RootState) => state.catalog.summaries, selectTrips, selectOutboxItems],
  (summaries, trips, items): TripSummary[] | null =>
    summaries?.map(summary => {
      const whole = trips[summary.id];
      return whole && whole.revision >= summary.revision
        ? whole
        : summaryWithOutbox(summary, ofTrip(items, summary.id));
    }) ?? null,
);

/** Counts a start that is still queued, and not a trip whose end is. */
export const selectActiveTrip = (state: RootState): TripSummary | undefined =>
  selectTripSummaries(state)?.find(({ status }) => status === 'in_progress');

/** The trip in progress as the server has it, whatever the outbox holds. */
export const selectServersRunningTrip = (state: RootState): TripSummary | undefined =>
  state.catalog.summaries?.find(({ status }) => status === 'in_progress');

/** The server no longer offers this trip to the driver. */
export const selectIsWithdrawn = (state: RootState, tripId: string): boolean =>
  state.catalog.summaries?.every(({ id }) => id !== tripId) ?? false;
