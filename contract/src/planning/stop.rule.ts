import { isLocated, type Place, type Point } from '../core/place.util';
import type { StopStage } from '../deliveries/delivery.rule';
import type { Delivery } from '../deliveries/delivery.schema';
import type { RevisionInvoice, StopRevision } from '../deliveries/revision.schema';
import type { EditedInvoice, StopPlan, StopSummary } from './stop.schema';

type Numbered = Pick<Delivery, 'id' | 'sequence'>;

export const pinOf = (place: Place): Point | null =>
  isLocated(place) ? { lat: place.lat, lng: place.lng } : null;

export const stageOfSummary = ({ status, recordedAt, lateOutcome }: StopSummary): StopStage => {
  if (lateOutcome) return 'late_note';
  return status === 'pending' && recordedAt ? 'attempted' : status;
};

export const planOfInvoice = (invoice: RevisionInvoice): EditedInvoice => ({
  id: invoice.id,
  number: invoice.number,
  accessKey: invoice.accessKey,
  totalValue: invoice.totalValue,
  isFree: invoice.isFree ?? false,
  issuedAt: invoice.issuedAt,
  shipper: invoice.shipper ?? null,
  series: invoice.series ?? null,
  weightKg: invoice.weightKg ?? null,
  volumes: invoice.volumes ?? null,
  remark: invoice.remark ?? null,
  items: invoice.items.map(({ id, description, quantity, unit }) => ({
    id,
    description,
    quantity,
    unit,
  })),
});

export const planOfStop = (stop: StopRevision): StopPlan => {
  const { name, taxId, phone, email } = stop.customer;
  return {
    customer: { name, taxId, phone, email },
    addressText: stop.addressText,
    addressParts: stop.addressParts ?? null,
    pin: pinOf(stop),
    reference: stop.reference ?? null,
    instructions: stop.instructions ?? null,
    window: stop.window ?? null,
    invoices: stop.invoices.map(planOfInvoice),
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
