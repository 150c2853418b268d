import type { CompanyTrip } from '@haulnote/contract/planning/company-trip.schema';
import type { Database } from '../../core/database/database';
import { selectFormerStops } from '../stops';
import { findChangedStops, loadTrip } from '../trips';

export const loadCompanyTrip = async (
  db: Database,
  companyId: string,
  id: string,
  since?: string,
): Promise<CompanyTrip> => {
  const { asOf, stopIds, changedIds } = await findChangedStops(db, companyId, id, since);
  const [trip, formerStops, cancelled] = await Promise.all([
    loadTrip(db, companyId, id, { stopIds: changedIds }),
    selectFormerStops(db, companyId, id).execute(),
    db
      .selectFrom('trips')
      .select('closedAt')
      .where(eb => eb.and({ companyId, id, status: 'cancelled' }))
      .executeTakeFirst(),
  ]);
  return {
    ...trip,
    asOf,
    stopIds,
    formerStops,
    cancelledAt: cancelled?.closedAt ?? null,
  };
};
