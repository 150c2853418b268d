import type { Deviation, DeviationDetail } from '@haulnote/contract/deviations/deviation.schema';
import type { Database } from '../../core/database/database';
import { loadStopsById } from '../stops';

/** Adds the record that a deviation is about. A note comes inside its stop. */
export const withEvidence = async (
  db: Database,
  companyId: string,
  deviation: Deviation,
): Promise<DeviationDetail> => {
  const { deliveryId, tripId, subjectId: id } = deviation;
  const [[delivery = null], expense = null, journeyEvent = null, trip] = await Promise.all([
    deliveryId ? loadStopsById(db, companyId, [deliveryId]) : [],
    db
      .selectFrom('expenses')
      .select([
        'id',
        'category',
        'amount',
        'currency',
        'date',
        'note',
        'receiptKey',
        'reviewStatus',
      ])
      .where(eb => eb.and({ companyId, id }))
      .executeTakeFirst(),
    db
      .selectFrom('journeyEvents')
      .select(['type', 'note', 'lat', 'lng'])
      .where(eb => eb.and({ companyId, id }))
      .executeTakeFirst(),
    db.selectFrom('trips').select('startOdometer').where('id', '=', tripId).executeTakeFirst(),
  ]);
  return {
    ...deviation,
    delivery,
    expense,
    journeyEvent,
    startOdometer: trip?.startOdometer ?? null,
  };
};
