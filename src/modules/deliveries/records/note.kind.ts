import { createNote } from '@haulnote/contract/deliveries/delivery.route';
import { withOutcome } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { NewNote, NewNoteInvoice, Note } from '@haulnote/contract/deliveries/note.schema';
import type { StopRevision } from '@haulnote/contract/deliveries/revision.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { itemsOf } from '../../../store/outbox/item.rule';
import type { ItemContent, OutboxItem } from '../../../store/outbox/outbox.interface';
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
import type { DraftArrival, NoteDraft } from '../draft/note-draft.interface';
import { toFormat2 } from '../draft/note-draft.migration';
import { noteReceived, stopVisited } from './facts';

/** A note that was queued in phone format 1 has none of the optional fields, and is sent as it was. */
interface NotePayload
  extends
    PayloadOf<NewNote, 'signatureKey' | 'attachments' | 'invoices' | keyof DraftArrival>,
    Partial<DraftArrival> {
  /** The invoices that have an occurrence of their own. */
  invoices?: Omit<NewNoteInvoice, 'stubKey'>[];
  /** What the form showed. It is not sent: the server knows it by `seenEditedAt`. */
  revision?: StopRevision;
}

const resolvesStop = ({ outcome }: NotePayload): boolean => outcome !== 'attempted';

/** Each invoice that has an occurrence or a stub. Until a file is on the server, its own id stands in for its key. */
const invoicesOf = (
  { invoices }: NotePayload,
  parts: readonly OutboxItem[],
): NewNoteInvoice[] | undefined => {
  if (!invoices) return undefined;
  const byId = new Map<string, NewNoteInvoice>(
    invoices.map(each => [each.id, { ...each, stubKey: null }]),
  );
  for (const stub of itemsOf(parts, 'stub')) {
    const stubKey = stub.storageKey ?? stub.id;
    for (const id of stub.payload.invoiceIds)
      byId.set(id, { id, outcome: null, occurrenceCode: null, ...byId.get(id), stubKey });
  }
  return [...byId.values()];
};

/** Where the server's copy of the stop has moved on, the note carries the revision that was signed. */
const revisionFactsOf = (
  { seenEditedAt, revision }: NotePayload,
  stop: Delivery,
): Pick<Note, 'revision' | 'missedEdit' | 'isRevisionLost'> =>
  (stop.editedAt ?? null) === (seenEditedAt ?? null)
    ? { revision: null, isRevisionLost: false }
    : { revision: revision ?? null, missedEdit: true, isRevisionLost: !revision };

const asNote = (
  item: ItemContent<NotePayload>,
  stop: Delivery,
  { driverId, occurrenceTypes, parts }: ShowContext,
): Note => {
  const labelOf = ({ occurrenceCode }: { occurrenceCode: string | null }): string | null =>
    occurrenceTypes.find(({ code }) => code === occurrenceCode)?.label ?? null;
  return {
    arrivedAt: null,
    arrivalSource: null,
    ...asUnreceived(item, driverId),
    ...revisionFactsOf(item.payload, stop),
    occurrenceLabel: labelOf(item.payload),
    invoices: (invoicesOf(item.payload, parts) ?? []).map(each => ({
      ...each,
      occurrenceLabel: labelOf(each),
    })),
    signatureKey: item.file?.id ?? null,
    attachments: itemsOf(parts, 'attachment').flatMap(({ file, payload }) =>
      file ? { ...file, kind: payload.kind, storageKey: file.id } : [],
    ),
    distanceMetres: null,
    acceptanceStatus: 'none',
    acceptanceMessage: null,
    acceptanceExpiresAt: null,
    acceptedAt: null,
    additions: [],
    madeToStand: null,
    driverName: null,
    tripCode: null,
  };
};

export const noteKind: RecordKind<NotePayload, 'note' | 'attempt'> = {
  lane: TRIP_LANE,
  send: (item, { api, parts }) => {
    const attachments = itemsOf(parts, 'attachment').map(part => ({
      id: part.id,
      kind: part.payload.kind,
      name: part.file?.name,
      storageKey: part.storageKey as string,
    }));
    const body = { ...bodyOf(item), revision: undefined };
    return api.call(createNote, {
      body: {
        ...body,
        signatureKey: item.storageKey,
        attachments,
        invoices: invoicesOf(item.payload, parts),
      },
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
        ? withOutcome({ ...delivery, notes: [...delivery.notes, asNote(item, delivery, context)] })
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
  describeDraft: ({ id, trip, deliveryId, revision }: NoteDraft, { text }) => ({
    icon: 'clipboard-outline',
    label: text(deliveriesText)('outbox.note'),
    detail: revision.customer.name,
    form: { name: 'NoteForm', params: { tripId: trip.id, deliveryId, draftId: id } },
  }),

  payloadMigrations: {},
  draftMigrations: { note: { 2: toFormat2 }, attempt: { 2: toFormat2 } },
};
