import { endTrip } from '@haulnote/contract/trips/trip.route';
import type { TripEnd } from '@haulnote/contract/trips/trip.schema';
import type { PayloadOf, RecordKind } from '../../../store/outbox/record-kind.interface';
import { stopsRecorded, TRIP_LANE, tripStarted } from '../../../store/outbox/trip-record.rule';
import { tripsText } from '../trips.locales';
import { EARLIER_TRIPS_ENDED, startAccepted } from './facts';
import { withDrivingTicked } from './odometer-draft.migration';

export const tripEndKind: RecordKind<PayloadOf<TripEnd>, 'end'> = {
  lane: TRIP_LANE,
  send: ({ id, trip, payload }, { api }) =>
    api.call(endTrip, { params: { id: trip.id }, body: { ...payload, id } }),
  partOf: null,
  dependencies: ({ trip }) => ({
    holdsBack: [EARLIER_TRIPS_ENDED],
    waitsFor: [startAccepted(trip), stopsRecorded(trip)],
    discardUndoes: [],
    discardedWithout: [tripStarted(trip), stopsRecorded(trip)],
  }),
  uniqueKey: null,
  isEditableWhileQueued: false,

  showInSummary: ({ status }, { payload }) =>
    status === 'in_progress'
      ? { status: 'finished', endedAt: payload.at, endOdometer: payload.odometer }
      : {},
  showInTrip: null,
  describe: ({ payload }, { text, format }) => ({
    icon: 'flag-outline',
    label: text(tripsText)('outbox.end'),
    detail: `${format.number(payload.odometer)} km`,
  }),
  correction: ({ id, trip }) => ({
    name: 'Odometer',
    params: { tripId: trip.id, recordId: id, step: 'end' },
  }),
  describeDraft: null,

  payloadMigrations: {},
  draftMigrations: { end: { 2: withDrivingTicked } },
};
