import type { Page } from '@haulnote/contract/core/page.schema';
import type { StopFilter } from '@haulnote/contract/planning/stop.route';
import type { CompanyStop, StopSummary } from '@haulnote/contract/planning/stop.schema';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import { withinDays } from '../../core/database/filters';
import { paginate } from '../../core/database/paginate';
import { notFound } from '../../core/http/api-error';
import { loadCompany } from '../company';
import { selectStopIdsByInvoice } from '../search';
import { loadDeliveries, loadStopSummaries, selectWhereabouts } from '../stops';

// Worded as the partial indexes are, so that the planner can use them.
export const IS_RETURNED = sql<SqlBool>`returned_at is not null and return_reason is distinct from 'dropped'`;
const IS_DROPPED = sql<SqlBool>`return_reason = 'dropped'`;

const hasStatus = (status: NonNullable<StopFilter['status']>): Expression<SqlBool> => {
  if (status === 'returned') return IS_RETURNED;
  if (status === 'dropped') return IS_DROPPED;
  return sql<SqlBool>`status = ${status} and returned_at is null`;
};

export const pageStops = async (
  db: Database,
  companyId: string,
  { status, invoice, customerId, driverId, from, to, after, size }: StopFilter & { size?: number },
): Promise<Page<StopSummary>> => {
  let stops = db.selectFrom('deliveries').select('id').where('companyId', '=', companyId);
  if (status) stops = stops.where(hasStatus(status));
  if (invoice) stops = stops.where('id', 'in', selectStopIdsByInvoice(db, companyId, invoice));
  if (customerId) stops = stops.where('customerId', '=', customerId);
  if (driverId) stops = stops.where('tripDriverId', '=', driverId);
  if (from || to) {
    const { timeZone } = await loadCompany(db, companyId);
    stops = stops.where(withinDays('plannedAt', { from, to }, timeZone));
  }
  const page = await paginate(stops, {
    by: ['plannedAt', 'entry'],
    direction: 'desc',
    after,
    size,
  });
  const ids = page.rows.map(({ id }) => id);
  return { ...page, rows: await loadStopSummaries(db, companyId, ids) };
};

export const countReturned = (db: Database, companyId: string): Promise<{ count: number }> =>
  db
    .selectFrom('deliveries')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('companyId', '=', companyId)
    .where(IS_RETURNED)
    .executeTakeFirstOrThrow();

export const loadStop = async (
  db: Database,
  companyId: string,
  id: string,
): Promise<CompanyStop> => {
  const isThisStop = isAnyOf('deliveries.id', [id]);
  const [delivery] = await loadDeliveries(db, companyId, isThisStop);
  if (!delivery) throw notFound();
  return {
    ...delivery,
    ...(await selectWhereabouts(db, companyId).where(isThisStop).executeTakeFirstOrThrow()),
  };
};
