import { TripStart } from '@haulnote/contract/trips/trip.schema';
import type { SimulatedKind } from '../record-kinds';

const originalReadingOf = ({ corrections = [], startOdometer }) =>
  corrections.find(({ kind }) => kind === 'corrected')?.formerOdometer ?? startOdometer;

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
  read: ({ trips, drivers, deviations, keptAsDeviations }) => [
    ...trips
      .filter(trip => trip.startedAt && drivers.some(({ id }) => id === trip.firstDriverId))
      .map(trip => ({
        tripId: trip.id,
        driverId: trip.firstDriverId,
        at: trip.startedAt,
        odometer: originalReadingOf(trip),
        lat: trip.startLat,
        lng: trip.startLng,
        wasPostponed: deviations.some(
          row => row.tripId === trip.id && row.kind === 'start_postponed',
        ),
      })),
    ...keptAsDeviations('start'),
  ],
};
