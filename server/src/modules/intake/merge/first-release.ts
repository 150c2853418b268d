import { hash } from 'node:crypto';
import { isAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import type { InvoiceToWrite, StopFields } from '../../stops';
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

const digestOf = (day: string, stop: StopFields, invoice?: IncomingInvoice): string => {
  const { name, taxId, phone, email } = stop.customer;
  const { number = '', accessKey, totalValue, issuedAt, items } = invoice ?? {};
  const place = [day, { name, taxId, phone, email }, stop.addressText, stop.lat, stop.lng];
  const text = JSON.stringify([place, number, accessKey, totalValue, issuedAt, items]);
  return hash('sha256', text, 'base64url').slice(0, DIGEST_LENGTH);
};

interface UnrecordedStop {
  fields: StopFields;
  invoices: readonly InvoiceToWrite[];
  editedAt: string | null;
  digests: Digests | null;
}

const assumeInvoice = (name: string, { invoices, editedAt }: UnrecordedStop): SaidInvoice => {
  const stored = invoices.find(invoice => nameOf(invoice) === name);
  // That release marked a stop as edited when its invoices changed, and only then.
  if (stored && !editedAt) return saidOfInvoice(stored);
  const { values, items } = stored ? unknownOfInvoice(stored) : { values: {}, items: [] };
  const keyOrNumber = name.slice(BARE_STOP.length);
  const field = isAccessKey(keyOrNumber) ? 'accessKey' : 'invoiceNumber';
  return { values: { ...values, [field]: keyOrNumber }, items };
};

/** What is safe to assume of a stop that was typed in, or that release 1.0.0 imported. */
export const assumeSaid = (stop: UnrecordedStop): SaidStop => {
  const values = asUnknown(valuesOfStop(stop.fields));
  if (!stop.digests) return { values, invoices: [] };
  return {
    // A person may also have emptied one of these.
    values: { ...values, taxId: null, phone: null, email: null, coordinates: null },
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
