import { tapHistoryOf, tappedArrivalOf, type TapHistory } from '../arrivals/tap.rule';
import type { Trip, TripSummary } from '../trips/trip.schema';
import type { Logbook, LogbookTrip, Visit } from './logbook.schema';

interface TimedNote {
  id: string;
  tripId: string;
  createdAt: string;
  arrivedAt?: string | null;
}

export const visitOf = ({ id, tripId, createdAt, arrivedAt = null }: TimedNote): Visit => ({
  id,
  tripId,
  arrivedAt,
  savedAt: createdAt,
});

/** The visit that a tap began and no note has ended, if there is one. */
export const openVisitsOf = (tripId: string, history: TapHistory): Visit[] => {
  const tap = tappedArrivalOf(history);
  return tap ? [{ id: tap.id, tripId, arrivedAt: tap.at, savedAt: null }] : [];
};

// A trip does not say when it was lost. Dated so early, the loss falls on the driver's last record.
const UNDATED_LOSS = { at: new Date(0).toISOString(), regainedAt: null };

export const logbookTripOf = (
  { id, code, status, startedAt, endedAt }: TripSummary,
  isTheirs: boolean,
): LogbookTrip => {
  const ownEnd = isTheirs ? endedAt : null;
  const isOpen = isTheirs && (status === 'available' || status === 'in_progress');
  return { id, code, startedAt, endedAt: ownEnd, losses: isOpen || ownEnd ? [] : [UNDATED_LOSS] };
};

/** What one driver recorded on a trip. */
export const recordsOnTrip = (trip: Trip, driverId: string): Omit<Logbook, 'trips'> => ({
  events: trip.journeyEvents.filter(event => event.driverId === driverId),
  visits: trip.deliveries
    .flatMap(({ notes }) => notes)
    .filter(note => note.driverId === driverId && note.tripId === trip.id && !note.enteredByOffice)
    .map(visitOf)
    .concat(
      trip.status === 'in_progress'
        ? openVisitsOf(
            trip.id,
            tapHistoryOf({
              ...trip,
              stopTaps: trip.stopTaps?.filter(tap => tap.driverId === driverId),
            }),
          )
        : [],
    ),
});

const firstOfEach = <Row extends { id: string }>(rows: Row[]): Row[] => {
  const seen = new Set<string>();
  return rows.filter(({ id }) => !seen.has(id) && seen.add(id));
};

/** Where several parts hold the same record, the earliest in the list is believed. */
export const mergeLogbooks = (parts: readonly Partial<Logbook>[]): Logbook => ({
  trips: firstOfEach(parts.flatMap(({ trips = [] }) => trips)),
  events: firstOfEach(parts.flatMap(({ events = [] }) => events)),
  visits: firstOfEach(parts.flatMap(({ visits = [] }) => visits)),
});
