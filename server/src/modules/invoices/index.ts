export { invoiceColumns } from './invoice-export.columns';
export { findInvoiceIds } from './invoice-list.query';
export { loadInvoiceResults } from './invoice-result.query';
export { loadInvoiceSummaries } from './invoice-summary.query';
export { withdrawInvoice } from './withdraw.service';
