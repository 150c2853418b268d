import type { UnseenEdit } from '@haulnote/contract/planning/stop.schema';
import type { Database } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';
import { revisionOfRow } from './stop-rows';
import { loadStopSummaries } from './stop-summary.query';

export const loadUnseenEdit = async (
  db: Database,
  companyId: string,
  deliveryId: string,
): Promise<UnseenEdit> => {
  const newest = await db
    .selectFrom('stopRevisions')
    .selectAll()
    .where(eb => eb.and({ companyId, deliveryId }))
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(notFound);
  const rests = await db
    .selectFrom('deliveryNotes')
    .innerJoin('deliveries', 'restOfNoteId', 'deliveryNotes.id')
    .select('deliveries.id')
    .where('deliveryId', '=', deliveryId)
    .execute();
  const restIds = rests.map(({ id }) => id);
  return { newest: revisionOfRow(newest), rests: await loadStopSummaries(db, companyId, restIds) };
};
