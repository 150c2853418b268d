import { hash } from 'node:crypto';
import { DAY_MS } from '@haulnote/contract/core/company-time.util';
import { isAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import type { InvoiceToWrite, StopFields } from '../../stops';
import { dayOf } from '../group-rows';
import type { IncomingInvoice, IncomingStop } from '../intake.interface';
import {
  asUnknown,
  saidOfInvoice,
  unknownOfInvoice,
  type SaidInvoice,
  type SaidStop,
} from './said';
import { mayBeOneInvoice, valuesOfStop } from './values';

/** Release 1.0.0 kept only a digest of what an import said of each invoice, or of a stop without any. */
export type Digests = Record<string, string>;

const DIGEST_LENGTH = 16;
const BARE_STOP = '#';

const nameOf = (invoice?: InvoiceToWrite): string =>
  invoice ? `#${invoice.accessKey || invoice.number}` : BARE_STOP;

const digestOf = (day: string, stop: StopFields, invoice?: InvoiceToWrite): string => {
  const { name, taxId, phone, email } = stop.customer;
  const { number = '', accessKey, totalValue, issuedAt } = invoice ?? {};
  const items = invoice?.items.map(({ description, quantity, unit }) => ({
    description,
    quantity,
    unit,
  }));
  const place = [day, { name, taxId, phone, email }, stop.addressText, stop.lat, stop.lng];
  const text = JSON.stringify([place, number, accessKey, totalValue, issuedAt, items]);
  return hash('sha256', text, 'base64url').slice(0, DIGEST_LENGTH);
};

/** A stop that release 1.0.0 imported, as the upgrade found it. */
interface UpgradedStop {
  fields: StopFields;
  invoices: readonly InvoiceToWrite[];
  editedAt: string | null;
  plannedAt: string;
  digests: Digests;
}

const assumeInvoice = (name: string, { invoices, editedAt }: UpgradedStop): SaidInvoice => {
  const stored = invoices.find(invoice => nameOf(invoice) === name);
  // That release marked a stop as edited when its invoices changed, and only then.
  if (stored && !editedAt) return saidOfInvoice(stored);
  const unknown = stored ? unknownOfInvoice(stored) : { values: {}, items: [] };
  const keyOrNumber = name.slice(BARE_STOP.length);
  const field = isAccessKey(keyOrNumber) ? 'accessKey' : 'invoiceNumber';
  return { ...unknown, values: { ...unknown.values, [field]: keyOrNumber } };
};

/** The stop's own fields, if a digest shows that the source said them. Its pin may be the site's. */
const findFieldsSaid = ({
  fields,
  invoices,
  plannedAt,
  digests,
}: UpgradedStop): StopFields | undefined => {
  // The source's day was on the company's clock, or missing.
  const days = [0, -1, 1].map(shift =>
    dayOf(new Date(Date.parse(plannedAt) + shift * DAY_MS).toISOString()),
  );
  const listed = invoices.length > 0 ? invoices : [undefined];
  return [fields, { ...fields, lat: null, lng: null }].find(said =>
    [...days, ''].some(day =>
      listed.some(invoice => digests[nameOf(invoice)] === digestOf(day, said, invoice)),
    ),
  );
};

/** Any value of a stop that was typed in may be a person's. */
export const assumeSaidOfTyped = (fields: StopFields): SaidStop => ({
  values: asUnknown(valuesOfStop(fields)),
  invoices: [],
});

/** What is safe to assume of a stop that release 1.0.0 imported. */
export const assumeSaid = (stop: UpgradedStop): SaidStop => {
  const fieldsSaid = findFieldsSaid(stop);
  const { values } = assumeSaidOfTyped(stop.fields);
  return {
    values: fieldsSaid
      ? valuesOfStop(fieldsSaid)
      : // A person may also have emptied one of these.
        { ...values, taxId: null, phone: null, email: null, coordinates: null },
    invoices: Object.keys(stop.digests)
      .filter(name => name !== BARE_STOP)
      .map(name => assumeInvoice(name, stop)),
  };
};

/** Where a digest shows that the source has not changed, it said then what it says now. */
export const confirmByDigests = (
  said: SaidStop,
  digests: Digests,
  stop: IncomingStop,
  day: string,
): SaidStop => {
  const isUnchanged = (invoice?: IncomingInvoice): boolean =>
    digests[nameOf(invoice)] === digestOf(day, stop, invoice);
  const unchanged = stop.invoices.filter(isUnchanged).map(saidOfInvoice);
  if (unchanged.length === 0 && !isUnchanged()) return said;
  return {
    day,
    values: valuesOfStop(stop),
    invoices: said.invoices.map(
      assumed => unchanged.find(({ values }) => mayBeOneInvoice(values, assumed.values)) ?? assumed,
    ),
  };
};
