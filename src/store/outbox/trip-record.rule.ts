import type { ItemContent, TripLabel } from './outbox.interface';
import type { Dependencies, Fact, Lane } from './record-kind.interface';

// Uploads overlap to hide each one's round trip.
export const TRIP_LANE: Lane = { name: 'trip', parallelUploads: 3, retriesEagerly: false };

export const tripStarted = ({ id }: TripLabel): Fact => `trip-started:${id}`;

export const stopsRecorded = ({ id }: TripLabel): Fact => `stops-recorded:${id}`;

/** For a record that follows its trip's start, and that nothing depends on. */
export const afterTripStart = ({ trip }: { trip: TripLabel }): Dependencies => ({
  holdsBack: [],
  waitsFor: [tripStarted(trip)],
  discardUndoes: [],
  discardedWithout: [],
});

interface Identified {
  id: string;
  tripId: string;
}

export const bodyOf = <Payload>({
  id,
  trip,
  payload,
}: ItemContent<Payload>): Payload & Identified => ({ ...payload, id, tripId: trip.id });

/** An item in the shape that the server gives its records, marked as not yet received. */
export const asUnreceived = <Payload>(
  item: ItemContent<Payload>,
  driverId: string,
): Payload & Identified & { driverId: string; receivedAt: null; flag: null } => ({
  ...bodyOf(item),
  driverId,
  receivedAt: null,
  flag: null,
});

/** A record that both the server's copy and the outbox hold shows once, as the server has it. */
export const addedOnce = <Listed extends { id: string }>(
  records: Listed[],
  added: NoInfer<Listed>,
): Listed[] => (records.some(({ id }) => id === added.id) ? records : [...records, added]);
