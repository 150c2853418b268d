import type { NumberStyle } from '@haulnote/contract/core/typed-number.rule';
import {
  differenceBetween,
  revisionOf,
  type RevisionDifference,
  type RevisionField,
} from '@haulnote/contract/deliveries/revision.rule';
import type { StopRevision } from '@haulnote/contract/deliveries/revision.schema';
import { readTypedQuantity, stubsOfInvoices } from './draft-results.rule';
import type { NoteDraft } from './note-draft.interface';
import { itemsOfStop, wholeQuantitiesOf } from './note-draft.rule';

const SIGNED_FIELDS: RevisionField[] = ['name', 'taxId', 'address'];

/** Whether it changes what a receiver signs for: which goods, for whom, and where. */
export const changesWhatIsSigned = ({ fields, ...ofInvoices }: RevisionDifference): boolean =>
  fields.some(field => SIGNED_FIELDS.includes(field)) ||
  Object.values(ofInvoices).some(changes => changes.length > 0);

/** All that a draft without its revision knows of the goods is the count that it holds for each item. */
const asCountedIn = (
  draft: NoteDraft,
  stop: StopRevision,
  numberStyle: NumberStyle,
): StopRevision => ({
  ...stop,
  invoices: stop.invoices.map(invoice => ({
    ...invoice,
    items: invoice.items.flatMap(item => {
      const { value } = readTypedQuantity(draft.quantities[item.id], numberStyle);
      return value ? { ...item, quantity: value } : [];
    }),
  })),
});

/** How the stop differs from the one that the draft is about. Null when it does not. */
export const changeSinceDraft = (
  draft: NoteDraft,
  stop: StopRevision,
  numberStyle: NumberStyle,
): RevisionDifference | null => {
  if ((stop.editedAt ?? null) === (draft.revision.editedAt ?? null)) return null;
  return differenceBetween(
    draft.isRevisionLost ? asCountedIn(draft, stop, numberStyle) : draft.revision,
    stop,
  );
};

/** Gives a draft without its revision the stop's, unless the goods may have changed. */
export const withRevisionFound = (
  draft: NoteDraft,
  stop: StopRevision,
  numberStyle: NumberStyle,
): NoteDraft =>
  draft.isRevisionLost && !changeSinceDraft(draft, stop, numberStyle)
    ? {
        ...draft,
        revision: revisionOf(stop),
        isRevisionLost: false,
        quantities: { ...wholeQuantitiesOf(stop, numberStyle), ...draft.quantities },
      }
    : draft;

/** The counts that the driver changed, for the items that are still the same product. */
const typedCountsFor = (
  draft: NoteDraft,
  stop: StopRevision,
  numberStyle: NumberStyle,
): NoteDraft['quantities'] => {
  const itemsNow = new Map(itemsOfStop(stop).map(item => [item.id, item]));
  return Object.fromEntries(
    itemsOfStop(draft.revision).flatMap(({ id, quantity, description, unit }) => {
      const typed = draft.quantities[id] ?? '';
      const wasChanged = Number(readTypedQuantity(typed, numberStyle).value) !== Number(quantity);
      const now = itemsNow.get(id);
      return wasChanged && now?.description === description && now.unit === unit
        ? [[id, typed]]
        : [];
    }),
  );
};

/** What changes in a draft whose driver takes the stop as it now stands. No proof moves to other goods. */
export const moveToRevision = (
  draft: NoteDraft,
  stop: StopRevision,
  numberStyle: NumberStyle,
): Partial<NoteDraft> => {
  const change = changeSinceDraft(draft, stop, numberStyle);
  const invoiceIds = stop.invoices.map(({ id }) => id);
  const unchangedIds = invoiceIds.filter(
    id => !change?.changedInvoices.some(({ after }) => after.id === id),
  );
  return {
    revision: revisionOf(stop),
    isRevisionLost: false,
    declinedEditedAt: null,
    quantities: {
      ...wholeQuantitiesOf(stop, numberStyle),
      ...typedCountsFor(draft, stop, numberStyle),
    },
    // A stop with one invoice has no list in which a refusal would show.
    refusedInvoiceIds:
      invoiceIds.length > 1 ? draft.refusedInvoiceIds.filter(id => invoiceIds.includes(id)) : [],
    stubs: stubsOfInvoices(draft.stubs, unchangedIds),
    ...(change && changesWhatIsSigned(change) && { signature: null, signingStamp: null }),
  };
};
