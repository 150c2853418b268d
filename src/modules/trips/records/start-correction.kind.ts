import { correctStart } from '@haulnote/contract/corrections/start-correction.route';
import type { StartCorrection } from '@haulnote/contract/corrections/correction.schema';
import type { PayloadOf, RecordKind } from '../../../store/outbox/record-kind.interface';
import { TRIP_LANE, tripStarted } from '../../../store/outbox/trip-record.rule';
import { odometerText } from '../odometer.locales';
import { startAccepted } from './facts';

export const startCorrectionKind: RecordKind<PayloadOf<StartCorrection>, 'start_correction'> = {
  lane: TRIP_LANE,
  send: ({ id, trip, payload }, { api }) =>
    api.call(correctStart, { params: { id: trip.id }, body: { ...payload, id } }),
  partOf: null,
  dependencies: ({ trip }) => ({
    // The trip's end is checked against this reading, and a later correction must follow this one.
    holdsBack: [startAccepted(trip)],
    waitsFor: [startAccepted(trip)],
    discardUndoes: [],
    discardedWithout: [tripStarted(trip)],
  }),
  uniqueKey: null,
  isEditableWhileQueued: false,

  showInSummary: (_, { payload }) => ({ startOdometer: payload.odometer }),
  showInTrip: null,
  describe: ({ payload }, { text, format }) => ({
    icon: 'speedometer-outline',
    label: text(odometerText)('corrected'),
    detail: `${format.number(payload.odometer)} km`,
  }),
  correction: null,
  describeDraft: null,

  payloadMigrations: {},
  draftMigrations: { start_correction: {} },
};
