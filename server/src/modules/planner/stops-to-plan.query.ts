import type { Company } from '@haulnote/contract/auth/auth.schema';
import { isLocated } from '@haulnote/contract/core/place.util';
import {
  clockOf,
  renewedWindow,
  windowsOf,
  workEndOf,
  type DayClock,
} from '@haulnote/contract/planner/day.rule';
import { pinnedAt } from '@haulnote/contract/planner/estimate.rule';
import { MOST_STOPS_TO_PLAN, type StopToPlan } from '@haulnote/contract/planner/planner.schema';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Services } from '../../core/module';
import { loadCompany } from '../company';
import { IS_RETURNED } from '../planning';
import { IS_LATE_NOTE, IS_SHOWN_REVISION, RETURN_REASON } from '../stops';
import { approximatePlaces } from './places/approximate-place.query';
import { loadWorkingDay } from './settings.service';

export type PlaceServices = Pick<Services, 'db' | 'tasks'>;

export const IS_WAITING = sql<SqlBool>`(${IS_RETURNED} and deliveries.status = 'pending')`;

export const HAS_LATE_NOTE = sql<boolean>`exists (
  select from delivery_notes where delivery_id = deliveries.id and ${IS_LATE_NOTE})`;

const IS_REDELIVERY = sql<boolean>`return_reason is null and exists (
  select from stop_invoices carried join stop_invoices earlier using (invoice_id)
  where carried.delivery_id = deliveries.id and carried.is_shown
    and earlier.outcome in ('refused', 'partial') offset 0)`;

const WEIGHT = sql<Pick<StopToPlan, 'grams' | 'isWeightKnown'>>`(
  select round(coalesce(sum((invoice ->> 'weightKg')::numeric), 0) * 1000)::float8 as grams,
    bool_and(invoice ->> 'weightKg' is not null) is true as is_weight_known
  from jsonb_array_elements(stop_revisions.invoices) invoice)`;

/** `until` is as in `windowsOf`. */
export const loadStopsToPlan = async (
  services: PlaceServices,
  company: Company,
  {
    where,
    orderBy,
    clock,
    until,
  }: { where: Expression<SqlBool>; orderBy: Expression<unknown>; clock: DayClock; until: number },
): Promise<StopToPlan[]> => {
  // They are chosen first, so that nothing more is read of those that are cut off.
  const chosen = services.db
    .selectFrom('deliveries')
    .select(['id', 'shownRevision', RETURN_REASON.as('returnReason'), IS_WAITING.as('isWaiting')])
    .select(sql`row_number() over (order by ${orderBy})`.as('position'))
    .where('companyId', '=', company.id)
    .where(where)
    .orderBy('position')
    .limit(MOST_STOPS_TO_PLAN + 1);
  const rows = await services.db
    .selectFrom(chosen.as('deliveries'))
    .innerJoin('stopRevisions', join => join.on(IS_SHOWN_REVISION))
    .innerJoin('sites', 'sites.id', 'stopRevisions.siteId')
    .crossJoinLateral(WEIGHT.as('weight'))
    .select(['deliveries.id', 'returnReason', 'isWaiting', 'grams', 'isWeightKnown'])
    .select([
      'shownRevision as revision',
      'stopRevisions.name as customerName',
      'stopRevisions.addressText',
      'windowFrom',
      'windowTo',
      'sites.receivingHours',
      sql<string[]>`jsonb_path_query_array(invoices, '$[*].number')`.as('invoiceNumbers'),
      HAS_LATE_NOTE.as('hasLateNote'),
      IS_REDELIVERY.as('isRedelivery'),
    ])
    .select(({ fn }) => [
      fn.coalesce('stopRevisions.addressParts', 'sites.addressParts').as('address'),
      fn.coalesce('stopRevisions.lat', 'sites.lat').as('lat'),
      fn.coalesce('stopRevisions.lng', 'sites.lng').as('lng'),
    ])
    .orderBy('position')
    .execute();

  const unpinned = rows.flatMap(({ lat, address }) => (lat === null && address) || []);
  const approximate = await approximatePlaces(services, company, unpinned);
  const planned = { day: clock.day, timeZone: company.timeZone };
  // Each field is named, since copying thousands of rows with `...` takes longer than reading them.
  return rows.map(row => {
    const { address, windowFrom, windowTo, receivingHours, isWaiting } = row;
    const window = windowFrom && windowTo ? { from: windowFrom, to: windowTo } : null;
    const renewed = window && isWaiting ? renewedWindow(window, planned, Date.now()) : null;
    return {
      id: row.id,
      revision: row.revision,
      customerName: row.customerName,
      addressText: row.addressText,
      invoiceNumbers: row.invoiceNumbers,
      returnReason: row.returnReason,
      grams: row.grams,
      isWeightKnown: row.isWeightKnown,
      hasLateNote: row.hasLateNote,
      isRedelivery: row.isRedelivery,
      isWindowRenewed: renewed !== null,
      district: address?.district ?? null,
      city: address?.city ?? null,
      place: isLocated(row) ? pinnedAt(row) : ((address && approximate.get(address)) ?? null),
      windows: windowsOf({ window: renewed ?? window, receivingHours }, clock, until),
    };
  });
};

export const loadWaitingStops = async (
  services: PlaceServices,
  companyId: string,
  day?: string,
): Promise<{ stops: StopToPlan[]; hasMore: boolean }> => {
  const company = await loadCompany(services.db, companyId);
  const workingDay = await loadWorkingDay(services.db, company, day);
  const clock = clockOf(workingDay);
  const stops = await loadStopsToPlan(services, company, {
    where: IS_WAITING,
    // However many wait, those on this day's drafts are never the ones cut off.
    orderBy: sql`coalesce((select case when day = ${workingDay.day} then 0 else 2 end
      from draft_stops where delivery_id = deliveries.id), 1), entry`,
    clock,
    until: workEndOf(workingDay, clock),
  });
  return { stops: stops.slice(0, MOST_STOPS_TO_PLAN), hasMore: stops.length > MOST_STOPS_TO_PLAN };
};
