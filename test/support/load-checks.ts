import { randomUUID } from 'node:crypto';
import { digestOfGoods } from '@haulnote/contract/deliveries/goods.rule';
import { now } from './records';

const invoiceIdsOf = stops => stops.flatMap(({ invoices }) => invoices.map(({ id }) => id));

/** A check of the trip as given, which finds all but these stops' invoices. */
export const loadCheckBody = (trip, missingStops = []) => ({
  id: randomUUID(),
  tripId: trip.id,
  vehicleId: trip.vehicleId,
  at: now(),
  loadedInvoiceIds: invoiceIdsOf(trip.deliveries.filter(stop => !missingStops.includes(stop))),
  missingInvoiceIds: invoiceIdsOf(missingStops),
  goodsDigests: trip.deliveries.flatMap(stop =>
    missingStops.includes(stop) ? [] : stop.invoices.map(digestOfGoods),
  ),
});

export const loadCheckItem = (trip, missingStops = []) => {
  const { id, tripId, ...payload } = loadCheckBody(trip, missingStops);
  return { id, kind: 'load_check', trip: { id: tripId, code: trip.code }, payload };
};
