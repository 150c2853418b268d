import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { CompanyTrip, FormerStop } from '@haulnote/contract/planning/company-trip.schema';

/** A stop of the trip, or one that has left it. The trip keeps the latter's detail only if it holds evidence. */
export type TripStopRow = { id: string; name: string } & (
  | { stop: Delivery; position: number; departure?: undefined }
  | { stop: Delivery | undefined; position?: undefined; departure: FormerStop }
);

/** In `pendingOrder`, pending stops trade numbers as they will once the server has saved it. */
export const rowsOfTrip = (trip: CompanyTrip, pendingOrder: readonly Delivery[]): TripStopRow[] => {
  const numbers = pendingOrder.map(({ sequence }) => sequence).sort((a, b) => a - b);
  const traded = new Map(pendingOrder.map(({ id }, index) => [id, numbers[index]]));
  const byId = new Map(trip.deliveries.map(stop => [stop.id, stop]));
  const current = trip.deliveries
    .filter(({ tripId }) => tripId === trip.id)
    .map(stop => ({
      id: stop.id,
      name: stop.customer.name,
      stop,
      position: traded.get(stop.id) ?? stop.sequence,
    }))
    .sort((a, b) => a.position - b.position);
  const departed = trip.formerStops
    .filter(({ id }) => byId.get(id)?.tripId !== trip.id)
    .map(departure => ({
      id: departure.id,
      name: departure.customerName,
      stop: byId.get(departure.id),
      departure,
    }));
  return [...current, ...departed];
};

export const isPendingRow = ({ stop, departure }: TripStopRow): boolean =>
  !departure && stop.status === 'pending';

export const searchedTextOf = ({ name, stop }: TripStopRow): string[] => [
  name,
  stop?.addressText ?? '',
  stop?.reference ?? '',
  ...(stop?.invoices.map(({ number }) => number) ?? []),
];
