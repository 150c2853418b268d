import { dequal } from 'dequal/lite';
import * as v from 'valibot';
import { fieldsOf, mergeValue, type Edit, type Versions, type Winner } from '../core/edit.rule';
import { EditedInvoice, type StopPlan } from './stop.schema';

type Row = { id: string | null };

/** `seen` is missing for a row that both sides added. */
type RowVersions<R> = { seen: R | undefined; mine: R; theirs: R };

const mergeFields = <R extends Row>({ seen, mine, theirs }: RowVersions<R>, winner: Winner): R => {
  const merged = fieldsOf<R>(theirs).map(field => [
    field,
    mergeValue({ seen: seen?.[field], mine: mine[field], theirs: theirs[field] }, winner),
  ]);
  return { ...Object.fromEntries(merged), id: theirs.id };
};

interface RowRules<R> {
  /** Rows that both sides added under one name are one row, so a repeated save doubles nothing. */
  nameOf(row: R): string;
  merge(versions: RowVersions<R>, winner: Winner): R;
}

const mergeRows = <R extends Row>(
  { seen, mine, theirs }: Versions<R[]>,
  winner: Winner,
  { nameOf, merge }: RowRules<R>,
): R[] => {
  if (dequal(theirs, seen)) return mine;
  const seenRows = new Map(seen.map(row => [row.id, row]));
  const isSameRow = (a: R, b: R): boolean =>
    seenRows.has(a.id) || seenRows.has(b.id) ? a.id === b.id : nameOf(a) === nameOf(b);

  const onlyMine = new Set(mine);
  const pairs = theirs.map((row): Versions<R | undefined> => {
    const match = [...onlyMine].find(other => isSameRow(row, other));
    if (match) onlyMine.delete(match);
    return { seen: seenRows.get(row.id), mine: match, theirs: row };
  });
  for (const row of onlyMine)
    pairs.push({ seen: seenRows.get(row.id), mine: row, theirs: undefined });

  return pairs.flatMap(pair =>
    pair.mine && pair.theirs
      ? merge({ seen: pair.seen, mine: pair.mine, theirs: pair.theirs }, winner)
      : (mergeValue(pair, winner) ?? []),
  );
};

const mergeInvoice = (invoice: RowVersions<EditedInvoice>, winner: Winner): EditedInvoice => ({
  ...mergeFields(invoice, winner),
  items: mergeRows(
    { seen: invoice.seen?.items ?? [], mine: invoice.mine.items, theirs: invoice.theirs.items },
    winner,
    { nameOf: item => item.description, merge: mergeFields },
  ),
});

/** Joins two people's changes to a stop's invoices, field by field. `winner` decides what both changed. */
export const mergeInvoices = (
  invoices: Versions<EditedInvoice[]>,
  winner: Winner,
): EditedInvoice[] =>
  mergeRows(invoices, winner, { nameOf: invoice => invoice.number, merge: mergeInvoice });

/** The edit as if its author had seen the stored invoices, unless the two dispute a field. */
export const withInvoicesMerged = (stored: StopPlan, edit: Edit<StopPlan>): Edit<StopPlan> => {
  const seen = v.safeParse(v.array(EditedInvoice), edit.from.invoices);
  if (!edit.to.invoices || !seen.success) return edit;
  const versions = { seen: seen.output, mine: edit.to.invoices, theirs: stored.invoices };
  const invoices = mergeInvoices(versions, 'mine');
  return dequal(invoices, mergeInvoices(versions, 'theirs'))
    ? { from: { ...edit.from, invoices: stored.invoices }, to: { ...edit.to, invoices } }
    : edit;
};
