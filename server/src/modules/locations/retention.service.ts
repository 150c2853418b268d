import { sql } from 'kysely';
import * as v from 'valibot';
import type { Services } from '../../core/module';
import { parseEnvironment, type Environment } from '../../core/settings';

const RetentionSettings = v.object({
  LOCATION_RETENTION_DAYS: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[1-9]\d{0,3}$/, 'must be a whole number from 1 to 9999'),
      v.transform(Number),
    ),
    '90',
  ),
});

const POINTS_PER_DELETE = 10_000;

export const readRetentionDays = (environment: Environment): number =>
  parseEnvironment(RetentionSettings, environment).LOCATION_RETENTION_DAYS;

/** Deletes in short transactions, however much has expired. */
export const sweepPoints = async ({ db, environment }: Services): Promise<void> => {
  const cutoff = sql<string>`now() - make_interval(days => ${readRetentionDays(environment)})`;
  const deleteSome = sql`
    delete from location_points where ctid = any(array(
      select ctid from location_points where received_at < ${cutoff} limit ${POINTS_PER_DELETE}))`;
  let hasMore = true;
  while (hasMore)
    hasMore = Number((await deleteSome.execute(db)).numAffectedRows) === POINTS_PER_DELETE;
  await db.deleteFrom('tripPositions').where('at', '<', cutoff).execute();
};
