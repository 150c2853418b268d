import { randomUUID } from 'node:crypto';
import type { EditedInvoice } from '@haulnote/contract/planning/stop.schema';
import { insertMany } from '../../core/database/insert-many';
import type { Work } from '../../core/work';

/** Rewrites a locked stop's invoices. An id is kept if the stop already had it, and only once. */
export const replaceInvoices = async (
  { db, companyId }: Work,
  deliveryId: string,
  stored: readonly EditedInvoice[],
  edited: readonly EditedInvoice[],
): Promise<void> => {
  const unclaimed = new Set(
    stored.flatMap(invoice => [invoice, ...invoice.items]).map(({ id }) => id),
  );
  const claim = (id: string | null): string => (id && unclaimed.delete(id) ? id : randomUUID());

  const invoices = edited.map(invoice => ({ ...invoice, id: claim(invoice.id) }));
  const invoiceRows = invoices.map(({ items, ...invoice }, position) => ({
    ...invoice,
    companyId,
    deliveryId,
    position,
  }));
  const itemRows = invoices.flatMap(({ id: invoiceId, items }) =>
    items.map((item, position) => ({
      ...item,
      id: claim(item.id),
      companyId,
      invoiceId,
      position,
    })),
  );
  await db.deleteFrom('invoices').where('deliveryId', '=', deliveryId).execute();
  if (invoiceRows.length > 0) await insertMany(db, 'invoices', invoiceRows).execute();
  if (itemRows.length > 0) await insertMany(db, 'items', itemRows).execute();
};
