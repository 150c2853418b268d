import Big from 'big.js';
import * as v from 'valibot';
import { resolvingNoteOf } from '../deliveries/delivery.rule';
import type { Delivery, Invoice } from '../deliveries/delivery.schema';
import { RevisionInvoice } from '../deliveries/revision.schema';
import type { BringBackLine, UndeliveredStop } from './bring-back.schema';

/** Another note for the same stop makes other lines, which are counted afresh. */
export const lineKeyOf = (
  line: Pick<BringBackLine, 'kind' | 'stopId' | 'noteId'> & { invoiceId: string },
): string => `${line.kind}:${line.noteId ?? line.stopId}:${line.invoiceId}`;

const withKey = (line: Omit<BringBackLine, 'key'>): BringBackLine => ({
  ...line,
  key: lineKeyOf({ ...line, invoiceId: line.invoice.id }),
});

/** Stands for all the goods of a stop that lists no invoices. */
export const goodsWithoutInvoice = (stopId: string): RevisionInvoice =>
  v.parse(RevisionInvoice, {
    id: stopId,
    number: '',
    accessKey: '',
    totalValue: '0.00',
    issuedAt: null,
    items: [],
  });

export const hasInvoice = ({
  invoice,
  stopId,
}: Pick<BringBackLine, 'invoice' | 'stopId'>): boolean => invoice.id !== stopId;

export const goodsOfStop = ({
  id,
  invoices,
}: Pick<Delivery, 'id' | 'invoices'>): RevisionInvoice[] =>
  invoices.length > 0 ? invoices : [goodsWithoutInvoice(id)];

/** Nobody knows what a part of an invoice is worth or weighs, or how it is packed. */
const partOf = (invoice: RevisionInvoice, quantities: readonly string[]): RevisionInvoice => ({
  ...invoice,
  isPart: true,
  weightKg: null,
  volumes: null,
  items: invoice.items
    .map((item, index) => ({ ...item, quantity: quantities[index] ?? '0' }))
    .filter(({ quantity }) => Big(quantity).gt(0)),
});

const shortfallsOf = ({ items }: Invoice): string[] =>
  items.map(({ quantity, deliveredQuantity }) =>
    Big(quantity)
      .minus(deliveredQuantity ?? quantity)
      .toFixed(),
  );

/** What a stop's standing note left with the driver. */
export const bringBackFromStop = (stop: Delivery): BringBackLine[] => {
  const note = resolvingNoteOf(stop);
  const origin = { stopId: stop.id, noteId: note?.id ?? null, customerName: stop.customer.name };
  if (stop.invoices.length === 0 && note?.outcome === 'refused') {
    const { outcome: cause, occurrenceLabel } = note;
    const invoice = goodsWithoutInvoice(stop.id);
    return [withKey({ ...origin, kind: 'goods', invoice, cause, occurrenceLabel })];
  }

  const goodsOf = (result: Invoice): BringBackLine[] => {
    const { outcome: cause, occurrenceLabel = null } = result;
    if (cause !== 'refused' && cause !== 'partial') return [];
    const whole = v.parse(RevisionInvoice, result);
    const invoice = cause === 'refused' ? whole : partOf(whole, shortfallsOf(result));
    return [withKey({ ...origin, kind: 'goods', invoice, cause, occurrenceLabel })];
  };

  const stubOf = (result: Invoice): BringBackLine[] => {
    const isSigned = result.outcome === 'delivered' || result.outcome === 'partial';
    if (!isSigned || !(result.stubRequired || result.stubKey)) return [];
    const invoice = partOf(v.parse(RevisionInvoice, result), []);
    return [withKey({ ...origin, kind: 'stub', invoice, cause: null, occurrenceLabel: null })];
  };

  return stop.invoices.flatMap(invoice => [...goodsOf(invoice), ...stubOf(invoice)]);
};

const bringBackUndelivered = ({ id, invoices, ...stop }: UndeliveredStop): BringBackLine[] =>
  invoices.map(invoice =>
    withKey({ ...stop, kind: 'goods', stopId: id, noteId: null, invoice, occurrenceLabel: null }),
  );

/** What the driver is told to bring back, which is also what the office expects. */
export const bringBackOf = ({
  deliveries,
  undelivered = [],
}: {
  deliveries: readonly Delivery[];
  undelivered?: readonly UndeliveredStop[];
}): BringBackLine[] => {
  const resolved = deliveries.filter(({ status }) => status !== 'pending');
  // A stop that was handed back may have been put on the trip again, and delivered.
  const recorded = new Set(
    resolved.flatMap(stop => goodsOfStop(stop).map(({ id }) => `${stop.id}:${id}`)),
  );
  return [
    ...resolved.flatMap(bringBackFromStop),
    ...undelivered
      .flatMap(bringBackUndelivered)
      .filter(({ stopId, invoice }) => !recorded.has(`${stopId}:${invoice.id}`)),
  ];
};

/** A quantity for each item. Without items, it is the number of volumes, or one. */
export const expectedCountsOf = ({ invoice }: Pick<BringBackLine, 'invoice'>): string[] =>
  invoice.items.length > 0
    ? invoice.items.map(({ quantity }) => quantity)
    : [String(invoice.volumes || 1)];

export const isSameCount = (a: readonly string[] | null, b: readonly string[] | null): boolean =>
  a && b
    ? a.length === b.length && a.every((count, index) => Big(count).eq(b[index] ?? 0))
    : a === b;

export const isAnyReceived = (received: readonly string[]): boolean =>
  received.some(count => Big(count).gt(0));

/** The invoice as it goes out again: what the office counted, or else what is expected. Null if nothing came back. */
export const invoiceToRedeliver = (
  line: Pick<BringBackLine, 'invoice'>,
  received: readonly string[] | null,
): RevisionInvoice | null => {
  const { invoice } = line;
  if (!received || isSameCount(received, expectedCountsOf(line))) return invoice;
  if (!isAnyReceived(received)) return null;
  const isCountedInVolumes = invoice.items.length === 0 && Boolean(invoice.volumes);
  return {
    ...partOf(invoice, received),
    volumes: isCountedInVolumes ? Math.ceil(Number(received[0])) : null,
  };
};
