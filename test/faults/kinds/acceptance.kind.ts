import { requestAcceptance } from '@haulnote/contract/deliveries/delivery.route';
import type { SimulatedKind } from '../record-kinds';

/** The note's form saves the first request. The move here is a resend to another number. */
export const kind: SimulatedKind = {
  name: 'acceptance',
  schema: requestAcceptance.body,
  moves: ({ trip, driverId, values, save }) =>
    (trip?.deliveries ?? [])
      .flatMap(({ notes }) => notes)
      // A request is read back from its note, which names only its own driver.
      .filter(note => note.acceptancePhone && note.driverId === driverId)
      .map(note => ({
        weight: 10,
        make: () => save('acceptance', trip, { noteId: note.id, phone: values.phone() }),
      })),
  keyOf: ({ noteId }) => noteId,
  isReplacedByLater: true,
  read: ({ notes }) =>
    notes
      .filter(({ acceptanceMessage }) => acceptanceMessage)
      .map(({ id, tripId, driverId, acceptancePhone }) => ({
        noteId: id,
        tripId,
        driverId,
        phone: acceptancePhone,
      })),
};
