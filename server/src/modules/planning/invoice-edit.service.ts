import type { EditedInvoice } from '@haulnote/contract/planning/stop.schema';
import type { Work } from '../../core/work';
import { insertInvoices } from '../../shared/trips/plan.service';

/** Rewrites a locked stop's invoices. An id is kept if the stop already had it, and only once. */
export const replaceInvoices = async (
  work: Work,
  deliveryId: string,
  stored: readonly EditedInvoice[],
  edited: readonly EditedInvoice[],
): Promise<void> => {
  const unclaimed = new Set(
    stored.flatMap(invoice => [invoice, ...invoice.items]).map(({ id }) => id),
  );
  const claim = (id: string | null): string | undefined =>
    id && unclaimed.delete(id) ? id : undefined;
  await work.db.deleteFrom('invoices').where('deliveryId', '=', deliveryId).execute();
  await insertInvoices(
    work,
    edited.map((invoice, position) => ({
      ...invoice,
      id: claim(invoice.id),
      deliveryId,
      position,
      items: invoice.items.map(item => ({ ...item, id: claim(item.id) })),
    })),
  );
};
