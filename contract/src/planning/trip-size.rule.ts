import { LIMITS } from '../core/limits';

export interface GoodsCount {
  invoices: number;
  items: number;
}

export const TRIP_SIZE_MESSAGE = `A trip may have at most ${LIMITS.deliveriesPerTrip} stops, ${LIMITS.invoicesPerTrip} invoices and ${LIMITS.itemsPerTrip} items.`;

export const countGoods = (invoices: readonly { items: readonly unknown[] }[]): GoodsCount => ({
  invoices: invoices.length,
  items: invoices.reduce((sum, { items }) => sum + items.length, 0),
});

export const sumGoods = (counts: readonly GoodsCount[]): GoodsCount => ({
  invoices: counts.reduce((sum, { invoices }) => sum + invoices, 0),
  items: counts.reduce((sum, { items }) => sum + items, 0),
});

/** A trip is always read whole, by the Tower, the phone and an ERP, so its goods have a limit. */
export const isTooMuchForTrip = ({ invoices, items }: GoodsCount): boolean =>
  invoices > LIMITS.invoicesPerTrip || items > LIMITS.itemsPerTrip;

/** A stored trip that is past the limit can still be corrected, as long as it does not grow. */
export const hasGrown = (before: GoodsCount, after: GoodsCount): boolean =>
  after.invoices > before.invoices || after.items > before.items;
