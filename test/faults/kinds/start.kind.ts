import { TripStart } from '@haulnote/contract/trips/trip.schema';
import type { SimulatedKind } from '../record-kinds';

export const kind: SimulatedKind = {
  name: 'start',
  schema: TripStart,
  moves: ({ nextTrip, at, values, save }) => [
    nextTrip && {
      weight: 60,
      make: () => save('start', nextTrip, { odometer: values.odometer(), at, ...values.place() }),
    },
  ],
  keyOf: ({ tripId }) => tripId,
  read: ({ trips, keptAsDeviations }) => [
    ...trips
      .filter(({ startedAt }) => startedAt)
      .map(trip => ({
        tripId: trip.id,
        driverId: trip.firstDriverId,
        at: trip.startedAt,
        odometer: trip.startOdometer,
        lat: trip.startLat,
        lng: trip.startLng,
      })),
    ...keptAsDeviations('start'),
  ],
};
