import { HandBack } from '@haulnote/contract/deliveries/delivery.schema';
import type { SimulatedKind } from '../record-kinds';

export const kind: SimulatedKind = {
  name: 'hand_back',
  schema: HandBack,
  moves: ({ version, trip, stop, at, save }) => [
    stop &&
      version.stageOf(stop) === 'attempted' && {
        weight: 60,
        make: () => save('hand_back', trip, { deliveryId: stop.id, at }),
      },
  ],
  read: ({ keptAsDeviations }) => keptAsDeviations('hand_back'),
};
