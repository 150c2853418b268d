import type { InvoiceToWrite } from '../../stops';
import type { IncomingInvoice } from '../intake.interface';
import type { Propose } from './change-log';
import { mergeItems } from './merge-items';
import { mergeFields } from './merge-values';
import { kindOf, type SaidInvoice } from './said';
import { invoiceOfValues, valuesOfInvoice, type InvoiceField } from './values';

interface InvoiceVersions {
  said: SaidInvoice;
  stored: InvoiceToWrite;
  given: IncomingInvoice;
}

export const mergeInvoice = (
  { said, stored, given }: InvoiceVersions,
  proposeForStop: Propose,
): { invoice: InvoiceToWrite; said: SaidInvoice } => {
  const { origin } = given;
  const propose: Propose = change =>
    proposeForStop({ invoiceNumber: stored.number, origin, ...change });
  const values = {
    said: said.values,
    stored: valuesOfInvoice(stored),
    given: valuesOfInvoice(given),
  };
  const merged = mergeFields(Object.keys(values.given) as InvoiceField[], values, {
    propose,
    origin,
    saidBy: said.kind,
    // The server reads a shipper out of the access key.
    isDefault: field => field === 'shipperName' || field === 'shipperTaxId',
  });
  const goods = mergeItems({ said, stored: stored.items, given: given.items }, propose);
  return {
    // A spread would give each invoice a hidden class of its own, several times its size.
    invoice: Object.assign(invoiceOfValues(merged.result), {
      id: stored.id,
      isPart: stored.isPart,
      items: goods.items,
    }),
    said: {
      kind: kindOf(origin),
      values: merged.said,
      items: goods.said,
      mayLackItems: goods.mayLackItems,
    },
  };
};
