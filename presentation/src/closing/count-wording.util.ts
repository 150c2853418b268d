import type { Count } from '@haulnote/contract/closing/closing.schema';
import type { RevisionInvoice } from '@haulnote/contract/deliveries/revision.schema';
import type { Format } from '../text/format';
import type { TranslateOf } from '../text/translate';
import type { bringBackText } from './bring-back.locales';

export const titleOfGoods = (
  number: string | undefined,
  t: TranslateOf<typeof bringBackText>,
): string => (number ? t('invoice', { number }) : t('noInvoice'));

/** An invoice without items is counted in volumes, or as one whole. */
export const nameOfCount = (
  { description }: Count,
  { volumes }: RevisionInvoice,
  t: TranslateOf<typeof bringBackText>,
): string => description || t(volumes ? 'volumes' : 'allGoods');

export const withUnit = (quantity: string, { unit }: Count, format: Format): string =>
  `${format.number(quantity, 4)} ${unit}`.trim();

export const describeDifference = (
  count: Count,
  t: TranslateOf<typeof bringBackText>,
  format: Format,
): string => {
  const received = format.number(count.received, 4);
  const expected = withUnit(count.expected, count, format);
  return [count.description, t('receivedOf', { received, expected })].filter(Boolean).join(': ');
};
