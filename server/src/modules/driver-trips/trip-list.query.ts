import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../core/access/actors';
import { compiledOnce } from '../../core/database/compiled-once';
import type { Database } from '../../core/database/database';
import { groupCalls } from '../../core/database/group-calls';
import { AS_OF, IS_OPEN_OR_RECENT, isOfferedTo, selectSummariesWhere } from '../trips';

export type ListDriverTrips = (driver: Actor) => Promise<TripSummary[]>;

// It is not cancelled, so that a later file can fill it again.
const IS_EMPTIED_IMPORT = sql<SqlBool>`(trips.status = 'available'
  and (select id from deliveries where trip_id = trips.id limit 1) is null
  and (select trip_id from trip_sources where trip_id = trips.id) is not null)`;

const selectLists = compiledOnce((db, { askers }: { askers: string }) => {
  const ofAsker = selectSummariesWhere(db, sql`(trips.company_id = asker.company) is true`)
    .select(AS_OF.as('asOf'))
    .where(isOfferedTo(sql`asker.driver`))
    .where(IS_OPEN_OR_RECENT)
    .where(eb => eb.not(IS_EMPTIED_IMPORT))
    // Holds the planner to one look-up for each driver.
    .offset(sql.lit(0));
  return sql<TripSummary & { askerId: string }>`
    select asker.driver as asker_id, listed.*
    from json_to_recordset(${askers}) asker (driver uuid, company uuid), lateral ${ofAsker} listed
    order by planned_start, code`;
});

// Every phone asks each minute, and it takes less to read a few lists than to start a statement.
const GROUPING = { restMs: 40 };

export const createTripLister = (db: Database): ListDriverTrips =>
  groupCalls(async drivers => {
    const companyIds = new Map(drivers.map(({ id, companyId }) => [id, companyId]));
    const askers = Array.from(companyIds, ([driver, company]) => ({ driver, company }));
    const rows = await selectLists(db, { askers: JSON.stringify(askers) });
    const lists = groupBy(rows, ({ askerId }) => askerId);
    return drivers.map(({ id }) => (lists.get(id) ?? []).map(({ askerId, ...trip }) => trip));
  }, GROUPING);
