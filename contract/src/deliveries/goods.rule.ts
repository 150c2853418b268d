import { digestOf } from '../core/digest.util';
import type { RevisionInvoice } from './revision.schema';

/** Changes with what an invoice puts on a truck. Without items, only its weight and value tell of that. */
export const digestOfGoods = ({ items, volumes, weightKg, totalValue }: RevisionInvoice): string =>
  digestOf([
    volumes ?? 0,
    items.length > 0
      ? items
          .map(({ quantity, unit, description }) => `${Number(quantity)} ${unit} ${description}`)
          .sort()
      : [Number(weightKg ?? 0), Number(totalValue)],
  ]);

export const describesGoods = ({
  items,
  volumes,
  weightKg,
  totalValue,
}: RevisionInvoice): boolean =>
  [items.length, volumes, weightKg, totalValue].some(figure => Number(figure) > 0);

export type Valued = Pick<RevisionInvoice, 'totalValue' | 'isFree'>;

/** Null when nobody gave it. */
export const knownValueOf = ({ totalValue, isFree }: Valued): string | null =>
  isFree || Number(totalValue) > 0 ? totalValue : null;
