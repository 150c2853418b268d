import type { CompanyTrip } from '@haulnote/contract/planning/company-trip.schema';
import type { Database } from '../../core/database/database';
import { selectWhereabouts } from '../../shared/trips/stop-summary.query';
import { loadTrip } from '../../shared/trips/trip.query';

export const loadCompanyTrip = async (
  db: Database,
  companyId: string,
  id: string,
): Promise<CompanyTrip> => {
  const [trip, formerStops, cancelled] = await Promise.all([
    loadTrip(db, companyId, id, { withFormerStops: true }),
    selectWhereabouts(db, companyId)
      .innerJoin('formerStops', 'formerStops.deliveryId', 'deliveries.id')
      .innerJoin('customers', 'customers.id', 'deliveries.customerId')
      .select(['customers.name as customerName', 'leftAt'])
      .where('formerStops.tripId', '=', id)
      .where('deliveries.tripId', 'is distinct from', id)
      .orderBy('leftAt')
      .orderBy('entry')
      .execute(),
    db
      .selectFrom('trips')
      .select('closedAt')
      .where(eb => eb.and({ companyId, id, status: 'cancelled' }))
      .executeTakeFirst(),
  ]);
  return { ...trip, formerStops, cancelledAt: cancelled?.closedAt ?? null };
};
