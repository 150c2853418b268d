import { NOW } from '../../core/database/database';
import type { Work } from '../../core/work';
import { audit } from '../audit.service';
import { lockTrip } from './lock-trip.service';

/** The database releases the trip's pending stops, to be planned again. A repeat changes nothing. */
export const cancelTrip = async (work: Work, tripId: string, reason = ''): Promise<void> => {
  const { status, code } = await lockTrip(work, tripId);
  if (status === 'cancelled') return;
  await work.db
    .updateTable('trips')
    .set({ status: 'cancelled', closedAt: NOW })
    .where('id', '=', tripId)
    .execute();
  await audit(work, {
    action: 'trip.cancelled',
    subjectId: tripId,
    subjectLabel: code,
    after: { reason: reason || null },
  });
  work.touchTrip(tripId);
  work.announce('returned-stops');
};
