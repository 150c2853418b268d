import type { FormerDelivery, TripResult } from '@haulnote/contract/erp/erp.route';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { selectFormerStops } from '../stops';
import { loadTrip } from '../trips';

const INVOICES = sql<FormerDelivery['invoices']>`to_json(array(
  select json_build_object('number', number, 'accessKey', access_key)
  from invoices where delivery_id = deliveries.id order by position
))`;

export const loadTripResult = async (
  db: Database,
  companyId: string,
  id: string,
): Promise<TripResult> => {
  const trip = await loadTrip(db, companyId, id, { withFormerStops: true });
  const former = await selectFormerStops(db, companyId, id)
    .select(['deliveries.status', INVOICES.as('invoices')])
    .execute();
  // The other trip's code is left out, since a change to it does not put this trip in the feed.
  return { ...trip, formerDeliveries: former.map(({ tripCode: _, ...stop }) => stop) };
};
