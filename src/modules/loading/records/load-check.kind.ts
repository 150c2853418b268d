import type { NewLoadCheck } from '@haulnote/contract/loading/load-check.schema';
import { createLoadCheck } from '@haulnote/contract/loading/load-check.route';
import type { Fact, PayloadOf, RecordKind } from '../../../store/outbox/record-kind.interface';
import { addedOnce, asUnreceived, bodyOf, TRIP_LANE } from '../../../store/outbox/trip-record.rule';
import { loadCheckText } from '../load-check.locales';

/** It does not wait for its trip's start, nor the start for it. */
export const loadCheckKind: RecordKind<PayloadOf<NewLoadCheck>, 'load'> = {
  lane: TRIP_LANE,
  send: (item, { api }) => api.call(createLoadCheck, { body: bodyOf(item) }),
  partOf: null,
  dependencies: ({ trip, state }) => {
    // The last check to arrive stands, so one must not overtake the check that it corrects.
    const earlierChecksSent: Fact = `load-checked:${trip.id}`;
    return {
      holdsBack: state === 'rejected' ? [] : [earlierChecksSent],
      waitsFor: [earlierChecksSent],
      discardUndoes: [],
      discardedWithout: [],
    };
  },
  uniqueKey: null,
  isEditableWhileQueued: false,

  showInSummary: null,
  showInTrip: ({ loadChecks = [] }, item, { driverId }) => ({
    loadChecks: addedOnce(loadChecks, asUnreceived(item, driverId)),
  }),
  describe: ({ payload: { loadedInvoiceIds, missingInvoiceIds } }, { text }) => ({
    icon: 'barcode-outline',
    label: text(loadCheckText)('outbox'),
    detail: text(loadCheckText)('progress', {
      done: loadedInvoiceIds.length,
      total: loadedInvoiceIds.length + missingInvoiceIds.length,
    }),
  }),
  correction: null,
  describeDraft: null,

  payloadMigrations: {},
  draftMigrations: { load: {} },
};
