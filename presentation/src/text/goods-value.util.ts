import type { RevisionInvoice } from '@haulnote/contract/deliveries/revision.schema';
import type { Format } from './format';
import type { termText } from './term.locales';
import type { TranslateOf } from './translate';

/** What a stop's goods of one invoice are worth. Empty when nobody gave the invoice's value. */
export const describeGoodsValue = (
  invoice: Pick<RevisionInvoice, 'totalValue' | 'isFree' | 'isPart'>,
  term: TranslateOf<typeof termText>,
  format: Format,
): string => {
  const value = format.invoiceValue(invoice);
  return value && invoice.isPart ? term('partOfValue', { value }) : value;
};
