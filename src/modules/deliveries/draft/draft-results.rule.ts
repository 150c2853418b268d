import type { Problems } from '@haulnote/contract/core/problem';
import { readTypedNumber, type NumberStyle } from '@haulnote/contract/core/typed-number.rule';
import { invoiceResultOf } from '@haulnote/contract/deliveries/invoice-result.rule';
import { checkPartialQuantities } from '@haulnote/contract/deliveries/note.rule';
import type { DeliveredItem, InvoiceOutcome } from '@haulnote/contract/deliveries/note.schema';
import type { RevisionInvoice, RevisionItem } from '@haulnote/contract/deliveries/revision.schema';
import type { NoteDraft, StubPhoto } from './note-draft.interface';
import { isByInvoice } from './note-draft.rule';

/** What a draft says of one invoice of its revision. */
export interface DraftResult {
  id: string;
  /** Null for an attempt. */
  outcome: InvoiceOutcome | null;
  /** Null where the invoice needs none of its own, and empty until one is chosen. */
  occurrenceCode: string | null;
  /** The items that were not delivered in full. */
  items: DeliveredItem[];
  /** What is wrong with the typed quantities. */
  problems: Problems;
}

type Counts = Pick<DraftResult, 'items' | 'problems'>;

const QUANTITY_DECIMALS = 4;

export const readTypedQuantity = (
  typed: string | undefined,
  numberStyle: NumberStyle,
): ReturnType<typeof readTypedNumber> =>
  readTypedNumber(typed ?? '', numberStyle, QUANTITY_DECIMALS);

const readTypedCounts = (
  draft: NoteDraft,
  ordered: RevisionItem[],
  numberStyle: NumberStyle,
): Counts => {
  const problems: Problems = {};
  const items = ordered.flatMap(({ id, quantity }) => {
    const { value, problem } = readTypedQuantity(draft.quantities[id], numberStyle);
    if (problem) problems[`quantities.${id}`] = problem;
    return value && Number(value) !== Number(quantity) ? { id, deliveredQuantity: value } : [];
  });
  const problemsByPlace = checkPartialQuantities(items, ordered);
  items.forEach(({ id }, index) => {
    const problem = problemsByPlace[`items.${index}.deliveredQuantity`];
    if (problem) problems[`quantities.${id}`] = problem;
  });
  return { items, problems };
};

const countsOf = (draft: NoteDraft, invoice: RevisionInvoice, numberStyle: NumberStyle): Counts => {
  if (draft.outcome !== 'partial') return { items: [], problems: {} };
  if (!draft.refusedInvoiceIds.includes(invoice.id))
    return readTypedCounts(draft, invoice.items, numberStyle);
  // To a reader of a note's items alone, one that is not listed was delivered in full.
  return { items: invoice.items.map(({ id }) => ({ id, deliveredQuantity: '0' })), problems: {} };
};

export const resultsOfDraft = (draft: NoteDraft, numberStyle: NumberStyle): DraftResult[] =>
  draft.revision.invoices.map(invoice => {
    const { id } = invoice;
    const counts = countsOf(draft, invoice, numberStyle);
    const { outcome } = invoiceResultOf(invoice, {
      outcome: draft.outcome,
      items: counts.items,
      invoices: draft.refusedInvoiceIds.includes(id) ? [{ id, outcome: 'refused' }] : [],
    });
    const needsOccurrence = isByInvoice(draft) && outcome !== 'delivered';
    const occurrenceCode = needsOccurrence
      ? (draft.invoiceOccurrences[id] ?? draft.occurrenceCode)
      : null;
    return { id, outcome, occurrenceCode, ...counts };
  });

/** The invoices whose goods stayed with the receiver. Only they have a signed stub. */
export const receivedIdsOf = (results: readonly Pick<DraftResult, 'id' | 'outcome'>[]): string[] =>
  results.filter(({ outcome }) => outcome !== null && outcome !== 'refused').map(({ id }) => id);

/** The photos that show any of these invoices' stubs, each naming only those. */
export const stubsOfInvoices = (stubs: readonly StubPhoto[], ids: readonly string[]): StubPhoto[] =>
  stubs
    .map(({ file, invoiceIds }) => ({
      file,
      invoiceIds: invoiceIds.filter(id => ids.includes(id)),
    }))
    .filter(({ invoiceIds }) => invoiceIds.length > 0);

export const hasStub = (stubs: readonly StubPhoto[], invoiceId: string): boolean =>
  stubs.some(({ invoiceIds }) => invoiceIds.includes(invoiceId));
