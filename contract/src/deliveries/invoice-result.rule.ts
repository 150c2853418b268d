import Big from 'big.js';
import { findById } from '../core/find-by-id.util';
import type { Problems } from '../core/problem';
import { checkPartialQuantities } from './note.rule';
import type {
  DeliveredItem,
  InvoiceOutcome,
  NoteAddition,
  NoteInvoice,
  Outcome,
} from './note.schema';
import type { RevisionItem } from './revision.schema';

/** What these rules read of a note, be it saved, queued or still a draft. */
export interface NoteCounts {
  outcome: Outcome;
  occurrenceCode?: string | null;
  occurrenceLabel?: string | null;
  items: readonly DeliveredItem[];
  invoices?: readonly (Pick<NoteInvoice, 'id'> & Partial<NoteInvoice>)[];
  additions?: readonly Pick<NoteAddition, 'kind' | 'invoiceIds' | 'storageKey'>[];
}

type OrderedItem = Pick<RevisionItem, 'id' | 'quantity'>;

interface OrderedInvoice {
  id: string;
  items: readonly OrderedItem[];
}

export interface InvoiceResult {
  /** Null after an attempt, which settles nothing. */
  outcome: InvoiceOutcome | null;
  occurrenceCode: string | null;
  occurrenceLabel: string | null;
  stubKey: string | null;
}

const entryOf = (note: NoteCounts, invoiceId: string) => findById(note.invoices ?? [], invoiceId);

const countOf = (item: OrderedItem, { items }: NoteCounts): string =>
  findById(items, item.id)?.deliveredQuantity ?? item.quantity;

/** How much of an invoice's item a note says was delivered. */
export const deliveredQuantityOf = (
  item: OrderedItem & { invoiceId: string },
  note: NoteCounts,
): string => {
  if (note.outcome === 'refused') return '0';
  if (note.outcome !== 'partial') return item.quantity;
  return entryOf(note, item.invoiceId)?.outcome === 'refused' ? '0' : countOf(item, note);
};

const outcomeByCounts = ({ items }: OrderedInvoice, note: NoteCounts): InvoiceOutcome => {
  if (items.every(item => Big(countOf(item, note)).gte(item.quantity))) return 'delivered';
  return items.every(item => Big(countOf(item, note)).eq(0)) ? 'refused' : 'partial';
};

const invoiceOutcomeOf = (invoice: OrderedInvoice, note: NoteCounts): InvoiceOutcome | null => {
  if (note.outcome === 'attempted') return null;
  if (note.outcome !== 'partial') return note.outcome;
  return entryOf(note, invoice.id)?.outcome ?? outcomeByCounts(invoice, note);
};

/** The stub that was added last, or else the one that came with the note. */
export const stubKeyOf = (invoiceId: string, note: NoteCounts): string | null =>
  note.additions
    ?.filter(({ kind, invoiceIds }) => kind === 'stub' && invoiceIds.includes(invoiceId))
    .pop()?.storageKey ??
  entryOf(note, invoiceId)?.stubKey ??
  null;

/** What a note says of one invoice of its revision. One that it does not list follows the note. */
export const invoiceResultOf = (invoice: OrderedInvoice, note: NoteCounts): InvoiceResult => {
  const outcome = invoiceOutcomeOf(invoice, note);
  const entry = entryOf(note, invoice.id);
  // A partial note's occurrence is about the invoices that fell short.
  const inherited = note.outcome === 'partial' && outcome === 'delivered' ? undefined : note;
  const occurrence = entry?.occurrenceCode ? entry : inherited;
  return {
    outcome,
    occurrenceCode: occurrence?.occurrenceCode ?? null,
    occurrenceLabel: occurrence?.occurrenceLabel ?? null,
    stubKey: stubKeyOf(invoice.id, note),
  };
};

/** A partial note that leaves nothing with the receiver is better recorded as refused. */
export const isNothingDelivered = (
  invoices: readonly OrderedInvoice[],
  note: NoteCounts,
): boolean =>
  invoices.length > 0 && invoices.every(invoice => invoiceOutcomeOf(invoice, note) === 'refused');

/** The invoices whose goods stayed with the receiver, wholly or in part. Only they have a signed stub. */
export const receivedInvoices = <Invoice extends OrderedInvoice>(
  invoices: readonly Invoice[],
  note: NoteCounts,
): Invoice[] =>
  invoices.filter(invoice => (invoiceOutcomeOf(invoice, note) ?? 'refused') !== 'refused');

export const invoicesMissingStub = <Invoice extends OrderedInvoice & { stubRequired?: boolean }>(
  invoices: readonly Invoice[],
  note: NoteCounts,
): Invoice[] =>
  receivedInvoices(invoices, note).filter(
    ({ id, stubRequired }) => stubRequired && !stubKeyOf(id, note),
  );

/** Whether the stubs can serve as the signature, where the company allows that. */
export const hasEveryStub = (invoices: readonly OrderedInvoice[], note: NoteCounts): boolean => {
  const received = receivedInvoices(invoices, note);
  return received.length > 0 && received.every(({ id }) => stubKeyOf(id, note) !== null);
};

const problemOfOutcome = (
  outcome: InvoiceOutcome,
  invoice: OrderedInvoice,
  note: NoteCounts,
): string | null => {
  if (note.outcome !== 'partial') return outcome === note.outcome ? null : 'invalid';
  const isShort = outcomeByCounts(invoice, note) !== 'delivered';
  if (outcome === 'delivered') return isShort ? 'invalid' : null;
  if (outcome === 'partial') return isShort ? null : 'shortfall_required';
  const itemIds = new Set(invoice.items.map(({ id }) => id));
  const isAnyLeft = note.items.some(
    item => itemIds.has(item.id) && Big(item.deliveredQuantity).gt(0),
  );
  return isAnyLeft ? 'invalid' : null;
};

/**
 * Holds a note's invoices and counts to the revision that it is about. A partial note has an item
 * that is short or an invoice that was refused, which needs no counts.
 */
export const checkInvoiceResults = (
  invoices: readonly OrderedInvoice[],
  note: NoteCounts,
): Problems => {
  const problems: Problems = {};
  const unlisted = new Map(invoices.map(invoice => [invoice.id, invoice]));
  note.invoices?.forEach(({ id, outcome }, index) => {
    const invoice = unlisted.get(id);
    unlisted.delete(id);
    const problem = invoice && outcome && problemOfOutcome(outcome, invoice, note);
    if (!invoice) problems[`invoices.${index}.id`] = 'unknown';
    if (problem) problems[`invoices.${index}.outcome`] = problem;
  });
  if (note.outcome !== 'partial') return problems;

  const ofCounts = checkPartialQuantities(
    note.items,
    invoices.flatMap(({ items }) => items),
  );
  if (note.invoices?.some(({ outcome }) => outcome === 'refused')) delete ofCounts.items;
  return { ...ofCounts, ...problems };
};
