import * as v from 'valibot';
import { exportEntries } from '../core/export.schema';
import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { IdParams } from '../core/value.schema';
import {
  InvoiceFilter,
  InvoiceMatch,
  InvoiceResult,
  InvoiceSummary,
  InvoiceTotals,
  ShipperAssignment,
} from './invoice.schema';

export const listInvoices = defineRoute({
  method: 'GET',
  path: '/tower/api/invoices',
  summary: 'The company’s invoices, each with its latest result',
  access: 'operator',
  query: InvoiceFilter,
  reply: pageOf(InvoiceSummary),
});

export const totalInvoices = defineRoute({
  method: 'GET',
  path: '/tower/api/invoices/totals',
  summary: 'The totals of the invoices that match, or null if they are too many to sum at once',
  access: 'operator',
  query: InvoiceMatch,
  reply: v.object({ totals: v.nullable(InvoiceTotals) }),
});

export const exportInvoices = defineRoute({
  method: 'GET',
  path: '/tower/api/invoices/export',
  summary: 'A row for each invoice that matches the filters, as CSV or XLSX',
  access: 'operator',
  query: v.object({ ...v.omit(InvoiceFilter, ['after']).entries, ...exportEntries }),
});

export const getInvoice = defineRoute({
  method: 'GET',
  path: '/tower/api/invoices/:id',
  summary: 'An invoice with all its visits',
  access: 'operator',
  params: IdParams,
  reply: InvoiceResult,
});

export const assignShipper = defineRoute({
  method: 'POST',
  path: '/tower/api/invoices/shipper',
  summary: 'Give a shipper to invoices that name none',
  access: 'operator',
  body: ShipperAssignment,
  reply: v.object({ count: v.number() }),
});
