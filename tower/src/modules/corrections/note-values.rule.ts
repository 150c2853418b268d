import { readWallTime } from '@haulnote/contract/core/company-time.util';
import type { Language } from '@haulnote/contract/core/language';
import { findProblems, hasProblems, type Problems } from '@haulnote/contract/core/problem';
import { readTypedNumber, toTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import {
  checkOfficeNote,
  problemOfPartialInvoice,
} from '@haulnote/contract/corrections/office-entry.rule';
import { OfficeNote } from '@haulnote/contract/corrections/office-entry.schema';
import type { Delivery, Invoice, Item } from '@haulnote/contract/deliveries/delivery.schema';
import { checkPartialQuantities } from '@haulnote/contract/deliveries/note.rule';
import type { DeliveredItem, InvoiceOutcome } from '@haulnote/contract/deliveries/note.schema';

/** What a picture's field holds until the server has the file. */
export const UPLOADING = 'uploading';

const QUANTITY_DECIMALS = 4;

interface ResultValues {
  outcome: InvoiceOutcome;
  occurrenceCode: string | null;
  stubKey: string | null;
  /** What was delivered of each item, as typed. */
  counts: string[];
}

export interface NoteValues {
  id: string;
  driverId: string | null;
  createdAt: string;
  receiverName: string;
  receiverDoc: string;
  reason: string;
  /** One for each invoice, or a single one for a stop without any. */
  results: ResultValues[];
}

interface Locale {
  language: Language;
  timeZone: string;
}

export const blankResults = ({ invoices }: Delivery, language: Language): ResultValues[] =>
  (invoices.length > 0 ? invoices : [{ items: [] }]).map(({ items }) => ({
    outcome: 'delivered',
    occurrenceCode: null,
    stubKey: null,
    counts: items.map(({ quantity }) => toTypedNumber(quantity, language)),
  }));

const readCounts = (
  items: readonly Item[],
  { outcome, counts }: ResultValues,
  language: Language,
): (DeliveredItem & { problem?: string })[] =>
  (outcome === 'partial' ? items : []).map(({ id }, row) => {
    const { value = '', problem } = readTypedNumber(counts[row] ?? '', language, QUANTITY_DECIMALS);
    return { id, deliveredQuantity: value, problem };
  });

const outcomeOf = (results: readonly ResultValues[]): InvoiceOutcome =>
  results.map(({ outcome }) => outcome).reduce((all, next) => (all === next ? all : 'partial'));

export const readNoteValues = (
  stop: Delivery,
  { results, ...values }: NoteValues,
  { language, timeZone }: Locale,
): OfficeNote => {
  const resultAt = (index: number): ResultValues => results[index] as ResultValues;
  return {
    ...values,
    seenEditedAt: stop.editedAt ?? null,
    createdAt: readWallTime(values.createdAt, timeZone),
    receiverName: values.receiverName.trim() || null,
    receiverDoc: values.receiverDoc.trim() || null,
    outcome: outcomeOf(results),
    occurrenceCode: results.find(({ outcome }) => outcome !== 'delivered')?.occurrenceCode ?? null,
    items: stop.invoices.flatMap(({ items }, index) =>
      readCounts(items, resultAt(index), language),
    ),
    invoices: stop.invoices.map(({ id }, index) => {
      const { outcome, occurrenceCode, stubKey } = resultAt(index);
      return {
        id,
        outcome,
        occurrenceCode: outcome === 'delivered' ? null : occurrenceCode,
        stubKey: outcome === 'refused' ? null : stubKey,
      };
    }),
  };
};

const checkCounts = (invoice: Invoice, result: ResultValues, language: Language): Problems => {
  const counts = readCounts(invoice.items, result, language);
  const ofTyping: Problems = Object.fromEntries(
    counts.flatMap(({ problem }, row) => (problem ? [[`counts.${row}`, problem]] : [])),
  );
  if (counts.length === 0 || hasProblems(ofTyping)) return ofTyping;
  const { items: lacksShortfall, ...ofItems } = checkPartialQuantities(counts, invoice.items);
  if (hasProblems(ofItems))
    return Object.fromEntries(
      Object.entries(ofItems).map(([path, problem]) => [`counts.${path.split('.')[1]}`, problem]),
    );
  // A problem of the whole list shows under its first item.
  const ofList = problemOfPartialInvoice(invoice, counts) ?? lacksShortfall;
  return ofList ? { 'counts.0': ofList } : {};
};

const checkResult = (
  invoice: Invoice | undefined,
  result: ResultValues,
  language: Language,
): Problems => ({
  ...(invoice && checkCounts(invoice, result, language)),
  ...(result.outcome !== 'delivered' &&
    !result.occurrenceCode && { occurrenceCode: 'occurrence_required' }),
  ...(result.outcome !== 'refused' && result.stubKey === UPLOADING && { stubKey: 'uploading' }),
});

export const checkNoteValues = (stop: Delivery, values: NoteValues, locale: Locale): Problems => {
  const note = readNoteValues(stop, values, locale);
  const ofResults: Problems = Object.fromEntries(
    values.results.flatMap((result, index) =>
      Object.entries(checkResult(stop.invoices[index], result, locale.language)).map(
        ([path, problem]) => [`results.${index}.${path}`, problem],
      ),
    ),
  );
  return {
    ...(hasProblems(ofResults) ? ofResults : checkOfficeNote(stop.invoices, note)),
    ...findProblems(OfficeNote, note),
  };
};
