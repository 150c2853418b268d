import { learnPace, type Stretch } from '@haulnote/contract/arrivals/pace.rule';
import type { Point } from '@haulnote/contract/core/place.util';
import { estimateLeg } from '@haulnote/contract/planner/travel.rule';
import { sql } from 'kysely';
import { NOW, type Database } from '../../core/database/database';
import type { Services } from '../../core/module';

const RECENT_DELIVERIES = 1000;

/** From each note to the next, on the trips of the company's latest deliveries. */
const loadStretches = async (db: Database, companyId: string): Promise<Stretch[]> => {
  const { rows } = await sql<{ origin: Point; place: Point; seconds: number }>`
    select * from (
      select place, lag(place) over in_order as origin,
        extract(epoch from created_at - lag(created_at) over in_order)::float8 as seconds
      from delivery_notes,
        lateral (select case when lat is not null then json_build_object('lat', lat, 'lng', lng) end as place) located
      where trip_id in (
        select trip_id from delivery_notes
        where company_id = ${companyId} and outcome = 'delivered' and flag is null
        order by created_at desc limit ${RECENT_DELIVERIES})
      window in_order as (partition by trip_id, driver_id order by created_at)
    ) stretches where place is not null and origin is not null`.execute(db);
  return rows.map(({ origin, place, seconds }) => ({
    legSeconds: estimateLeg(origin, place).seconds,
    seconds,
  }));
};

/**
 * Learns the pace of each company that has an open trip, at most once an hour. One that has not left
 * counts, or its expected times would start on an older pace and jump minutes later.
 */
export const learnPaces = async ({ db }: Pick<Services, 'db'>): Promise<void> => {
  const { rows: due } = await sql<{ companyId: string }>`
    select id as company_id from companies
    where exists (select from trips where company_id = companies.id and status in ('available', 'in_progress'))
      and not exists (
        select from company_paces where company_id = companies.id and learned_at > now() - interval '1 hour')`.execute(
    db,
  );

  for (const { companyId } of due) {
    const pace = learnPace(await loadStretches(db, companyId));
    const learned = { pace: pace && JSON.stringify(pace), learnedAt: NOW };
    await db
      .insertInto('companyPaces')
      .values({ companyId, ...learned })
      .onConflict(existing => existing.column('companyId').doUpdateSet(learned))
      .execute();
  }
};
