import { NewNote } from '@haulnote/contract/deliveries/note.schema';
import type { SimulatedKind } from '../record-kinds';

/** It has no move of its own: the note's form saves it. */
export const kind: SimulatedKind = {
  name: 'attachment',
  schema: NewNote.entries.attachments.wrapped.item,
  sentWith: ({ file }) => ({ storageKey: file.id, name: file.name, sizeBytes: file.sizeBytes }),
  read: ({ notes }) =>
    notes.flatMap(({ id: noteId, tripId, driverId, attachments }) =>
      attachments.map(attachment => ({ ...attachment, noteId, tripId, driverId })),
    ),
};
