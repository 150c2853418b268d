import type { TripResult } from '@haulnote/contract/erp/erp.route';
import type { Database } from '../../core/database/database';
import { withExpectedTimes } from '../arrivals';
import { selectFormerStops, shownColumn } from '../stops';
import { loadTrip } from '../trips';

export const loadTripResult = async (
  db: Database,
  companyId: string,
  id: string,
): Promise<TripResult> => {
  const trip = await loadTrip(db, companyId, id, { withFormerStops: true });
  const former = await selectFormerStops(db, companyId, id)
    .select(['deliveries.status', shownColumn('invoices').as('invoices')])
    .execute();
  // The other trip's code is left out, since a change to it does not put this trip in the feed.
  const formerDeliveries = former.map(({ tripCode: _, invoices, ...stop }) => ({
    ...stop,
    invoices: invoices.map(({ number, accessKey }) => ({ number, accessKey })),
  }));
  return { ...trip, deliveries: await withExpectedTimes(db, companyId, trip), formerDeliveries };
};
