import * as v from 'valibot';
import { documentEntries } from '../core/export.schema';
import { defineRoute } from '../core/route';
import { IdParams } from '../core/value.schema';

const pdf = {
  method: 'GET',
  access: 'operator',
  params: IdParams,
  query: v.object(documentEntries),
} as const;

export const getTripProof = defineRoute({
  ...pdf,
  path: '/tower/api/trips/:id/proof',
  summary: 'The proof of every delivery of a trip, as a PDF',
});

export const getDeliveryProof = defineRoute({
  ...pdf,
  path: '/tower/api/deliveries/:id/proof',
  summary: 'The proof of one delivery, as a PDF',
});

export const getInvoiceProof = defineRoute({
  ...pdf,
  path: '/tower/api/invoices/:id/proof',
  summary: 'The proof of one invoice alone, as a PDF for its shipper',
});
