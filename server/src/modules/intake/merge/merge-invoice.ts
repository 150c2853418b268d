import type { InvoiceToWrite } from '../../stops';
import type { IncomingInvoice } from '../intake.interface';
import type { Propose } from './change-log';
import { mergeFields, mergeValue } from './merge-values';
import { isSameJson, kindOf, type SaidInvoice } from './said';
import {
  amountOf,
  invoiceOfValues,
  itemsByKey,
  valuesOfInvoice,
  type InvoiceField,
  type Item,
} from './values';

interface InvoiceVersions {
  said: SaidInvoice;
  stored: InvoiceToWrite;
  given: IncomingInvoice;
}

/** An item that stays keeps its id, since a phone may have counted against it. */
const mergeItems = (
  { said, stored, given }: InvoiceVersions,
  propose: Propose,
): { items: Item[]; said: SaidInvoice['items'] } => {
  if (given.items.length === 0) return { items: stored.items, said: said.items };
  const saidAmounts = new Map(said.items);
  const storedItems = itemsByKey(stored.items);
  const givenItems = itemsByKey(given.items);
  const items: Item[] = [];
  const saidNow: SaidInvoice['items'] = [];
  let isChanged = false;

  for (const key of new Set([...givenItems.keys(), ...storedItems.keys()])) {
    const [before, after] = [storedItems.get(key), givenItems.get(key)];
    const amounts = {
      said: saidAmounts.get(key),
      stored: before && amountOf(before),
      given: after && amountOf(after),
    };
    const merged = mergeValue(amounts, change =>
      propose({ field: 'quantity', item: (after ?? before)?.description, ...change }),
    );
    const item = merged.result === amounts.stored ? before : after && { ...after, id: before?.id };
    isChanged ||= item !== before;
    if (item) items.push(item);
    if (merged.said !== undefined) saidNow.push([key, merged.said]);
  }
  return {
    items: isChanged ? items : stored.items,
    said: isSameJson(saidNow, said.items) ? said.items : saidNow,
  };
};

export const mergeInvoice = (
  versions: InvoiceVersions,
  proposeForStop: Propose,
): { invoice: InvoiceToWrite; said: SaidInvoice } => {
  const { said, stored, given } = versions;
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
  const { items, said: saidItems } = mergeItems(versions, propose);
  return {
    // A spread would give each invoice a hidden class of its own, several times its size.
    invoice: Object.assign(invoiceOfValues(merged.result), {
      id: stored.id,
      isPart: stored.isPart,
      items,
    }),
    said: { kind: kindOf(origin), values: merged.said, items: saidItems },
  };
};
