import { JOURNEY_TYPES, NewJourneyEvent } from '@haulnote/contract/journey/journey.schema';
import type { SimulatedKind } from '../record-kinds';

export const kind: SimulatedKind = {
  name: 'journey_event',
  schema: NewJourneyEvent,
  moves: ({ trip, at, values: { pick, maybe, text, place }, save }) => [
    trip && {
      weight: 13,
      make: () =>
        save('journey_event', trip, {
          type: pick(JOURNEY_TYPES),
          note: maybe(text),
          at,
          ...place(),
        }),
    },
  ],
  read: ({ trips }) => trips.flatMap(({ journeyEvents }) => journeyEvents),
};
