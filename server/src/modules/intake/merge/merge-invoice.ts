import type { InvoiceToWrite } from '../../stops';
import type { IncomingInvoice } from '../intake.interface';
import type { Proposal, Propose } from './change-log';
import { mergeItems } from './merge-items';
import { mergeFields } from './merge-values';
import { kindOf, type SaidInvoice } from './said';
import { othersThan, valuesSaidFor, wordOf, wordsBeside } from './source-words';
import { invoiceOfValues, valuesOfInvoice, type InvoiceField } from './values';

interface InvoiceVersions {
  said: SaidInvoice;
  stored: InvoiceToWrite;
  given: IncomingInvoice;
  /** It is on a stop that holds only what an earlier note left. */
  isRest?: boolean;
}

interface MergedInvoice {
  invoice: InvoiceToWrite;
  said: SaidInvoice;
}

const AMOUNTS: Proposal['field'][] = ['quantity', 'totalValue', 'weightKg', 'volumes'];

const mergeOneSource = (
  { said, stored, given, isRest }: InvoiceVersions,
  proposeForStop: Propose,
): MergedInvoice => {
  const { origin } = given;
  const kind = kindOf(origin);
  const own = wordOf(said, kind);
  const propose: Propose = change => {
    // The source may mean the whole invoice, of which some has been delivered.
    const isInDoubt = (stored.isPart || isRest) && AMOUNTS.includes(change.field);
    const question = isInDoubt ? 'conflict' : change.question;
    return proposeForStop({ invoiceNumber: stored.number, origin, ...change, question });
  };
  const now = { stored: valuesOfInvoice(stored), given: valuesOfInvoice(given) };
  const values = { said: valuesSaidFor(kind, said, now), ...now };
  const merged = mergeFields(Object.keys(values.given) as InvoiceField[], values, {
    propose,
    origin,
    saidBy: own ? kind : said.kind,
    // The server reads a shipper out of the access key.
    isDefault: field => field === 'shipperName' || field === 'shipperTaxId',
  });
  const goods = mergeItems(
    {
      said: own ?? said,
      others: wordsBeside(said, kind),
      stored: stored.items,
      given: given.items,
    },
    propose,
  );
  return {
    // A spread would give each invoice a hidden class of its own, several times its size.
    invoice: Object.assign(invoiceOfValues(merged.result), {
      id: stored.id,
      isPart: stored.isPart,
      items: goods.items,
    }),
    said: {
      kind,
      values: merged.said,
      items: goods.said.items,
      mayLackItems: goods.said.mayLackItems,
      others: othersThan(kind, said, { values: said.values, items: said.items }),
    },
  };
};

/** An XML file and a sheet that come together are taken one after the other. */
export const mergeInvoice = (versions: InvoiceVersions, propose: Propose): MergedInvoice => {
  const { given, isRest } = versions;
  if (!given.parts) return mergeOneSource(versions, propose);
  const [xml, sheet] = given.parts;
  const { invoice, said } = mergeOneSource({ ...versions, given: xml }, propose);
  return mergeOneSource({ said, stored: invoice, given: sheet, isRest }, propose);
};
