import type { TripChanges } from '@haulnote/contract/erp/erp.route';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { lockName } from '../../core/database/lock-name';
import { selectTripSummaries } from '../trips';

const PAGE_SIZE = 100;

/** Each trip that changed after the cursor, once, as it now stands. No change is ever passed over. */
export const readChanges = (
  database: Database,
  companyId: string,
  after: string,
): Promise<TripChanges> =>
  database.transaction().execute(async db => {
    await lockName(db, `changes:${companyId}`);
    // A locked row belongs to a change that has not committed, and is numbered next time.
    await sql`
      update trip_changes set position = nextval('trip_change_positions')
      where trip_id = any(array(
        select trip_id from trip_changes where company_id = ${companyId} and position is null
        limit ${PAGE_SIZE + 1} for update skip locked
      ))`.execute(db);
    const found = await selectTripSummaries(db, companyId)
      .innerJoin('tripChanges', 'tripChanges.tripId', 'trips.id')
      .select('position')
      .where('tripChanges.companyId', '=', companyId)
      .where('position', '>', Number(after))
      .orderBy('position')
      .limit(PAGE_SIZE + 1)
      .execute();
    const page = found.slice(0, PAGE_SIZE);
    return {
      trips: page.map(({ position: _, ...trip }) => trip),
      cursor: String(page.at(-1)?.position ?? after),
      hasMore: found.length > PAGE_SIZE,
    };
  });
