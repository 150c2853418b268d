import { TripEnd } from '@haulnote/contract/trips/trip.schema';
import type { SimulatedKind } from '../record-kinds';

// A stop that was moved on may have gone back unseen from its next trip.
const returnedUnseenBy = (trip, deviations) =>
  trip.formerStops.filter(
    ({ id, returnReason }) =>
      returnReason === 'unseen' &&
      deviations.some(
        row => row.kind === 'unseen_stop' && row.tripId === trip.id && row.deliveryId === id,
      ),
  );

export const kind: SimulatedKind = {
  name: 'end',
  schema: TripEnd,
  moves: ({ trip, stop, at, values, save }) => [
    trip &&
      !stop && {
        weight: 60,
        make: () =>
          save('end', trip, {
            odometer: trip.startOdometer + values.whole(1, 900),
            at,
            ...values.place(),
            knownDeliveryIds: trip.deliveries.map(({ id }) => id),
          }),
      },
  ],
  keyOf: ({ tripId }) => tripId,
  read: ({ trips, deviations, keptAsDeviations }) => [
    ...trips
      .filter(({ endedAt }) => endedAt)
      .map(trip => ({
        tripId: trip.id,
        driverId: trip.driverId,
        at: trip.endedAt,
        odometer: trip.endOdometer,
        lat: trip.endLat,
        lng: trip.endLng,
        keptStops: trip.deliveries.filter(({ tripId }) => tripId === trip.id),
        unseenStops: returnedUnseenBy(trip, deviations),
      })),
    ...keptAsDeviations('end').map(end => ({ ...end, keptStops: [], unseenStops: [] })),
  ],
  agrees: {
    // The list is not stored: it decides which pending stops go back unseen. It may lack a resolved
    // stop, if the app restarted on a copy of the trip from before the office added that stop.
    knownDeliveryIds: (known, { keptStops, unseenStops }) =>
      keptStops.every(({ status }) => status !== 'pending') &&
      !unseenStops.some(({ id }) => known.includes(id)),
  },
};
