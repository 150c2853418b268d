import { isLocated, type Place, type Point } from '../core/place.util';
import type { StopStage } from '../deliveries/delivery.rule';
import type { Delivery } from '../deliveries/delivery.schema';
import type { StopPlan, StopSummary } from './stop.schema';

type Numbered = Pick<Delivery, 'id' | 'sequence'>;

export const pinOf = (place: Place): Point | null =>
  isLocated(place) ? { lat: place.lat, lng: place.lng } : null;

export const stageOfSummary = ({ status, recordedAt }: StopSummary): StopStage =>
  status === 'pending' && recordedAt ? 'attempted' : status;

export const planOfStop = (stop: Delivery): StopPlan => {
  const { name, taxId, phone, email } = stop.customer;
  return {
    customer: { name, taxId, phone, email },
    addressText: stop.addressText,
    pin: pinOf(stop),
    invoices: stop.invoices.map(({ deliveryId, items, ...invoice }) => ({
      ...invoice,
      items: items.map(({ invoiceId, deliveredQuantity, ...item }) => item),
    })),
  };
};

/**
 * The new numbers of the stops that shift when one takes another place. Pending stops, given in
 * sequence, trade numbers among themselves: a stop steps over a number that a resolved one holds.
 */
export const resequence = (pending: readonly Numbered[], moved: Numbered): Numbered[] => {
  const stop = pending.find(({ id }) => id === moved.id);
  if (!stop) return [];
  const others = pending.filter(other => other !== stop);
  const index =
    moved.sequence < stop.sequence
      ? Math.max(0, pending.filter(({ sequence }) => sequence <= moved.sequence).length - 1)
      : pending.filter(({ sequence }) => sequence < moved.sequence).length;
  const order = [...others.slice(0, index), stop, ...others.slice(index)];
  return pending.flatMap(({ id: formerId, sequence }, place) => {
    const { id } = order[place] as Numbered;
    return id === formerId ? [] : [{ id, sequence }];
  });
};
