import { hash } from 'node:crypto';
import type { PlannedInvoice } from '@haulnote/contract/planning/plan.schema';
import { noFieldLeft } from '../../shared/no-field-left.util';
import type { StopFields } from '../stops';
import { dayOf } from './group-rows';
import type { IncomingInvoice, IncomingStop, IncomingTrip } from './intake.interface';

/** One invoice of a stop, or the bare stop if it has none. */
export interface StopPart {
  invoice: IncomingInvoice | undefined;
  name: string;
  /** Of all that was said about it. */
  digest: string;
}

const DIGEST_LENGTH = 16;

// Digests are stored. Append a new field only where it has a value, or an old file would read as changed.
const valuesOfStop = ({ customer, addressText, lat, lng, ...rest }: StopFields): unknown[] => {
  noFieldLeft(rest);
  return [customer, addressText, lat, lng];
};

const valuesOfInvoice = (invoice: Partial<PlannedInvoice> = {}): unknown[] => {
  const { number = '', accessKey, totalValue, issuedAt, items, ...rest } = invoice;
  noFieldLeft(rest);
  return [number, accessKey, totalValue, issuedAt, items];
};

export const partsOf = (stop: IncomingStop, trip: IncomingTrip): StopPart[] => {
  const place = [dayOf(trip.plannedStart), ...valuesOfStop(stop)];
  return (stop.invoices.length > 0 ? stop.invoices : [undefined]).map(invoice => {
    const said = JSON.stringify([place, ...valuesOfInvoice(invoice)]);
    return {
      invoice,
      name: `#${invoice?.accessKey || invoice?.number || ''}`,
      digest: hash('sha256', said, 'base64url').slice(0, DIGEST_LENGTH),
    };
  });
};
