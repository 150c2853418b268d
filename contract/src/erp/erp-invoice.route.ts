import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { Done, IdParams, text } from '../core/value.schema';
import { InvoiceResult } from '../invoices/invoice.schema';
import { getInvoiceProof } from '../proof/proof.route';

export const findErpInvoices = defineRoute({
  method: 'GET',
  path: '/erp/invoices',
  summary: 'The invoices with this access key or number, each with its result',
  access: 'erp',
  query: v.object({ accessKey: v.optional(text()), number: v.optional(text()) }),
  reply: v.object({ invoices: v.array(InvoiceResult) }),
});

export const getErpInvoiceProof = defineRoute({
  ...getInvoiceProof,
  path: '/erp/invoices/:id/proof',
  access: 'erp',
});

export const withdrawErpInvoice = defineRoute({
  method: 'DELETE',
  path: '/erp/invoices/:id',
  summary: 'Withdraw an invoice that is not yet resolved. It is safe to repeat',
  access: 'erp',
  params: IdParams,
  reply: Done,
});

export const cancelErpTrip = defineRoute({
  method: 'POST',
  path: '/erp/trips/:id/cancel',
  summary: 'Cancel a trip that has not finished. It is safe to repeat',
  access: 'erp',
  params: IdParams,
  body: v.nullish(v.object({ reason: v.optional(text()) }), {}),
  reply: Done,
});
