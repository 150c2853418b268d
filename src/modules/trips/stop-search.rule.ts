import { bareAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { fold } from '../../core/fold.util';

// Any few digits turn up somewhere in a 44-character key.
const SHORTEST_KEY_PART = 8;

// What paper and people put before a number, once folded: "NF-e Nº 000.048.213" is 48213.
const NUMBER_PREFIX =
  /\b(?:(?:nfe?s?|nota(?: fiscal)?|invoice|factura)[\s:#]*)?(?:n[oº°]?\s*)?0*(?=\d)/g;

/** Whether every typed word is in the stop's customer, address, reference or invoices, whatever its case and accents. */
export const matchesSearch = (
  { customer, addressText, reference, invoices }: Delivery,
  typed: string,
): boolean => {
  const keyPart = bareAccessKey(typed);
  if (
    keyPart.length >= SHORTEST_KEY_PART &&
    invoices.some(({ accessKey }) => accessKey.includes(keyPart))
  )
    return true;
  const text = fold(
    [customer.name, addressText, reference, ...invoices.map(({ number }) => number)].join(' '),
  );
  return fold(typed)
    .replace(NUMBER_PREFIX, '')
    .split(/\s+/)
    .every(word => text.includes(word));
};
