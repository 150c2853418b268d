import type { AttachmentKind } from '@haulnote/contract/deliveries/note.schema';
import type { RecordKind } from '../../../store/outbox/record-kind.interface';
import { TRIP_LANE } from '../../../store/outbox/trip-record.rule';
import { deliveriesText } from '../deliveries.locales';

/** A note's photo or file. The note sends and shows it. */
export const attachmentKind: RecordKind<{ noteId: string; kind: AttachmentKind }> = {
  lane: TRIP_LANE,
  send: null,
  partOf: ({ payload }) => payload.noteId,
  dependencies: () => ({ holdsBack: [], waitsFor: [], discardUndoes: [], discardedWithout: [] }),
  uniqueKey: null,
  isEditableWhileQueued: false,

  showInSummary: null,
  showInTrip: null,
  describe: ({ payload, file }, { text }) => {
    const label = text(deliveriesText)(`outbox.${payload.kind}`);
    return payload.kind === 'photo'
      ? { icon: 'image-outline', label, detail: null }
      : { icon: 'document-outline', label, detail: file?.name ?? null };
  },
  correction: null,
  describeDraft: null,

  payloadMigrations: {},
  draftMigrations: {},
};
