import { createJourneyEvent } from '@haulnote/contract/journey/journey-event.route';
import type { NewJourneyEvent } from '@haulnote/contract/journey/journey.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { TripDraft } from '../../../store/drafts/drafts.slice';
import { withTripFromKey } from '../../../store/drafts/trip-draft.migration';
import type { PayloadOf, RecordKind } from '../../../store/outbox/record-kind.interface';
import {
  addedOnce,
  afterTripStart,
  asUnreceived,
  bodyOf,
  TRIP_LANE,
} from '../../../store/outbox/trip-record.rule';
import { journeyText } from '../journey.locales';

export const journeyEventKind: RecordKind<PayloadOf<NewJourneyEvent>, 'journey'> = {
  lane: TRIP_LANE,
  send: (item, { api }) => api.call(createJourneyEvent, { body: bodyOf(item) }),
  partOf: null,
  dependencies: afterTripStart,
  uniqueKey: null,
  isEditableWhileQueued: false,

  showInSummary: null,
  showInTrip: ({ journeyEvents }, item, { driverId }) => ({
    journeyEvents: [...addedOnce(journeyEvents, asUnreceived(item, driverId))].sort(
      (a, b) => Date.parse(a.at) - Date.parse(b.at),
    ),
  }),
  describe: ({ payload }, { text }) => ({
    icon: 'time-outline',
    label: text(journeyText)('outbox.journey_event'),
    detail: text(termText)(`journey.${payload.type}`),
  }),
  correction: ({ id, trip }) => ({
    name: 'JourneyEventForm',
    params: { tripId: trip.id, recordId: id },
  }),
  describeDraft: ({ trip }: TripDraft, { text }) => ({
    icon: 'time-outline',
    label: text(journeyText)('outbox.journey_event'),
    detail: null,
    form: { name: 'JourneyEventForm', params: { tripId: trip.id } },
  }),

  payloadMigrations: {},
  draftMigrations: { journey: { 2: withTripFromKey } },
};
