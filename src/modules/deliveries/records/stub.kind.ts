import type { RecordKind } from '../../../store/outbox/record-kind.interface';
import { TRIP_LANE } from '../../../store/outbox/trip-record.rule';
import { stubsText } from '../stubs.locales';

/** A photo of the signed stubs of some of a note's invoices. The note sends and shows it. */
export const stubKind: RecordKind<{ noteId: string; invoiceIds: string[] }> = {
  lane: TRIP_LANE,
  send: null,
  partOf: ({ payload }) => payload.noteId,
  dependencies: () => ({ holdsBack: [], waitsFor: [], discardUndoes: [], discardedWithout: [] }),
  uniqueKey: null,
  isEditableWhileQueued: false,

  showInSummary: null,
  showInTrip: null,
  describe: (_item, { text }) => ({
    icon: 'receipt-outline',
    label: text(stubsText)('stub'),
    detail: null,
  }),
  correction: null,
  describeDraft: null,

  payloadMigrations: {},
  draftMigrations: {},
};
