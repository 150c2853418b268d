import { withOutcome } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Note, OccurrenceType } from '@haulnote/contract/deliveries/note.schema';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import type { Trip, TripSummary } from '@haulnote/contract/trips/trip.schema';
import type { OutboxItem } from '../outbox/outbox.interface';
import { attachmentsOf, itemsOf } from '../outbox/outbox.rule';

/** One trip's outbox items, and what is needed to show them as the server would. */
export interface LocalWork {
  items: readonly OutboxItem[];
  driverId: string;
  occurrenceTypes: readonly OccurrenceType[];
}

const notIn =
  (records: readonly { id: string }[]) =>
  ({ id }: { id: string }): boolean =>
    !records.some(record => record.id === id);

const asRecord = <Payload>(
  { id, trip, payload }: { id: string; trip: { id: string }; payload: Payload },
  { driverId }: LocalWork,
) => ({
  ...payload,
  id,
  tripId: trip.id,
  driverId,
  receivedAt: null,
  flag: null,
});

// Until a file is on the server, its own id stands in for its storage key.
const asNote = (item: OutboxItem<'note'>, work: LocalWork): Note => ({
  ...asRecord(item, work),
  occurrenceLabel:
    work.occurrenceTypes.find(({ code }) => code === item.payload.occurrenceCode)?.label ?? null,
  signatureKey: item.file?.id ?? null,
  attachments: attachmentsOf(work.items, item.id).flatMap(({ file, payload }) =>
    file ? { ...file, kind: payload.kind, storageKey: file.id } : [],
  ),
  distanceMetres: null,
  acceptanceStatus: 'none',
  acceptanceMessage: null,
  acceptanceExpiresAt: null,
  acceptedAt: null,
});

const withAcceptanceRequest = (note: Note, { items }: LocalWork): Note => {
  const request = itemsOf(items, 'acceptance')
    .filter(({ payload }) => payload.noteId === note.id)
    .pop();
  return request && note.acceptedAt === null
    ? {
        ...note,
        acceptancePhone: request.payload.phone,
        acceptanceStatus: 'pending',
        acceptanceMessage: request.state === 'rejected' ? 'failed' : 'queued',
      }
    : note;
};

const withLocalNotes = (deliveries: readonly Delivery[], work: LocalWork): Delivery[] => {
  const localNotes = itemsOf(work.items, 'note');
  const handedBack = itemsOf(work.items, 'hand_back').map(({ payload }) => payload.deliveryId);
  const asked = itemsOf(work.items, 'acceptance').map(({ payload }) => payload.noteId);
  return deliveries
    .map(delivery => {
      const added = localNotes
        .filter(({ payload }) => payload.deliveryId === delivery.id)
        .filter(notIn(delivery.notes));
      if (added.length === 0 && !delivery.notes.some(({ id }) => asked.includes(id)))
        return delivery;
      const notes = [...delivery.notes, ...added.map(item => asNote(item, work))];
      return withOutcome({
        ...delivery,
        notes: notes.map(note => withAcceptanceRequest(note, work)),
      });
    })
    .filter(delivery => isResolved(delivery) || !handedBack.includes(delivery.id));
};

export const withLocalStatus = <T extends TripSummary>(
  trip: T,
  items: readonly OutboxItem[],
): T => {
  const start = itemsOf(items, 'start').pop()?.payload;
  const end = itemsOf(items, 'end').pop()?.payload;
  const started: T =
    start && trip.status === 'available'
      ? { ...trip, status: 'in_progress', startedAt: start.at, startOdometer: start.odometer }
      : trip;
  return end && started.status === 'in_progress'
    ? { ...started, status: 'finished', endedAt: end.at, endOdometer: end.odometer }
    : started;
};

/** The server's copy with unsynced work laid over it. A record that both hold shows once. */
export const withLocalWork = (trip: Trip, work: LocalWork): Trip => {
  if (work.items.length === 0) return trip;
  const deliveries = withLocalNotes(trip.deliveries, work);
  const events = itemsOf(work.items, 'journey_event')
    .filter(notIn(trip.journeyEvents))
    .map(item => asRecord(item, work));
  const expenses = itemsOf(work.items, 'expense')
    .filter(notIn(trip.expenses))
    .map(item => ({
      ...asRecord(item, work),
      receiptKey: item.file?.id ?? null,
      reviewStatus: 'pending' as const,
      reviewComment: null,
      originalAmount: null,
    }));
  return {
    ...withLocalStatus(trip, work.items),
    deliveries,
    deliveryCount: deliveries.length,
    resolvedCount: deliveries.filter(isResolved).length,
    journeyEvents: [...trip.journeyEvents, ...events].sort(
      (a, b) => Date.parse(a.at) - Date.parse(b.at),
    ),
    expenses: [...trip.expenses, ...expenses],
  };
};
