import { NOW } from '../../core/database/database';
import { conflict, notFound } from '../../core/http/api-error';
import type { Work } from '../../core/work';
import { audit } from '../../shared/audit.service';

/** The first closing stands. Its own repeat, after a lost reply, is no conflict. */
export const recordClosing = async (work: Work, id: string, comment: string): Promise<void> => {
  const { db, actor, companyId } = work;
  const { tripId, code, closedBy, closingComment } = await db
    .selectFrom('deviations')
    .innerJoin('trips', 'trips.id', 'deviations.tripId')
    .select(['tripId', 'code', 'closedBy', 'closingComment'])
    .where('deviations.companyId', '=', companyId)
    .where('deviations.id', '=', id)
    .forNoKeyUpdate('deviations')
    .executeTakeFirstOrThrow(notFound);
  if (closedBy === actor.id && closingComment === comment) return;
  if (closedBy) throw conflict('already_closed', 'This deviation has already been closed.');

  await db
    .updateTable('deviations')
    .set({ closedAt: NOW, closedBy: actor.id, closingComment: comment })
    .where('id', '=', id)
    .execute();
  await audit(work, {
    action: 'deviation.closed',
    subjectId: id,
    subjectLabel: code,
    after: { comment },
  });
  work.announce('deviations', `trip:${tripId}`);
};
