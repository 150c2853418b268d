import { OPEN_STATUSES } from '@haulnote/contract/planning/company-trip.rule';
import type { TripFilter } from '@haulnote/contract/planning/planning.route';
import { sql, type Expression, type SqlBool } from 'kysely';

/** A condition on a row of `trips`. */
export const hasStatus = (
  companyId: string,
  status: NonNullable<TripFilter['status']>,
): Expression<SqlBool> => {
  const unclosed = sql`select trip_id from unclosed_trips where company_id = ${companyId}`;
  if (status === 'not_settled') return sql`trips.id in (${unclosed} and awaits_settlement)`;
  // Naming both tables keeps the costly function to the rows that the join has matched.
  if (status === 'not_checked_in')
    return sql`exists (${unclosed} and trip_id = trips.id and may_await_check_in
      and awaits_check_in(coalesce(trip_id, trips.id)))`;
  return sql`trips.status in (${sql.join(status === 'open' ? OPEN_STATUSES : [status])})`;
};
