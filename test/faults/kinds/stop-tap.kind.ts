import { NewStopTap, STOP_TAP_TYPES } from '@haulnote/contract/arrivals/arrival.schema';
import type { SimulatedKind } from '../record-kinds';

export const kind: SimulatedKind = {
  name: 'stop_tap',
  schema: NewStopTap,
  moves: ({ trip, stop, at, values: { pick }, save }) => [
    stop && {
      weight: 20,
      make: () => save('stop_tap', trip, { deliveryId: stop.id, type: pick(STOP_TAP_TYPES), at }),
    },
  ],
  read: ({ trips }) => trips.flatMap(({ stopTaps }) => stopTaps),
};
