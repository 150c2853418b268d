import type { Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { needsComment } from '@haulnote/contract/deviations/severity.rule';
import { LATE_NOTE_FLAGS } from '@haulnote/contract/trips/record.schema';
import { sql } from 'kysely';
import { isAnyOf, NOW } from '../../core/database/database';
import { ApiError, invalid, notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';

interface LockedDeviation extends Pick<
  Deviation,
  'id' | 'kind' | 'tripId' | 'tripCode' | 'closedAt' | 'closingComment'
> {
  closedBy: string | null;
}

// In the order of their ids, so that two operators who close many cannot deadlock.
const lockDeviations = (
  { db, companyId }: Transaction,
  ids: readonly string[],
): Promise<LockedDeviation[]> =>
  db
    .selectFrom('deviations')
    .innerJoin('trips', 'trips.id', 'deviations.tripId')
    .select(['deviations.id', 'kind', 'tripId', 'code as tripCode'])
    .select(['deviations.closedAt', 'deviations.closedBy', 'closingComment'])
    .where('deviations.companyId', '=', companyId)
    .where(isAnyOf('deviations.id', ids))
    .orderBy('deviations.id')
    .forNoKeyUpdate('deviations')
    .execute();

const closeAll = async (
  tx: Transaction,
  deviations: LockedDeviation[],
  comment: string,
): Promise<void> => {
  if (!comment && deviations.some(needsComment)) throw invalid({ comment: 'required' });
  const ids = deviations.map(({ id }) => id);
  await tx.db
    .updateTable('deviations')
    .set({ closedAt: NOW, closedBy: tx.actor.id, closingComment: comment || null })
    .where(isAnyOf('id', ids))
    .execute();
  const after = comment ? { comment } : {};
  for (const { id, tripId, tripCode } of deviations)
    tx.record({ type: 'deviation.closed', subjectId: id, subjectLabel: tripCode, tripId, after });
};

/**
 * The first operator's closing stands, and its own repeat is no conflict. One that closed itself
 * while a comment was being typed still takes the comment.
 */
export const recordClosing = async (
  tx: Transaction,
  id: string,
  comment: string,
): Promise<void> => {
  const [deviation] = await lockDeviations(tx, [id]);
  if (!deviation) throw notFound();
  const { closedAt, closedBy, closingComment } = deviation;
  if (closedBy === tx.actor.id && (closingComment ?? '') === comment) return;
  if (closedBy) throw new ApiError('already_closed');
  if (!closedAt || comment) await closeAll(tx, [deviation], comment);
};

/** Those that are already closed stay as they are, so a repeat changes nothing. */
export const recordClosings = async (
  tx: Transaction,
  ids: readonly string[],
  comment: string,
): Promise<void> => {
  const found = await lockDeviations(tx, ids);
  if (found.length < new Set(ids).size) throw notFound();
  const open = found.filter(({ closedAt }) => !closedAt);
  await closeAll(tx, open, comment);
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

/** Closes the deviation of a check-in's earlier count. The new count explains that, so it needs no comment. */
export const closeRecountedDeviation = async (
  tx: Transaction,
  { tripId, lineKey }: { tripId: string; lineKey: string },
  comment: string | null,
): Promise<void> => {
  const closed = await tx.db
    .updateTable('deviations')
    .set({ closedAt: NOW, closedBy: tx.actor.id, closingComment: comment || null })
    .where('tripId', '=', tripId)
    .where(sql`context ->> 'lineKey'`, '=', lineKey)
    .where('closedAt', 'is', null)
    .returning('id')
    .execute();
  for (const { id } of closed) tx.record({ type: 'deviation.revised', subjectId: id, tripId });
};

export const closeMissingReadingDeviation = async (
  tx: Transaction,
  tripId: string,
  comment: string,
): Promise<void> => {
  const raised = await tx.db
    .selectFrom('deviations')
    .select('id')
    .where(eb => eb.and({ tripId, kind: 'no_final_reading' }))
    .executeTakeFirst();
  if (raised) await recordClosings(tx, [raised.id], comment);
};
