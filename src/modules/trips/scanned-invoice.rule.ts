import { bareAccessKey, issuerTaxIdOf } from '@haulnote/contract/deliveries/access-key.rule';
import type { Delivery, Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';

export interface ScannedInvoice {
  trip: Trip;
  stop: Delivery;
  invoice: Invoice;
}

const isSameNumber = (printed: string, digits: string): boolean =>
  Number(bareAccessKey(printed)) === Number(digits);

/** A key spells its invoice's issuer, series and number, so it can name one that was planned without a key. */
const isSpeltBy = (key: string, { accessKey, number, series, shipper }: Invoice): boolean =>
  !accessKey &&
  isSameNumber(number, key.slice(25, 34)) &&
  (!series || isSameNumber(series, key.slice(22, 25))) &&
  (!shipper?.taxId || bareAccessKey(shipper.taxId) === issuerTaxIdOf(key));

/** Looks through the trips in the order given. A number that two invoices share names neither. */
export const findByKey = (trips: readonly Trip[], key: string): ScannedInvoice | undefined => {
  const all = trips.flatMap(trip =>
    trip.deliveries.flatMap(stop => stop.invoices.map(invoice => ({ trip, stop, invoice }))),
  );
  const exact = all.find(({ invoice }) => bareAccessKey(invoice.accessKey) === key);
  if (exact) return exact;
  const [spelt, ...others] = all.filter(({ invoice }) => isSpeltBy(key, invoice));
  return others.every(({ invoice }) => invoice.id === spelt?.invoice.id) ? spelt : undefined;
};
