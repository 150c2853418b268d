import { isAnyOf, type Database } from '../../core/database/database';
import type { InvoiceToWrite } from '../stops';
import type { SaidStop } from './merge/said';
import { findSaid } from './pair-stops';

/**
 * A source that withdraws an invoice has stopped listing it, so listing it again brings it back.
 * `stops` are as they were before, and one that had no other invoice was dropped.
 */
export const forgetWithdrawnInvoice = async (
  db: Database,
  invoiceId: string,
  stops: readonly { id: string; invoices: readonly InvoiceToWrite[] }[],
): Promise<void> => {
  const invoicesOf = new Map(stops.map(({ id, invoices }) => [id, invoices]));
  const sources = await db
    .selectFrom('stopSources')
    .select(['deliveryId', 'said'])
    .$narrowType<{ said: SaidStop }>()
    .where(isAnyOf('deliveryId', [...invoicesOf.keys()]))
    .execute();
  for (const { deliveryId, said } of sources) {
    const invoices = invoicesOf.get(deliveryId) ?? [];
    const withdrawn = invoices.find(({ id }) => id === invoiceId);
    const forgotten = withdrawn && findSaid(said.invoices, withdrawn);
    const change =
      invoices.length === 1
        ? { tripId: null }
        : { invoices: said.invoices.filter(each => each !== forgotten) };
    await db
      .updateTable('stopSources')
      .set({ said: JSON.stringify({ ...said, ...change }) })
      .where('deliveryId', '=', deliveryId)
      .execute();
  }
};
