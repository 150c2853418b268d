import { NOW } from '../../core/database/database';
import type { Transaction } from '../../core/transaction';
import { lockTrip } from './lock-trip.service';

/** The database releases the trip's pending stops, to be planned again. A repeat changes nothing. */
export const cancelTrip = async (tx: Transaction, tripId: string, reason = ''): Promise<void> => {
  const { status, code } = await lockTrip(tx, tripId);
  if (status === 'cancelled') return;
  await tx.db
    .updateTable('trips')
    .set({ status: 'cancelled', closedAt: NOW })
    .where('id', '=', tripId)
    .execute();
  const released = await tx.db
    .selectFrom('deliveries')
    .select('id')
    .where(eb => eb.and({ tripId, status: 'pending' }))
    .execute();
  tx.record({
    type: 'trip.cancelled',
    subjectId: tripId,
    subjectLabel: code,
    tripId,
    stopIds: released.map(({ id }) => id),
    reason,
  });
};
