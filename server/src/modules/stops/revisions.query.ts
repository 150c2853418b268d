import { groupBy } from '@haulnote/contract/core/group-by.util';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { compiledForOneId } from '../../core/database/compiled-once';
import { isAnyOf, type Database } from '../../core/database/database';
import type { RevisionRow } from './stop.interface';

/** Joins `stop_revisions` to the row of `deliveries` that shows it. */
export const IS_SHOWN_REVISION = sql<SqlBool>`stop_revisions.delivery_id = deliveries.id
  and stop_revisions.number = deliveries.shown_revision`;

/** One column of the revision that a row of `deliveries` shows. */
export const shownColumn = <Column extends keyof RevisionRow>(
  column: Column,
): RawBuilder<RevisionRow[Column]> =>
  sql`(select ${sql.ref(`stopRevisions.${column}`)} from stop_revisions where ${IS_SHOWN_REVISION})`;

const selectRevisions = compiledForOneId<RevisionRow>((db, stopIds) =>
  db
    .selectFrom('stopRevisions')
    .selectAll()
    .where(isAnyOf('deliveryId', stopIds))
    .orderBy('number', 'desc'),
);

/** Each stop's revisions, newest first. */
export const loadRevisions = async (
  db: Database,
  stopIds: readonly string[],
): Promise<(stopId: string) => [RevisionRow, ...RevisionRow[]]> => {
  const byStop = groupBy(
    stopIds.length > 0 ? await selectRevisions(db, stopIds) : [],
    row => row.deliveryId,
  );
  return stopId => byStop.get(stopId) as [RevisionRow, ...RevisionRow[]];
};
