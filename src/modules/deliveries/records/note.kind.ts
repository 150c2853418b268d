import { createNote } from '@haulnote/contract/deliveries/delivery.route';
import { withOutcome } from '@haulnote/contract/deliveries/delivery.rule';
import type { NewNote, Note } from '@haulnote/contract/deliveries/note.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { itemsOf } from '../../../store/outbox/item.rule';
import type { ItemContent } from '../../../store/outbox/outbox.interface';
import type {
  PayloadOf,
  RecordKind,
  ShowContext,
} from '../../../store/outbox/record-kind.interface';
import {
  asUnreceived,
  bodyOf,
  stopsRecorded,
  TRIP_LANE,
  tripStarted,
} from '../../../store/outbox/trip-record.rule';
import { deliveriesText } from '../deliveries.locales';
import { noteReceived, stopVisited } from './facts';

type NotePayload = PayloadOf<NewNote, 'signatureKey' | 'attachments' | 'invoices'>;

const resolvesStop = ({ outcome }: NotePayload): boolean => outcome !== 'attempted';

// Until a file is on the server, its own id stands in for its storage key.
const asNote = (
  item: ItemContent<NotePayload>,
  { driverId, occurrenceTypes, parts }: ShowContext,
): Note => ({
  ...asUnreceived(item, driverId),
  occurrenceLabel:
    occurrenceTypes.find(({ code }) => code === item.payload.occurrenceCode)?.label ?? null,
  signatureKey: item.file?.id ?? null,
  attachments: itemsOf(parts, 'attachment').flatMap(({ file, payload }) =>
    file ? { ...file, kind: payload.kind, storageKey: file.id } : [],
  ),
  distanceMetres: null,
  acceptanceStatus: 'none',
  acceptanceMessage: null,
  acceptanceExpiresAt: null,
  acceptedAt: null,
});

export const noteKind: RecordKind<NotePayload, 'note' | 'attempt'> = {
  lane: TRIP_LANE,
  send: (item, { api, parts }) => {
    const attachments = itemsOf(parts, 'attachment').map(part => ({
      id: part.id,
      kind: part.payload.kind,
      name: part.file?.name,
      storageKey: part.storageKey as string,
    }));
    return api.call(createNote, {
      body: { ...bodyOf(item), signatureKey: item.storageKey, attachments },
    });
  },
  partOf: null,
  dependencies: ({ id, trip, payload }) => {
    const ofVisit = [noteReceived(id), stopVisited(payload.deliveryId)];
    return {
      holdsBack: [...ofVisit, stopsRecorded(trip)],
      waitsFor: [tripStarted(trip)],
      discardUndoes: resolvesStop(payload) ? [...ofVisit, stopsRecorded(trip)] : ofVisit,
      discardedWithout: [],
    };
  },
  uniqueKey: ({ trip, payload }) =>
    resolvesStop(payload) ? `${trip.id}/${payload.deliveryId}` : null,
  isEditableWhileQueued: false,

  showInSummary: null,
  showInTrip: ({ deliveries }, item, context) => ({
    deliveries: deliveries.map(delivery =>
      delivery.id === item.payload.deliveryId && delivery.notes.every(({ id }) => id !== item.id)
        ? withOutcome({ ...delivery, notes: [...delivery.notes, asNote(item, context)] })
        : delivery,
    ),
  }),
  describe: ({ payload }, { text }) => ({
    icon: 'clipboard-outline',
    label: text(deliveriesText)('outbox.note'),
    detail: text(termText)(`status.${payload.outcome}`),
  }),
  correction: ({ id, trip, payload }) => ({
    name: 'NoteForm',
    params: { tripId: trip.id, recordId: id, deliveryId: payload.deliveryId },
  }),
  describeDraft: null,

  payloadMigrations: {},
  draftMigrations: { note: {}, attempt: {} },
};
