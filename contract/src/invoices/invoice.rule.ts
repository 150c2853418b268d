import type { InvoiceState, InvoiceSummary } from './invoice.schema';

export type InvoiceStage = InvoiceState | 'late_note';

/** A late note comes first, since such an invoice may have been delivered after all. */
export const invoiceStageOf = ({ state, hasLateNote }: InvoiceSummary): InvoiceStage =>
  hasLateNote ? 'late_note' : state;
