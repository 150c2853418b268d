import { bareAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { fold } from '../../core/fold.util';

// Any few digits turn up somewhere in a 44-character key.
const SHORTEST_KEY_PART = 8;

/** Whether every typed word is in the stop's customer, address or invoices, whatever its case and accents. */
export const matchesSearch = (
  { customer, addressText, invoices }: Delivery,
  typed: string,
): boolean => {
  const keyPart = bareAccessKey(typed);
  if (
    keyPart.length >= SHORTEST_KEY_PART &&
    invoices.some(({ accessKey }) => accessKey.includes(keyPart))
  )
    return true;
  const text = fold(
    [customer.name, addressText, ...invoices.map(({ number }) => number)].join(' '),
  );
  // A printed invoice pads its number: 000.048.213.
  return fold(typed)
    .split(/\s+/)
    .every(word => text.includes(word.replace(/^0+(?=\d)/, '')));
};
