import { StartCorrection } from '@haulnote/contract/corrections/correction.schema';
import type { SimulatedKind } from '../record-kinds';

export const kind: SimulatedKind = {
  name: 'start_correction',
  schema: StartCorrection,
  // A lower reading, so that an end which overtook its correction would be refused.
  moves: ({ trip, at, values, save }) => [
    trip && {
      weight: 5,
      make: () =>
        save('start_correction', trip, { odometer: values.whole(0, trip.startOdometer), at }),
    },
  ],
  read: ({ trips }) =>
    trips.flatMap(({ id: tripId, corrections = [] }) =>
      corrections.map(correction => ({ ...correction, tripId, driverId: correction.authorId })),
    ),
};
