import type { AcceptanceTrouble } from '@haulnote/contract/acceptance/acceptance-trouble.rule';
import { NOW } from '../../core/database/database';
import type { CompanyTransaction } from '../../core/transaction';
import { raiseDeviation } from '../deviations';
import type { LockedNote } from './lock-note.service';

export const flagAcceptance = (
  tx: CompanyTransaction,
  { id, tripId, driverId, deliveryId }: LockedNote,
  trouble: AcceptanceTrouble,
  occurredAt = new Date().toISOString(),
): Promise<void> =>
  raiseDeviation(tx, {
    kind: `acceptance_${trouble}`,
    tripId,
    driverId,
    deliveryId,
    subject: 'note',
    subjectId: id,
    occurredAt,
  });

/** Once the receiver has answered, an earlier link's failure or expiry needs nobody's attention. */
export const closeUnansweredFlags = async (
  tx: CompanyTransaction,
  noteId: string,
): Promise<void> => {
  const closed = await tx.db
    .updateTable('deviations')
    .set({ closedAt: NOW })
    .where('subjectId', '=', noteId)
    .where('kind', 'in', ['acceptance_failed', 'acceptance_expired'])
    .where('closedAt', 'is', null)
    .returning(['id', 'tripId', 'kind'])
    .execute();
  for (const { id, tripId, kind } of closed)
    tx.record({ type: 'deviation.revised', subjectId: id, tripId, after: { kind } });
};
