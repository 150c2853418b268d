import type { ImportField } from '@haulnote/contract/imports/import.schema';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { InvoiceToWrite } from '../../stops';
import { dayOf } from '../group-rows';
import type { IncomingInvoice, IncomingStop, IncomingTrip, Origin } from '../intake.interface';
import { wordOf, type Words } from './source-words';
import {
  amountOf,
  valuesOfInvoice,
  valuesOfStop,
  type InvoiceValues,
  type StopValues,
  type Value,
  type Values,
} from './values';

export type SourceKind = 'sheet' | 'xml' | 'erp';

// These are stored as JSON. A kind is missing where no source is on record.

export interface InvoiceWord {
  values: InvoiceValues;
  items: [description: string, amount: Value][];
  /** It may have listed further items, which were delivered or which a person removed. */
  mayLackItems?: true;
}

export type SaidInvoice = Words<InvoiceWord>;

export interface StopWord {
  values: StopValues;
  /** Null for no trip, and missing when it is not on record. */
  tripId?: string | null;
}

/** What the source last said of a stop. Where the stop differs from this, a person changed it. */
export interface SaidStop extends Words<StopWord> {
  day?: string;
  /** Its `lookupKeyOf`, if the source named no trip. */
  lookupKey?: string;
  invoices: SaidInvoice[];
}

export interface TripWord {
  values: Values<'vehicleId' | 'driverId' | 'plannedStart'>;
  /** The stops that it listed, in their order. */
  stopIds: string[];
}

export type SaidTrip = Words<TripWord>;

export const kindOf = ({ row, source }: Origin): SourceKind => {
  if (row === null) return 'erp';
  return /\.xml$/i.test(source.file) ? 'xml' : 'sheet';
};

/** What this kind of source last said, or else what the last one did. */
export const recall = <Word>(said: Words<Word>, { origin }: { origin: Origin }): Word =>
  wordOf(said, kindOf(origin)) ?? said;

const wordOfInvoice = (invoice: InvoiceToWrite): InvoiceWord => ({
  values: valuesOfInvoice(invoice),
  items: invoice.items.map(item => [item.description, amountOf(item)]),
});

export const saidOfInvoice = (
  invoice: InvoiceToWrite & Partial<Pick<IncomingInvoice, 'origin' | 'parts'>>,
): SaidInvoice => {
  const { origin, parts } = invoice;
  const { values, items } = wordOfInvoice(parts?.[1] ?? invoice);
  return {
    kind: origin && kindOf(origin),
    values,
    items,
    others: parts && { xml: wordOfInvoice(parts[0]) },
  };
};

/** Stands for a source that is not on record: any value that is filled in may be a person's. */
export const asUnknown = <Field extends string>(values: Values<Field>): Values<Field> =>
  Object.fromEntries(
    Object.entries(values).flatMap(([field, value]) => (value ? [[field, null]] : [])),
  ) as Values<Field>;

export const unknownOfInvoice = (invoice: InvoiceToWrite): SaidInvoice => ({
  values: asUnknown(valuesOfInvoice(invoice)),
  items: invoice.items.map(({ description }) => [description, null]),
  mayLackItems: invoice.items.length > 0 || undefined,
});

/** Whether this kind of source said just the same of the invoice last time. */
export const isRepeatedInvoice = (
  said: SaidInvoice | undefined,
  given: IncomingInvoice,
): boolean => {
  if (given.parts) return given.parts.every(part => isRepeatedInvoice(said, part));
  const [before, now] = [said && wordOf(said, kindOf(given.origin)), wordOfInvoice(given)];
  return isSameJson(before?.values, now.values) && isSameJson(before?.items, now.items);
};

/** An XML invoice has the details of a sale, so it does not overrule another source's plan of the visit. */
export const yieldsTo = ({ kind, invoices }: SaidStop, { origin }: IncomingStop): boolean =>
  (kind ? kind !== 'xml' : invoices.length > 0) && kindOf(origin) === 'xml';

const OTHER_COLUMN_FOR: Partial<Record<ImportField, ImportField>> = {
  coordinates: 'lat',
  window: 'windowFrom',
  totalValue: 'itemValue',
};

/** Whether the source has a place for this field, so that its blank means something. */
export const canSay = (origin: Origin, field: ImportField): boolean => {
  const { columns } = origin.source;
  return (
    kindOf(origin) === 'erp' || Boolean(columns[field] ?? columns[OTHER_COLUMN_FOR[field] ?? field])
  );
};

/** Finds a stop that came without a trip. It starts with a line break if it could recur on any day. */
export const lookupKeyOf = ({ reference, customer }: IncomingStop, day: string): string =>
  reference ? `#${reference}` : `${day}\n${customerIdentityOf(customer)}`;

/** Who speaks of a stop, and for which day. */
export const saidOfVisit = (
  stop: IncomingStop,
  { code, plannedStart }: IncomingTrip,
): Pick<SaidStop, 'kind' | 'day' | 'lookupKey'> => {
  const day = dayOf(plannedStart);
  return { kind: kindOf(stop.origin), day, lookupKey: code ? undefined : lookupKeyOf(stop, day) };
};

export const saidOfStop = (
  stop: IncomingStop,
  { id, incoming }: { id: string | null; incoming: IncomingTrip },
  invoices: SaidInvoice[],
): SaidStop => {
  const { kind, day, lookupKey } = saidOfVisit(stop, incoming);
  return { kind, day, lookupKey, tripId: id, values: valuesOfStop(stop), invoices };
};

/** As they would be stored, where a blank field is the same as none. */
export const isSameJson = (a: unknown, b: unknown): boolean => {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  const [first, second] = [a as Record<string, unknown>, b as Record<string, unknown>];
  for (const key in first) if (!isSameJson(first[key], second[key])) return false;
  for (const key in second) if (second[key] !== undefined && !(key in first)) return false;
  return true;
};
