import { createStopTap } from '@haulnote/contract/arrivals/arrival.route';
import type { NewStopTap } from '@haulnote/contract/arrivals/arrival.schema';
import type { Fact, PayloadOf, RecordKind } from '../../../store/outbox/record-kind.interface';
import {
  addedOnce,
  asUnreceived,
  bodyOf,
  TRIP_LANE,
  tripStarted,
} from '../../../store/outbox/trip-record.rule';
import { stopTapText } from '../arrival/stop-tap.locales';

export const stopTapKind: RecordKind<PayloadOf<NewStopTap>> = {
  lane: TRIP_LANE,
  send: (item, { api }) => api.call(createStopTap, { body: bodyOf(item) }),
  partOf: null,
  // A tap can undo the one before it, so they go in order. A note carries its own arrival, and waits for none.
  dependencies: ({ trip }) => {
    const earlierTapsReceived: Fact = `taps-received:${trip.id}`;
    return {
      holdsBack: [earlierTapsReceived],
      waitsFor: [tripStarted(trip), earlierTapsReceived],
      discardUndoes: [],
      discardedWithout: [],
    };
  },
  uniqueKey: null,
  isEditableWhileQueued: false,
  showInSummary: null,
  showInTrip: ({ stopTaps = [] }, item, { driverId }) => ({
    stopTaps: addedOnce(stopTaps, asUnreceived(item, driverId)),
  }),
  describe: ({ payload }, { text }) => ({
    icon: 'location-outline',
    label: text(stopTapText)(`outbox.${payload.type}`),
    detail: null,
  }),
  correction: null,
  describeDraft: null,
  payloadMigrations: {},
  draftMigrations: {},
};
