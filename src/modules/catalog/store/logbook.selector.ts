import {
  logbookTripOf,
  mergeLogbooks,
  recordsOnTrip,
  visitOf,
} from '@haulnote/contract/journey/logbook-parts.rule';
import type { Logbook, LogbookTrip } from '@haulnote/contract/journey/logbook.schema';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { createSelector } from '@reduxjs/toolkit';
import { itemsOf } from '../../../store/outbox/item.rule';
import type { OutboxItem } from '../../../store/outbox/outbox.interface';
import { selectOutboxItems } from '../../../store/outbox/outbox.selector';
import { bodyOf } from '../../../store/outbox/trip-record.rule';
import type { RootState } from '../../../store/root.reducer';
import { selectTrips, selectTripSummaries } from './trips.selector';

const recordsInOutbox = (items: readonly OutboxItem[]): Omit<Logbook, 'trips'> => ({
  events: itemsOf(items, 'journey_event').map(item => bodyOf(item)),
  visits: itemsOf(items, 'note').map(item => visitOf(bodyOf(item))),
});

const withQueuedEnd = (trip: LogbookTrip, summaries: readonly TripSummary[]): LogbookTrip => ({
  ...trip,
  endedAt: trip.endedAt ?? summaries.find(({ id }) => id === trip.id)?.endedAt ?? null,
});

export const selectLogbookCopy = (state: RootState): Logbook | null => state.catalog.logbook;

/** The server's copy of the driver's logbook, with all else that the phone knows laid over it. */
export const selectLogbook = createSelector(
  [
    selectLogbookCopy,
    (state: RootState) => state.catalog.profile?.driver.id ?? '',
    selectTripSummaries,
    selectTrips,
    selectOutboxItems,
  ],
  (copy, driverId, listed, tripsById, items): Logbook => {
    const summaries = listed ?? [];
    const trips = Object.values(tripsById);
    return mergeLogbooks([
      {
        ...copy,
        trips: copy?.trips.map(trip => withQueuedEnd(trip, summaries)),
        // The trip knows better whether a visit is still open.
        visits: copy?.visits.filter(({ savedAt }) => savedAt !== null),
      },
      { trips: summaries.map(summary => logbookTripOf(summary, true)) },
      // One that the server does not list has been taken from the driver.
      { trips: trips.map(trip => logbookTripOf(trip, false)) },
      ...trips.map(trip => recordsOnTrip(trip, driverId)),
      recordsInOutbox(items),
    ]);
  },
);
