import { invoicesOfNote } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery, Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import type {
  InvoiceResult,
  InvoiceSummary,
  InvoiceVisit,
} from '@haulnote/contract/invoices/invoice.schema';
import type { Database } from '../../core/database/database';
import { carriesAnyOf } from '../search';
import { loadDeliveries } from '../stops';
import { loadInvoiceSummaries } from './invoice-summary.query';

const visitsOf = (stops: readonly Delivery[], invoiceId: string): InvoiceVisit[] =>
  stops
    .flatMap(stop =>
      stop.notes.flatMap(note => {
        const invoice = invoicesOfNote(stop, note).find(({ id }) => id === invoiceId);
        return invoice ? { note, invoice } : [];
      }),
    )
    .sort((a, b) => Date.parse(a.note.createdAt) - Date.parse(b.note.createdAt));

const asShown = (
  stops: readonly Delivery[],
  { id, deliveryId }: InvoiceSummary,
): Invoice | undefined =>
  stops.find(stop => stop.id === deliveryId)?.invoices.find(invoice => invoice.id === id);

const ON_NO_STOP = { items: [], outcome: null, remark: null };

/** Invoices with every note about them, on whatever stop. */
export const loadInvoiceResults = async (
  db: Database,
  companyId: string,
  ids: readonly string[],
): Promise<InvoiceResult[]> => {
  const [summaries, stops] = await Promise.all([
    loadInvoiceSummaries(db, companyId, ids),
    loadDeliveries(db, companyId, carriesAnyOf(ids)),
  ]);
  return summaries.map(summary => ({
    ...(asShown(stops, summary) ?? ON_NO_STOP),
    ...summary,
    visits: visitsOf(stops, summary.id),
  }));
};
