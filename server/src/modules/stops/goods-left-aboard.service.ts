import { sql } from 'kysely';
import type { CompanyTransaction } from '../../core/transaction';
import type { RevisionRow } from './stop.interface';

/** An invoice that gives way to another was only misnamed, so it leaves no goods behind. */
const takenOffIds = (before: RevisionRow, after: RevisionRow): string[] => {
  const beforeIds = before.invoices.map(({ id }) => id);
  const afterIds = after.invoices.map(({ id }) => id);
  const isReplacement = afterIds.some(id => !beforeIds.includes(id));
  return isReplacement ? [] : beforeIds.filter(id => !afterIds.includes(id));
};

/**
 * An invoice that leaves a stop on the road leaves its goods on the truck, so the trip must bring them
 * back. Call this while the stops still show their earlier revisions.
 */
export const expectGoodsBack = async (
  { db }: CompanyTransaction,
  edits: readonly { before: RevisionRow; revision: RevisionRow }[],
): Promise<void> => {
  const takenOff = edits.flatMap(({ before, revision }) =>
    takenOffIds(before, revision).map(invoice => ({ stop: before.deliveryId, invoice })),
  );
  if (takenOff.length === 0) return;
  await sql`
    select remember_undelivered(deliveries, 'removed', invoice)
    from json_to_recordset(${JSON.stringify(takenOff)}) taken_off (stop uuid, invoice uuid)
    join deliveries on id = stop`.execute(db);
};
