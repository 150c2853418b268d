import { LATE_NOTE_FLAGS } from '@haulnote/contract/trips/record.schema';
import { NOW } from '../../core/database/database';
import { ApiError, notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';

/** The first closing stands. Its own repeat, after a lost reply, is no conflict. */
export const recordClosing = async (
  tx: Transaction,
  id: string,
  comment: string,
): Promise<void> => {
  const { db, actor, companyId } = tx;
  const { tripId, code, closedBy, closingComment } = await db
    .selectFrom('deviations')
    .innerJoin('trips', 'trips.id', 'deviations.tripId')
    .select(['tripId', 'code', 'closedBy', 'closingComment'])
    .where('deviations.companyId', '=', companyId)
    .where('deviations.id', '=', id)
    .forNoKeyUpdate('deviations')
    .executeTakeFirstOrThrow(notFound);
  if (closedBy === actor.id && closingComment === comment) return;
  if (closedBy) throw new ApiError('already_closed');

  await db
    .updateTable('deviations')
    .set({ closedAt: NOW, closedBy: actor.id, closingComment: comment })
    .where('id', '=', id)
    .execute();
  tx.record({
    type: 'deviation.closed',
    subjectId: id,
    subjectLabel: code,
    tripId,
    after: { comment },
  });
};

/** Closes the deviation that a record raised by arriving late, unless somebody already has. */
export const closeLateDeviation = async (
  tx: Transaction,
  subjectId: string,
  comment: string,
): Promise<void> => {
  const open = await tx.db
    .selectFrom('deviations')
    .select('id')
    .where('subjectId', '=', subjectId)
    .where('kind', 'in', [...LATE_NOTE_FLAGS, 'duplicate_note'])
    .where('closedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (open) await recordClosing(tx, open.id, comment);
};
