import type { Transaction } from '../../core/transaction';
import { returnStops, unresolveStop } from '../stops';
import { lockStops, type LockedStop } from './lock-stops.service';
import { stopChanged } from './refusals';

/** Sets a note aside, whole. Its stop is pending again: on its trip while that runs, else in the Tower. */
export const setNoteAside = async (
  tx: Transaction,
  id: string,
  { noteId, reason }: { noteId: string; reason: string },
): Promise<void> => {
  const { db } = tx;
  const rests = await db
    .selectFrom('deliveries')
    .select('id')
    .where(eb => eb.and({ companyId: tx.companyId, restOfNoteId: noteId }))
    .execute();
  const locked = await lockStops(tx, [id, ...rests.map(rest => rest.id)]);
  const { trip, customerName } = locked.find(stop => stop.id === id) as LockedStop;
  const note = await db
    .updateTable('deliveryNotes')
    .set({ flag: 'reopened' })
    .where(eb => eb.and({ id: noteId, deliveryId: id }))
    .where('flag', 'is', null)
    .where('outcome', '<>', 'attempted')
    .returning('id')
    .executeTakeFirst();
  if (!note || !trip) throw stopChanged();

  await unresolveStop(tx, id, noteId);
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
