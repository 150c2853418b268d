import { hash } from 'node:crypto';
import { shipperIdentityOf } from '@haulnote/contract/planning/customer.rule';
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

// Digests are stored. A field that release 1.0.0 lacked counts only where it has a value, or an old
// file would read as changed.
const whereGiven = (fields: object): unknown[] =>
  Object.entries(fields).filter(([, value]) => value !== null && value !== undefined);

/** Two shippers, or two series, may use one number. Empty when neither is given. */
const issuerKeyOf = ({ shipper, series }: PlannedInvoice): string =>
  shipper || series ? `\n${shipper && shipperIdentityOf(shipper)}\n${series}` : '';

const valuesOfStop = (stop: StopFields): unknown[] => {
  const {
    customer,
    addressText,
    lat,
    lng,
    addressParts,
    reference,
    instructions,
    window,
    ...rest
  } = stop;
  noFieldLeft(rest);
  return [
    customer,
    addressText,
    lat,
    lng,
    ...whereGiven({ addressParts, reference, instructions, window }),
  ];
};

const valuesOfInvoice = (invoice: Partial<PlannedInvoice> = {}): unknown[] => {
  const { number = '', accessKey, totalValue, issuedAt, items, ...details } = invoice;
  const { shipper, series, weightKg, volumes, remark, ...rest } = details;
  noFieldLeft(rest);
  return [
    number,
    accessKey,
    totalValue,
    issuedAt,
    items,
    ...whereGiven({ shipper, series, weightKg, volumes, remark }),
  ];
};

export const partsOf = (stop: IncomingStop, trip: IncomingTrip): StopPart[] => {
  const place = [dayOf(trip.plannedStart), ...valuesOfStop(stop)];
  return (stop.invoices.length > 0 ? stop.invoices : [undefined]).map(invoice => {
    const said = JSON.stringify([place, ...valuesOfInvoice(invoice)]);
    return {
      invoice,
      name: invoice ? `#${invoice.accessKey || invoice.number + issuerKeyOf(invoice)}` : '#',
      digest: hash('sha256', said, 'base64url').slice(0, DIGEST_LENGTH),
    };
  });
};
