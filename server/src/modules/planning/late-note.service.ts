import { isLateNote } from '@haulnote/contract/deliveries/delivery.rule';
import type { StopMove } from '@haulnote/contract/planning/stop.schema';
import type { NoteFlag } from '@haulnote/contract/trips/record.schema';
import { sql } from 'kysely';
import { ApiError, notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { closeLateDeviation } from '../deviations';
import { closeSequenceGaps, loadStopSummaries, placeStops, resolveStop } from '../stops';
import { lockTrip } from '../trips';
import { lockStops, type LockedStop } from './lock-stops.service';
import { refuseResolved, stopChanged } from './refusals';

/** Refuses to move locked stops unless the operator was shown the last late note of each. */
export const refuseUnseenLateNotes = async (
  { db, companyId }: Transaction,
  stops: StopMove['stops'],
): Promise<void> => {
  const seenNoteOf = new Map(stops.map(({ id, lateNoteId }) => [id, lateNoteId]));
  const summaries = await loadStopSummaries(db, companyId, [...seenNoteOf.keys()]);
  if (summaries.some(({ id, lateNoteId }) => lateNoteId && lateNoteId !== seenNoteOf.get(id)))
    throw new ApiError('late_note_unseen');
};

/** A stop belongs to the trip that delivered it, even one that has finished or was cancelled. */
export const bringBack = async (
  tx: Transaction,
  stop: LockedStop,
  tripId: string,
): Promise<void> => {
  const { id, trip: source } = stop;
  const { next } = await tx.db
    .selectFrom('deliveries')
    .select(sql<number>`coalesce(max(sequence), 0) + 1`.as('next'))
    .where('tripId', '=', tripId)
    .executeTakeFirstOrThrow();
  await placeStops(tx, [{ id, tripId, sequence: source?.id === tripId ? stop.sequence : next }]);
  if (source?.status === 'available') await closeSequenceGaps(tx, source.id);
};

/** Lets a late note resolve its stop, with the operator's name and reason beside it. A repeat changes nothing. */
export const letNoteStand = async (
  tx: Transaction,
  id: string,
  { noteId, reason }: { noteId: string; reason: string },
): Promise<void> => {
  const { db, companyId } = tx;
  const noteRow = db
    .selectFrom('deliveryNotes')
    .where(eb => eb.and({ companyId, id: noteId, deliveryId: id }));
  const { tripId } = await noteRow.select('tripId').executeTakeFirstOrThrow(notFound);
  const stop = (await lockStops(tx, [id], tripId))[0] as LockedStop;
  // Read under the locks, which a colleague or the stop's new driver may have held first.
  const { flag, outcome } = await noteRow.select(['flag', 'outcome']).executeTakeFirstOrThrow();
  if (!flag && outcome !== 'attempted') return;
  refuseResolved(stop);
  if (!flag || !isLateNote({ flag, outcome })) throw stopChanged();
  await standNote(tx, stop, { id: noteId, tripId, flag }, reason);
};

/** Resolves a locked, pending stop by one of its flagged notes. */
export const standNote = async (
  tx: Transaction,
  stop: LockedStop,
  { id: noteId, tripId, flag }: { id: string; tripId: string; flag: NoteFlag },
  reason: string,
): Promise<void> => {
  const { db, actor, companyId } = tx;
  const { id } = stop;
  const authorName = db.selectFrom('accounts').select('name').where('id', '=', actor.id);
  await db
    .insertInto('noteStandings')
    .values({ noteId, companyId, authorId: actor.id, authorName, reason, formerFlag: flag })
    .execute();
  await db.updateTable('deliveryNotes').set({ flag: null }).where('id', '=', noteId).execute();
  await bringBack(tx, stop, tripId);
  await resolveStop(tx, id, noteId, { wasDropped: stop.returnReason === 'dropped' });
  await closeLateDeviation(tx, noteId, reason);
  tx.record({
    type: 'stop.made_to_stand',
    subjectId: id,
    subjectLabel: stop.customerName,
    tripId,
    stopIds: [id],
    before: { trip: stop.trip?.code },
    after: { trip: (await lockTrip(tx, tripId)).code },
    reason,
  });
};
