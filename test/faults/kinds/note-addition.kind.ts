import { invoicesOfNote } from '@haulnote/contract/deliveries/delivery.rule';
import { receivedInvoices } from '@haulnote/contract/deliveries/invoice-result.rule';
import { NewNoteAddition } from '@haulnote/contract/deliveries/note.schema';
import type { SimulatedKind } from '../record-kinds';

// An addition names no trip. It belongs to its note's, which the stop may since have left.
const tripIdByNote = new Map<string, string>();

const addTo = async (stop, note, { trip, at, values, keepFile, save }) => {
  const invoiceIds = receivedInvoices(invoicesOfNote(stop, note), note)
    .filter(() => values.random() < 0.7)
    .map(({ id }) => id);
  const kind = invoiceIds.length > 0 ? 'stub' : 'photo';
  tripIdByNote.set(note.id, note.tripId);
  return save(
    'note_addition',
    trip,
    { noteId: note.id, kind, invoiceIds, createdAt: at },
    await keepFile(),
  );
};

export const kind: SimulatedKind = {
  name: 'note_addition',
  schema: NewNoteAddition,
  // A moved stop shows a colleague's notes too, and the app offers no way to add to those.
  moves: turn =>
    (turn.trip?.deliveries ?? []).flatMap(stop =>
      stop.notes
        .filter(({ driverId }) => driverId === turn.driverId)
        .map(note => ({ weight: 6, make: () => addTo(stop, note, turn) })),
    ),
  sentWith: ({ file, payload }) => ({
    tripId: tripIdByNote.get(payload.noteId),
    storageKey: file.id,
    invoiceIds: payload.invoiceIds.toSorted(),
  }),
  read: ({ notes }) =>
    notes.flatMap(({ id: noteId, tripId, additions = [] }) =>
      additions.map(addition => ({
        ...addition,
        noteId,
        tripId,
        driverId: addition.authorId,
        invoiceIds: addition.invoiceIds.toSorted(),
      })),
    ),
};
