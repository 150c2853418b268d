import { isLateNote } from '@haulnote/contract/deliveries/delivery.rule';
import type { Transaction } from '../../core/transaction';
import { closeLateDeviation } from '../deviations';
import { returnStops, unresolveStop } from '../stops';
import { lockStops, type LockedStop } from './lock-stops.service';
import { stopChanged } from './refusals';

/**
 * Sets a note aside, whole. The stop of one that stood is pending again: on its trip while that runs,
 * else in the Tower. The stop of a late note stays where it is, and is offered for delivery again.
 */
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
  const { trip, status, customerName } = locked.find(stop => stop.id === id) as LockedStop;
  const note = await db
    .selectFrom('deliveryNotes')
    .select(['flag', 'outcome'])
    .where(eb => eb.and({ id: noteId, deliveryId: id }))
    .where('outcome', '<>', 'attempted')
    .executeTakeFirstOrThrow(stopChanged);
  const isLate = status === 'pending' && isLateNote(note);
  if (note.flag && !isLate) throw stopChanged();

  await db
    .updateTable('deliveryNotes')
    .set({ flag: 'reopened' })
    .where('id', '=', noteId)
    .execute();
  if (isLate) await closeLateDeviation(tx, noteId, reason);
  else {
    await unresolveStop(tx, id, noteId);
    if (trip && trip.status !== 'in_progress') await returnStops(tx, trip.id, [id], 'reopened');
  }
  tx.record({
    type: 'stop.reopened',
    subjectId: id,
    subjectLabel: customerName,
    tripId: trip?.id,
    stopIds: [id],
    after: { trip: trip?.code },
    reason,
  });
};
