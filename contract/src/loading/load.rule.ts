import { needsVisit } from '../deliveries/delivery.rule';
import type { Delivery, Invoice } from '../deliveries/delivery.schema';
import { digestOfGoods } from '../deliveries/goods.rule';
import type { Trip } from '../trips/trip.schema';
import type { LoadCheck } from './load-check.schema';

type LoadedTrip = Pick<Trip, 'id' | 'vehicleId' | 'deliveries' | 'loadChecks'>;

export interface LoadLine {
  stop: Delivery;
  invoice: Invoice;
}

/** The stops still to be visited, last first, so that the first stop's goods end up at the door. */
export const stopsToLoad = ({ id, deliveries }: LoadedTrip): Delivery[] =>
  deliveries
    .filter(stop => stop.tripId === id && needsVisit(stop))
    .sort((a, b) => b.sequence - a.sequence);

/** An invoice that two stops share is listed once. */
export const linesToLoad = (trip: LoadedTrip): LoadLine[] => [
  ...new Map(
    stopsToLoad(trip).flatMap(stop =>
      stop.invoices.map((invoice): [string, LoadLine] => [invoice.id, { stop, invoice }]),
    ),
  ).values(),
];

/** A tick is for the goods that the driver saw, so it stops counting when the office changes them. */
export interface Tick {
  id: string;
  goodsDigest?: string;
}

const ticksOf = ({ loadedInvoiceIds, goodsDigests }: LoadCheck): Tick[] =>
  loadedInvoiceIds.map((id, index) => ({ id, goodsDigest: goodsDigests?.[index] }));

export const createTickTest = (ticks: readonly Tick[]): ((line: LoadLine) => boolean) => {
  const tickOf = new Map(ticks.map(tick => [tick.id, tick]));
  return ({ invoice }) => {
    const tick = tickOf.get(invoice.id);
    return tick !== undefined && (!tick.goodsDigest || tick.goodsDigest === digestOfGoods(invoice));
  };
};

export interface LoadState {
  check: LoadCheck;
  loaded: LoadLine[];
  missing: LoadLine[];
  /** These reached the phone after the check, or their goods have changed since. */
  unchecked: LoadLine[];
  /** Invoices that were loaded, and that the office has since taken off the trip. */
  takenOffCount: number;
}

/** The last check of the trip's present vehicle, held against the invoices that it has now. */
export const loadStateOf = (trip: LoadedTrip): LoadState | null => {
  const check = trip.loadChecks
    ?.filter(({ flag, vehicleId }) => !flag && vehicleId === trip.vehicleId)
    .at(-1);
  if (!check) return null;
  const [loaded, missing] = [new Set(check.loadedInvoiceIds), new Set(check.missingInvoiceIds)];
  const onTrip = new Set(
    trip.deliveries.flatMap(stop =>
      stop.tripId === trip.id ? stop.invoices.map(({ id }) => id) : [],
    ),
  );
  const takenOffCount = [...loaded].filter(id => !onTrip.has(id)).length;
  const state: LoadState = { check, loaded: [], missing: [], unchecked: [], takenOffCount };
  const isTicked = createTickTest(ticksOf(check));
  for (const line of linesToLoad(trip)) {
    if (missing.has(line.invoice.id)) state.missing.push(line);
    else if (isTicked(line)) state.loaded.push(line);
    else state.unchecked.push(line);
  }
  return state;
};

export interface Total {
  /** Null when no invoice gives the figure. */
  sum: number | null;
  unknownCount: number;
}

/** A stop with no invoice counts as one unknown figure. */
export const totalOf = (
  stops: readonly Pick<Delivery, 'invoices'>[],
  figure: 'weightKg' | 'volumes',
): Total => {
  const figures = stops.flatMap(({ invoices }) =>
    invoices.length > 0 ? invoices.map(invoice => invoice[figure]) : [null],
  );
  const known = figures.flatMap(value => value ?? []);
  const thousandths = known.reduce((sum: number, value) => sum + Number(value) * 1000, 0);
  return {
    sum: known.length > 0 ? Math.round(thousandths) / 1000 : null,
    unknownCount: figures.length - known.length,
  };
};
