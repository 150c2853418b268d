import { groupBy } from '@haulnote/contract/core/group-by.util';
import { NewNoteInvoice } from '@haulnote/contract/deliveries/note.schema';
import * as v from 'valibot';
import type { SimulatedKind } from '../record-kinds';

/** It has no move of its own: the note's form saves it. */
export const kind: SimulatedKind = {
  name: 'stub',
  schema: v.pick(NewNoteInvoice, ['stubKey']),
  sentWith: ({ file, payload }) => ({
    stubKey: file.id,
    invoiceIds: payload.invoiceIds.toSorted(),
  }),
  read: ({ notes }) =>
    notes.flatMap(({ id: noteId, tripId, driverId, invoices = [] }) => {
      const withStub = invoices.filter(({ stubKey }) => stubKey);
      return [...groupBy(withStub, ({ stubKey }) => stubKey)].map(([stubKey, shown]) => ({
        id: stubKey,
        noteId,
        tripId,
        driverId,
        stubKey,
        invoiceIds: shown.map(({ id }) => id).sort(),
      }));
    }),
};
