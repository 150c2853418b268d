import { issuerTaxIdOf } from '@haulnote/contract/deliveries/access-key.rule';
import { describesGoods, digestOfGoods } from '@haulnote/contract/deliveries/goods.rule';
import { sql } from 'kysely';
import type { CompanyTransaction } from '../../core/transaction';
import type { InvoiceInRevision, RevisionRow } from './stop.interface';

/** A corrected number makes another invoice of the same goods. In doubt, it is safer to expect them back. */
const isRenumbered = (before: InvoiceInRevision, after: InvoiceInRevision): boolean => {
  if (issuerTaxIdOf(before.accessKey) && issuerTaxIdOf(after.accessKey))
    return before.accessKey === after.accessKey;
  return (
    describesGoods(before) &&
    before.totalValue === after.totalValue &&
    digestOfGoods(before) === digestOfGoods(after)
  );
};

const onlyIn = (revision: RevisionRow, other: RevisionRow): InvoiceInRevision[] =>
  revision.invoices.filter(({ id }) => !other.invoices.some(invoice => invoice.id === id));

const takenOffIds = (before: RevisionRow, after: RevisionRow): string[] => {
  const added = new Set(onlyIn(after, before));
  return onlyIn(before, after).flatMap(gone => {
    const renumbered = [...added].find(invoice => isRenumbered(gone, invoice));
    if (!renumbered) return gone.id;
    added.delete(renumbered);
    return [];
  });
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
