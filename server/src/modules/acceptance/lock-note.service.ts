import type { Selectable, Updateable } from 'kysely';
import type { DeliveryNotesTable } from '../../core/database/tables';
import { notFound } from '../../core/http/api-error';
import type { CompanyTransaction } from '../../core/transaction';

export interface LockedNote extends Selectable<DeliveryNotesTable> {
  wasMadeToStand: boolean;
  /** Its trip was cancelled, and no operator has made it stand in spite of that. */
  isCancelled: boolean;
  /** Only the note that resolves its stop, on a trip that stands, may ask for acceptance. */
  maySendLink: boolean;
  change(changes: Updateable<DeliveryNotesTable>): Promise<void>;
}

/** Locks a note's trip, so that a request, its job and the receiver's answer take turns. */
export const lockNote = async (
  { db, companyId, record }: CompanyTransaction,
  noteId: string,
): Promise<LockedNote> => {
  const row = db
    .selectFrom('deliveryNotes')
    .where('id', '=', noteId)
    .where('companyId', '=', companyId);
  const trip = await db
    .selectFrom('trips')
    .select('status')
    .where('id', '=', row.select('tripId'))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const note = await row.selectAll().executeTakeFirstOrThrow();
  const standing = await db
    .selectFrom('noteStandings')
    .select('noteId')
    .where('noteId', '=', noteId)
    .executeTakeFirst();
  const isCancelled = trip.status === 'cancelled' && !standing;
  return {
    ...note,
    wasMadeToStand: Boolean(standing),
    isCancelled,
    maySendLink: !isCancelled && !note.flag && note.outcome !== 'attempted',
    change: async changes => {
      await db.updateTable('deliveryNotes').set(changes).where('id', '=', noteId).execute();
      record({
        type: 'note.acceptance_changed',
        subjectId: noteId,
        tripId: note.tripId,
        stopIds: [note.deliveryId],
        before: { status: note.acceptanceStatus, message: note.acceptanceMessage },
        after: {
          status: changes.acceptanceStatus ?? note.acceptanceStatus,
          message: changes.acceptanceMessage,
        },
      });
    },
  };
};
