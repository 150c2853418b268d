import type { EditedInvoice } from '@haulnote/contract/planning/stop.schema';
import type { Transaction } from '../../core/transaction';
import { insertInvoices } from '../stops';

/** Rewrites a locked stop's invoices. An id is kept if the stop already had it, and only once. */
export const replaceInvoices = async (
  tx: Transaction,
  deliveryId: string,
  stored: readonly EditedInvoice[],
  edited: readonly EditedInvoice[],
): Promise<void> => {
  const unclaimed = new Set(
    stored.flatMap(invoice => [invoice, ...invoice.items]).map(({ id }) => id),
  );
  const claim = (id: string | null): string | undefined =>
    id && unclaimed.delete(id) ? id : undefined;
  await tx.db.deleteFrom('invoices').where('deliveryId', '=', deliveryId).execute();
  await insertInvoices(
    tx,
    edited.map((invoice, position) => ({
      ...invoice,
      id: claim(invoice.id),
      deliveryId,
      position,
      items: invoice.items.map(item => ({ ...item, id: claim(item.id) })),
    })),
  );
};
