import { startTrip } from '@haulnote/contract/trips/trip.route';
import type { TripStart } from '@haulnote/contract/trips/trip.schema';
import { isPostponed } from '../../../store/outbox/item.rule';
import type { PayloadOf, RecordKind } from '../../../store/outbox/record-kind.interface';
import { TRIP_LANE, tripStarted } from '../../../store/outbox/trip-record.rule';
import { tripsText } from '../trips.locales';
import { EARLIER_TRIPS_ENDED, startAccepted } from './facts';
import { withDrivingTicked } from './odometer-draft.migration';

export const tripStartKind: RecordKind<PayloadOf<TripStart>, 'start'> = {
  lane: TRIP_LANE,
  send: ({ id, trip, payload }, { api }) =>
    api.call(startTrip, { params: { id: trip.id }, body: { ...payload, id } }),
  partOf: null,
  dependencies: ({ trip, ...progress }) => ({
    holdsBack: [startAccepted(trip), ...(isPostponed(progress) ? [] : [tripStarted(trip)])],
    waitsFor: [EARLIER_TRIPS_ENDED],
    // A trip that another phone started first stays started.
    discardUndoes: progress.lastError?.code === 'trip_already_started' ? [] : [tripStarted(trip)],
    discardedWithout: [],
  }),
  uniqueKey: null,
  isEditableWhileQueued: false,

  showInSummary: ({ status }, { payload }) =>
    status === 'available'
      ? { status: 'in_progress', startedAt: payload.at, startOdometer: payload.odometer }
      : {},
  showInTrip: null,
  describe: ({ payload }, { text, format }) => ({
    icon: 'play-outline',
    label: text(tripsText)('outbox.start'),
    detail: `${format.number(payload.odometer)} km`,
  }),
  correction: ({ id, trip }) => ({
    name: 'Odometer',
    params: { tripId: trip.id, recordId: id, step: 'start' },
  }),
  describeDraft: null,

  payloadMigrations: {},
  draftMigrations: { start: { 2: withDrivingTicked } },
};
