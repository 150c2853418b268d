import { requestAcceptance } from '@haulnote/contract/deliveries/delivery.route';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import type { RecordKind } from '../../../store/outbox/record-kind.interface';
import { TRIP_LANE } from '../../../store/outbox/trip-record.rule';
import { deliveriesText } from '../deliveries.locales';
import { noteReceived } from './facts';

export const acceptanceKind: RecordKind<{ noteId: string; phone: string }, 'acceptance'> = {
  lane: TRIP_LANE,
  send: ({ id, payload: { noteId, phone } }, { api }) =>
    api.call(requestAcceptance, { params: { id: noteId }, body: { id, phone } }),
  partOf: ({ payload }) => payload.noteId,
  dependencies: ({ payload, state }) => ({
    // A note's requests keep their order, so that the last number typed stands.
    holdsBack: state === 'queued' ? [noteReceived(payload.noteId)] : [],
    waitsFor: [noteReceived(payload.noteId)],
    discardUndoes: [],
    discardedWithout: [],
  }),
  uniqueKey: null,
  isEditableWhileQueued: true,

  showInSummary: null,
  showInTrip: ({ deliveries }, { payload, state }) => {
    // A link that is out goes on working until the server takes the request for a new one.
    const keepsItsLink = (note: Note): boolean =>
      state !== 'synced' && note.acceptanceMessage === 'sent';
    const isAskedAbout = (note: Note): boolean =>
      note.id === payload.noteId && note.acceptedAt === null && !keepsItsLink(note);
    const withRequest = (note: Note): Note =>
      isAskedAbout(note)
        ? {
            ...note,
            acceptancePhone: payload.phone,
            acceptanceStatus: 'pending',
            acceptanceMessage: state === 'rejected' ? 'failed' : 'queued',
          }
        : note;
    return {
      deliveries: deliveries.map(delivery =>
        delivery.notes.some(isAskedAbout)
          ? { ...delivery, notes: delivery.notes.map(withRequest) }
          : delivery,
      ),
    };
  },
  describe: (_item, { text }) => ({
    icon: 'paper-plane-outline',
    label: text(deliveriesText)('outbox.acceptance'),
    detail: null,
  }),
  correction: null,
  describeDraft: null,

  payloadMigrations: {},
  draftMigrations: { acceptance: {} },
};
