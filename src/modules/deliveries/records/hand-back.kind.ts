import { goodsOfStop } from '@haulnote/contract/closing/bring-back.rule';
import { handBackDelivery } from '@haulnote/contract/deliveries/delivery.route';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import type { RecordKind } from '../../../store/outbox/record-kind.interface';
import { stopsRecorded, TRIP_LANE, tripStarted } from '../../../store/outbox/trip-record.rule';
import { deliveriesText } from '../deliveries.locales';
import { stopVisited } from './facts';

export const handBackKind: RecordKind<{ deliveryId: string; at: string }> = {
  lane: TRIP_LANE,
  send: ({ id, trip, payload }, { api }) =>
    api.call(handBackDelivery, {
      params: { id: payload.deliveryId },
      body: { id, tripId: trip.id, at: payload.at },
    }),
  partOf: null,
  dependencies: ({ trip, payload }) => ({
    holdsBack: [stopsRecorded(trip)],
    waitsFor: [tripStarted(trip), stopVisited(payload.deliveryId)],
    discardUndoes: [stopsRecorded(trip)],
    discardedWithout: [stopVisited(payload.deliveryId)],
  }),
  uniqueKey: null,
  isEditableWhileQueued: false,

  showInSummary: null,
  showInTrip: ({ deliveries, undelivered = [] }, { payload }) => {
    const stop = deliveries.find(({ id }) => id === payload.deliveryId);
    if (!stop || isResolved(stop)) return {};
    const { id, customer } = stop;
    return {
      deliveries: deliveries.filter(other => other !== stop),
      undelivered: [
        ...undelivered.filter(other => other.id !== id),
        { id, customerName: customer.name, cause: 'handed_back', invoices: goodsOfStop(stop) },
      ],
    };
  },
  describe: (_item, { text }) => ({
    icon: 'return-up-back-outline',
    label: text(deliveriesText)('outbox.hand_back'),
    detail: null,
  }),
  correction: null,
  describeDraft: null,

  payloadMigrations: {},
  draftMigrations: {},
};
