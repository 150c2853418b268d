import type { Transaction } from '../../core/transaction';
import { returnStops, setStopStatus } from '../stops';
import { lockStop } from './lock-stops.service';
import { stopChanged } from './refusals';

/** Sets a note aside, whole. Its stop is pending again: on its trip while that runs, else in the Tower. */
export const setNoteAside = async (
  tx: Transaction,
  id: string,
  { noteId, reason }: { noteId: string; reason: string },
): Promise<void> => {
  const { db } = tx;
  const { trip, customerId, customerName } = await lockStop(tx, id);
  const note = await db
    .updateTable('deliveryNotes')
    .set({ flag: 'reopened' })
    .where(eb => eb.and({ id: noteId, deliveryId: id }))
    .where('flag', 'is', null)
    .where('outcome', '<>', 'attempted')
    .returning('receiverName')
    .executeTakeFirst();
  if (!note || !trip) throw stopChanged();

  await setStopStatus(tx, id, 'pending');
  // Whoever signed at the wrong stop must not be suggested at this customer's next one.
  await db
    .updateTable('customers')
    .set({ lastReceiverName: null, lastReceiverDoc: null })
    .where('id', '=', customerId)
    .where('lastReceiverName', '=', note.receiverName)
    .execute();
  if (trip.status !== 'in_progress') await returnStops(tx, trip.id, [id], 'reopened');
  tx.record({
    type: 'stop.reopened',
    subjectId: id,
    subjectLabel: customerName,
    tripId: trip.id,
    stopIds: [id],
    after: { trip: trip.code },
    reason,
  });
};
