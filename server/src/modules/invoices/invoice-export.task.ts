import { defineExport } from '../exports';
import { invoiceColumns } from './invoice-export.columns';
import { pageInvoices } from './invoice-list.query';

export const sendInvoiceExport = defineExport(import.meta.url, {
  name: 'invoices',
  columns: invoiceColumns,
  page: pageInvoices,
});
