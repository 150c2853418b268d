import { addToNote } from '@haulnote/contract/deliveries/delivery.route';
import { withOutcome } from '@haulnote/contract/deliveries/delivery.rule';
import type { NewNoteAddition, Note } from '@haulnote/contract/deliveries/note.schema';
import type { PayloadOf, RecordKind } from '../../../store/outbox/record-kind.interface';
import { addedOnce, TRIP_LANE } from '../../../store/outbox/trip-record.rule';
import type { AdditionDraft } from '../draft/note-draft.interface';
import { stubsText } from '../stubs.locales';
import { additionsReceived, noteReceived } from './facts';

type AdditionPayload = PayloadOf<NewNoteAddition, 'storageKey'> & { noteId: string };

/** A photo or a stub that is added to a saved note. It is a record of its own, so correcting the note keeps it. */
export const noteAdditionKind: RecordKind<AdditionPayload, 'addition'> = {
  lane: TRIP_LANE,
  send: ({ id, storageKey, payload: { noteId, ...addition } }, { api }) =>
    api.call(addToNote, {
      params: { id: noteId },
      body: { ...addition, id, storageKey: storageKey as string },
    }),
  partOf: null,
  dependencies: ({ payload: { noteId }, state }) => ({
    // A note's additions keep their order, so that the last stub taken stands.
    holdsBack: state === 'queued' ? [additionsReceived(noteId)] : [],
    waitsFor: [noteReceived(noteId), additionsReceived(noteId)],
    discardUndoes: [],
    discardedWithout: [noteReceived(noteId)],
  }),
  uniqueKey: null,
  isEditableWhileQueued: false,

  showInSummary: null,
  showInTrip: ({ deliveries }, { id, file, payload: { noteId, ...addition } }, { driverId }) => {
    const shown = {
      ...addition,
      id,
      storageKey: file?.id ?? '',
      authorId: driverId,
      authorName: '',
      receivedAt: null,
    };
    const withAddition = (note: Note): Note =>
      note.id === noteId ? { ...note, additions: addedOnce(note.additions ?? [], shown) } : note;
    return {
      deliveries: deliveries.map(delivery =>
        delivery.notes.some(note => note.id === noteId)
          ? withOutcome({ ...delivery, notes: delivery.notes.map(withAddition) })
          : delivery,
      ),
    };
  },
  describe: ({ payload: { kind } }, { text }) => ({
    icon: kind === 'stub' ? 'receipt-outline' : 'image-outline',
    label: text(stubsText)(`added.${kind}`),
    detail: null,
  }),
  correction: null,
  describeDraft: ({ trip, noteId, customerName }: AdditionDraft, { text }) => ({
    icon: 'image-outline',
    label: text(stubsText)('addToNote'),
    detail: customerName,
    form: { name: 'NoteAddition', params: { tripId: trip.id, noteId } },
  }),

  payloadMigrations: {},
  draftMigrations: { addition: {} },
};
