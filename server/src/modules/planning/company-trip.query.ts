import type { CompanyTrip } from '@haulnote/contract/planning/company-trip.schema';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { selectWhereabouts } from '../stops';
import { isOrWasOn, loadTrip } from '../trips';

interface StopChanges extends Pick<CompanyTrip, 'asOf' | 'stopIds'> {
  changedIds: string[];
}

/**
 * `asOf` is the oldest transaction still running, so whatever this reading misses is written by that
 * one or a later one. PostgreSQL stamps each row with its writer (`xmin`), so no write pays for this.
 */
const findStopChanges = async (
  db: Database,
  companyId: string,
  tripId: string,
  since: string | undefined,
): Promise<StopChanges> => {
  const isNewer = sql<SqlBool>`age(xmin) <= (select age(${since}::xid8::xid))`;
  const isChanged = sql<SqlBool>`${isNewer}
    or (select ${isNewer} from customers where id = customer_id)
    or (select bool_or(${isNewer}) from invoices where delivery_id = deliveries.id)
    or (select bool_or(${isNewer}) from delivery_notes where delivery_id = deliveries.id)`;
  const { rows } = await sql<StopChanges>`
    select pg_snapshot_xmin(pg_current_snapshot())::text as as_of,
      coalesce(json_agg(id order by sequence, entry), '[]') as stop_ids,
      coalesce(json_agg(id) filter (where ${since ? isChanged : sql.lit(true)}), '[]') as changed_ids
    from deliveries where company_id = ${companyId} and ${isOrWasOn(tripId)}`.execute(db);
  return rows[0] as StopChanges;
};

export const loadCompanyTrip = async (
  db: Database,
  companyId: string,
  id: string,
  since?: string,
): Promise<CompanyTrip> => {
  const { changedIds, ...reading } = await findStopChanges(db, companyId, id, since);
  const [trip, formerStops, cancelled] = await Promise.all([
    loadTrip(db, companyId, id, { stopIds: changedIds }),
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
  return { ...trip, ...reading, formerStops, cancelledAt: cancelled?.closedAt ?? null };
};
