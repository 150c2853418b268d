import type { ShipperAssignment } from '@haulnote/contract/invoices/invoice.schema';

/** The invoices that are about to be given a shipper. */
export interface UnnamedInvoices extends Omit<ShipperAssignment, 'shipperId'> {
  count: number;
}
