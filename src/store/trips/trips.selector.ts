import type { Trip, TripSummary } from '@haulnote/contract/trips/trip.schema';
import { createSelector } from '@reduxjs/toolkit';
import type { OutboxItem } from '../outbox/outbox.interface';
import { selectOutboxItems } from '../outbox/outbox.selector';
import type { RootState } from '../root.reducer';
import { withLocalStatus, withLocalWork } from './local-work.rule';

const ofTrip = (items: readonly OutboxItem[], tripId: string): OutboxItem[] =>
  items.filter(({ trip }) => trip?.id === tripId);

/** Every trip in memory, as the driver should see it: with their unsynced work. */
export const selectTrips = createSelector(
  [
    (state: RootState) => state.trips,
    selectOutboxItems,
    (state: RootState) => state.catalog.profile?.driver.id ?? '',
    (state: RootState) => state.catalog.occurrenceTypes,
  ],
  (trips, items, driverId, occurrenceTypes): Record<string, Trip> =>
    Object.fromEntries(
      Object.values(trips).map(trip => [
        trip.id,
        withLocalWork(trip, { items: ofTrip(items, trip.id), driverId, occurrenceTypes }),
      ]),
    ),
);

export const selectTrip = (state: RootState, tripId: string): Trip | undefined =>
  selectTrips(state)[tripId];

/** The driver's trips with their unsynced work. Null until the first refresh. */
export const selectTripSummaries = createSelector(
  [(state: RootState) => state.catalog.summaries, selectTrips, selectOutboxItems],
  (summaries, trips, items): TripSummary[] | null =>
    summaries?.map(summary => {
      const whole = trips[summary.id];
      return whole && whole.revision >= summary.revision
        ? whole
        : withLocalStatus(summary, ofTrip(items, summary.id));
    }) ?? null,
);

/** Counts a start that is still queued, and not a trip whose end is. */
export const selectActiveTrip = (state: RootState): TripSummary | undefined =>
  selectTripSummaries(state)?.find(({ status }) => status === 'in_progress');

/** The server no longer offers this trip to the driver. */
export const selectIsWithdrawn = (state: RootState, tripId: string): boolean =>
  state.catalog.summaries?.every(({ id }) => id !== tripId) ?? false;
